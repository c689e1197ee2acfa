// Hermes keeps the launch time zone in Date until a restart, and a ship changes zone at sea.
// Conversions between instants and wall time therefore take an explicit `timeZone`.

// A phone that takes its zone from a ship's network can report "GMT+0800", which Intl rejects.
const FIXED_OFFSET_PATTERN = /^GMT([+-]\d\d):?(\d\d)$/;

const formattersByTimeZone = new Map();

/** Returns the `{ day, time }` ("YYYY-MM-DD", "HH:mm") of `instant`, a Date or an ISO string. */
export function getWallTime(instant, timeZone) {
  const [, offsetHours, offsetMinutes] = timeZone.match(FIXED_OFFSET_PATTERN) ?? [];
  if (offsetHours) {
    const offsetMs = -Date.parse(`1970-01-01T00:00:00${offsetHours}:${offsetMinutes}`);
    return getWallTime(new Date(instant).getTime() + offsetMs, "UTC");
  }
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the Date at which clocks in `timeZone` show `day` and `time`. */
export function getInstant({ day, time }, timeZone) {
  const wallTimeMs = Date.parse(`${day}T${time}:00Z`);
  // The second pass corrects an estimate that fell on the other side of an offset change.
  const estimateMs = wallTimeMs - getOffsetMs(wallTimeMs, timeZone);
  return new Date(wallTimeMs - getOffsetMs(estimateMs, timeZone));
}

export function getToday(clock) {
  return getWallTime(clock.getNow(), clock.getTimeZone()).day;
}

function getOffsetMs(instantMs, timeZone) {
  const { day, time } = getWallTime(instantMs, timeZone);
  return Date.parse(`${day}T${time}:00Z`) - instantMs;
}

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}
