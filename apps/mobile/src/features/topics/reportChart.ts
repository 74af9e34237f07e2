import { line } from "d3-shape";
import type { EffectComparison } from "@/api";
import { createLayout } from "@/components/charts";
import { formatNumber, html, type Html } from "@/formatting";
import { colors, type ColorName } from "@/theme/tokens";
import { buildEffectSeries } from "./effect";

const width = 680;
const height = 140;

function renderLabel(
  text: string | undefined,
  x: number,
  y: number,
  anchor: string,
  color: ColorName = "secondary",
) {
  return html`<text x="${x}" y="${y + 4}" text-anchor="${anchor}" fill="${colors[color]}"
    >${text}</text
  >`;
}

function renderLine(path: string, color: ColorName, dashes = "none") {
  return html`<path
    d="${path}"
    fill="none"
    stroke="${colors[color]}"
    stroke-dasharray="${dashes}"
  />`;
}

/** Returns the before-and-after chart as an SVG element, or nothing without points. */
export function renderEffectChart(
  comparison: EffectComparison,
  formatInstant: (instant: string) => string,
  fixLabel: string,
): Html | undefined {
  const series = buildEffectSeries(comparison, formatInstant);
  const { points, values, labels, fixIndex, referenceLines } = series;
  if (points.length === 0) return undefined;
  const { left, right, top, bottom, ticks, getX, getY } = createLayout({
    width,
    height,
    pointCount: points.length,
    values: [...values, ...referenceLines.map(({ value }) => value)],
    formatTick: series.isPassFail ? undefined : formatNumber,
    rightLabels: referenceLines.map(({ label }) => label),
    hasAxisLabels: true,
  });
  const getLevelPath = (value: number) => `M${left} ${getY(value)}H${right}`;
  const seriesPath = line<number>((_value, index) => getX(index), getY)(values) ?? "";

  const marks = [
    ticks.map(({ value, label }) => [
      renderLine(getLevelPath(value), "separator"),
      renderLabel(label, left - 6, getY(value), "end"),
    ]),
    referenceLines.map(({ value, label, color = "faint" }) => [
      renderLine(getLevelPath(value), color, "4 3"),
      renderLabel(label, right + 6, getY(value), "start", color),
    ]),
    fixIndex !== undefined && [
      renderLine(`M${getX(fixIndex)} ${top}V${bottom}`, "success"),
      renderLabel(fixLabel, getX(fixIndex), top - 8, "middle", "success"),
    ],
    renderLine(seriesPath, "primary"),
    points.map(({ value, isPassing }, index) => {
      const [radius, fill] = isPassing ? [1.6, colors.primary] : [3, colors["danger-strong"]];
      return html`<circle cx="${getX(index)}" cy="${getY(value)}" r="${radius}" fill="${fill}" />`;
    }),
    renderLabel(labels[0], left, bottom + 14, "start"),
    labels.length > 1 && renderLabel(labels.at(-1), right, bottom + 14, "end"),
  ];
  return html`<svg viewBox="0 0 ${width} ${height}" font-size="10">${marks}</svg>`;
}
