import { createContext, use } from "react";
import type { ChartLayout } from "./layout";

type ChartState = ChartLayout & { selectedIndex: number | undefined };

export const ChartContext = createContext<ChartState | null>(null);

/** Returns the scales and the selection of the enclosing Chart, for drawing a mark. */
export function useChart(): ChartState {
  const chart = use(ChartContext);
  if (!chart) throw new Error("useChart was called outside Chart");
  return chart;
}
