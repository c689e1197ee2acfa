import { roundToDecimals } from "@/src/lib/numbers";
import { assertInRange } from "@/src/lib/range";

import { findInterval, interpolateValue } from "./interpolation";

// A sounding table has three parts, with one row per level in each:
//   calibration: [{ levelCm, volumeM3 }], the even-keel volumes in ascending level
//   trimTable:   { trimsM, volumesM3[row][column] } or null; ascending, positive by the stern
//   heelTable:   { heelsDeg, correctionsM3[row][column] } or null; ascending, positive to
//                starboard, including a 0° column

/**
 * Interpolates in level, trim and heel, and throws an OutOfRangeError instead of extrapolating.
 * `trimM` and `heelDeg` apply only when the table has columns for them. Returns `volumeM3` with
 * the intermediate figures that the working shows.
 */
export function calculateVolumeParts(
  { calibration, trimTable, heelTable },
  { levelCm, trimM, heelDeg },
) {
  assertInRange("levelCm", levelCm, getLevelRange(calibration));
  const rowInterval = findInterval({
    keyCount: calibration.length,
    getKey: (rowIndex) => calibration[rowIndex].levelCm,
    key: levelCm,
  });
  const getRowVolumeM3 = trimTable
    ? createRowInterpolator("trimM", trimM, trimTable.trimsM, trimTable.volumesM3)
    : (rowIndex) => calibration[rowIndex].volumeM3;
  const getRowCorrectionM3 = heelTable
    ? createRowInterpolator("heelDeg", heelDeg, heelTable.heelsDeg, heelTable.correctionsM3)
    : () => 0;

  const tableVolumeM3 = interpolateValue(rowInterval, getRowVolumeM3);
  const heelCorrectionM3 = interpolateValue(rowInterval, getRowCorrectionM3);
  const { index, fraction } = rowInterval;
  return {
    sourceRows: (fraction === 0 ? [index] : [index, index + 1]).map((rowIndex) => ({
      levelCm: calibration[rowIndex].levelCm,
      volumeM3: getRowVolumeM3(rowIndex),
    })),
    tableVolumeM3,
    heelCorrectionM3,
    // Near empty, a tabulated heel correction can exceed the volume.
    volumeM3: Math.max(0, tableVolumeM3 + heelCorrectionM3),
  };
}

/** Rounding removes binary error, which could put an end row outside its own table. */
export function convertUllageToLevelCm({ referenceHeightCm, ullageCm }) {
  return roundToDecimals(referenceHeightCm - ullageCm, 6);
}

export function convertLevelToUllageCm({ referenceHeightCm }, levelCm) {
  return roundToDecimals(referenceHeightCm - levelCm, 6);
}

export function getLevelRange(calibration) {
  return { min: calibration[0].levelCm, max: calibration.at(-1).levelCm };
}

/** Returns a function that interpolates one of `rows` across `columnKeys` at `key`. */
function createRowInterpolator(parameter, key, columnKeys, rows) {
  assertInRange(parameter, key, { min: columnKeys[0], max: columnKeys.at(-1) });
  const columnInterval = findInterval({
    keyCount: columnKeys.length,
    getKey: (index) => columnKeys[index],
    key,
  });
  return (rowIndex) =>
    interpolateValue(columnInterval, (columnIndex) => rows[rowIndex][columnIndex]);
}
