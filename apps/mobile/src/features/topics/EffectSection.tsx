import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { EffectComparison, Query, TopicEffect } from "@/api";
import { Card, Chip, QueryContent, Section, Text } from "@/components";
import { Chart, LineSeries, VerticalLine } from "@/components/charts";
import { formatQuantity, joinDetails, useDates, type ReportFact } from "@/formatting";
import { buildEffectSeries, describeEvidence, getEffectFigures } from "./effect";

type ComparisonProps = { comparison: EffectComparison };

export function EffectSection({ query }: { query: Query<TopicEffect> }) {
  const { t } = useTranslation("topics");
  if (query.data && !query.data.comparison) return null;
  return (
    <Section title={t("effect.title")}>
      <QueryContent query={query}>
        {({ comparison, correctedAt }) =>
          comparison && (
            <Card className="gap-3">
              <EffectFigures comparison={comparison} />
              <EffectChart comparison={comparison} />
              <Text variant="caption">
                {joinDetails(comparison.label, describeEvidence(comparison, !!correctedAt))}
              </Text>
            </Card>
          )
        }
      </QueryContent>
    </Section>
  );
}

export function EffectFigures({ comparison }: ComparisonProps) {
  const { t } = useTranslation("topics");
  const [before, after] = getEffectFigures(comparison);
  const { isImproved } = comparison;
  const renderFigure = ({ label, value, tone }: ReportFact, className: string) => (
    <View accessible className={className}>
      <Text variant="caption">{label}</Text>
      <Text variant="title" color={tone}>
        {value}
      </Text>
    </View>
  );
  return (
    <View className="flex-row items-center justify-between gap-2">
      {renderFigure(before, "shrink")}
      {isImproved !== undefined && (
        <Chip
          tone={isImproved ? "success" : "danger"}
          label={t(isImproved ? "effect.improved" : "effect.notImproved")}
        />
      )}
      {renderFigure(after, "shrink items-end")}
    </View>
  );
}

function EffectChart({ comparison }: ComparisonProps) {
  const { t } = useTranslation("topics");
  const dates = useDates();
  const { points, values, labels, isPassFail, fixIndex, referenceLines } = buildEffectSeries(
    comparison,
    (instant) => dates.formatDate(dates.toLocalDate(instant)),
  );
  if (points.length === 0) return null;

  function describePoint(index: number) {
    const value = values[index] ?? 0;
    const verdict = t(points[index]?.isPassing ? "effect.passing" : "effect.failing");
    return joinDetails(
      isPassFail ? verdict : formatQuantity(value, comparison.unit),
      labels[index],
    );
  }

  return (
    <Chart
      label={t("effect.chart", { label: comparison.label })}
      height={150}
      pointCount={points.length}
      values={values}
      formatTick={isPassFail ? false : undefined}
      axisLabels={labels}
      axisLabelMode="ends"
      referenceLines={referenceLines}
      describePoint={describePoint}
    >
      {fixIndex !== undefined && (
        <VerticalLine index={fixIndex} label={t("effect.fix")} color="success" />
      )}
      <LineSeries
        values={values}
        getColor={(index) => (points[index]?.isPassing ? undefined : "danger-strong")}
      />
    </Chart>
  );
}
