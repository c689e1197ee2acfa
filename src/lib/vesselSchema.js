import { z } from "zod";

import { parseImoNumber } from "./imoNumber";
import { createFieldSchema, createNumberSchema, createTextSchema } from "./schemas";

export const VESSEL_TYPES = [
  "Bulk carrier",
  "Container ship",
  "Oil tanker",
  "Chemical tanker",
  "Gas carrier",
  "General cargo",
  "Ro-ro or car carrier",
  "Passenger ship",
  "Offshore vessel",
  "Tug",
  "Dredger",
  "Fishing vessel",
  "Yacht",
  "Other",
];

export const vesselSchema = z.object({
  name: createTextSchema({ requiredMessage: "Enter the vessel's name." }),
  imo: createFieldSchema(parseImoNumber),
  type: createTextSchema(),
  flag: createTextSchema(),
  grossTonnage: createNumberSchema({
    min: 0,
    excludesMin: true,
    max: 1_000_000,
    isOptional: true,
    rejectsThousands: true,
  }),
  mainEngineSummary: createTextSchema(),
});
