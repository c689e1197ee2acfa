import { z } from "zod";

import { LOG_KINDS } from "./logKinds";
import { createDaySchema, createTextSchema, LONG_TEXT_MAX_LENGTH } from "./schemas";

export const logEntrySchema = z.object({
  date: createDaySchema({ requiredMessage: "Choose the date." }),
  kind: z.enum(
    LOG_KINDS.map((kind) => kind.value),
    "Choose the kind of entry.",
  ),
  text: createTextSchema({
    requiredMessage: "Write what you want to log.",
    maxLength: LONG_TEXT_MAX_LENGTH,
  }),
  machineryId: createTextSchema(),
});
