export { Chart } from "./Chart";
export { ChartCaption } from "./ChartCaption";
export { useChart } from "./ChartContext";
export { ChartText } from "./ChartText";
export { createLayout, labelGap, spreadLabels, type ChartLayout } from "./layout";
export { Legend } from "./Legend";
export { Bars, LineSeries } from "./marks";
export { Band, VerticalLine, type ReferenceLine } from "./references";
