import type { ImportAmbiguity, ImportField, ImportIssue } from "@/api";

/** The 0-based column index by field key. A field without one is not imported. */
export type ColumnMapping = Record<string, number | undefined>;

/** The user's decisions about a file. The server detects whatever is absent. */
export type ImportOptions = Partial<Record<ImportAmbiguity["option"], string>> & {
  sheet?: string;
  headerRow?: number;
  mapping?: ColumnMapping;
  excludedRows?: number[];
};

export function toFormParts(options: ImportOptions & { planType?: string }) {
  const { mapping, ...otherOptions } = options;
  const entries = Object.entries({ ...otherOptions, mapping: mapping && JSON.stringify(mapping) });
  return Object.fromEntries(
    entries.flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)] as const],
    ),
  );
}

export function getMapping(fields: ImportField[]): ColumnMapping {
  return Object.fromEntries(fields.map(({ key, columnIndex }) => [key, columnIndex]));
}

/** Keeps the order of issues. Those of the whole file are under the key undefined. */
export function groupIssuesByRow(issues: ImportIssue[]) {
  const issuesByRow = new Map<number | undefined, ImportIssue[]>();
  for (const issue of issues) {
    issuesByRow.set(issue.row, [...(issuesByRow.get(issue.row) ?? []), issue]);
  }
  return [...issuesByRow];
}
