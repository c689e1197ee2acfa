import { z } from "zod";

import { getCalculator } from "@/src/calculators";
import { getTool } from "@/src/calculators/tools";

import { buildShape, readingModeSchema, vcfMethodSchema } from "./values";

const TANK_FIELD_PATTERN = /tankId$/i;

/** Unlike the other calculators, the bunker form has no defaults for a saved calculation. */
const bunkerInputsSchema = z.object({
  mode: readingModeSchema,
  vcfMethod: vcfMethodSchema,
  ...buildShape(["readingCm", "trimM", "heelDeg", "observedVolumeM3"], z.string()),
  ...buildShape(["temperatureC", "density15TPerM3", "manualVcf", "title"], z.string()),
});

export const calculationSchema = z
  .object({
    kind: z.string().refine(getTool),
    inputs: z.looseObject({}),
    outputs: z.looseObject({}),
  })
  .refine(hasFormValues)
  .refine(({ kind, inputs }) => kind !== "bunker" || bunkerInputsSchema.safeParse(inputs).success);

/** A form holds a field's option, its text, or null for a tank that was not chosen. */
function hasFormValues({ kind, inputs }) {
  const fields = getCalculator(kind)?.fields ?? [];
  return Object.entries(inputs).every(([name, value]) => {
    const options = fields.find((field) => field.name === name)?.options;
    if (options) return options.some((option) => option.value === value);
    return typeof value === "string" || (value === null && TANK_FIELD_PATTERN.test(name));
  });
}
