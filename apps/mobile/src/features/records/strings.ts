export const recordsStrings = {} as const;
