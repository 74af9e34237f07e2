export const manufacturingStrings = {} as const;
