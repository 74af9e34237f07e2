/** Joins the parts that are present, as in "PR-8 · Due 26 March". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? "";
}

export function getInitials(displayName: string): string {
  const [first = "", ...rest] = displayName.trim().split(/\s+/);
  return [first, rest.at(-1) ?? ""]
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}
