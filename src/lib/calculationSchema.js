import { z } from "zod";

import { createTextSchema } from "./schemas";

export const calculationTitleSchema = createTextSchema({ requiredMessage: "Enter a title." });

export const calculationSchema = z.object({
  kind: z.string().min(1),
  title: calculationTitleSchema,
  inputs: z.record(z.string(), z.json()),
  outputs: z.record(z.string(), z.json()),
  /** The main result with its unit, as lists and reports print it. */
  resultText: z.string().min(1),
});
