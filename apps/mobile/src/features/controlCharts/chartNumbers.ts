import Big from "big.js";
import type { ControlChart } from "@/api";
import { formatNumber, formatQuantity } from "@/formatting";

const maxDecimalCount = 10;
const sigmaDigitCount = 3;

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
  const round = (value: number) => Number(value.toFixed(decimalCount));
  return {
    /** A reading, mean, range or control limit, with one decimal more than the readings. */
    formatValue: (value: number) => formatQuantity(round(value), field.unit),
    formatBareValue: (value: number) => formatNumber(round(value)),
    formatSigma: (sigma: number) =>
      formatQuantity(Number(sigma.toPrecision(sigmaDigitCount)), field.unit),
  };
}

export type ChartFormatter = ReturnType<typeof createChartFormatter>;
