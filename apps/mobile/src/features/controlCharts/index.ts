export { ChartPickerSheet } from "./ChartPickerSheet";
export { ControlChartScreen } from "./ControlChartScreen";
export { describeViolation } from "./signals";
export { ViolationIcon } from "./ViolationIcon";
