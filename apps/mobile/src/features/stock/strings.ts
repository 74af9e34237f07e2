export const stockStrings = {} as const;
