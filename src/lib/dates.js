import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

// A `day` is a `YYYY-MM-DD` string. It has no time zone, so it never shifts.

export function addCalendarDays(day, dayCount) {
  return format(addDays(parseISO(day), dayCount), "yyyy-MM-dd");
}

/** Positive when `endDay` is after `startDay`. */
export function countDaysBetween(startDay, endDay) {
  // Date.parse reads a day as midnight UTC, so the difference is whole days.
  return (Date.parse(endDay) - Date.parse(startDay)) / millisecondsInDay;
}

/** `pattern` is a date-fns format string. */
export function formatDay(day, pattern = "d MMM yyyy") {
  return format(parseISO(day), pattern);
}

/** Returns "today", "yesterday" or the date, for use inside a sentence. */
export function formatRelativeDay(day, today) {
  if (day === today) return "today";
  if (countDaysBetween(day, today) === 1) return "yesterday";
  return formatDay(day);
}
