import { z } from "zod";

import { TANK_CONTENTS } from "@/src/lib/tankContents";
import { MASS_BASES } from "@/src/surveys/surveyInputs";

import {
  buildShape,
  createOptionSchema,
  instantSchema,
  optionalNumberSchema,
  readingModeSchema,
  readingSchema,
  timeZoneSchema,
  vcfMethodSchema,
} from "./values";

const optionalTextSchema = z.string().nullish();
const massBasisSchema = createOptionSchema(MASS_BASES);
const trimAndHeelShape = buildShape(["trimM", "heelDeg"], z.string());

const roundReadingSchema = z.object({
  mode: readingModeSchema,
  text: z.string(),
  enteredAt: instantSchema,
});

export const soundingRoundSchema = z.object({
  draft: z
    .object({ ...trimAndHeelShape, readings: z.record(z.string(), roundReadingSchema) })
    .nullable(),
});

const typedReadingSchema = z.object({
  mode: readingModeSchema,
  vcfMethod: vcfMethodSchema,
  ...buildShape(["readingCm", "observedVolumeM3", "freeWaterCm", "freeWaterM3"], z.string()),
  ...buildShape(["temperatureC", "density15TPerM3", "manualVcf"], z.string()),
});

const typedStageSchema = z
  .object({
    ...trimAndHeelShape,
    takenAt: z.object({ day: z.iso.date().nullable(), time: z.string() }),
    timeZone: timeZoneSchema.nullable(),
    readings: z.record(z.string(), typedReadingSchema),
  })
  .refine(({ takenAt, timeZone }) => takenAt.day === null || timeZone !== null);

const inputsSchema = z.object({
  setup: z.object({
    tanks: z.array(z.object({ id: z.string(), name: z.string() })),
    ...buildShape(["port", "supplierName", "bargeName"], z.string()),
  }),
  opening: typedStageSchema,
  closing: typedStageSchema,
  delivery: z.object({
    massBasis: massBasisSchema.nullable(),
    ...buildShape(["bdnMassT", "consumedMassT", "sulphurPercent"], z.string()),
    ...buildShape(["bdnNumber", "fuelGrade"], z.string()),
  }),
});

const conditionsSchema = z.object({
  takenAt: instantSchema,
  timeZone: timeZoneSchema,
  ...buildShape(["trimM", "heelDeg"], z.number().nullable()),
});

const figuresSchema = z.object({
  reading: readingSchema,
  ...buildShape(["observedVolumeM3", "freeWaterM3", "oilVolumeM3"], z.number()),
  ...buildShape(["standardVolumeM3", "massT"], z.number()),
  freeWaterCm: optionalNumberSchema,
  // An empty tank has no volume correction.
  vcfMethod: vcfMethodSchema.optional(),
  ...buildShape(
    ["temperatureC", "density15TPerM3", "vcf", "weightFactorTPerM3"],
    optionalNumberSchema,
  ),
});

const resultTankSchema = z.object({
  id: z.string(),
  name: z.string(),
  content: createOptionSchema(TANK_CONTENTS),
  opening: figuresSchema,
  closing: figuresSchema,
  changeT: z.number(),
});

const resultSchema = z.object({
  vessel: z.object({ name: z.string(), ...buildShape(["imo", "flag"], optionalTextSchema) }),
  officer: z.object(buildShape(["name", "rank"], optionalTextSchema)),
  ...buildShape(["port", "supplierName", "bargeName"], optionalTextSchema),
  ...buildShape(["bdnNumber", "fuelGrade"], optionalTextSchema),
  massBasis: massBasisSchema,
  sulphurPercent: optionalNumberSchema,
  comparison: z.object({
    ...buildShape(["openingMassT", "closingMassT", "consumedMassT", "bdnMassT"], z.number()),
    ...buildShape(["receivedMassT", "differenceT", "differencePercent"], z.number()),
  }),
  opening: conditionsSchema,
  closing: conditionsSchema,
  tanks: z.array(resultTankSchema).min(1),
});

export const bunkerSurveySchema = z
  .object({ inputs: inputsSchema.nullable(), result: resultSchema.nullable() })
  .refine(({ inputs, result }) => result === null || inputs !== null);
