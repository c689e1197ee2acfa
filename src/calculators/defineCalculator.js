import { z } from "zod";

import { createNumberSchema } from "@/src/lib/schemas";
import { findThousandsError } from "@/src/lib/thousandsSeparator";

/**
 * Adds the zod `schema` to a calculator definition; docs/calculations.md lists its properties. The
 * schema parses the visible fields and then applies `findErrors`. It is built on first use, so the
 * number of calculators does not affect launch time.
 */
export function defineCalculator(definition) {
  return { ...definition, schema: z.lazy(() => createInputSchema(definition)) };
}

/** Returns the form's initial values. A choice starts on its first option unless it has a default. */
export function getDefaultValues({ fields }) {
  return Object.fromEntries(
    fields.map((field) => [field.name, field.defaultValue ?? field.options?.[0].value ?? ""]),
  );
}

export function getVisibleFields({ fields }, values) {
  return fields.filter((field) => field.isVisible?.(values) ?? true);
}

export function getFieldUnit(field, values) {
  return field.getUnit?.(values) ?? field.unit;
}

function createInputSchema(definition) {
  const fieldSchemas = Object.fromEntries(
    definition.fields.map((field) => [field.name, createSchemaForField(field)]),
  );

  return z.looseObject({}).transform((values, context) => {
    const inputs = {};
    const fieldErrors = {};
    for (const field of getVisibleFields(definition, values)) {
      const { name, max } = field;
      const { data, error } = fieldSchemas[name].safeParse(values[name]);
      const errorMessage =
        findThousandsError(values[name], { unit: getFieldUnit(field, values), max }) ??
        error?.issues[0].message;
      if (errorMessage) fieldErrors[name] = errorMessage;
      else inputs[name] = data;
    }

    const hasFieldErrors = Object.keys(fieldErrors).length > 0;
    const errors = hasFieldErrors ? fieldErrors : definition.findErrors?.(inputs);
    if (!errors) return { ...inputs, ...definition.deriveInputs?.(inputs) };

    for (const [name, message] of Object.entries(errors)) {
      context.addIssue({ code: "custom", path: [name], message });
    }
    return z.NEVER;
  });
}

function createSchemaForField(field) {
  if (!field.options) return createNumberSchema(field);
  const optionValues = field.options.map((option) => option.value);
  return z.literal(optionValues, "Choose one of the options.");
}
