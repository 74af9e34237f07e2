export { ControlChartScreen } from "./ControlChartScreen";
export { ViolationIcon } from "./SignalSection";
export { describeViolation } from "./signals";
