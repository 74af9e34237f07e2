export { IndicatorRow } from "./IndicatorRow";
