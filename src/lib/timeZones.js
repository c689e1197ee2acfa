// Hermes keeps the launch time zone in Date until a restart, and a ship changes zone at sea.
// Conversions between instants and wall time therefore take an explicit IANA `timeZone`.

const formattersByTimeZone = new Map();

/** Returns the `{ day, time }` ("YYYY-MM-DD", "HH:mm") of `instant`, a Date or an ISO string. */
export function getWallTime(instant, timeZone) {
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
