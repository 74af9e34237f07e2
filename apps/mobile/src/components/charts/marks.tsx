import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { Circle, Path, Rect } from "react-native-svg";
import { colors, type ColorName } from "@/theme/tokens";
import { useChart } from "./ChartContext";

const maxBarWidth = 40;
const minBarHeight = 3;
const minSlotWidthForDots = 4;

type SeriesProps = {
  /** One value per slot. An undefined value is missing. */
  values: readonly (number | undefined)[];
  color?: ColorName;
  /** Returns the colour of a point that differs from `color`. */
  getColor?: (index: number) => ColorName | undefined;
};

type BarsProps = SeriesProps & {
  /** The share of a slot that its bars fill. */
  widthRatio?: number;
  /** For grouped bars: the position of this series among seriesCount. */
  seriesIndex?: number;
  seriesCount?: number;
};

/** Bars from zero, for a Chart with includesZero. A missing value is a grey stub. */
export function Bars(props: BarsProps) {
  const { values, color = "primary", getColor, widthRatio, seriesIndex = 0 } = props;
  const { seriesCount = 1 } = props;
  const { slotWidth, getX, getY } = useChart();
  const groupWidth = widthRatio
    ? slotWidth * widthRatio
    : Math.min(slotWidth * 0.62, maxBarWidth * seriesCount);
  const barWidth = groupWidth / seriesCount;
  const gap = seriesCount > 1 ? 2 : 0;

  return values.map((value, index) => {
    const height = Math.max(minBarHeight, Math.abs(getY(value ?? 0) - getY(0)));
    return (
      <Rect
        key={index}
        x={getX(index) - groupWidth / 2 + seriesIndex * barWidth + gap / 2}
        y={value !== undefined && value < 0 ? getY(0) : getY(0) - height}
        width={Math.max(1, barWidth - gap)}
        height={height}
        rx={Math.min(3, barWidth / 4, height / 2)}
        fill={colors[value === undefined ? "control-border" : (getColor?.(index) ?? color)]}
      />
    );
  });
}

type LineSeriesProps = SeriesProps & {
  /** A scale of its own over the plot's height, such as [0, 100] for a cumulative percentage. */
  domain?: [number, number];
};

/** A line with dots, broken at missing values. A dense line has dots only where getColor answers. */
export function LineSeries({ values, color = "primary", getColor, domain }: LineSeriesProps) {
  const chart = useChart();
  const getY = domain ? scaleLinear(domain, [chart.bottom, chart.top]) : chart.getY;
  const path = line<number | undefined>()
    .defined((value) => value !== undefined)
    .x((_value, index) => chart.getX(index))
    .y((value) => getY(value ?? 0))([...values]);

  function renderDot(value: number | undefined, index: number) {
    if (value === undefined) return null;
    const pointColor = getColor?.(index);
    const isSelected = index === chart.selectedIndex;
    const isIsolated = values[index - 1] === undefined && values[index + 1] === undefined;
    const isDense = chart.slotWidth < minSlotWidthForDots;
    if (isDense && !pointColor && !isSelected && !isIsolated) return null;
    const sparseRadius = pointColor ? 4.5 : Math.min(3, chart.slotWidth / 2);
    const pointRadius = isDense ? 3 : sparseRadius;
    return (
      <Circle
        key={index}
        cx={chart.getX(index)}
        cy={getY(value)}
        r={isSelected ? 6.5 : pointRadius}
        fill={colors[pointColor ?? color]}
        stroke={colors.surface}
        strokeWidth={isSelected ? 2 : 0}
      />
    );
  }

  return (
    <>
      <Path
        d={path ?? ""}
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinejoin="round"
        fill="none"
      />
      {values.map(renderDot)}
    </>
  );
}
