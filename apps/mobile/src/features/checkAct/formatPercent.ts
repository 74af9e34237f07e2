import { formatQuantity } from "@/formatting";

const highestPartialPercent = 99.9;

/** "97.6%". Only a complete share reads "100%", so that rounding never hides a failure. */
export function formatPercent(percent: number): string {
  const rounded = Number(percent.toFixed(1));
  return formatQuantity(percent < 100 ? Math.min(rounded, highestPartialPercent) : rounded, "%");
}
