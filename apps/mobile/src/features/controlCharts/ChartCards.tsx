import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Chip, Text } from "@/components";
import { ChartCaption } from "@/components/charts";
import { joinDetails, useDates } from "@/formatting";
import { describeSpecification } from "./capability";
import type { ChartAnalysis } from "./chartAnalysis";
import { padHistogram } from "./plots";
import { PlotView } from "./PlotView";
import { PointReadout } from "./PointReadout";
import { describeLimitSource } from "./processStatus";

type ChartCardProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  signalCount?: number;
  isResolved?: boolean;
}>;

function ChartCard({ title, subtitle, signalCount = 0, isResolved, children }: ChartCardProps) {
  const { t } = useTranslation("controlCharts");
  return (
    <Card className="mt-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" weight="semibold" className="flex-1">
          {title}
        </Text>
        {signalCount > 0 && (
          <Chip
            tone={isResolved ? "neutral" : "danger"}
            label={t("signals.count", { count: signalCount })}
          />
        )}
      </View>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      {children ? <View className="mt-1">{children}</View> : null}
    </Card>
  );
}

type SeriesCardProps = {
  view: "values" | "ranges";
  analysis: ChartAnalysis;
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
};

function useSeriesHeading({ view, analysis }: SeriesCardProps): ChartCardProps {
  const { t } = useTranslation("controlCharts");
  const { formatDate, toLocalDate } = useDates();
  const { chart, signals, status, formatter } = analysis;
  if (view === "values") {
    return {
      title: t(`status.${status}`),
      subtitle: describeLimitSource(chart, (instant) => formatDate(toLocalDate(instant))),
      signalCount: signals.length,
      isResolved: status === "recovered",
    };
  }
  const { rangeChart } = chart;
  return {
    title: t(`ranges.${chart.chartType}`, { size: chart.subgroupSize }),
    subtitle: rangeChart
      ? t("ranges.limits", {
          mean: formatter.formatStatistic(rangeChart.centerLine),
          limit: formatter.formatStatistic(rangeChart.upperControlLimit),
        })
      : t("ranges.none"),
  };
}

/** The individuals, X-bar or range chart with its selected point. */
export function SeriesCard(props: SeriesCardProps) {
  const { t } = useTranslation("controlCharts");
  const { view, analysis, selectedIndex, onSelect } = props;
  const heading = useSeriesHeading(props);
  if (view === "ranges" && !analysis.chart.rangeChart) return <ChartCard {...heading} />;
  return (
    <ChartCard {...heading}>
      <PlotView {...props} />
      {selectedIndex === undefined ? (
        <ChartCaption hint={t("point.hint")} />
      ) : (
        <PointReadout
          analysis={analysis}
          index={selectedIndex}
          showsRange={view === "ranges"}
          onSelect={onSelect}
        />
      )}
    </ChartCard>
  );
}

export function HistogramCard({ analysis }: { analysis: ChartAnalysis }) {
  const { t } = useTranslation("controlCharts");
  const { chart, formatter } = analysis;
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const bin = padHistogram(chart).bins[selectedIndex];
  const binText =
    bin &&
    joinDetails(
      formatter.formatValue(bin.lower, bin.upper),
      t("readingCount", { count: bin.count }),
    );

  return (
    <ChartCard
      title={t("histogram.title", {
        readings: t("readingCount", { count: chart.capability.readingCount }),
      })}
      subtitle={`${t("specification.label")}: ${describeSpecification(chart)}`}
    >
      <View className="mt-2">
        {" "}
        <PlotView
          view="histogram"
          analysis={analysis}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      <ChartCaption hint={t("histogram.hint")} value={binText} />
    </ChartCard>
  );
}
