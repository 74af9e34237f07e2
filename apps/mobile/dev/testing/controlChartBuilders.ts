import type { ControlChart, ControlChartPoint, RuleViolation } from "@/api";
import { anyTime, createId } from "./builders";

type ChartOverrides = Partial<Omit<ControlChart, "points" | "ruleViolations">> & {
  points?: Record<number, Partial<ControlChartPoint>>;
  ruleViolations?: Omit<RuleViolation, "recordId">[];
};

/** An individuals chart of `readings`, without limits. `overrides.points` is keyed by point index. */
export function buildControlChart(
  readings: number[],
  overrides: ChartOverrides = {},
): ControlChart {
  const field = overrides.field ?? { key: "bore", label: "Bore diameter", unit: "mm" };
  const violations = overrides.ruleViolations ?? [];
  const points = readings.map((value, index) => ({
    recordId: createId(),
    enteredAt: anyTime,
    templateVersion: 1,
    value,
    readings: [value],
    outOfSpec: false,
    isRangeOutOfControl: false,
    violatedRules: violations
      .filter(({ pointIndex }) => pointIndex === index)
      .map(({ rule }) => rule),
    ...overrides.points?.[index],
  }));
  return {
    outputId: createId(),
    outputTitle: "Final inspection",
    reviewDepartmentId: createId(),
    templateVersion: 1,
    field,
    numberFields: [field],
    chartType: "individuals",
    subgroupSize: 1,
    histogram: [],
    rules: [1, 2, 3],
    capability: { readingCount: readings.length, isPreliminary: false },
    allowedActions: [],
    ...overrides,
    points,
    ruleViolations: violations.map((violation) => ({
      ...violation,
      recordId: points[violation.pointIndex]?.recordId ?? createId(),
    })),
  };
}
