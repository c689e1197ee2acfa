import { expect, it } from "vitest";

import {
  calculateTankVolumeM3,
  FIXTURE_CALIBRATION,
  readTableText,
} from "@/tests/support/soundingTables";

import { parseCalibrationTable } from "./parseCalibrationTable";
import { buildDropEdit, replaceLines } from "./parsing/textLines";

function parseFixture(fileName, options) {
  return parseCalibrationTable(readTableText(fileName), options);
}

it.each([
  "two_columns.csv",
  "spreadsheet_paste.tsv",
  "decimal_comma_windows_1252.csv",
  "typed_spaces_decimal_comma.txt",
  "trim_and_heel.csv",
  "pdf_pages.txt",
  "metres_and_litres.csv",
  "multi_block.tsv",
])("reads the 30 rows of %s", (fileName) => {
  const { calibration, errors, doubtfulUnits } = parseFixture(fileName);

  expect([...errors, ...doubtfulUnits]).toEqual([]);
  expect(calibration).toEqual(FIXTURE_CALIBRATION);
});

it.each(["trim_and_heel.csv", "pdf_pages.txt"])("reads the trim columns of %s", (fileName) => {
  const table = parseFixture(fileName, { sternSign: 1 });

  expect(calculateTankVolumeM3(table, { levelCm: 125, trimM: 0.75 })).toBeCloseTo(46.6225, 9);
});

it("reads heel corrections by their side", () => {
  const table = parseFixture("trim_and_heel.csv", { sternSign: 1 });
  const reading = { levelCm: 125, trimM: 0.75, heelDeg: -0.5 };

  expect(calculateTankVolumeM3(table, reading)).toBeCloseTo(46.2475, 9);
});

it("derives the reference height from sounding and ullage", () => {
  expect(parseFixture("trim_and_heel.csv").referenceHeightCm).toBe(320);
});

it("asks which trim sign means by the stern", () => {
  expect(parseFixture("trim_and_heel.csv").questions).toEqual(["sternSign"]);
});

it("reverses the trim columns when the stern is negative", () => {
  const { trimTable } = parseFixture("trim_and_heel.csv", { sternSign: -1 });

  expect(trimTable.trimsM).toEqual([-2, -1, -0.5, 0, 0.5, 1]);
  expect(trimTable.volumesM3[0]).toEqual([0.8, 1.6, 2, 2.4, 2.8, 3.2]);
});

it("lists titles and repeated page headers as skipped lines", () => {
  const { skippedLines } = parseFixture("pdf_pages.txt");

  expect(skippedLines.map(({ lineNumber }) => lineNumber)).toEqual([1, 2, 21, 22, 23, 24]);
});

it("suggests ullage when the volumes fall", () => {
  const { errors } = parseFixture("ullage_mm_no_header.csv");

  expect(errors).toMatchObject([{ fixes: [{ roles: { 0: { role: "ullage" } } }] }]);
});

it("converts confirmed ullages in mm with the reference height", () => {
  const options = { roles: { 0: { role: "ullage" } }, levelUnit: "mm", referenceHeightCm: 320 };

  expect(parseFixture("ullage_mm_no_header.csv", options).calibration).toEqual(FIXTURE_CALIBRATION);
});

it("offers the last volume for rows that say FULL", () => {
  expect(parseFixture("full_cells.csv").errors).toMatchObject([
    { lineNumber: 32, replacement: { text: "300,125.94" } },
    { lineNumber: 33, replacement: { text: "310,125.94" } },
  ]);
});

it("names the headings that lost a minus sign", () => {
  expect(parseFixture("missing_minus_signs.csv").errors).toEqual([
    { columnIndex: 1, message: 'Column 2: the heading "?1" is not clear.' },
    { columnIndex: 2, message: 'Column 3: the heading "?0.5" is not clear.' },
  ]);
});

it("reads columns that the user maps", () => {
  const roles = { 1: { role: "trim", value: -1 }, 2: { role: "trim", value: -0.5 } };

  expect(parseFixture("missing_minus_signs.csv", { roles })).toMatchObject({
    calibration: FIXTURE_CALIBRATION,
    trimTable: { trimsM: [-1, -0.5, 0, 0.5, 1, 2] },
  });
});

it("names the line and both volumes of a decrease, and gives no table", () => {
  expect(parseFixture("decreasing_volume.csv")).toMatchObject({
    calibration: [],
    errors: [{ message: expect.stringMatching(/^Line 17: .* from 53.64\sm³ to 5.79\sm³/) }],
  });
});

it("lists a dropped line as skipped", () => {
  const text = readTableText("decreasing_volume.csv");
  const edits = parseCalibrationTable(text).errors.map(buildDropEdit);

  const { calibration, skippedLines } = parseCalibrationTable(replaceLines(text, edits));

  expect(calibration).toHaveLength(29);
  expect(skippedLines).toMatchObject([{ lineNumber: 17, text: "(dropped) 150,5.79" }]);
});
