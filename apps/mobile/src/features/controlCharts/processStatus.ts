import i18next from "i18next";
import type { ControlChart } from "@/api";
import { formatInterval } from "./chartNumbers";
import { getRuleName, type RuleName } from "./nelsonRules";
import type { Signal } from "./signals";

/** A signal that ends within this many points of the latest one still describes the process. */
const recentPointCount = 10;
const shiftRules: RuleName[] = ["beyondLimit", "shift", "twoSigma", "oneSigma"];

export function getProcessStatus(chart: ControlChart, signals: Signal[]) {
  const recentSignals = signals.filter(
    (signal) => signal.pointIndex >= chart.points.length - recentPointCount,
  );
  const recentRules = recentSignals
    .flatMap((signal) => signal.violation?.rule ?? [])
    .map(getRuleName);
  if (recentRules.includes("trend")) return "drifting";
  if (recentRules.some((rule) => shiftRules.includes(rule))) return "shifted";
  if (recentSignals.some((signal) => signal.isOutOfSpec)) return "outOfSpec";
  if (recentSignals.length > 0) return "unstable";
  if (signals.length > 0) return "recovered";
  if (chart.centerLine === undefined) return "tooFewReadings";
  if (chart.capability.sigmaOverall === 0) return "constant";
  if (chart.rules.length === 0) return "noRules";
  return chart.capability.isPreliminary ? "noSignalsYet" : "stable";
}

/** "Limits fixed from 40 readings, 4 Jan – 7 Jan" */
export function describeLimitSource(
  { baseline, centerLine, capability }: ControlChart,
  formatDay: (instant: string) => string,
): string {
  const t = i18next.getFixedT(null, "controlCharts");
  if (baseline) {
    const period = formatInterval(formatDay(baseline.from), formatDay(baseline.to));
    return t("limitSource.fixed", { count: baseline.readingCount, period });
  }
  if (centerLine === undefined) return t("limitSource.none");
  return t("limitSource.floating", { count: capability.readingCount });
}
