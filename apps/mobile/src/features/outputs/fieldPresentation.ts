import i18next from "i18next";
import ListChecks from "lucide-react-native/icons/list-checks";
import Ruler from "lucide-react-native/icons/ruler";
import Type from "lucide-react-native/icons/type";
import type { TemplateFieldInput } from "@/api";
import { formatLimits } from "@/features/records";
import { joinDetails } from "@/formatting";

export const iconsByFieldType = { number: Ruler, text: Type, bool: ListChecks };

/** "7.97 – 8.03 mm · 5 readings" or "Text · Optional" */
export function describeField(field: TemplateFieldInput): string {
  return joinDetails(
    formatLimits(field, field.unit) ??
      joinDetails(i18next.t(`outputs:fieldTypes.${field.type}`), field.unit),
    !!field.subgroupSize && i18next.t("outputs:readingCount", { count: field.subgroupSize }),
    !field.required && i18next.t("form.optional"),
  );
}
