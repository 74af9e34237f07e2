import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { EffectComparison, Query, TopicEffect } from "@/api";
import { Card, Chip, QueryContent, Section, Text } from "@/components";
import { Chart, LineSeries, VerticalLine } from "@/components/charts";
import { formatQuantity, joinDetails, useDates, type ReportFact } from "@/formatting";
import { buildEffectPlot, describeEvidence, getEffectFigures, listEffectPoints } from "../effect";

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
  const formatInstant = (instant: string) => dates.formatDate(dates.toLocalDate(instant));
  const plot = buildEffectPlot(comparison, formatInstant);
  if (!plot) return null;
  const pointTexts = listEffectPoints(comparison, formatInstant).map(
    ({ value, isPassing, label }) => {
      const verdict = t(isPassing ? "effect.passing" : "effect.failing");
      return joinDetails(
        plot.hidesValueAxis ? verdict : formatQuantity(value, comparison.unit),
        label,
      );
    },
  );

  return (
    <Chart
      label={t("effect.chart", { label: comparison.label })}
      height={150}
      pointCount={plot.values.length}
      values={plot.values}
      formatTick={plot.hidesValueAxis ? false : undefined}
      axisLabels={plot.axisLabels}
      axisLabelMode="ends"
      referenceLines={plot.referenceLines}
      describePoint={(index) => pointTexts[index] ?? ""}
    >
      {plot.verticalLines.map((line) => (
        <VerticalLine key={line.label} {...line} />
      ))}
      <LineSeries values={plot.values} getColor={(index) => plot.colors[index]} />
    </Chart>
  );
}
