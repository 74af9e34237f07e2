// A metric is a board or an indicator: a department's named figure with a unit and a direction.
export { DirectionField, MetricDepartmentField, metricSchema, UnitField } from "./metricFields";
export { MetricFigure } from "./MetricFigure";
export { StartTopicCallout } from "./StartTopicCallout";
export { WaitingEntryRow } from "./WaitingEntryRow";
