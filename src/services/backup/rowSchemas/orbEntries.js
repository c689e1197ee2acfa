import { z } from "zod";

import { entrySchema } from "@/src/orb/entrySchema";
import { OPERATIONS } from "@/src/orb/operations";
import { listTankReferences } from "@/src/orb/tankChanges";

import { buildShape, idsSchema, optionalNumberSchema } from "./values";

const orbBlockSchema = z.object({
  day: z.iso.date(),
  code: z.string(),
  items: z.array(z.object({ itemNumber: z.string(), lines: z.array(z.string()) })).min(1),
});

const orbTankChangeSchema = z.object({
  tankId: z.string(),
  name: z.string(),
  ioppSection: z.string().nullish(),
  printsRetained: z.boolean(),
  ...buildShape(["capacityM3", "deltaM3"], z.number()),
  ...buildShape(["balanceM3", "beforeM3", "calculatedM3", "afterM3"], optionalNumberSchema),
  ...buildShape(["soundedBeforeM3", "soundedAfterM3"], optionalNumberSchema),
});

export const orbEntrySchema = z
  .object({
    operation: z.string(),
    input: z.looseObject({}).refine(isParsedOrbInput),
    items: z.array(orbBlockSchema).min(1),
    tankDeltas: z.array(z.object({ tankId: z.string(), deltaM3: z.number() })),
    tankChanges: z.array(orbTankChangeSchema),
    tankIds: idsSchema,
    inventoryTankIds: idsSchema,
  })
  .refine(({ operation, input }) => operation === input.operation)
  .refine(listsEveryTank);

/** entrySchema also accepts form text, but a stored input already has the parsed types. */
function isParsedOrbInput(input) {
  const parsedEntries = Object.entries(entrySchema.parse(input));
  return parsedEntries.every(
    ([name, value]) => value === null || typeof value === typeof input[name],
  );
}

function listsEveryTank({ input, tankIds, tankChanges, inventoryTankIds }) {
  const namedIds = [
    ...listTankReferences(OPERATIONS[input.operation], input).map(({ value }) => value.tankId),
    ...tankChanges.map((change) => change.tankId),
    ...inventoryTankIds,
  ];
  return namedIds.every((tankId) => tankIds.includes(tankId));
}
