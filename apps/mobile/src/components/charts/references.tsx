import { G, Line, Rect } from "react-native-svg";
import { colors, type ColorName } from "@/theme/tokens";
import { useChart } from "./ChartContext";
import { ChartText } from "./ChartText";
import { labelGap, labelHeight, measureLabels, positionLabels } from "./layout";

type LineStyle = { label: string; color?: ColorName; isDashed?: boolean };

/** A horizontal line whose label is in the right margin. */
export type ReferenceLine = LineStyle & { value: number; labelColor?: ColorName };

function getStroke({ color = "faint", isDashed }: LineStyle) {
  return { stroke: colors[color], strokeDasharray: isDashed ? "4 3" : undefined };
}

export function ReferenceLines({ lines }: { lines: readonly ReferenceLine[] }) {
  const { left, right, bottom, getY } = useChart();
  return positionLabels(lines, { getY, bottom }).map((line, index) => (
    <G key={index}>
      <Line x1={left} x2={right} y1={getY(line.value)} y2={getY(line.value)} {...getStroke(line)} />
      <ChartText x={right + labelGap} y={line.labelY} color={line.labelColor}>
        {line.label}
      </ChartText>
    </G>
  ));
}

/** A vertical line labelled above the plot. Slot i spans the indices i − 0.5 to i + 0.5. */
export function VerticalLine(line: LineStyle & { index: number }) {
  const { width, top, bottom, getX } = useChart();
  const x = getX(line.index);
  const halfWidth = measureLabels([line.label]) / 2;
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={bottom} {...getStroke(line)} />
      <ChartText
        x={Math.max(halfWidth, Math.min(width - halfWidth, x))}
        y={top - labelHeight + 3}
        textAnchor="middle"
        color={line.color}
      >
        {line.label}
      </ChartText>
    </>
  );
}

type BandProps = { from: number; to: number; color?: ColorName };

/** Shades the values between `from` and `to`. */
export function Band({ from, to, color = "tint" }: BandProps) {
  const { left, right, getY } = useChart();
  return (
    <Rect
      x={left}
      width={right - left}
      y={Math.min(getY(from), getY(to))}
      height={Math.abs(getY(from) - getY(to))}
      fill={colors[color]}
    />
  );
}
