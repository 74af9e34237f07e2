export const doHubStrings = {} as const;
