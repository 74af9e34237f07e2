export const planHubStrings = {} as const;
