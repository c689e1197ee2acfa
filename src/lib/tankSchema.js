import { z } from "zod";

import { createNumberSchema, createTextSchema } from "./schemas";
import { getTankContent, TANK_CONTENTS } from "./tankContents";

export const VOLUME_RANGE = { min: 0, max: 100_000, unit: "m³" };
export const LEVEL_RANGE = { min: 0, max: 10_000, unit: "cm" };

const tankSchema = z
  .object({
    name: createTextSchema({ requiredMessage: "Enter the tank's name." }),
    content: z.enum(
      TANK_CONTENTS.map((content) => content.value),
      "Choose what the tank holds.",
    ),
    ioppSection: z.enum(["3.1", "3.3"]).nullable().default(null),
    ioppRef: createTextSchema(),
    capacityM3: createNumberSchema({
      ...VOLUME_RANGE,
      excludesMin: true,
      rejectsThousands: true,
      requiredMessage: "Enter the tank's capacity.",
    }),
    mode: z.enum(["sounding", "ullage"]).default("sounding"),
    referenceHeightCm: createNumberSchema({
      ...LEVEL_RANGE,
      excludesMin: true,
      isOptional: true,
      rejectsThousands: true,
    }),
    openingQuantityM3: createNumberSchema({
      ...VOLUME_RANGE,
      isOptional: true,
      rejectsThousands: true,
    }),
  })
  .refine((tank) => tank.mode !== "ullage" || tank.referenceHeightCm !== null, {
    path: ["referenceHeightCm"],
    message: "Ullage needs the reference height.",
  });

/**
 * Returns tankSchema with a name that none of `tanks` has, because rounds, table imports and the Oil
 * Record Book identify a tank by its name alone. Stored tanks can share a name, so the tank
 * `tankId` may always keep its own.
 */
export function createUniqueTankSchema(tanks, tankId) {
  function isNameAvailable({ name }) {
    const matchingTanks = tanks.filter((tank) => tank.name.toLowerCase() === name.toLowerCase());
    return matchingTanks.length === 0 || matchingTanks.some(({ id }) => id === tankId);
  }

  return tankSchema.refine(isNameAvailable, {
    path: ["name"],
    message: "This vessel already has a tank with this name.",
  });
}

export function getDefaultIoppSection(content) {
  return getTankContent(content)?.ioppSection ?? null;
}
