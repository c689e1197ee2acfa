import { z } from "zod";

import { getCalculator } from "@/src/calculators";
import { getTool } from "@/src/calculators/tools";
import { READING_MODES } from "@/src/calibration/tankReading";
import { VCF_METHODS } from "@/src/lib/vcfMethods";

import { orbEntrySchema } from "./orbEntries";
import { soundingTableSchema } from "./soundingTables";
import { bunkerSurveySchema, soundingRoundSchema } from "./surveys";
import { idsSchema, instantSchema, readingSchema } from "./values";

const reminderDaysSchema = z.int().min(0).max(3650);

const SETTING_SCHEMAS = new Map([
  ["activeVesselId", z.string()],
  ["appearance", z.enum(["system", "light", "dark"])],
  ["defaultReminderDays", reminderDaysSchema],
  ["hasSeenWelcome", z.boolean()],
  ["lastBackup", z.object({ createdAt: instantSchema, includesDocuments: z.boolean() })],
  ["recentToolIds", idsSchema],
]);

const BUNKER_FIELDS = [
  { name: "mode", options: READING_MODES },
  { name: "vcfMethod", options: VCF_METHODS },
];

const calculationSchema = z
  .object({
    kind: z.string().refine(getTool),
    inputs: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    outputs: z.looseObject({}),
  })
  .refine(hasKnownOptions);

/**
 * The rules for a whole row, by table name, with its JSON columns parsed. They state what the screens
 * rely on and no more, because a stricter rule could refuse a backup that the app itself made.
 */
export const ROW_SCHEMAS = {
  bunkerSurveys: bunkerSurveySchema,
  calculations: calculationSchema,
  certificates: z.object({ reminderDaysBefore: reminderDaysSchema }),
  orbEntries: orbEntrySchema,
  settings: z.object({ name: z.string(), value: z.json() }).refine(isValidSetting),
  soundingRounds: soundingRoundSchema,
  soundingTables: soundingTableSchema,
  tankEvents: z.object({ reading: readingSchema.nullable() }),
};

function isValidSetting({ name, value }) {
  return SETTING_SCHEMAS.get(name)?.nullable().safeParse(value).success ?? true;
}

function hasKnownOptions({ kind, inputs }) {
  const fields = getCalculator(kind)?.fields ?? BUNKER_FIELDS;
  return fields
    .filter(({ name, options }) => options && name in inputs)
    .every(({ name, options }) => options.some((option) => option.value === inputs[name]));
}
