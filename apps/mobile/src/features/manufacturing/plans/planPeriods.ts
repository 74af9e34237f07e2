import i18next from "i18next";
import {
  addCalendarDays,
  addPeriods,
  getPeriodKey,
  getPeriodKind,
  getPeriodStart,
  joinDetails,
  type DateFormatter,
} from "@/formatting";

/** The weekly count is MRP's horizon. */
const periodCounts = { week: 104, month: 36 };

/** Lists the periods from the current one on, and savedKey when that lies outside them. */
export function listPeriodKeys(kind: "week" | "month", today: string, savedKey?: string): string[] {
  const currentKey = getPeriodKey(kind, today);
  const keys = Array.from({ length: periodCounts[kind] }, (_, index) =>
    addPeriods(currentKey, index),
  );
  return savedKey && !keys.includes(savedKey) ? [...keys, savedKey].sort() : keys;
}

/** "1 Mar – 7 Mar" or "1 Mar – 7 Mar · This week" for a week, and undefined for a month. */
export function formatWeekDates(periodKey: string, dates: DateFormatter): string | undefined {
  if (getPeriodKind(periodKey) !== "week") return undefined;
  const monday = getPeriodStart(periodKey);
  return joinDetails(
    `${dates.formatDate(monday)} – ${dates.formatDate(addCalendarDays(monday, 6))}`,
    periodKey === getPeriodKey("week", dates.today) && i18next.t("manufacturing:lines.thisWeek"),
  );
}
