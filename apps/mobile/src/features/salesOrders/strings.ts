export const salesOrdersStrings = {} as const;
