export { ActualListScreen } from "./ActualListScreen";
export { ActualScreen } from "./ActualScreen";
export { EditIndicatorScreen } from "./EditIndicatorScreen";
export { IndicatorListScreen } from "./IndicatorListScreen";
export { IndicatorRow } from "./IndicatorRow";
export { IndicatorScreen } from "./IndicatorScreen";
export { NewIndicatorScreen } from "./NewIndicatorScreen";
