export { ImportScreen } from "./ImportScreen";
export { useExportAction, useImportAction, type ExportFilters } from "./menuActions";
