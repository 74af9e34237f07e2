import { useTranslation } from "react-i18next";
import type { TemplateField } from "@/api";
import { joinDetails } from "@/formatting";
import { formatLimits } from "../fieldFormatting";

/** Returns the text opposite a number field's label, such as "Optional · 0.4 – 1.6". */
export function useLimitsAside(field: TemplateField, unit?: string): string {
  const { t } = useTranslation();
  return joinDetails(!field.required && t("form.optional"), formatLimits(field, unit) ?? unit);
}
