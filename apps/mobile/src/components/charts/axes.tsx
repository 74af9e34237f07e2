import { G, Line } from "react-native-svg";
import { colors } from "@/theme/tokens";
import { useChart } from "./ChartContext";
import { ChartText } from "./ChartText";
import { characterWidth, labelGap, labelHeight, measureLabels } from "./layout";

export function ValueAxis() {
  const { ticks, left, right, getY } = useChart();
  return ticks.map(({ value, label }) => (
    <G key={value}>
      <Line
        x1={left}
        x2={right}
        y1={getY(value)}
        y2={getY(value)}
        stroke={value === 0 ? colors.border : colors.separator}
      />
      <ChartText x={left - labelGap} y={getY(value)} textAnchor="end">
        {label}
      </ChartText>
    </G>
  ));
}

/** "thinned" shows as many labels as fit, "ends" the first and last, "truncated" shortens each. */
export type AxisLabelMode = "thinned" | "ends" | "truncated";

function truncateLabel(label: string, maxLength: number): string {
  return label.length > maxLength ? `${label.slice(0, Math.max(1, maxLength - 1))}…` : label;
}

export function PointAxis({ labels, mode }: { labels: readonly string[]; mode: AxisLabelMode }) {
  const { width, left, right, bottom, slotWidth, getX } = useChart();
  const y = bottom + labelGap + labelHeight / 2 + 2;

  if (mode === "ends" && labels.length > 1) {
    return (
      <>
        <ChartText x={left} y={y}>
          {labels[0] ?? ""}
        </ChartText>
        <ChartText x={right} y={y} textAnchor="end">
          {labels.at(-1) ?? ""}
        </ChartText>
      </>
    );
  }

  const isTruncated = mode === "truncated";
  const labelWidth = measureLabels(labels);
  // An outermost label moves inwards by up to this much, to stay inside the frame.
  const edgeShift = Math.max(0, labelWidth / 2 - (width - getX(labels.length - 1)));
  const step = isTruncated ? 1 : Math.ceil((labelWidth + edgeShift + labelGap) / slotWidth);
  return labels.map((label, index) => {
    // Counts from the end, so that the latest point always has a label.
    if ((labels.length - 1 - index) % step !== 0) return null;
    const text = isTruncated ? truncateLabel(label, Math.floor(slotWidth / characterWidth)) : label;
    const halfWidth = measureLabels([text]) / 2;
    const x = Math.max(halfWidth, Math.min(width - halfWidth, getX(index)));
    return (
      <ChartText key={index} x={x} y={y} textAnchor="middle">
        {text}
      </ChartText>
    );
  });
}
