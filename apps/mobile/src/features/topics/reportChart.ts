import type { EffectComparison } from "@/api";
import { renderPlotSvg, type Plot } from "@/components/charts";
import type { Html } from "@/formatting";
import { buildEffectSeries } from "./effect";

const width = 720;
const height = 148;

/** Returns the before-and-after chart as an SVG element, or nothing without points. */
export function renderEffectChart(
  comparison: EffectComparison,
  formatInstant: (instant: string) => string,
  fixLabel: string,
): Html | undefined {
  const series = buildEffectSeries(comparison, formatInstant);
  const { points, values, labels, fixIndex, referenceLines } = series;
  if (points.length === 0) return undefined;

  const plot: Plot = {
    mark: "line",
    values,
    colors: points.map((point) => (point.isPassing ? undefined : "danger-strong")),
    referenceLines,
    verticalLines:
      fixIndex === undefined ? [] : [{ index: fixIndex, label: fixLabel, color: "success" }],
    axisLabels: labels.filter((_label, index) => index === 0 || index === labels.length - 1),
    hidesValueAxis: series.isPassFail,
  };
  return renderPlotSvg(plot, width, height);
}
