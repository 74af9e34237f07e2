export const filesStrings = {} as const;
