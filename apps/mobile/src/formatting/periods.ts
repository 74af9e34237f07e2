import { addMonths } from "date-fns/addMonths";
import { addQuarters } from "date-fns/addQuarters";
import { addWeeks } from "date-fns/addWeeks";
import { format } from "date-fns/format";
import { isMatch } from "date-fns/isMatch";
import { parse } from "date-fns/parse";
import i18next from "i18next";
import { parseCalendarDate, toCalendarDate } from "./dates";

/** Keys are `2027-03`, `2027-Q1` and, for ISO weeks, `2027-W09`. Keys of one kind sort by time. */
type PeriodKind = "month" | "quarter" | "week";

const kinds = {
  month: { keyPattern: "yyyy-MM", add: addMonths },
  quarter: { keyPattern: "yyyy-'Q'Q", add: addQuarters },
  week: { keyPattern: "RRRR-'W'II", add: addWeeks },
};

export function getPeriodKind(periodKey: string): PeriodKind {
  if (periodKey.includes("W")) return "week";
  return periodKey.includes("Q") ? "quarter" : "month";
}

export function isPeriodKey(text: string | undefined, kind: PeriodKind): text is string {
  return text !== undefined && isMatch(text, kinds[kind].keyPattern);
}

function parsePeriodKey(periodKey: string): Date {
  return parse(periodKey, kinds[getPeriodKind(periodKey)].keyPattern, 0);
}

/** Returns the period of a YYYY-MM-DD date. With `useDates().today` it is the current period. */
export function getPeriodKey(kind: PeriodKind, date: string): string {
  return format(parseCalendarDate(date), kinds[kind].keyPattern);
}

/** Returns the period's first day as YYYY-MM-DD. */
export function getPeriodStart(periodKey: string): string {
  return toCalendarDate(parsePeriodKey(periodKey));
}

/** A negative periodCount steps back. */
export function addPeriods(periodKey: string, periodCount: number): string {
  const { keyPattern, add } = kinds[getPeriodKind(periodKey)];
  return format(add(parsePeriodKey(periodKey), periodCount), keyPattern);
}

/** "December", "Q1" or "Week 9" */
export function formatPeriodName(periodKey: string): string {
  const kind = getPeriodKind(periodKey);
  if (kind === "month") return format(parsePeriodKey(periodKey), "MMMM");
  return i18next.t(`periods.${kind}`, { number: Number(periodKey.slice(6)) });
}

/** "December 2026", "Q1 2027" or "Week 9". A week names its year only when `today` is in another. */
export function formatPeriod(periodKey: string, today?: string): string {
  const name = formatPeriodName(periodKey);
  const year = periodKey.slice(0, 4);
  if (getPeriodKind(periodKey) !== "week") return `${name} ${year}`;
  return today && !getPeriodKey("week", today).startsWith(year) ? `${name}, ${year}` : name;
}

/** "Dec", "Q1" or "W9" for an axis, and "Dec ’26" with hasYear. */
export function formatShortPeriod(periodKey: string, { hasYear = false } = {}): string {
  const pattern = { month: "MMM", quarter: "QQQ", week: "'W'I" }[getPeriodKind(periodKey)];
  const name = format(parsePeriodKey(periodKey), pattern);
  return hasYear ? `${name} ’${periodKey.slice(2, 4)}` : name;
}
