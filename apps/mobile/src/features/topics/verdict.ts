import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";

const verdicts = {
  effective: { icon: CircleCheck, tone: "success", titleKey: "verdict.closedEffective" },
  notEffective: { icon: CircleX, tone: "danger", titleKey: "verdict.closedNotEffective" },
  absent: { icon: CircleCheck, tone: "neutral", titleKey: "verdict.closed" },
} as const;

/** Returns how the verdict of a closed topic is shown. */
export function getVerdict(isEffective: boolean | undefined) {
  if (isEffective === undefined) return verdicts.absent;
  return isEffective ? verdicts.effective : verdicts.notEffective;
}
