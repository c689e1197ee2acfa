import { expect, it } from "vitest";

import { formatMass, reflowLines } from "./wording";

it.each([
  [520, "520.00\u00A0MT"],
  [864.393, "864.393\u00A0MT"],
])("prints %s t as %s", (massT, expectedText) => {
  expect(formatMass(massT)).toBe(expectedText);
});

it("continues a line that ends in a comma", () => {
  expect(reflowLines(["from Sludge Tank,", "to barge", "Las Palmas"])).toBe(
    "from Sludge Tank, to barge\nLas Palmas",
  );
});

it.each([
  ["a date", "Signed: 2/E, 05-MAR-2027", "Signed: 2/E,\n05-MAR-2027"],
  ["a stop time", "Start: 13:00, stop: 16:00", "Start: 13:00,\nstop: 16:00"],
  ["a position", "Position stop: 35°35.0'N, 014°11.5'W", "Position stop:\n35°35.0'N, 014°11.5'W"],
])("starts a line at %s", (_title, line, expectedText) => {
  expect(reflowLines([line])).toBe(expectedText);
});
