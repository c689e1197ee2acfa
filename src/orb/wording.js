import { formatDay } from "@/src/lib/dates";
import { formatNumber, formatQuantity, NO_BREAK_SPACE, roundToDecimals } from "@/src/lib/numbers";
import { formatCount } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";

export const DRAFT_NOTICE =
  "Draft only. The responsible officer must verify it before writing it in the Oil Record Book.";

const SPACE_BEFORE_DATE_OR_LATITUDE = / (?=\d\d-[A-Z]{3}-\d{4}|\d\d°\d\d)/g;

/** Quantities are kept to the litre and the kilogram. */
export function roundQuantity(value) {
  return value === null ? null : roundToDecimals(value, 3);
}

/** Prints 2 decimals, or more when `value` has more. */
export function formatFigure(value) {
  const paddedText = formatNumber(value, 2);
  return Number(paddedText) === value ? paddedText : formatNumber(value);
}

export function formatVolume(volumeM3) {
  return formatQuantity(volumeM3, "m³", 3);
}

/** A third decimal is kept, so that the entry matches the delivery note and its tanks add up. */
export function formatMass(massT) {
  return `${formatFigure(roundQuantity(massT))}${NO_BREAK_SPACE}MT`;
}

export function formatBookDay(day) {
  return formatDay(day, "dd-MMM-yyyy").toUpperCase();
}

export function formatDuration(durationMinutes) {
  const hourCount = Math.floor(durationMinutes / 60);
  const minuteCount = durationMinutes % 60;
  return [
    hourCount && formatCount(hourCount, "hour"),
    minuteCount && formatCount(minuteCount, "minute"),
  ]
    .filter(Boolean)
    .join(" ");
}

/** Prints the date too, unless `instant` falls on `blockDay`. `timeBasis` is "UTC" or "LT". */
export function formatTime(instant, { timeZone, timeBasis, blockDay }) {
  const { day, time } = getWallTime(instant, timeZone);
  const timeText = `${time}${NO_BREAK_SPACE}${timeBasis}`;
  return day === blockDay ? timeText : `${formatBookDay(day)} ${timeText}`;
}

/** Prints both dates, unless the interval starts on `blockDay`. */
export function formatInterval({ startedAt, stoppedAt, timeZone, timeBasis, blockDay }) {
  const startsOnBlockDay = getWallTime(startedAt, timeZone).day === blockDay;
  const options = { timeZone, timeBasis, blockDay: startsOnBlockDay ? blockDay : null };
  return `Start: ${formatTime(startedAt, options)}, stop: ${formatTime(stoppedAt, options)}`;
}

export function formatPosition({ latitude, longitude }) {
  return `${formatCoordinate(latitude, 2)}, ${formatCoordinate(longitude, 3)}`;
}

export function formatSignature({ name, rank, day }) {
  return `Signed: ________ ${name}, ${rank}, ${formatBookDay(day)}`;
}

/** Each of `rows` is `[itemNumber, ...lines]`. Code I has an empty item number. */
export function createBlock(code, ...rows) {
  return { code, items: rows.map(([itemNumber, ...lines]) => ({ itemNumber, lines })) };
}

/** Flattens `blocks` to the book's rows. Only a block's first row has a date and a code. */
export function listBookRows(blocks) {
  return blocks.flatMap(({ day, code, items }) =>
    items.map((item, index) => ({
      dateText: index === 0 ? formatBookDay(day) : "",
      code: index === 0 ? code : "",
      ...item,
    })),
  );
}

/** Joins an item's `lines` for a phone's width. A date or a position starts a line, so it stays whole. */
export function reflowLines(lines) {
  return lines
    .join("\n")
    .replaceAll(",\n", ", ")
    .replaceAll(", stop: ", ",\nstop: ")
    .replace(SPACE_BEFORE_DATE_OR_LATITUDE, "\n");
}

function formatCoordinate({ degrees, minutes, hemisphere }, degreeDigitCount) {
  const [wholeMinutes, fraction = "0"] = formatNumber(minutes).split(".");
  const degreesText = String(degrees).padStart(degreeDigitCount, "0");
  return `${degreesText}°${wholeMinutes.padStart(2, "0")}.${fraction}'${hemisphere}`;
}
