export const outputsStrings = {
  title: "Outputs",
  new: "New output",
  emptyTitle: "No outputs yet",
  emptyMessage: "Standards, documents and data flows pass a project's results on to operations.",
  kinds: { standard: "Standard", document: "Document", dataflow: "Data flow" },
  kindFilters: { standard: "Standards", document: "Documents", dataflow: "Data flows" },
  archived: "Archived",
  fieldCount_one: "1 field",
  fieldCount_other: "{{count}} fields",
  fileCount_one: "1 file",
  fileCount_other: "{{count}} files",
} as const;
