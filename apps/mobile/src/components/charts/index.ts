export { Chart } from "./Chart";
export { ChartCaption } from "./ChartCaption";
export { useChart } from "./ChartContext";
export { ChartText } from "./ChartText";
export { Legend } from "./Legend";
export { Bars, LineSeries } from "./marks";
export { getBarWidthRatio, type Plot } from "./plot";
export { renderPlotSvg } from "./plotSvg";
export { Band, VerticalLine, type ReferenceLine } from "./references";
