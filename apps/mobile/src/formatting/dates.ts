import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import i18next from "i18next";

/** Returns local midnight of a YYYY-MM-DD date, so that it never shifts with the phone's zone. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function toCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** An RFC 3339 time or epoch milliseconds. */
type Instant = string | number;

/**
 * Returns undefined, which selects the phone's own zone, for a name that the phone's time zone
 * database lacks, such as Europe/Kyiv before 2022. Intl would throw a RangeError for it.
 */
function resolveTimeZone(timeZone: string): string | undefined {
  try {
    new Intl.DateTimeFormat("en-GB", { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

/** Formats dates and times as they read in the organisation's time zone at the instant `now`. */
export function createDateFormatter(timeZoneName: string, now: number) {
  const timeZone = resolveTimeZone(timeZoneName);
  const dateFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
  const timeFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });

  /** Turns the DD/MM/YYYY of en-GB into YYYY-MM-DD. */
  const toLocalDate = (instant: Instant) =>
    dateFormat.format(new Date(instant)).split("/").reverse().join("-");
  const today = toLocalDate(now);

  /** Negative for a past date. */
  const countDaysUntil = (date: string) =>
    differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(today));

  const formatWithYear = (date: string, pattern: string) => {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return format(parseCalendarDate(date), isThisYear ? pattern : `${pattern} yyyy`);
  };

  /** "13 Jan" */
  const formatDate = (date: string) => formatWithYear(date, "d MMM");

  /** "Today", "Tomorrow", "Yesterday" or "13 Jan" */
  const formatRelativeDate = (date: string) => {
    const key = (["yesterday", "today", "tomorrow"] as const)[countDaysUntil(date) + 1];
    return key ? i18next.t(`dates.${key}`) : formatDate(date);
  };

  /** "08:12" */
  const formatTime = (instant: Instant) => timeFormat.format(new Date(instant));

  /** "Today 08:12" or "7 Jan 08:12" */
  const formatDateTime = (instant: Instant) =>
    `${formatRelativeDate(toLocalDate(instant))} ${formatTime(instant)}`;

  return {
    today,
    currentHour: parseInt(formatTime(now), 10),
    toLocalDate,
    countDaysUntil,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDateTime,

    /** "26 March" */
    formatLongDate: (date: string) => formatWithYear(date, "d MMMM"),

    /** "Tuesday 12 January" */
    formatWeekdayDate: (date: string) => formatWithYear(date, "EEEE d MMMM"),

    /** "Due tomorrow", "Due 22 Jan" or "2 days overdue" */
    formatDueDate: (date: string) => {
      const dayCount = countDaysUntil(date);
      if (dayCount < 0) return i18next.t("dates.overdue", { count: -dayCount });
      if (dayCount <= 1) return i18next.t(dayCount === 0 ? "dates.dueToday" : "dates.dueTomorrow");
      return i18next.t("dates.due", { date: formatDate(date) });
    },

    /** "Just now", "9 min ago", and the date and time after an hour */
    formatAge: (instant: Instant) => {
      const minuteCount = Math.floor((now - new Date(instant).getTime()) / 60_000);
      if (minuteCount < 1) return i18next.t("dates.justNow");
      if (minuteCount < 60) return i18next.t("dates.minutesAgo", { count: minuteCount });
      return formatDateTime(instant);
    },
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
