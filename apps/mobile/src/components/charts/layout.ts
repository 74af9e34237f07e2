import { scaleLinear } from "d3-scale";

/** The mean width of a character of ChartText. */
export const characterWidth = 6.6;
export const labelHeight = 13;
export const labelGap = 6;

/** Short labels such as "Mean" and "100%" are wider than characterWidth predicts. */
const wideCharacterAllowance = 7;
const topMargin = 18;
const tickCount = 4;
const domainPaddingRatio = 0.08;

export type LayoutOptions = {
  width: number;
  height: number;
  pointCount: number;
  /** Every value that must fit. An undefined value is a gap. */
  values: readonly (number | undefined)[];
  includesZero?: boolean;
  /** The top of the scale, such as 100 for a percentage. */
  maxValue?: number;
  /** Returns the labels of the value axis. Without it the axis takes no room. */
  formatTick?: (value: number) => string;
  rightLabels: string[];
  hasAxisLabels: boolean;
};

export function measureLabels(labels: readonly string[]): number {
  return Math.max(0, ...labels.map((label) => label.length)) * characterWidth;
}

/** Returns a range of non-zero extent, also for no values and for constant values. */
export function getDomain(
  values: readonly (number | undefined)[],
  includesZero = false,
): [number, number] {
  const numbers = values.filter((value) => value !== undefined);
  if (includesZero || numbers.length === 0) numbers.push(0);
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  if (min === 0 && max === 0) return [0, 1];
  if (includesZero) return [min, max];
  const padding = (max - min || Math.abs(max)) * domainPaddingRatio;
  return [min >= 0 ? Math.max(0, min - padding) : min - padding, max + padding];
}

/** Divides the plot into one slot per point, and scales the values to its height. */
export function createLayout(options: LayoutOptions) {
  const { width, height, pointCount, values, includesZero, formatTick, rightLabels } = options;
  const bottom = height - (options.hasAxisLabels ? labelHeight + 2 * labelGap : labelGap);
  const [min, max] = getDomain(values, includesZero);
  const scale = scaleLinear([min, options.maxValue ?? max], [bottom, topMargin]);
  if (formatTick) scale.nice(tickCount);

  const hasOnlyIntegers = values.every((value) => value === undefined || Number.isInteger(value));
  const ticks = formatTick
    ? scale
        .ticks(tickCount)
        .filter((value) => !hasOnlyIntegers || Number.isInteger(value))
        .map((value) => ({ value, label: formatTick(value) }))
    : [];
  const getMargin = (labels: string[]) =>
    labels.length > 0
      ? Math.min(width / 3, measureLabels(labels) + labelGap + wideCharacterAllowance)
      : 0;
  const left = getMargin(ticks.map((tick) => tick.label));
  const right = width - getMargin(rightLabels);
  const slotWidth = (right - left) / Math.max(1, pointCount);

  return {
    width,
    left,
    right,
    top: topMargin,
    bottom,
    slotWidth,
    ticks,
    /** The centre of a slot. A fractional index lies between two centres. */
    getX: (index: number) => left + (index + 0.5) * slotWidth,
    getY: (value: number) => scale(value),
    /** The slot nearest to x. */
    getIndex: (x: number) =>
      Math.max(0, Math.min(pointCount - 1, Math.floor((x - left) / slotWidth))),
  };
}

export type ChartLayout = ReturnType<typeof createLayout>;

/** Moves ascending label positions apart, so that none overlap and none exceeds maxY. */
export function spreadLabels(positions: readonly number[], maxY: number): number[] {
  let previousY = -Infinity;
  return positions.map((y, index) => {
    const roomForLaterLabels = (positions.length - 1 - index) * labelHeight;
    previousY = Math.min(Math.max(y, previousY + labelHeight), maxY - roomForLaterLabels);
    return previousY;
  });
}

/** Returns the lines from top to bottom, each with a labelY that overlaps no other label. */
export function positionLabels<Line extends { value: number }>(
  lines: readonly Line[],
  { getY, bottom }: Pick<ChartLayout, "getY" | "bottom">,
) {
  const sortedLines = [...lines].sort((first, second) => second.value - first.value);
  const positions = spreadLabels(
    sortedLines.map((line) => getY(line.value)),
    bottom,
  );
  return sortedLines.map((line, index) => ({ ...line, labelY: positions[index] ?? 0 }));
}
