export const spreadsheetsStrings = {} as const;
