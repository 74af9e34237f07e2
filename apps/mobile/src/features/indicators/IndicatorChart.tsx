import { useTranslation } from "react-i18next";
import { Path, Rect } from "react-native-svg";
import type { IndicatorPoint } from "@/api";
import { Bars, Chart, ChartText, LineSeries, useChart } from "@/components/charts";
import { formatPeriod, formatQuantity, formatShortPeriod } from "@/formatting";
import { colors } from "@/theme/tokens";
import { getVerdict, verdictStyles } from "./verdict";

/** Bars start at zero, which hides differences below this share of the values. */
const minSpreadRatioForBars = 0.1;
/** The mean width of a character of ChartText. */
const characterWidth = 6.5;
const maxLabelUnitLength = 4;

type IndicatorChartProps = {
  points: IndicatorPoint[];
  unit: string;
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
};

function hasNarrowSpread(points: IndicatorPoint[]): boolean {
  const actuals = points.map((point) => point.value).filter((value) => value !== undefined);
  const numbers = [...actuals, ...points.map((point) => point.target)];
  const spread = Math.max(...numbers) - Math.min(...numbers);
  const magnitude = Math.max(...numbers.map(Math.abs));
  return new Set(actuals).size > 1 && spread < magnitude * minSpreadRatioForBars;
}

export function IndicatorChart({ points, unit, ...selection }: IndicatorChartProps) {
  const { t } = useTranslation("indicators");
  const values = points.map((point) => point.value);
  const isLineChart = hasNarrowSpread(points);
  const shortNames = new Set(points.map((point) => formatShortPeriod(point.periodKey)));
  const hasYear = shortNames.size < points.length;
  const getColor = (index: number) =>
    getVerdict(points[index]) === "missed" ? verdictStyles.missed.chartColor : undefined;

  function describePeriod(point: IndicatorPoint) {
    const period = formatPeriod(point.periodKey);
    if (point.value === undefined) return t("chart.missingPeriod", { period });
    const value = formatQuantity(point.value, unit);
    return t("chart.period", { period, value, verdict: t(`verdicts.${getVerdict(point)}`) });
  }

  return (
    <Chart
      {...selection}
      label={t("chart.label", { periods: points.map(describePeriod).join(" ") })}
      pointCount={points.length}
      values={[...values, ...points.map((point) => point.target)]}
      includesZero={!isLineChart}
      axisLabels={points.map((point) => formatShortPeriod(point.periodKey, { hasYear }))}
    >
      {!isLineChart && <Bars values={values} getColor={getColor} />}
      <TargetLine points={points} unit={unit} hasBars={!isLineChart} />
      {isLineChart && <LineSeries values={values} getColor={getColor} />}
      {isLineChart && <MissingMarks values={values} />}
    </Chart>
  );
}

type TargetLineProps = Pick<IndicatorChartProps, "points" | "unit"> & { hasBars: boolean };

/** Steps wherever the target changed. Its label names the last target, above the lowest actuals. */
function TargetLine({ points, unit, hasBars }: TargetLineProps) {
  const { t } = useTranslation("indicators");
  const { left, right, slotWidth, getX, getY } = useChart();
  const target = points.at(-1)?.target;
  if (target === undefined) return null;

  const path = points
    .map((point, index) => {
      const start = index === 0 ? `M${left} ` : "V";
      return `${start}${getY(point.target)}H${getX(index + 0.5)}`;
    })
    .join("");
  const label = t("target", {
    target: formatQuantity(target, unit.length <= maxLabelUnitLength ? unit : undefined),
  });
  const halfWidth = (label.length * characterWidth) / 2;
  const [labelPosition] = points
    .flatMap((point, index) => {
      if (point.target !== target) return [];
      const x = Math.min(Math.max(getX(index), left + halfWidth), right - halfWidth);
      const coveredValues = points
        .filter((_, otherIndex) => Math.abs(getX(otherIndex) - x) < halfWidth + slotWidth / 4)
        .map(({ value }) => value ?? -Number.MAX_VALUE);
      return [{ x, peak: Math.max(...coveredValues) }];
    })
    .sort((a, b) => a.peak - b.peak || b.x - a.x);

  return (
    <>
      <Path d={path} stroke={colors.text} strokeDasharray="4 3" fill="none" />
      {labelPosition && (
        <ChartText
          x={labelPosition.x}
          y={getY(hasBars ? Math.max(target, labelPosition.peak) : target) - 10}
          textAnchor="middle"
          color="text"
          hasOutline
        >
          {label}
        </ChartText>
      )}
    </>
  );
}

function MissingMarks({ values }: { values: (number | undefined)[] }) {
  const { bottom, slotWidth, getX } = useChart();
  const width = slotWidth * 0.6;
  return values.map(
    (value, index) =>
      value === undefined && (
        <Rect
          key={index}
          x={getX(index) - width / 2}
          y={bottom - 3}
          width={width}
          height={3}
          rx={1.5}
          fill={colors[verdictStyles.missing.chartColor]}
        />
      ),
  );
}
