export const messagesStrings = {} as const;
