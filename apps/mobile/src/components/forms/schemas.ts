import i18next from "i18next";
import { z } from "zod";
import { zEmailAddress } from "@/api";
import { formatNumber, parseNumberText } from "@/formatting";

/** The text of a NumberField as a number. Pipe it into the contract's schema for its limits. */
export const zNumberText = z.string().transform((text, context) => {
  const value = parseNumberText(text);
  if (value !== undefined) return value;
  context.addIssue(i18next.t(text.trim() === "" ? "form.required" : "form.notANumber"));
  return z.NEVER;
});

/** As zNumberText, but blank is undefined, and never zero. */
export const zOptionalNumberText = z
  .string()
  .transform((text) => (text.trim() === "" ? undefined : text))
  .pipe(zNumberText.optional());

/** The text of an EmailField. Keyboards append a space to a suggestion. */
export const zEmailText = z.string().trim().pipe(zEmailAddress);

/** The value of a PickerField. */
export const zPickedItem = z.object({ id: z.string(), label: z.string() });
export type PickedItem = z.infer<typeof zPickedItem>;

/** A PickerField that starts as null and must be filled. */
export const zRequiredPick = zPickedItem.nullable().pipe(zPickedItem);

/** The ID of a required PickerField's item. */
export const zRequiredPickId = zRequiredPick.transform((item) => item.id);

/** The ID of an optional PickerField's item, or undefined. */
export const zOptionalPickId = zPickedItem.nullable().transform((item) => item?.id);

/** A DateField that starts as null and must be filled. */
export const zRequiredDate = z.string().nullable().pipe(z.iso.date());

/** Words zod's issues for users, so that forms can use the generated schemas as they are. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const { input } = issue;
  const isBlank =
    input === undefined || input === null || (typeof input === "string" && !input.trim());
  if (isBlank) return i18next.t("form.required");

  if (issue.code === "too_small") {
    const limit = formatNumber(Number(issue.minimum));
    if (issue.origin === "string") return i18next.t("form.minLength", { limit });
    if (issue.origin === "array") return i18next.t("form.minItems", { limit });
    return i18next.t(issue.inclusive ? "form.minimum" : "form.exclusiveMinimum", { limit });
  }
  if (issue.code === "too_big") {
    const limit = formatNumber(Number(issue.maximum));
    if (issue.origin === "string") return i18next.t("form.maxLength", { limit });
    return i18next.t(issue.origin === "array" ? "form.maxItems" : "form.maximum", { limit });
  }
  if (issue.code === "invalid_type" && issue.expected === "int")
    return i18next.t("form.notAnInteger");
  if (issue.code === "invalid_format" && issue.format === "email")
    return i18next.t("form.notAnEmail");
  return i18next.t("form.invalid");
}
