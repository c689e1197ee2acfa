import { z } from "zod";

import { createTextSchema, LONG_TEXT_MAX_LENGTH } from "./schemas";

export const noteSchema = z.object({
  title: createTextSchema({ requiredMessage: "Give the note a title." }),
  body: createTextSchema({ maxLength: LONG_TEXT_MAX_LENGTH }),
});
