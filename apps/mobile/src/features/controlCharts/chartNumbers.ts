import Big from "big.js";
import i18next from "i18next";
import type { ControlChart } from "@/api";
import { appendUnit, formatFixedNumber, formatNumber, formatQuantity } from "@/formatting";

const maxDecimalCount = 10;
const sigmaDigitCount = 3;

export function formatInterval(from: string, to: string): string {
  return from === to ? from : i18next.t("controlCharts:interval", { from, to });
}

function countDecimals(value: number): number {
  const { c: digits, e: exponent } = new Big(value);
  return Math.max(0, digits.length - exponent - 1);
}

/** Formats a chart's numbers to the resolution of its readings, without floating-point noise. */
export function createChartFormatter({ points, field }: Pick<ControlChart, "points" | "field">) {
  const readingDecimalCount = Math.max(
    0,
    ...points.flatMap((point) => point.readings.map(countDecimals)),
  );
  const decimalCount = Math.min(readingDecimalCount + 1, maxDecimalCount);
  // Adding 0 turns -0, which would be displayed with its sign, into 0.
  const round = (value: number) => Number(value.toFixed(decimalCount)) + 0;
  const formatBareValue = (value: number) => formatNumber(round(value));
  const formatBareStatistic = (value: number) => formatFixedNumber(round(value), decimalCount);
  const formatWithUnit = (formatBare: typeof formatBareValue, lower: number, upper = lower) =>
    appendUnit(formatInterval(formatBare(lower), formatBare(upper)), field.unit);
  return {
    formatBareValue,
    /** A plotted value or an interval of them: "12.08 mm", "11.99 – 12 mm". */
    formatValue: (lower: number, upper?: number) => formatWithUnit(formatBareValue, lower, upper),
    /** A mean or control limits, with one decimal more than the readings: "11.9660 – 12.0347 mm". */
    formatStatistic: (lower: number, upper?: number) =>
      formatWithUnit(formatBareStatistic, lower, upper),
    formatSigma: (sigma: number) =>
      formatQuantity(Number(sigma.toPrecision(sigmaDigitCount)), field.unit),
  };
}

export type ChartFormatter = ReturnType<typeof createChartFormatter>;
