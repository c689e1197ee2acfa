import { formatFieldText, formatNumber, parseDecimal } from "@/src/lib/numbers";
import { getWallTime } from "@/src/lib/timeZones";

import { listAllFields } from "./fields";
import { OPERATIONS } from "./operations";
import { formatFigure, roundQuantity } from "./wording";

const VALUE_FORMATTERS = {
  text: (text) => text ?? "",
  number: formatFieldText,
  density: formatFieldText,
  quantity: (quantity, { field }) =>
    field.unit === "t" ? formatMassText(quantity) : formatVolumeText(quantity),
  duration: splitDuration,
  time: (instant, { now, timeZone }) =>
    instant ? getWallTime(instant, timeZone) : { day: getWallTime(now, timeZone).day, time: "" },
  position: (position) => ({
    latitude: formatCoordinate(position?.latitude),
    longitude: formatCoordinate(position?.longitude),
  }),
  tank: (value) => ({
    tankId: value?.tankId ?? "",
    beforeM3: formatVolumeText(value?.beforeM3),
    retainedM3: formatVolumeText(value?.retainedM3),
  }),
  inventory: (rows, { tanks, field }) =>
    tanks.filter(field.scope.includesTank).map(({ id }) => ({
      tankId: id,
      retainedM3: formatVolumeText(rows?.find((row) => row.tankId === id)?.retainedM3),
    })),
  bunkerTanks: (rows) => (rows?.length > 0 ? rows : [{}]).map(formatBunkerRow),
};

/** The inverse of entrySchema: turns a whole or partial `input` into the form's text. */
export function buildFormValues(input, { tanks, now }) {
  const { operation, timeBasis, timeZone, isMissed = false } = input;
  const fieldValues = listAllFields(OPERATIONS[operation]).map((field) => [
    field.name,
    VALUE_FORMATTERS[field.type](input[field.name], { field, tanks, now, timeZone }),
  ]);
  return { operation, timeBasis, timeZone, isMissed, ...Object.fromEntries(fieldValues) };
}

export function formatVolumeText(volumeM3) {
  return Number.isFinite(volumeM3) ? formatNumber(volumeM3, 3) : "";
}

/** Blank or invalid text gives null. */
export function parseVolumeText(text) {
  const volumeM3 = parseDecimal(text);
  return Number.isFinite(volumeM3) ? volumeM3 : null;
}

export function formatMassText(massT) {
  return Number.isFinite(massT) ? formatFigure(roundQuantity(massT)) : "";
}

export function formatBunkerRow({ tankId = "", quantityT, totalT, gauging = null }) {
  return {
    tankId,
    quantityT: formatMassText(quantityT),
    totalT: formatMassText(totalT),
    gauging,
  };
}

export function splitInstant(instant, timeZone) {
  return Number.isNaN(Date.parse(instant)) ? {} : getWallTime(instant, timeZone);
}

export function splitDuration(durationMinutes) {
  if (!durationMinutes) return { hours: "", minutes: "" };
  return { hours: String(Math.floor(durationMinutes / 60)), minutes: String(durationMinutes % 60) };
}

function formatCoordinate({ degrees, minutes, hemisphere = null } = {}) {
  return { degrees: formatFieldText(degrees), minutes: formatFieldText(minutes), hemisphere };
}
