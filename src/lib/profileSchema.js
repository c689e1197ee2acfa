import { z } from "zod";

import { createTextSchema } from "./schemas";

export const profileSchema = z.object({
  name: createTextSchema(),
  rank: createTextSchema(),
  cocGrade: createTextSchema(),
});
