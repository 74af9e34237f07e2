import i18next from "i18next";
import type { ControlChart, ControlChartPoint, ControlChartRangeLimits } from "@/api";
import type { Plot, ReferenceLine } from "@/components/charts";
import type { ChartAnalysis } from "./chartAnalysis";

export const chartViews = ["values", "ranges", "histogram"] as const;
export type ChartView = (typeof chartViews)[number];

export const markColors = { signal: "board-amber", outOfSpec: "danger-strong" } as const;

/** A specification limit further from the data than this many data spans would flatten the plot. */
const maxLimitDistanceInSpans = 3;

/** Returns the labels of the first and last point. */
type PeriodFormatter = (from: string, to: string) => string[];

function getLineLabel(name: "max" | "upper" | "center" | "lower" | "min"): string {
  return i18next.t(`controlCharts:lines.${name}`);
}

function listSpecificationLines(chart: ControlChart, plottedValues: number[]): ReferenceLine[] {
  const [min, max] = [Math.min(...plottedValues), Math.max(...plottedValues)];
  const maxDistance = (max - min) * maxLimitDistanceInSpans || Infinity;
  const limits = [
    ["max", chart.upperSpecificationLimit],
    ["min", chart.lowerSpecificationLimit],
  ] as const;
  return limits.flatMap(([name, value]) =>
    value !== undefined && value >= min - maxDistance && value <= max + maxDistance
      ? { value, label: getLineLabel(name), color: "board-red", labelColor: "danger" }
      : [],
  );
}

function buildControlLines(
  limits: Partial<ControlChartRangeLimits> = {},
): Pick<Plot, "referenceLines" | "band"> {
  const { centerLine, lowerControlLimit: from, upperControlLimit: to } = limits;
  if (centerLine === undefined) return { referenceLines: [] };
  const center = { value: centerLine, label: getLineLabel("center") };
  if (from === undefined || to === undefined || from === to) return { referenceLines: [center] };
  const upper = { value: to, label: getLineLabel("upper"), isDashed: true };
  const lower = { value: from, label: getLineLabel("lower"), isDashed: true };
  return { referenceLines: [upper, center, lower], band: { from, to } };
}

/** Marks where the newest template version begins, since its limits may differ from earlier ones. */
function listVersionLines(points: ControlChartPoint[]): Plot["verticalLines"] {
  const version = Math.max(...points.map((point) => point.templateVersion));
  const firstIndex = points.findIndex((point) => point.templateVersion === version);
  if (firstIndex < 1) return [];
  const label = i18next.t("controlCharts:lines.version", { version });
  return [{ index: firstIndex - 0.5, label, color: "secondary", isDashed: true }];
}

function buildTimeAxis(points: ControlChartPoint[], formatPeriod: PeriodFormatter) {
  const [first, last] = [points[0], points.at(-1)];
  const labels = first && last ? formatPeriod(first.enteredAt, last.enteredAt) : [];
  return {
    axisLabels: points.length === 1 ? labels.slice(0, 1) : labels,
    verticalLines: listVersionLines(points),
  };
}

function getPointColor({ outOfSpec, violatedRules }: ControlChartPoint) {
  if (outOfSpec) return markColors.outOfSpec;
  return violatedRules.length > 0 ? markColors.signal : undefined;
}

function buildValuePlot(chart: ControlChart, formatPeriod: PeriodFormatter): Plot {
  const values = chart.points.map((point) => point.value);
  const { referenceLines, band } = buildControlLines(chart);
  // The specification applies to single readings, so it would mislead beside subgroup means.
  const specificationLines =
    chart.chartType === "individuals"
      ? listSpecificationLines(chart, [...values, ...referenceLines.map((line) => line.value)])
      : [];
  return {
    mark: "line",
    values,
    colors: chart.points.map(getPointColor),
    referenceLines: [...referenceLines, ...specificationLines],
    band,
    ...buildTimeAxis(chart.points, formatPeriod),
  };
}

function buildRangePlot({ points, rangeChart }: ControlChart, formatPeriod: PeriodFormatter): Plot {
  return {
    mark: "line",
    values: points.map((point) => point.range),
    colors: points.map((point) => (point.isRangeOutOfControl ? markColors.signal : undefined)),
    ...buildControlLines(rangeChart),
    ...buildTimeAxis(points, formatPeriod),
  };
}

/** Returns the server's bins, with empty ones added until they enclose the specification lines. */
export function padHistogram(chart: ControlChart) {
  const { histogram } = chart;
  const start = histogram[0]?.lower ?? 0;
  const end = histogram.at(-1)?.upper ?? 0;
  if (start === end) return { bins: histogram, lines: [] };
  const binWidth = (end - start) / histogram.length;
  const limits = listSpecificationLines(chart, [start, end]);
  const offsets = limits.map((limit) => (limit.value - start) / binWidth);
  const firstOffset = Math.min(0, ...offsets.map(Math.round)) - 1;
  const endOffset = Math.max(histogram.length, ...offsets.map(Math.round)) + 1;
  const bins = Array.from({ length: endOffset - firstOffset }, (_, index) => {
    const lower = start + (firstOffset + index) * binWidth;
    return histogram[firstOffset + index] ?? { lower, upper: lower + binWidth, count: 0 };
  });
  const lines = limits.map(({ value, label, labelColor }) => ({
    index: (value - start) / binWidth - firstOffset - 0.5,
    label,
    color: labelColor,
  }));
  return { bins, lines };
}

/** A bin excludes its upper edge, so one that ends at the minimum holds only failed readings. */
function getBinColor(
  { lower, upper, count }: ControlChart["histogram"][number],
  chart: ControlChart,
) {
  if (count === 0) return "transparent";
  const { lowerSpecificationLimit: min = -Infinity, upperSpecificationLimit: max = Infinity } =
    chart;
  const isOutOfSpec = lower > max || (lower < min && upper <= min);
  return isOutOfSpec ? markColors.outOfSpec : undefined;
}

function buildHistogramPlot({ chart, formatter }: ChartAnalysis): Plot {
  const { bins, lines } = padHistogram(chart);
  const edges = [bins[0]?.lower ?? 0, bins.at(-1)?.upper ?? 0];
  return {
    mark: "bars",
    values: bins.map((bin) => bin.count),
    colors: bins.map((bin) => getBinColor(bin, chart)),
    referenceLines: [],
    verticalLines: lines,
    axisLabels: [...new Set(edges.map((edge) => formatter.formatValue(edge)))],
  };
}

export function buildPlot(
  view: ChartView,
  analysis: ChartAnalysis,
  formatPeriod: PeriodFormatter,
): Plot {
  if (view === "histogram") return buildHistogramPlot(analysis);
  return (view === "values" ? buildValuePlot : buildRangePlot)(analysis.chart, formatPeriod);
}
