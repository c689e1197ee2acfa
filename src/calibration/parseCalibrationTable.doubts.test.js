import { describe, expect, it } from "vitest";

import { parseCalibrationTable } from "./parseCalibrationTable";

const TRIM_ROWS = "0,3,2,1\n50,23,22,21\n100,43,42,41";

describe.each([
  [
    "centimetres across the page",
    "cm,0,2,4\n0,2,2.8,3.6\n50,22,22.8,23.6\n100,42,42.8,43.6",
    /Columns 3, 4: .* not say that these are trims/,
  ],
  ["a heel table", `Heel table at trim = 0\ncm,-1,0,1\n${TRIM_ROWS}`, /could be heels/],
  ["heel named in the first heading", `cm / Heel,-1,0,1\n${TRIM_ROWS}`, /could be heels/],
  [
    "weights under densities",
    "cm,m3,0.85,0.98\n0,2,1.7,1.96\n50,22,18.7,21.56\n100,42,35.7,41.16",
    /Columns 3, 4: .* densities/,
  ],
  ["trims in degrees", `Trim in degrees\ncm,-1,0,1\n${TRIM_ROWS}`, /may not be in metres/],
  ["trims in feet", `Trim (ft)\ncm,-2,0,2\n${TRIM_ROWS}`, /may not be in metres/],
  [
    "a negative trim in brackets",
    "cm,Even keel,(0.5),1\n0,2,2.5,1\n50,22,22.5,21\n100,42,42.5,41",
    /Columns 3, 4: the volume rises and falls/,
  ],
  [
    "heel corrections without a unit",
    "cm,m3,Heel 1 P,Heel 1 S\n0,2,-3,3\n50,22,-3,3\n100,42,-3,3",
    /Columns 3, 4: these heel corrections have no unit/,
  ],
  ["the page of one trim", "TRIM = 2.0 m\ncm,m3\n0,2\n100,42", /Column 2: a title names a trim/],
])("%s", (_shape, text, expectedMessage) => {
  it("gives no table and names the doubt", () => {
    expect(parseCalibrationTable(text)).toMatchObject({
      calibration: [],
      errors: [{ message: expect.stringMatching(expectedMessage) }],
    });
  });

  it("is read after the user's confirmation", () => {
    const [{ roles }] = parseCalibrationTable(text).errors[0].fixes;

    const { calibration } = parseCalibrationTable(text, { roles });

    expect(calibration.at(-1)).toEqual({ levelCm: 100, volumeM3: 42 });
  });
});

it.each([
  ["a title", `Volume by trim at heel = 0.0 deg\ncm,0,1,2\n${TRIM_ROWS}`],
  ["an even-keel heading", `cm,Even keel,1,2\n${TRIM_ROWS}`],
])("reads numbered columns as trims when %s says so", (_evidence, text) => {
  expect(parseCalibrationTable(text).trimTable.trimsM).toEqual([0, 1, 2]);
});

it("reads a table whose title gives a trim of 0", () => {
  expect(parseCalibrationTable("Trim: 0.00 m\ncm,m3\n0,2\n100,42").errors).toEqual([]);
});

it("names a row of column numbers under the headings", () => {
  expect(parseCalibrationTable("cm,m3\n1,2\n0,0\n100,42").errors).toMatchObject([
    { message: "Line 2: This row looks like column numbers." },
  ]);
});

it.each(['Sounding"', "Sounding '", "Sounding ″"])("refuses the imperial heading %s", (heading) => {
  expect(parseCalibrationTable(`${heading},m3\n0,0\n100,42`).errors).toMatchObject([
    { message: expect.stringContaining("the unit is not metric") },
  ]);
});
