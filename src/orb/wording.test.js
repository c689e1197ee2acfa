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

it("starts a line at a date", () => {
  expect(reflowLines(["Signed: 2/E, 05-MAR-2027"])).toBe("Signed: 2/E,\n05-MAR-2027");
});
