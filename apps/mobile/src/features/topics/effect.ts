import Big from "big.js";
import i18next from "i18next";
import type { EffectComparison, EffectPoint } from "@/api";
import type { ReferenceLine } from "@/components/charts";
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
  const afterTone = isImproved ? "success" : "danger";
  return [
    {
      label: t("effect.before", { metric }),
      value: formatMetric(comparison, before.value),
      tone: before.points.some((point) => !point.isPassing) ? "danger" : undefined,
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

/** Returns what a chart of the comparison draws. `formatInstant` labels a point without a period. */
export function buildEffectSeries(
  comparison: EffectComparison,
  formatInstant: (instant: string) => string,
) {
  const t = getTranslator();
  const { metric, before, after } = comparison;
  const points = [...before.points, ...after.points];
  const limits = [
    { label: t("effect.max"), value: comparison.upperSpecificationLimit, color: "danger" },
    { label: t("effect.min"), value: comparison.lowerSpecificationLimit, color: "danger" },
    { label: t("effect.target"), value: comparison.target, color: "neutral" },
  ] as const;
  const formatPointLabel = ({ periodKey, enteredAt }: EffectPoint) =>
    periodKey ? formatPeriod(periodKey) : formatInstant(enteredAt);
  return {
    points,
    values: points.map((point) => point.value),
    labels: points.map(formatPointLabel),
    /** Whether the values are only 1 for a pass and 0 for a failure. */
    isPassFail: metric === "pass_percent" && !before.capability && !after.capability,
    /** Between the last point before the fix and the first after it. */
    fixIndex: after.points.length > 0 ? before.points.length - 0.5 : undefined,
    referenceLines: limits.flatMap(({ label, value, color }): ReferenceLine[] =>
      value === undefined ? [] : [{ label, value, color, labelColor: color, isDashed: true }],
    ),
  };
}
