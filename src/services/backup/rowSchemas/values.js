import { z } from "zod";

import { READING_MODES } from "@/src/calibration/tankReading";
import { getWallTime } from "@/src/lib/timeZones";
import { VCF_METHODS } from "@/src/lib/vcfMethods";

export const idsSchema = z.array(z.string());
export const instantSchema = z.iso.datetime();
export const optionalNumberSchema = z.number().nullish();
export const readingModeSchema = createOptionSchema(READING_MODES);
export const vcfMethodSchema = createOptionSchema(VCF_METHODS);
/** getWallTime throws for an unknown zone, and the row validator reports any exception. */
export const timeZoneSchema = z.string().refine((timeZone) => getWallTime(0, timeZone));

export const readingSchema = z.object({
  mode: readingModeSchema,
  ...buildShape(
    ["readingCm", "levelCm", "trimM", "heelDeg", "observedVolumeM3"],
    optionalNumberSchema,
  ),
});

export function createOptionSchema(options) {
  return z.enum(options.map((option) => option.value));
}

export function buildShape(names, schema) {
  return Object.fromEntries(names.map((name) => [name, schema]));
}
