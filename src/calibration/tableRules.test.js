import { expect, it } from "vitest";

import { FIXTURE_CALIBRATION } from "@/tests/support/soundingTables";

import { findTableWarnings } from "./tableRules";

/** An import suggests the last volume as the capacity, so the capacity cannot expose that row. */
function findLastRowWarnings(lastRow) {
  return findTableWarnings(
    { calibration: [...FIXTURE_CALIBRATION, lastRow] },
    { capacityM3: String(lastRow.volumeM3), referenceHeightCm: "" },
  );
}

it.each([
  ["level", { levelCm: 3000, volumeM3: 131.4 }],
  ["volume", { levelCm: 300, volumeM3: 1314 }],
])("questions a last %s with an extra digit", (_figure, lastRow) => {
  expect(findLastRowWarnings(lastRow)).toEqual([expect.stringMatching(/^The last row/)]);
});

it("accepts a last row at the top of a long sounding pipe", () => {
  expect(findLastRowWarnings({ levelCm: 1800, volumeM3: 126 })).toEqual([]);
});

it("questions a reference height below the table's last level", () => {
  const fields = { capacityM3: "126", referenceHeightCm: "32" };

  expect(findTableWarnings({ calibration: FIXTURE_CALIBRATION }, fields)).toEqual([
    expect.stringMatching(/reaches 290\scm, above the reference height of 32\scm/),
  ]);
});
