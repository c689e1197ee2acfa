import { z } from "zod";

import { MACHINERY_CATEGORIES } from "./machineryCategories";
import { createNumberSchema, createTextSchema, LONG_TEXT_MAX_LENGTH } from "./schemas";

const RUNNING_HOURS_OPTIONS = { min: 0, max: 1_000_000, unit: "h", rejectsThousands: true };
const RATING_OPTIONS = { min: 0, excludesMin: true, isOptional: true, rejectsThousands: true };

export const runningHoursSchema = createNumberSchema({
  ...RUNNING_HOURS_OPTIONS,
  requiredMessage: "Enter the counter reading.",
});

export const machinerySchema = z.object({
  name: createTextSchema({ requiredMessage: "Enter a name, such as No.2 Generator." }),
  category: z.enum(
    MACHINERY_CATEGORIES.map((category) => category.value),
    "Choose a category.",
  ),
  make: createTextSchema(),
  model: createTextSchema(),
  serial: createTextSchema(),
  powerKw: createNumberSchema({ ...RATING_OPTIONS, max: 200_000, unit: "kW" }),
  rpm: createNumberSchema({ ...RATING_OPTIONS, max: 200_000, unit: "rpm" }),
  runningHours: createNumberSchema({ ...RUNNING_HOURS_OPTIONS, isOptional: true }),
  notes: createTextSchema({ maxLength: LONG_TEXT_MAX_LENGTH }),
});
