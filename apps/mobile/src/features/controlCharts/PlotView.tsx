import { useMemo, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Band, Bars, Chart, getBarWidthRatio, LineSeries, VerticalLine } from "@/components/charts";
import { formatNumber, useDates } from "@/formatting";
import type { ChartAnalysis } from "./chartAnalysis";
import { buildPlot, type ChartView } from "./plots";

type PlotViewProps = Pick<ComponentProps<typeof Chart>, "selectedIndex" | "onSelect"> & {
  view: ChartView;
  analysis: ChartAnalysis;
};

export function PlotView({ view, analysis, ...selection }: PlotViewProps) {
  const { t } = useTranslation("controlCharts");
  const dates = useDates();
  const plot = useMemo(
    () =>
      buildPlot(view, analysis, (from, to) => {
        const days = [from, to].map(dates.toLocalDate);
        return days[0] === days[1]
          ? [dates.formatDateTime(from), dates.formatTime(to)]
          : days.map(dates.formatRelativeDate);
      }),
    [view, analysis, dates],
  );
  const { chart, status } = analysis;
  const isHistogram = plot.mark === "bars";
  const series = { values: plot.values, getColor: (index: number) => plot.colors[index] };

  return (
    <Chart
      label={t("chartSummary", {
        view: t(`views.${chart.chartType}.${view}`),
        field: chart.field.label,
        readings: t("readingCount", { count: chart.capability.readingCount }),
        status: t(`status.${status}`),
      })}
      height={220}
      pointCount={plot.values.length}
      values={plot.values}
      includesZero={isHistogram}
      formatTick={isHistogram && formatNumber}
      axisLabels={plot.axisLabels}
      axisLabelMode="ends"
      referenceLines={plot.referenceLines}
      {...selection}
    >
      {plot.band && <Band {...plot.band} />}
      {isHistogram ? (
        <Bars {...series} widthRatio={getBarWidthRatio(plot)} />
      ) : (
        <LineSeries {...series} />
      )}
      {plot.verticalLines.map((line) => (
        <VerticalLine key={line.label} {...line} />
      ))}
    </Chart>
  );
}
