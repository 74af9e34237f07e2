import Big from "big.js";
import i18next from "i18next";
import type { EffectComparison } from "@/api";
import type { Plot, ReferenceLine } from "@/components/charts";
import { formatPeriod, formatQuantity, type ReportFact } from "@/formatting";

const getTranslator = () => i18next.getFixedT(null, "topics");

function formatMetric({ metric, unit }: EffectComparison, value: number | undefined): string {
  if (value === undefined) return getTranslator()("effect.noValue");
  if (metric === "ppk") return value.toFixed(2);
  if (metric === "pass_percent") return formatQuantity(new Big(value).round(1).toNumber(), "%");
  const mean = Math.abs(value) < 1 ? new Big(value).prec(3) : new Big(value).round(2);
  return formatQuantity(mean.toNumber(), unit);
}

/** Returns the figures before and after the fix, for the screen and the report. */
export function getEffectFigures(comparison: EffectComparison): [ReportFact, ReportFact] {
  const t = getTranslator();
  const { before, after, isImproved } = comparison;
  const metric = t(`effect.metrics.${comparison.metric}`);
  // A mean can meet its target although single values miss it.
  const isBeforeFailing =
    comparison.metric !== "mean" && before.points.some((point) => !point.isPassing);
  const afterTone = isImproved ? "success" : "danger";
  return [
    {
      label: t("effect.before", { metric }),
      value: formatMetric(comparison, before.value),
      tone: isBeforeFailing ? "danger" : undefined,
    },
    {
      label: t("effect.after", { metric }),
      value: formatMetric(comparison, after.value),
      tone: isImproved === undefined ? undefined : afterTone,
    },
  ];
}

/** Says what the figures rest on, or why one is missing. */
export function describeEvidence(comparison: EffectComparison, isCorrected: boolean): string {
  const t = getTranslator();
  const { metric, before, after } = comparison;
  if (!isCorrected) return t("effect.awaitingFix");
  if (after.value === undefined) return t("effect.awaitingData");
  if (before.value === undefined) return t("effect.noBaseline");
  const counts = t("effect.counts", {
    count: before.points.length,
    afterCount: after.points.length,
  });
  const isPreliminary =
    metric === "ppk" && [before, after].some((side) => side.capability?.isPreliminary);
  return isPreliminary ? `${counts} ${t("effect.preliminary")}` : counts;
}

/** Returns the points before and after the fix, oldest first, each with its axis label. */
export function listEffectPoints(
  { before, after }: EffectComparison,
  formatInstant: (instant: string) => string,
) {
  return [...before.points, ...after.points].map((point) => ({
    ...point,
    label: point.periodKey ? formatPeriod(point.periodKey) : formatInstant(point.enteredAt),
  }));
}

/** Returns the chart that the screen and the report draw, or undefined without points. */
export function buildEffectPlot(
  comparison: EffectComparison,
  formatInstant: (instant: string) => string,
): Plot | undefined {
  const t = getTranslator();
  const { metric, before, after } = comparison;
  const points = listEffectPoints(comparison, formatInstant);
  if (points.length === 0) return undefined;
  const limits = [
    { label: t("effect.max"), value: comparison.upperSpecificationLimit, color: "danger" },
    { label: t("effect.min"), value: comparison.lowerSpecificationLimit, color: "danger" },
    { label: t("effect.target"), value: comparison.target, color: "neutral" },
  ] as const;
  const fixIndex = before.points.length - 0.5;
  return {
    mark: "line",
    values: points.map((point) => point.value),
    colors: points.map((point) => (point.isPassing ? undefined : "danger-strong")),
    referenceLines: limits.flatMap(({ label, value, color }): ReferenceLine[] =>
      value === undefined ? [] : [{ label, value, color, labelColor: color, isDashed: true }],
    ),
    verticalLines:
      after.points.length > 0
        ? [{ index: fixIndex, label: t("effect.fix"), color: "success" }]
        : [],
    axisLabels: points
      .filter((_point, index) => index === 0 || index === points.length - 1)
      .map((point) => point.label),
    hidesValueAxis: metric === "pass_percent" && !before.capability && !after.capability,
  };
}
