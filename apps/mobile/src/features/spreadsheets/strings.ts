export const spreadsheetsStrings = {
  exportAction: "Export to Excel",
  importAction: "Import from a spreadsheet",
  preparing: "Preparing the spreadsheet…",
} as const;
