export const outputsStrings = {} as const;
