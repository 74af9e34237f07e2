export const changesStrings = {} as const;
