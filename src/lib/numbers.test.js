import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatChange, formatFieldText, formatNumber, parseDecimal } from "./numbers";

const fieldValues = fc.double({ min: -1e12, max: 1e12, noNaN: true }).map((value) => value + 0);

describe("parseDecimal", () => {
  it.each([
    ["12.5", 12.5],
    ["12,5", 12.5],
    [" 7 ", 7],
    [".5", 0.5],
    ["5,", 5],
    ["−10", -10],
    ["-0", 0],
  ])("reads %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it("reads blank text as missing", () => {
    expect(parseDecimal("  ")).toBeNull();
  });

  it.each(["12 cm", "1,234.5", "1 234", "1.2.3", "1e3", "0x10", "Infinity", "-", "."])(
    "rejects %j",
    (text) => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );

  it("reads back any field text with either separator", () => {
    fc.assert(
      fc.property(fieldValues, fc.constantFrom(".", ","), (value, separator) => {
        expect(parseDecimal(formatFieldText(value).replace(".", separator))).toBe(value);
      }),
    );
  });

  it("rejects any number followed by letters", () => {
    fc.assert(
      fc.property(fieldValues, fc.stringMatching(/^[a-z]+$/), (value, suffix) => {
        expect(parseDecimal(formatFieldText(value) + suffix)).toBeNaN();
      }),
    );
  });
});

describe("formatNumber", () => {
  it("rounds a decimal half away from zero", () => {
    expect([formatNumber(1.005, 2), formatNumber(-1.005, 2)]).toEqual(["1.01", "-1.01"]);
  });

  it("never prints a negative zero", () => {
    expect(formatNumber(-0.0001, 3)).toBe("0.000");
  });

  it("prints a dash for a missing value", () => {
    expect(formatNumber(null, 2)).toBe("–");
  });
});

it("formats an increase with a plus sign", () => {
  expect(formatChange(2, null, 1)).toBe("+2.0");
});

it("rounds a half away from zero in the difference of two large volumes", () => {
  expect(formatChange(394.2034 - 409.2809, null, 3)).toBe("-15.078");
});
