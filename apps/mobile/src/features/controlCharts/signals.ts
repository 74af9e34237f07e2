import i18next from "i18next";
import type { ControlChart, ControlChartPoint, RuleViolation } from "@/api";
import { getRuleName, getRuleNumber } from "./nelsonRules";

const beyondLimitRule = getRuleNumber("beyondLimit");

/** One event on a chart, from the point at startIndex to `point`, which is at pointIndex. */
export type Signal = {
  /** Absent when the point only is out of spec, or only its range is out of control. */
  violation?: Pick<RuleViolation, "rule" | "isUpward">;
  isOutOfSpec: boolean;
  startIndex: number;
  pointIndex: number;
  point: ControlChartPoint;
};

export function isOutlier(point: ControlChartPoint): boolean {
  return point.outOfSpec || point.violatedRules.includes(beyondLimitRule);
}

function listPointSignals({ points, ruleViolations, chartType }: ControlChart): Signal[] {
  return points.flatMap((point, pointIndex) => {
    const previousPoint = points[pointIndex - 1];
    // The return from an outlier makes a second large moving range, which is the same event.
    const followsOutlier = chartType === "individuals" && previousPoint && isOutlier(previousPoint);
    if (!isOutlier(point) && (!point.isRangeOutOfControl || followsOutlier)) return [];
    const violation = ruleViolations.find(
      (candidate) => candidate.pointIndex === pointIndex && candidate.rule === beyondLimitRule,
    );
    return { violation, isOutOfSpec: point.outOfSpec, startIndex: pointIndex, pointIndex, point };
  });
}

/** A pattern violates its rule again at each point that continues it. Those merge into one signal. */
function listPatternSignals({ points, ruleViolations }: ControlChart): Signal[] {
  const signals: Signal[] = [];
  const latestSignalByPattern = new Map<string, Signal>();
  for (const violation of ruleViolations) {
    const { rule, startIndex, pointIndex } = violation;
    const point = points[pointIndex];
    if (rule === beyondLimitRule || !point) continue;
    const pattern = describeViolation(violation);
    const latestSignal = latestSignalByPattern.get(pattern);
    if (latestSignal && startIndex <= latestSignal.pointIndex) {
      Object.assign(latestSignal, { pointIndex, point });
      continue;
    }
    const signal = { violation, isOutOfSpec: false, startIndex, pointIndex, point };
    latestSignalByPattern.set(pattern, signal);
    signals.push(signal);
  }
  return signals;
}

/** Returns the chart's signals, newest first. */
export function listSignals(chart: ControlChart): Signal[] {
  return [...listPointSignals(chart), ...listPatternSignals(chart)].sort(
    (first, second) => second.pointIndex - first.pointIndex,
  );
}

/** "Rising steadily" */
export function describeViolation({ rule, isUpward }: NonNullable<Signal["violation"]>): string {
  return i18next.t(`controlCharts:rules.${getRuleName(rule)}.${isUpward ? "up" : "down"}`);
}

export function describeSignal({ violation, isOutOfSpec }: Signal, chart: ControlChart): string {
  const t = i18next.getFixedT(null, "controlCharts");
  if (!violation) return t(isOutOfSpec ? "signals.outOfSpec" : `signals.range.${chart.chartType}`);
  if (!isOutOfSpec) return describeViolation(violation);
  return t(violation.isUpward ? "signals.outOfSpecUp" : "signals.outOfSpecDown");
}

/** Returns the usual cause of a pattern. A single point has none. */
export function describeCause({ violation }: Signal): string | undefined {
  if (!violation || violation.rule === beyondLimitRule) return undefined;
  return i18next.t(`controlCharts:rules.${getRuleName(violation.rule)}.cause`);
}

/** "Nelson rules 1, 2, 3" */
export function describeRules(rules: number[]): string {
  if (rules.length === 0) return i18next.t("controlCharts:rules.none");
  return i18next.t("controlCharts:rules.list", { count: rules.length, numbers: rules.join(", ") });
}
