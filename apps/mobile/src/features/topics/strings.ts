export const topicsStrings = {} as const;
