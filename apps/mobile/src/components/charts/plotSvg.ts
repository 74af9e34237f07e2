import { formatNumber, html, type Html } from "@/formatting";
import { colors, type ColorName } from "@/theme/tokens";
import { createLayout, labelGap, positionLabels, type ChartLayout } from "./layout";
import { getBarWidthRatio, type Plot } from "./plot";
import type { ReferenceLine } from "./references";

type Position = [x: number, y: number];
type LineStyle = Pick<ReferenceLine, "color" | "isDashed">;

function renderText(
  [x, y]: Position,
  text: string,
  anchor = "start",
  color: ColorName = "secondary",
) {
  return html`<text x="${x}" y="${y}" dy="4" text-anchor="${anchor}" fill="${colors[color]}"
    >${text}</text
  >`;
}

function renderLine(positions: Position[], { color = "faint", isDashed }: LineStyle) {
  return html`<polyline
    points="${positions.join(" ")}"
    fill="none"
    stroke="${colors[color]}"
    stroke-dasharray="${isDashed ? "4 3" : "none"}"
    stroke-linejoin="round"
  />`;
}

function renderRectangle([x, y]: Position, [endX, endY]: Position, color: ColorName) {
  return html`<rect
    x="${x}"
    y="${y}"
    width="${endX - x}"
    height="${endY - y}"
    fill="${colors[color]}"
  />`;
}

function renderAxes({ axisLabels }: Plot, { ticks, left, right, bottom, getY }: ChartLayout) {
  const [firstLabel = "", lastLabel] = axisLabels;
  const labelY = bottom + 2 * labelGap + 2;
  return [
    ...ticks.flatMap(({ value, label }) => [
      renderLine(
        [
          [left, getY(value)],
          [right, getY(value)],
        ],
        { color: "separator" },
      ),
      renderText([left - labelGap, getY(value)], label, "end"),
    ]),
    lastLabel === undefined
      ? renderText([(left + right) / 2, labelY], firstLabel, "middle")
      : [renderText([left, labelY], firstLabel), renderText([right, labelY], lastLabel, "end")],
  ];
}

function renderReferences(plot: Plot, { left, right, top, bottom, getX, getY }: ChartLayout) {
  return [
    positionLabels(plot.referenceLines, { getY, bottom }).map((line) => [
      renderLine(
        [
          [left, getY(line.value)],
          [right, getY(line.value)],
        ],
        line,
      ),
      renderText([right + labelGap, line.labelY], line.label, "start", line.labelColor),
    ]),
    plot.verticalLines.map((line) => [
      renderLine(
        [
          [getX(line.index), top],
          [getX(line.index), bottom],
        ],
        line,
      ),
      renderText([getX(line.index), top - 10], line.label, "middle", line.color),
    ]),
  ];
}

function renderMarks(plot: Plot, { slotWidth, getX, getY }: ChartLayout) {
  const marks = plot.values.flatMap((value, index) =>
    value === undefined ? [] : { x: getX(index), y: getY(value), color: plot.colors[index] },
  );
  if (plot.mark === "bars") {
    const halfWidth = (slotWidth * getBarWidthRatio(plot)) / 2;
    return marks.map(({ x, y, color }) =>
      renderRectangle([x - halfWidth, y], [x + halfWidth, getY(0)], color ?? "primary"),
    );
  }
  return [
    renderLine(
      marks.map(({ x, y }) => [x, y]),
      { color: "primary" },
    ),
    marks.map(
      ({ x, y, color }) =>
        html`<circle
          cx="${x}"
          cy="${y}"
          r="${color ? 4 : Math.min(2.5, slotWidth / 2)}"
          fill="${colors[color ?? "primary"]}"
        />`,
    ),
  ];
}

/** Returns a plot as SVG for a printed page. It has a value axis, since paper cannot be touched. */
export function renderPlotSvg(plot: Plot, width: number, height: number): Html {
  const { values, referenceLines, band } = plot;
  const layout = createLayout({
    width,
    height,
    pointCount: values.length,
    values: [...values, ...referenceLines.map((line) => line.value)],
    includesZero: plot.mark === "bars",
    formatTick: plot.hidesValueAxis ? undefined : formatNumber,
    rightLabels: referenceLines.map((line) => line.label),
    hasAxisLabels: true,
  });
  const { left, right, getY } = layout;
  return html`<svg viewBox="0 0 ${width} ${height}" font-size="11">
    ${band && renderRectangle([left, getY(band.to)], [right, getY(band.from)], "tint")}
    ${renderAxes(plot, layout)} ${renderMarks(plot, layout)} ${renderReferences(plot, layout)}
  </svg>`;
}
