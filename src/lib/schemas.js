import { z } from "zod";

import { UserFacingError } from "./errors";
import { formatNumber, formatQuantity, parseDecimal } from "./numbers";
import { findThousandsError } from "./thousandsSeparator";

// Prevents zod from generating code at run time, which Hermes supports only in part.
z.config({ jitless: true });

export const NAME_MAX_LENGTH = 200;
export const LONG_TEXT_MAX_LENGTH = 20_000;

/**
 * Builds a field schema from `parseValue(input)`, which returns `{ value }` or `{ errorMessage }`.
 * Field schemas accept form text and their own output, so a form and its service share one.
 */
export function createFieldSchema(parseValue) {
  return z
    .unknown()
    .optional()
    .transform((input, context) => {
      const { value, errorMessage } = parseValue(input);
      if (!errorMessage) return value;
      context.addIssue({ code: "custom", message: errorMessage });
      return z.NEVER;
    });
}

/** Trimmed text. It is required when `requiredMessage` is set; otherwise blank gives null. */
export function createTextSchema({ requiredMessage, maxLength = NAME_MAX_LENGTH } = {}) {
  return createFieldSchema((input) => {
    const text = String(input ?? "").trim();
    if (text === "") return { value: null, errorMessage: requiredMessage };
    if (text.length > maxLength) {
      return { errorMessage: `Use at most ${maxLength} characters. This has ${text.length}.` };
    }
    return { value: text };
  });
}

/**
 * A number from `min` to `max`. `excludesMin` rejects `min` itself, and `isOptional` turns blank
 * into null. `rejectsThousands` rejects an ambiguous "45,000" (see findThousandsError).
 */
export function createNumberSchema(options) {
  const { min, max, excludesMin, isOptional, rejectsThousands, requiredMessage } = options;
  return createFieldSchema((input) => {
    const value = typeof input === "number" ? input : parseDecimal(String(input ?? ""));
    if (value === null) {
      return isOptional ? { value } : { errorMessage: requiredMessage ?? "Enter a number." };
    }
    if (Number.isNaN(value)) return { errorMessage: "Use digits and one decimal point or comma." };
    const thousandsError = rejectsThousands && findThousandsError(input, options);
    if (thousandsError) return { errorMessage: thousandsError };
    if (value < min || value > max || (excludesMin && value === min)) {
      return { errorMessage: describeRange(options) };
    }
    return { value };
  });
}

/** A `YYYY-MM-DD` day. It is required when `requiredMessage` is set; otherwise blank gives null. */
export function createDaySchema({ requiredMessage } = {}) {
  const isoDateSchema = z.iso.date();
  return createFieldSchema((input) => {
    if (!input) return { value: null, errorMessage: requiredMessage };
    if (!isoDateSchema.safeParse(input).success) return { errorMessage: "Choose a valid date." };
    return { value: input };
  });
}

/** Returns the parsed `input`, or throws its first issue as a UserFacingError. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new UserFacingError(`Invalid ${issue.path.join(".") || "input"}: ${issue.message}`, {
    code: "invalidInput",
    userMessage: issue.message,
  });
}

/** Returns the messages of a zod `error`, keyed by field name. */
export function getFieldErrors(error) {
  return Object.fromEntries(error.issues.map((issue) => [issue.path.join("."), issue.message]));
}

function describeRange({ min, max, unit, excludesMin }) {
  if (excludesMin)
    return `Enter more than ${formatNumber(min)}, up to ${formatQuantity(max, unit)}.`;
  return `Enter ${formatNumber(min)} to ${formatQuantity(max, unit)}.`;
}
