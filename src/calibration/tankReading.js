import { z } from "zod";

import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { OutOfRangeError } from "@/src/lib/range";
import { createNumberSchema, getFieldErrors } from "@/src/lib/schemas";
import { LEVEL_RANGE, VOLUME_RANGE } from "@/src/lib/tankSchema";
import { findThousandsError } from "@/src/lib/thousandsSeparator";

import { calculateVolumeParts, convertUllageToLevelCm, getLevelRange } from "./tankVolume";

export const READING_MODES = [
  { value: "sounding", label: "Sounding" },
  { value: "ullage", label: "Ullage" },
  { value: "volume", label: "Volume" },
];
export const TRIM_RANGE = { min: -20, max: 20, unit: "m" };
export const HEEL_RANGE = { min: -45, max: 45, unit: "°" };

const volumeReadingSchema = z.object({
  observedVolumeM3: createNumberSchema({ ...VOLUME_RANGE, requiredMessage: "Enter the volume." }),
});
const levelReadingSchema = z.object({
  readingCm: createNumberSchema({
    ...LEVEL_RANGE,
    rejectsThousands: true,
    requiredMessage: "Enter the reading.",
  }),
  trimM: createNumberSchema({
    ...TRIM_RANGE,
    requiredMessage: "Enter the trim, or 0 for even keel.",
  }),
  heelDeg: createNumberSchema({
    ...HEEL_RANGE,
    requiredMessage: "Enter the heel, or 0 for upright.",
  }),
});

/**
 * Turns a reading, as field text or numbers, into a volume. `input` is `{ mode, readingCm, trimM,
 * heelDeg, observedVolumeM3 }`; fields that `mode` or the table of `tank` do not use are ignored.
 * Returns `{ errors }`, messages keyed by field name, or `{ reading, levelCm, volumeM3 }` with the
 * other results of calculateVolumeParts.
 */
export function evaluateTankReading(tank, input) {
  const { mode } = input;
  if (mode === "volume") return evaluateVolumeReading(tank, input);

  const setupMessage = describeMissingSetup(tank, mode);
  if (setupMessage) return { errors: { readingCm: setupMessage } };
  const { data, error } = levelReadingSchema.safeParse({
    readingCm: input.readingCm,
    trimM: tank.trimTable ? input.trimM : 0,
    heelDeg: tank.heelTable ? input.heelDeg : 0,
  });
  if (error) return { errors: getFieldErrors(error) };
  return evaluateLevelReading(tank, {
    mode,
    readingCm: data.readingCm,
    trimM: tank.trimTable ? data.trimM : null,
    heelDeg: tank.heelTable ? data.heelDeg : null,
  });
}

/** Returns why `tank` cannot take a sounding or ullage, or null when it can. */
export function describeMissingSetup(tank, mode) {
  if (tank.calibration.length === 0)
    return "This tank has no sounding table. Enter its volume instead.";
  if (mode === "ullage" && tank.referenceHeightCm === null) {
    return "Ullage needs this tank's reference height. Add it under Edit tank.";
  }
  return null;
}

export function getDefaultReadingMode(tank) {
  return tank.calibrationRowCount > 0 ? tank.mode : "volume";
}

export function getReadingModeLabel(mode) {
  return READING_MODES.find(({ value }) => value === mode).label;
}

/** Returns the readings that the table covers, such as "0 to 1180 cm". */
export function describeReadingRange({ calibration, referenceHeightCm }, mode) {
  const { min, max } = getLevelRange(calibration);
  if (mode === "sounding") return `${formatNumber(min)} to ${formatQuantity(max, "cm")}`;
  const minUllageCm = Math.max(0, referenceHeightCm - max);
  return `ullage ${formatNumber(minUllageCm)} to ${formatQuantity(referenceHeightCm - min, "cm")}`;
}

export function describeReading({ mode, readingCm }) {
  if (mode === "volume") return "Gauge volume";
  return `${getReadingModeLabel(mode)} ${formatQuantity(readingCm, "cm")}`;
}

export function describeTrim(trimM) {
  if (trimM === 0) return "even keel";
  return `${formatQuantity(Math.abs(trimM), "m")} by ${trimM > 0 ? "stern" : "head"}`;
}

export function describeHeel(heelDeg) {
  if (heelDeg === 0) return "upright";
  return `${formatNumber(Math.abs(heelDeg))}° ${heelDeg > 0 ? "starboard" : "port"}`;
}

/** `tank` can be null. "1,180" m³ is ambiguous only if the tank can hold 1180 m³. */
function evaluateVolumeReading(tank, input) {
  const max = tank?.capacityM3 ?? VOLUME_RANGE.max;
  const errorMessage = findThousandsError(input.observedVolumeM3, { ...VOLUME_RANGE, max });
  if (errorMessage) return { errors: { observedVolumeM3: errorMessage } };

  const { data, error } = volumeReadingSchema.safeParse(input);
  if (error) return { errors: getFieldErrors(error) };
  return { reading: { mode: "volume", ...data }, volumeM3: data.observedVolumeM3 };
}

function evaluateLevelReading(tank, reading) {
  const { mode, readingCm, trimM, heelDeg } = reading;
  const levelCm =
    mode === "ullage"
      ? convertUllageToLevelCm({ referenceHeightCm: tank.referenceHeightCm, ullageCm: readingCm })
      : readingCm;
  try {
    return { reading, levelCm, ...calculateVolumeParts(tank, { levelCm, trimM, heelDeg }) };
  } catch (error) {
    if (!(error instanceof OutOfRangeError)) throw error;
    return { errors: describeRangeError(tank, reading, error) };
  }
}

function describeRangeError(tank, { mode, readingCm }, { parameter, min, max }) {
  if (parameter === "trimM") {
    return {
      trimM: `This trim is outside the tank's table (${describeTrim(min)} to ${describeTrim(max)}).`,
    };
  }
  if (parameter === "heelDeg") {
    return {
      heelDeg: `This heel is outside the tank's table (${describeHeel(min)} to ${describeHeel(max)}).`,
    };
  }
  return {
    readingCm: `${formatQuantity(readingCm, "cm")} is outside this tank's table (${describeReadingRange(tank, mode)}).`,
  };
}
