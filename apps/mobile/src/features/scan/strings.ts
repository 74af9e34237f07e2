export const scanStrings = {} as const;
