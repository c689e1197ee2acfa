import { addCalendarDays, countDaysBetween, formatDay } from "./dates";
import { formatCount } from "./text";

export const DAYS_PER_WEEK = 7;

/** Returns Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day) {
  const isoWeekday = Number(formatDay(day, "i"));
  return Array.from({ length: DAYS_PER_WEEK }, (_value, index) =>
    addCalendarDays(day, index + 1 - isoWeekday),
  );
}

/** Returns text such as "12 days ago". It counts days at any age, so nothing is rounded. */
export function formatDayAge(day, today) {
  const dayCount = countDaysBetween(day, today);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "yesterday";
  return dayCount > 0 ? `${dayCount} days ago` : `in ${formatCount(-dayCount, "day")}`;
}
