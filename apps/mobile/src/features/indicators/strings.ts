export const indicatorsStrings = {} as const;
