import { z } from "zod";

import { createNumberSchema, createTextSchema } from "./schemas";
import { getTankContent, TANK_CONTENTS } from "./tankContents";

export const VOLUME_RANGE = { min: 0, max: 100_000, unit: "m³" };
export const LEVEL_RANGE = { min: 0, max: 10_000, unit: "cm" };

export const tankSchema = z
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
 * Returns tankSchema with a name that none of `tanks`, except `tankId`, has. Rounds, table imports
 * and the Oil Record Book identify a tank by its name alone.
 */
export function createUniqueTankSchema(tanks, tankId) {
  const otherNames = tanks.filter(({ id }) => id !== tankId).map(({ name }) => name.toLowerCase());
  return tankSchema.refine(({ name }) => !otherNames.includes(name.toLowerCase()), {
    path: ["name"],
    message: "This vessel already has a tank with this name.",
  });
}

export function getDefaultIoppSection(content) {
  return getTankContent(content)?.ioppSection ?? null;
}
