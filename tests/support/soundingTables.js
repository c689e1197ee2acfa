import { readFileSync } from "node:fs";

import { utils, write } from "@e965/xlsx";

import { calculateVolumeParts } from "@/src/calibration/tankVolume";

/** The tank of the fixture files: 0 to 290 cm, where row n holds 2.4 + 3.1 n + 0.04 n² m³. */
export const FIXTURE_CALIBRATION = Array.from({ length: 30 }, (_value, index) => ({
  levelCm: 10 * index,
  volumeM3: (240 + 310 * index + 4 * index ** 2) / 100,
}));

export function calculateTankVolumeM3(table, { levelCm, trimM = 0, heelDeg = 0 }) {
  return calculateVolumeParts(table, { levelCm, trimM, heelDeg }).volumeM3;
}

/** Returns a fixture as `{ name, content }`, for the pickers stand-in. */
export function readTableFile(name) {
  return { name, content: readFileSync(`tests/fixtures/soundingTables/${name}`) };
}

export function readTableText(name) {
  return readTableFile(name).content.toString("utf8");
}

/** Returns xlsx bytes with one sheet per entry of `rowsBySheetName`. */
export function buildWorkbook(rowsBySheetName) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: "buffer", bookType: "xlsx" });
}

/** Returns a heading and `rowCount` rows of 22 columns: sounding, ullage, 14 trims and 6 heels. */
export function buildWideTableText(rowCount) {
  const trimsM = Array.from({ length: 14 }, (_value, index) => index / 2 - 2);
  const heelsDeg = [-3, -2, -1, 1, 2, 3];
  const headings = [
    "Sounding cm",
    "Ullage cm",
    ...trimsM.map((trimM) => `Trim ${trimM}`),
    ...heelsDeg.map((heelDeg) => `Heel ${Math.abs(heelDeg)} ${heelDeg < 0 ? "P" : "S"} m3`),
  ];
  const rows = Array.from({ length: rowCount }, (_value, levelCm) => [
    levelCm,
    rowCount - levelCm,
    ...trimsM.map((trimM) => (6 + levelCm * 0.25 - trimM).toFixed(3)),
    ...heelsDeg.map((heelDeg) => (heelDeg / 4).toFixed(3)),
  ]);
  return [headings, ...rows].map((cells) => cells.join("\t")).join("\n");
}
