export { useExportAction, useImportAction, type ExportFilters } from "./menuActions";
