export const boardsStrings = {} as const;
