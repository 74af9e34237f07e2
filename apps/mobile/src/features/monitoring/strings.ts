export const monitoringStrings = {} as const;
