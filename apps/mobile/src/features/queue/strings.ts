export const queueStrings = {} as const;
