import { addCalendarDays, formatDay } from "./dates";
import { formatCount, joinDetails } from "./text";
import { getInstant, getWallTime } from "./timeZones";

export const REMINDER_TIME = "09:00";
/** iOS keeps at most 64 pending notifications for an app. */
export const PENDING_REMINDER_LIMIT = 60;

/**
 * Adds `deliveryDay` to each of `certificates` and sorts by it. It is the certificate's `dueDay`, or
 * the day of the next 09:00 when that has passed, because neither platform accepts a past time.
 */
export function planReminders(certificates, { now, timeZone }) {
  const { day: today, time } = getWallTime(now, timeZone);
  const earliestDay = time < REMINDER_TIME ? today : addCalendarDays(today, 1);
  return certificates
    .map((certificate) => ({
      ...certificate,
      deliveryDay: certificate.dueDay > earliestDay ? certificate.dueDay : earliestDay,
    }))
    .sort((first, second) => Date.parse(first.deliveryDay) - Date.parse(second.deliveryDay));
}

/** The body gives the date instead of a count of days, because it can be read days later. */
export function buildNotification({ id, title, expires, vesselName, deliveryDay }, timeZone) {
  const verb = expires < deliveryDay ? "Expired" : "Expires";
  return {
    id,
    title,
    body: joinDetails([`${verb} on ${formatDay(expires)}`, vesselName]),
    deliverAt: getInstant({ day: deliveryDay, time: REMINDER_TIME }, timeZone).toISOString(),
  };
}

export function describeDelivery({ deliveryDay }) {
  return `${formatDay(deliveryDay)}, ${REMINDER_TIME}`;
}

export function describeLeadTime(dayCount) {
  return dayCount === 0 ? "On the day of expiry" : `${formatCount(dayCount, "day")} before expiry`;
}
