export const historyStrings = {} as const;
