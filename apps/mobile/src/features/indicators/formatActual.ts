import type { Indicator } from "@/api";
import { formatFixedNumber, formatNumber } from "@/formatting";

const maxPaddedDecimalCount = 2;

function countDecimals(value: number): number {
  return formatNumber(value).split(".")[1]?.length ?? 0;
}

/** Pads value with zeros to the decimals of the indicator's other actuals: "6.0" beside "4.7". It never rounds. */
export function formatActual(value: number, { series }: Pick<Indicator, "series">): string {
  const seriesDecimalCount = Math.max(0, ...series.map((point) => countDecimals(point.value ?? 0)));
  const paddedDecimalCount = Math.min(seriesDecimalCount, maxPaddedDecimalCount);
  return formatFixedNumber(value, Math.max(countDecimals(value), paddedDecimalCount));
}
