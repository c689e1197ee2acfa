import { z } from "zod";

import { getCalculator } from "@/src/calculators";
import { getTool } from "@/src/calculators/tools";
import { findRowErrors, MAX_ROW_COUNT } from "@/src/calibration/tableRules";
import { READING_MODES } from "@/src/calibration/tankReading";
import { VCF_METHODS } from "@/src/lib/vcfMethods";
import { entrySchema } from "@/src/orb/entrySchema";
import { OPERATIONS } from "@/src/orb/operations";
import { listTankReferences } from "@/src/orb/tankChanges";

// These schemas state what the screens rely on, and no more: a stricter one could refuse a
// backup that the app itself made.

export const instantSchema = z.iso.datetime();

const idsSchema = z.array(z.string());
const numbersSchema = z.array(z.number());
const optionalNumberSchema = z.number().nullish();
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

const readingSchema = z.object({
  mode: z.enum(READING_MODES.map((mode) => mode.value)),
  readingCm: optionalNumberSchema,
  levelCm: optionalNumberSchema,
  trimM: optionalNumberSchema,
  heelDeg: optionalNumberSchema,
  observedVolumeM3: optionalNumberSchema,
});

const soundingTableSchema = z
  .object({
    rowCount: z.int().max(MAX_ROW_COUNT),
    calibration: z.array(z.looseObject({})).refine((rows) => findRowErrors(rows).length === 0),
    trimTable: z.object({ trimsM: numbersSchema, volumesM3: z.array(numbersSchema) }).nullable(),
    heelTable: z
      .object({ heelsDeg: numbersSchema, correctionsM3: z.array(numbersSchema) })
      .nullable(),
  })
  .refine(
    ({ rowCount, calibration, trimTable, heelTable }) =>
      calibration.length === rowCount &&
      (!trimTable || isMatrix(trimTable.volumesM3, rowCount, trimTable.trimsM)) &&
      (!heelTable || isMatrix(heelTable.correctionsM3, rowCount, heelTable.heelsDeg)),
  );

const orbBlockSchema = z.object({
  day: z.iso.date(),
  code: z.string(),
  items: z.array(z.object({ itemNumber: z.string(), lines: z.array(z.string()) })).min(1),
});

const orbTankChangeSchema = z
  .object({
    tankId: z.string(),
    name: z.string(),
    printsRetained: z.boolean(),
    deltaM3: z.number(),
  })
  .catchall(optionalNumberSchema);

const orbEntrySchema = z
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

/** The rules for a whole row, by table name, with its JSON columns parsed. */
export const ROW_SCHEMAS = {
  calculations: calculationSchema,
  certificates: z.object({ reminderDaysBefore: reminderDaysSchema }),
  orbEntries: orbEntrySchema,
  settings: z.object({ name: z.string(), value: z.json() }).refine(isValidSetting),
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

function isMatrix(rows, rowCount, columnKeys) {
  return (
    columnKeys.length > 0 &&
    columnKeys.every((key, index) => index === 0 || key > columnKeys[index - 1]) &&
    rows.length === rowCount &&
    rows.every((row) => row.length === columnKeys.length)
  );
}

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
