import type { TFunction } from "i18next";
import type { AuditEntry } from "@/api";
import type { DateFormatter } from "@/formatting";

const enumFields = ["direction", "disposition", "kind", "period", "role", "task.type", "type"];
const longTextFields = ["description", "problemStatement", "rootCauseSteps", "supportContact"];

/** Returns the sentence for one audit entry. It never shows a raw field name or enum value. */
export function describeEntry(
  entry: AuditEntry,
  t: TFunction<"history">,
  dates: DateFormatter,
): string {
  const { action, field = "", before, after } = entry;

  function findText(
    group: "parts" | "fields" | "values" | "restarts",
    key = "",
  ): string | undefined {
    const texts: Record<string, string> = t(group, { returnObjects: true });
    return texts[key];
  }

  function formatValue(value: string): string {
    if (enumFields.includes(field)) return findText("values", value) ?? value;
    return field.endsWith("Date") ? dates.formatDate(value) : value;
  }

  if (action === "created" || action === "deleted") return t(action);
  if (field === "passwordReset") return t("passwordResetIssued");
  if (action === "added" || action === "removed") {
    return t(action, { part: findText("parts", field) ?? "", value: after ?? before ?? "" });
  }

  const events: Record<string, Record<string, string>> = t("events", { returnObjects: true });
  const isRestart = field === "state" && after === "in_progress";
  const event =
    (isRestart ? findText("restarts", before) : undefined) ?? events[field]?.[after ?? ""];
  if (event) return event;

  const label = findText("fields", field);
  if (!label || longTextFields.includes(field))
    return t("changed", { field: label ?? t("otherField") });
  if (!after) return t("cleared", { field: label });
  if (!before) return t("changedTo", { field: label, after: formatValue(after) });
  return t("changedFromTo", {
    field: label,
    before: formatValue(before),
    after: formatValue(after),
  });
}
