/** The names of Nelson rules 1 to 8. */
export const ruleNames = [
  "beyondLimit",
  "shift",
  "trend",
  "alternation",
  "twoSigma",
  "oneSigma",
  "stratification",
  "mixture",
] as const;

export type RuleName = (typeof ruleNames)[number];

export function getRuleName(rule: number): RuleName {
  const name = ruleNames[rule - 1];
  if (!name) throw new RangeError(`rule must be 1 to ${ruleNames.length}, received ${rule}`);
  return name;
}

export function getRuleNumber(name: RuleName): number {
  return ruleNames.indexOf(name) + 1;
}
