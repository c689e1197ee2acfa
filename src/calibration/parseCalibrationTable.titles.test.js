import { describe, expect, it } from "vitest";

import { parseCalibrationTable } from "./parseCalibrationTable";

const BLOCK_ROWS = "0,0,60,7\n50,5,90,12";

describe.each([
  ["between rows that continue", "Tank 1\n0,0\n50,5\nTank 2\n60,7\n90,12", 'Line 4: "Tank 2"'],
  ["between rows that interleave", "DO P\n0,0\n60,7\nDO S\n50,5\n90,12", 'Line 4: "DO S"'],
  ["in a page header", "DO P, page 1\n0 0\n50 5\nDO S, page 2\n90 12", 'Line 4: "DO S, page 2"'],
  ["above a second block", `DO P,,DO S,\ncm,m3,cm,m3\n${BLOCK_ROWS}`, 'Line 1: "DO S"'],
  ["in a second block's heading", `cm,DO 1 m3,cm,DO 2 m3\n${BLOCK_ROWS}`, 'Line 1: "cm DO 2 m3"'],
  ["in a tank column", "cm,m3,Tank\n0,0,DO P\n50,5,DO P\n90,12,DO S", 'Line 4: "DO S"'],
])("a second tank name %s", (_position, text, expectedQuote) => {
  it("gives no table and quotes the name", () => {
    expect(parseCalibrationTable(text)).toMatchObject({
      calibration: [],
      errors: [{ message: expect.stringContaining(`${expectedQuote} may name a second tank`) }],
    });
  });

  it("is ignored after the user's confirmation", () => {
    const [{ acceptedTitles }] = parseCalibrationTable(text).errors[0].fixes;

    const { calibration } = parseCalibrationTable(text, { acceptedTitles });

    expect(calibration.at(-1)).toEqual({ levelCm: 90, volumeM3: 12 });
  });
});

it.each([
  ["a page number", "0,0\n50,5\nPage 2 of 3\n90,12"],
  ["a continued title", "DO Tank P\n0,0\n50,5\nDO TANK P (continued)\n90,12"],
  ["a horizontal rule", "0,0\n50,5\n-------\n90,12"],
  ["a note below the last row", "0,0\n90,12\nApproved by class"],
  ["volumes under the heading Tank", "Sounding,Tank\n0,0\n90,12"],
  ["a heading after the last block", `cm,m3,cm,m3,Remarks\n${BLOCK_ROWS}`],
  ["one title above two blocks", `DO P,,Page 41\ncm,m3,cm,m3\n${BLOCK_ROWS}`],
  ["a centred title above two blocks", `,,DO P\ncm,m3,cm,m3\n${BLOCK_ROWS}`],
])("does not take %s for a second tank", (_shape, text) => {
  expect(parseCalibrationTable(text).errors).toEqual([]);
});
