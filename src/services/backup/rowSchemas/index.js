import { z } from "zod";

import { calculationSchema } from "./calculations";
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
