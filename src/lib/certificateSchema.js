import { z } from "zod";

import { RENEWAL_STATUS_LABELS } from "./certificateStatus";
import { createDaySchema, createNumberSchema, createTextSchema } from "./schemas";

export const DEFAULT_REMINDER_DAYS = 30;
const REMINDER_MAX_DAYS = 730;

export const renewalStatusSchema = z.enum(
  Object.keys(RENEWAL_STATUS_LABELS),
  "Choose a renewal status.",
);

/** The scan is either the stored document `documentId` or the newly picked `scanFile`. */
export const certificateSchema = z
  .object({
    category: createTextSchema({ requiredMessage: "Choose a category." }),
    title: createTextSchema({ requiredMessage: "Enter a title." }),
    number: createTextSchema(),
    issued: createDaySchema({ requiredMessage: "Choose the date of issue." }),
    expires: createDaySchema(),
    nextSurveyDue: createDaySchema(),
    renewalStatus: renewalStatusSchema.default("notStarted"),
    reminderOn: z.boolean().default(false),
    reminderDaysBefore: createNumberSchema({ min: 0, max: REMINDER_MAX_DAYS, unit: "days" })
      .refine(Number.isInteger, "Enter whole days.")
      .default(DEFAULT_REMINDER_DAYS),
    documentId: z.string().nullable().default(null),
    scanFile: z.object({ uri: z.string(), name: z.string() }).nullable().default(null),
  })
  .refine(({ issued, expires }) => !expires || expires >= issued, {
    path: ["expires"],
    message: "The expiry date is before the date of issue. Check both dates.",
  })
  .refine(({ issued, nextSurveyDue }) => !nextSurveyDue || nextSurveyDue >= issued, {
    path: ["nextSurveyDue"],
    message: "The next survey is before the date of issue. Check both dates.",
  });
