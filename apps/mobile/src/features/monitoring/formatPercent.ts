import { formatQuantity } from "@/formatting";

/** "67%", or a dash for a share of nothing. */
export function formatPercent(percent: number | undefined): string {
  return percent === undefined ? "–" : formatQuantity(Math.round(percent), "%");
}
