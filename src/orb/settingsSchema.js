import { z } from "zod";

import { createNumberSchema } from "@/src/lib/schemas";

const RATING = { min: 0, excludesMin: true, isOptional: true };
const burningRateSchema = createNumberSchema({
  ...RATING,
  max: 10_000,
  unit: "L/h",
  rejectsThousands: true,
});

export const orbSettingsSchema = z.object({
  timeBasis: z.enum(["UTC", "LT"]).default("UTC"),
  separatorRateM3PerH: createNumberSchema({ ...RATING, max: 100, unit: "m³/h" }),
  incineratorRateLPerH: burningRateSchema,
  boilerRateLPerH: burningRateSchema,
});

/** The zone of the book's dates and times. Local time is the phone's. */
export function getBookTimeZone({ timeBasis }, deviceTimeZone) {
  return timeBasis === "UTC" ? "UTC" : deviceTimeZone;
}
