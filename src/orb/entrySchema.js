import { z } from "zod";

import {
  createDaySchema,
  createFieldSchema,
  createNumberSchema,
  createTextSchema,
  LONG_TEXT_MAX_LENGTH,
} from "@/src/lib/schemas";
import { VOLUME_RANGE } from "@/src/lib/tankSchema";
import { getInstant } from "@/src/lib/timeZones";

import { MASS_RANGE } from "./bunkerTotals";
import { filterVisibleFields, listAllFields } from "./fields";
import { splitDuration, splitInstant } from "./formValues";
import { OPERATIONS } from "./operations";
import { roundQuantity } from "./wording";

const TIME_PATTERN = /^([01]\d|2[0-3]):?([0-5]\d)$/;
const TANK_MESSAGE = "Choose a tank.";
const tankIdSchema = createTextSchema({ requiredMessage: TANK_MESSAGE });
const soundedVolumeSchema = createQuantitySchema({ ...VOLUME_RANGE, isOptional: true });

const headerSchema = z.object({
  operation: z.enum(Object.keys(OPERATIONS), "Choose an operation."),
  timeBasis: z.enum(["UTC", "LT"]).default("UTC"),
  timeZone: z.string().default("UTC"),
  isMissed: z.boolean().default(false),
});

const SCHEMA_FACTORIES = {
  text: ({ isOptional, isMultiline, requiredMessage = "The entry needs this." }) =>
    createTextSchema({
      requiredMessage: isOptional ? undefined : requiredMessage,
      maxLength: isMultiline ? LONG_TEXT_MAX_LENGTH : undefined,
    }),
  number: createNumberSchema,
  density: createNumberSchema,
  quantity: createQuantitySchema,
  time: createTimeSchema,
  duration: createDurationSchema,
  position: () =>
    z.object({
      latitude: createCoordinateSchema(90, ["N", "S"]),
      longitude: createCoordinateSchema(180, ["E", "W"]),
    }),
  tank: ({ isOptional }) =>
    z
      .object({
        tankId: isOptional ? createTextSchema() : tankIdSchema,
        beforeM3: soundedVolumeSchema,
        retainedM3: soundedVolumeSchema,
      })
      .prefault({}),
  inventory: () =>
    createRowsSchema({
      retainedM3: createQuantitySchema({
        ...VOLUME_RANGE,
        requiredMessage: "Enter the measured content, or 0 if it is empty.",
      }),
    }),
  bunkerTanks: () =>
    createRowsSchema({
      quantityT: createQuantitySchema({ ...MASS_RANGE, min: 0.001 }),
      totalT: createQuantitySchema(MASS_RANGE),
      gauging: z
        .object({
          totalT: z.number(),
          volumeM3: z.number().min(0),
          usesEntryDensity: z.boolean().optional(),
        })
        .nullable()
        .default(null),
    }),
};

const operationSchemasByKey = new Map();

/** Parses form values, or its own output, with the fields of the operation that they name. */
export const entrySchema = headerSchema.loose().transform((values, context) => {
  const { data, error } = getOperationSchema(values).safeParse(values);
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: "custom", path, message }));
  return data ?? z.NEVER;
});

/** Cached, because a form validates on each keystroke and building a schema costs more than using it. */
function getOperationSchema(values) {
  const fields = filterVisibleFields(listAllFields(OPERATIONS[values.operation]), values);
  const key = [values.operation, values.timeZone, ...fields.map(({ name }) => name)].join();
  if (!operationSchemasByKey.has(key)) {
    const shape = fields.map((field) => [field.name, SCHEMA_FACTORIES[field.type](field, values)]);
    operationSchemasByKey.set(key, headerSchema.extend(Object.fromEntries(shape)));
  }
  return operationSchemasByKey.get(key);
}

/** Turns `{ day, time }` in `timeZone` into a UTC ISO string, to the minute. */
export function createTimeSchema({ isOptional }, { timeZone }) {
  const wallTimeSchema = z.object({
    day: createDaySchema({ requiredMessage: isOptional ? undefined : "Choose the date." }),
    time: createFieldSchema((text) => {
      if (!text && isOptional) return { value: null };
      const match = TIME_PATTERN.exec(text);
      if (!match) return { errorMessage: "Enter the time as four digits, from 0000 to 2359." };
      return { value: `${match[1]}:${match[2]}` };
    }),
  });
  return z
    .preprocess((value) => (value?.day ? value : splitInstant(value, timeZone)), wallTimeSchema)
    .transform((wallTime) => (wallTime.time ? getInstant(wallTime, timeZone).toISOString() : null));
}

function createQuantitySchema(options) {
  return createNumberSchema({
    requiredMessage: "Enter the quantity.",
    rejectsThousands: true,
    ...options,
  }).transform(roundQuantity);
}

function createRowsSchema(shape) {
  return z.array(z.object({ tankId: tankIdSchema, ...shape }), TANK_MESSAGE).min(1, TANK_MESSAGE);
}

function createDurationSchema() {
  const partsSchema = z.object({
    hours: createNumberSchema({ min: 0, max: 168, unit: "h", isOptional: true }),
    minutes: createNumberSchema({ min: 0, max: 59, unit: "min", isOptional: true }),
  });
  return z
    .preprocess((value) => (value?.hours === undefined ? splitDuration(value) : value), partsSchema)
    .transform(({ hours, minutes }) => Math.round((hours ?? 0) * 60 + (minutes ?? 0)))
    .refine((durationMinutes) => durationMinutes > 0, {
      path: ["hours"],
      message: "Enter the running time.",
    });
}

function createCoordinateSchema(maxDegrees, hemispheres) {
  return z
    .object({
      degrees: createNumberSchema({
        min: 0,
        max: maxDegrees,
        unit: "degrees",
        requiredMessage: "Enter the degrees.",
      }).pipe(z.int("Enter whole degrees, and the rest as minutes.")),
      minutes: createNumberSchema({
        min: 0,
        max: 59.999,
        unit: "minutes",
        requiredMessage: "Enter the minutes.",
      }),
      hemisphere: z.enum(hemispheres, `Choose ${hemispheres.join(" or ")}.`),
    })
    .refine(({ degrees, minutes }) => degrees !== maxDegrees || minutes === 0, {
      path: ["minutes"],
      message: `The position cannot be beyond ${maxDegrees}°.`,
    });
}
