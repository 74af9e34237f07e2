import type { ControlChartPoint } from "@/api";
import type { Signal } from "./signals";

export const recommendedReadingCount = 25;
const minPointCount = 2;

export const baselinePeriodNames = [
  "all",
  "beforeSignal",
  "latest",
  "untilSelection",
  "fromSelection",
] as const;

export type BaselinePeriod = {
  name: (typeof baselinePeriodNames)[number];
  points: ControlChartPoint[];
  from: string;
  to: string;
};

/** Returns the periods that can serve as a baseline. One that equals all points is omitted. */
export function listBaselinePeriods(
  allPoints: ControlChartPoint[],
  signals: Signal[],
  selectedIndex: number | undefined,
): BaselinePeriod[] {
  const pointsByName = {
    all: allPoints,
    beforeSignal: allPoints.slice(0, Math.min(...signals.map((signal) => signal.startIndex))),
    latest: allPoints.slice(-recommendedReadingCount),
    untilSelection: selectedIndex === undefined ? [] : allPoints.slice(0, selectedIndex + 1),
    fromSelection: selectedIndex === undefined ? [] : allPoints.slice(selectedIndex),
  };
  return baselinePeriodNames.flatMap((name) => {
    const points = pointsByName[name];
    const [firstPoint, lastPoint] = [points[0], points.at(-1)];
    const isDuplicate = name !== "all" && points.length === allPoints.length;
    if (!firstPoint || !lastPoint || points.length < minPointCount || isDuplicate) return [];
    return { name, points, from: firstPoint.enteredAt, to: lastPoint.enteredAt };
  });
}
