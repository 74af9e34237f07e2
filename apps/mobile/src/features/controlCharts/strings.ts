export const controlChartsStrings = {} as const;
