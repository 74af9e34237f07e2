export { ImportScreen } from "./ImportScreen";
export { useExportAction, useImportAction } from "./menuActions";
