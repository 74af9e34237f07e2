import type { ControlChart } from "@/api";
import { createChartFormatter, type ChartFormatter } from "./chartNumbers";
import { getProcessStatus } from "./processStatus";
import { listSignals, type Signal } from "./signals";

/** Derives what both the screen and the report show from the server's chart. */
export function analyseChart(chart: ControlChart) {
  const signals = listSignals(chart);
  const status = getProcessStatus(chart, signals);
  return { chart, signals, status, formatter: createChartFormatter(chart) } as const;
}

export type ChartAnalysis = ReturnType<typeof analyseChart>;

/** A subgroup that signals by its readings shows their extremes, since its mean may look normal. */
export function formatSignalValue({ point, violation }: Signal, formatter: ChartFormatter): string {
  if (violation) return formatter.formatValue(point.value);
  return formatter.formatValue(Math.min(...point.readings), Math.max(...point.readings));
}
