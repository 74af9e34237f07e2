import i18next from "i18next";
import type { QualityRecordValue, TemplateField } from "@/api";
import { formatNumber, formatQuantity } from "@/formatting";
import { findDeviation, isOutOfSpec, type Limits } from "./limits";

export function formatAnswer(answer: boolean): string {
  return i18next.t(answer ? "yes" : "no");
}

/** "11.95 – 12.05", "At most 0.5 ml/min" or "Expected: Yes". It is undefined without limits. */
export function formatLimits({ min, max, expectedAnswer }: Limits, unit?: string) {
  if (expectedAnswer !== undefined) {
    return i18next.t("records:limits.expected", { answer: formatAnswer(expectedAnswer) });
  }
  if (max === undefined) {
    if (min === undefined) return undefined;
    return i18next.t("records:limits.atLeast", { limit: formatQuantity(min, unit) });
  }
  const limit = formatQuantity(max, unit);
  if (min === undefined) return i18next.t("records:limits.atMost", { limit });
  return `${formatNumber(min)} – ${limit}`;
}

/** "12.08 mm", "7.99, 8.01 mm", "Yes" or the text itself. */
export function formatValue({ unit }: TemplateField, value: QualityRecordValue): string {
  if (typeof value === "boolean") return formatAnswer(value);
  if (typeof value === "string") return value;
  const readings = [value].flat();
  return readings
    .map((reading, index) => formatQuantity(reading, index === readings.length - 1 ? unit : ""))
    .join(", ");
}

export function formatLabelledValue(field: TemplateField, value: QualityRecordValue): string {
  return `${field.label}${field.type === "number" ? "" : ":"} ${formatValue(field, value)}`;
}

/** A subgroup that is being typed has undefined for its blank readings. */
export type PartialValue = QualityRecordValue | (number | undefined)[] | undefined;

/** Returns one sentence for each way in which `value` is out of spec, or "" when it is in spec. */
export function describeDeviations(field: TemplateField, value: PartialValue): string {
  if (typeof value === "boolean") {
    if (!isOutOfSpec(field, value)) return "";
    return i18next.t("records:limits.unexpectedAnswer", { answer: formatAnswer(!value) });
  }
  const keys = field.subgroupSize
    ? ({ above: "readingAbove", below: "readingBelow" } as const)
    : ({ above: "above", below: "below" } as const);
  return [value]
    .flat()
    .flatMap((reading, index) => {
      const deviation = typeof reading === "number" && findDeviation(field, reading);
      if (!deviation) return [];
      const distance = formatQuantity(deviation.distance, field.unit);
      return i18next.t(`records:limits.${keys[deviation.side]}`, { distance, number: index + 1 });
    })
    .join(" ");
}
