export const checkActStrings = {} as const;
