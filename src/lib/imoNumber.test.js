import { expect, it } from "vitest";

import { parseImoNumber } from "./imoNumber";

it.each(["9074729", "IMO 9074729", " imo9074729 "])("accepts %j", (text) => {
  expect(parseImoNumber(text)).toEqual({ value: "9074729" });
});

it("rejects a wrong check digit", () => {
  expect(parseImoNumber("9074728").errorMessage).toMatch(/check digit/);
});

it.each(["907472", "90747290", "907472A"])("rejects %j, which is not 7 digits", (text) => {
  expect(parseImoNumber(text).errorMessage).toBe("An IMO number has 7 digits.");
});
