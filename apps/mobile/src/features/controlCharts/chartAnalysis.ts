import type { ControlChart } from "@/api";
import { createChartFormatter } from "./chartNumbers";
import { getProcessStatus } from "./processStatus";
import { listSignals } from "./signals";

/** Derives what both the screen and the report show from the server's chart. */
export function analyseChart(chart: ControlChart) {
  const signals = listSignals(chart);
  const status = getProcessStatus(chart, signals);
  return { chart, signals, status, formatter: createChartFormatter(chart) } as const;
}

export type ChartAnalysis = ReturnType<typeof analyseChart>;
