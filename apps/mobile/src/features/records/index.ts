export { RecordDetailScreen } from "./detail/RecordDetailScreen";
export { RecordEntryScreen } from "./entry/RecordEntryScreen";
export { TemplateChoiceScreen } from "./entry/TemplateChoiceScreen";
export { formatLimits } from "./fieldFormatting";
export { LatestRecords } from "./list/LatestRecords";
export { RecordListScreen } from "./list/RecordListScreen";
