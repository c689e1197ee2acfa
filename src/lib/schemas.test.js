import { expect, it } from "vitest";

import { createDaySchema, createNumberSchema, createTextSchema } from "./schemas";
import { formatUnambiguousFieldText } from "./thousandsSeparator";

const hoursSchema = createNumberSchema({ min: 0, max: 500_000, unit: "h", rejectsThousands: true });

function getErrorMessage(schema, input) {
  return schema.safeParse(input).error.issues[0].message;
}

it("treats a blank required number as an error instead of 0", () => {
  expect(getErrorMessage(hoursSchema, "")).toBe("Enter a number.");
});

it("turns a blank optional number into null", () => {
  expect(createNumberSchema({ min: 0, max: 1, isOptional: true }).parse("")).toBeNull();
});

it("states the range for a number outside it", () => {
  expect(getErrorMessage(hoursSchema, "-1")).toBe("Enter 0 to 500000\u00A0h.");
});

it("names both readings of an ambiguous thousands separator", () => {
  expect(getErrorMessage(hoursSchema, "45,000")).toMatch(/^45,000 could mean 45000 or 45\./);
});

it("accepts three decimals when the grouped value is above the maximum", () => {
  const schema = createNumberSchema({ min: 0, max: 10_000, unit: "cm", rejectsThousands: true });

  expect(schema.parse("123,456")).toBe(123.456);
});

it.each([1.125, 123.456, 1125, 1.5])("accepts the stored %d when it refills a field", (value) => {
  expect(hoursSchema.parse(formatUnambiguousFieldText(value))).toBe(value);
});

it("accepts decimal running hours", () => {
  expect(hoursSchema.parse("45000,5")).toBe(45000.5);
});

it("states the limit for text that is too long", () => {
  expect(getErrorMessage(createTextSchema(), "x".repeat(201))).toBe(
    "Use at most 200 characters. This has 201.",
  );
});

it("rejects a day that does not exist", () => {
  expect(getErrorMessage(createDaySchema(), "2027-02-30")).toBe("Choose a valid date.");
});
