import { daysInWeek } from "date-fns/constants";
import type { DailyYield } from "@/api";

const maxDailyPointCount = 31;
/** With fewer records a day, one failure swings the daily yield too far to show a trend. */
const minMeanDailyRecordCount = 10;

export type YieldPeriod = Omit<DailyYield, "date"> & { lastDate: string };

function sumDays(days: DailyYield[]): YieldPeriod {
  const recordCount = days.reduce((sum, day) => sum + day.recordCount, 0);
  const outOfSpecCount = days.reduce((sum, day) => sum + day.outOfSpecCount, 0);
  return {
    lastDate: days.at(-1)?.date ?? "",
    recordCount,
    outOfSpecCount,
    firstPassYieldPercent:
      recordCount > 0 ? (100 * (recordCount - outOfSpecCount)) / recordCount : undefined,
  };
}

/** Returns the points of the yield chart: days, or runs of seven days when days are many or sparse. */
export function groupYieldPeriods(days: DailyYield[]) {
  const isSparse = sumDays(days).recordCount < days.length * minMeanDailyRecordCount;
  const isWeekly = days.length > maxDailyPointCount || (days.length > daysInWeek && isSparse);
  const periodLength = isWeekly ? daysInWeek : 1;
  const periods = Array.from({ length: Math.ceil(days.length / periodLength) }, (_, index) =>
    sumDays(days.slice(index * periodLength, (index + 1) * periodLength)),
  );
  return { unit: isWeekly ? "week" : "day", periods } as const;
}
