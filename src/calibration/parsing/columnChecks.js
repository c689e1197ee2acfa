import {
  buildCorrectionError,
  buildDoubtError,
  buildUnusableColumnError,
  isVolumeColumn,
} from "./columnBlocks";

// As fractions of the even-keel figure: volumes at a trim rise with it, corrections stay far below.
const MIN_TRIM_RISE_RATIO = 0.25;
const MAX_HEEL_CORRECTION_RATIO = 0.5;
/** Where the pipe is near the tank's centre, trim changes the volume by less, in either direction. */
const MAX_TRIM_REVERSAL_RATIO = 0.001;

/** Compares the middle and the last row, so one mistyped figure does not condemn a column. */
export function findContentErrors(rows, block) {
  const [firstRow] = rows;
  const sampleRows = [rows[Math.floor(rows.length / 2)], rows.at(-1)];
  function filterColumns(role, isSuspect) {
    return block.filter(
      (column, position) =>
        column.role === role && sampleRows.every((row) => isSuspect(row, position)),
    );
  }

  if (rows.every(({ volumeM3 }) => volumeM3 === 0)) {
    return [{ message: "Every even-keel figure is 0, so these are corrections and not volumes." }];
  }
  const correctionColumns = filterColumns(
    "trim",
    ({ values, volumeM3 }, position) =>
      values[position] - firstRow.values[position] <
      MIN_TRIM_RISE_RATIO * (volumeM3 - firstRow.volumeM3),
  );
  if (correctionColumns.length > 0) return [buildCorrectionError(correctionColumns)];

  const volumeColumns = filterColumns(
    "heel",
    ({ values, volumeM3 }, position) => values[position] > MAX_HEEL_CORRECTION_RATIO * volumeM3,
  );
  const reason = "these figures are whole volumes. Bedplate needs heel corrections in m³.";
  return volumeColumns.length > 0 ? [buildUnusableColumnError(volumeColumns, reason)] : [];
}

/** At one level the volume changes one way with trim, unless a heading has the wrong sign. */
export function findTrimOrderErrors(rows, blocks) {
  const trimColumns = blocks.flat().filter(({ role }) => role === "trim");
  if (trimColumns.every(({ isChosen }) => isChosen)) return [];

  const { values, volumeM3 } = rows[Math.floor(rows.length / 2)];
  const volumesM3 = blocks[0]
    .map(({ role, value = 0 }, position) => ({ role, value, position }))
    .filter(isVolumeColumn)
    .sort((first, second) => first.value - second.value)
    .map(({ position }) => values[position]);
  const changesM3 = volumesM3.slice(1).map((volume, index) => volume - volumesM3[index]);
  const reversalM3 = Math.min(Math.max(...changesM3), -Math.min(...changesM3));
  return reversalM3 > MAX_TRIM_REVERSAL_RATIO * volumeM3
    ? [buildDoubtError(trimColumns, "trimOrder")]
    : [];
}
