import { useState } from "react";
import { useWatch } from "react-hook-form";

import { createTimeSchema } from "@/src/orb/entrySchema";

/** The UTC instant in the time field `name`, or undefined while that is incomplete. */
export function useInstant({ control, getValues }, name) {
  const [timeSchema] = useState(() => createTimeSchema({}, getValues()));
  return useWatch({ control, name, compute: (wallTime) => timeSchema.safeParse(wallTime).data });
}
