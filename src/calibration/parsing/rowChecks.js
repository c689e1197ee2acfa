import { formatQuantity } from "@/src/lib/numbers";

import { findLevelColumn, isVolumeColumn } from "./columnBlocks";
import { findContentErrors, findTrimOrderErrors } from "./columnChecks";
import { buildLineError } from "./readGrid";

/**
 * Checks two or more rows from readRows: `sourceRows` in the order of the text, and `sortedRows`
 * from empty to full. One error that names the cause replaces the line errors that it explains.
 */
export function findTableErrors({ sourceRows, sortedRows, blocks }) {
  if (startsWithColumnNumbers(sourceRows)) {
    return [buildLineError(sourceRows[0].record, "This row looks like column numbers.")];
  }
  const [block] = blocks;
  const orderErrors = findOrderErrors(sortedRows, block);
  const layoutError =
    orderErrors.length > 0 &&
    (findRestartError(sourceRows) ?? findDirectionError(sortedRows, blocks));
  if (layoutError) return [layoutError];
  const contentErrors = findContentErrors(sortedRows, block);
  if (contentErrors.length > 0) return contentErrors;
  const lineErrors = [...findNegativeVolumeErrors(sortedRows[0], block), ...orderErrors];
  return lineErrors.length > 0 ? lineErrors : findTrimOrderErrors(sortedRows, blocks);
}

/** Printed tables often number their columns "1, 2, 3" above the first row of figures. */
function startsWithColumnNumbers([firstRow, secondRow]) {
  const isSequence = firstRow.record.cells.every((cell, index) => cell === String(index + 1));
  return isSequence && secondRow.readingCm < firstRow.readingCm;
}

/** In any later row, a negative volume is also a decrease. */
function findNegativeVolumeErrors(firstRow, block) {
  const column = block.find(
    ({ role }, position) => role === "trim" && firstRow.values[position] < 0,
  );
  if (!column) return [];
  return [buildLineError(firstRow.record, `The volume in column ${column.index + 1} is below 0.`)];
}

function findOrderErrors(rows, block) {
  const volumePositions = block.flatMap((column, position) =>
    isVolumeColumn(column) ? [position] : [],
  );
  return rows.slice(1).flatMap((row, previousIndex) => {
    const previousRow = rows[previousIndex];
    if (row.readingCm === previousRow.readingCm) {
      const reason = `The level ${row.readingText} is also on line ${previousRow.record.lineNumber}.`;
      return [buildLineError(row.record, reason)];
    }
    const position = volumePositions.find((index) => row.values[index] < previousRow.values[index]);
    if (position === undefined) return [];

    const [before, previous, current, next] = [-1, 0, 1, 2].map(
      (offset) => rows[previousIndex + offset]?.values[position],
    );
    // When the rows on both sides agree, the figure that is too high is the mistyped one.
    const isPreviousTooHigh = next < previous && !(current < before);
    const columnText = volumePositions.length > 1 ? ` in column ${block[position].index + 1}` : "";
    const reason = `The volume${columnText} falls from ${formatQuantity(previous, "m³")} to ${formatQuantity(current, "m³")} as the level rises.`;
    return [buildLineError((isPreviousTooHigh ? previousRow : row).record, reason)];
  });
}

/** Two rows that both lie behind the two before them are a second table, not a typing error. */
function findRestartError(rows) {
  const direction = Math.sign(rows[1].readingCm - rows[0].readingCm);
  const keys = rows.map(({ readingCm }) => direction * readingCm);
  const restartRow = rows.find(
    (_row, index) =>
      keys[index] < keys[index + 1] &&
      keys[index] <= keys[index - 2] &&
      keys[index + 1] <= keys[index - 1] &&
      keys[index - 2] < keys[index - 1],
  );
  if (!restartRow) return null;
  return {
    message: `The levels start again on line ${restartRow.record.lineNumber}, so this text holds several tanks or tables. Give each tank its own paste, file or sheet.`,
  };
}

function findDirectionError(rows, blocks) {
  const changes = rows.slice(1).map((row, index) => row.volumeM3 - rows[index].volumeM3);
  const fallCount = changes.filter((change) => change < 0).length;
  if (fallCount <= changes.filter((change) => change > 0).length) return null;

  const levelColumns = blocks.map(findLevelColumn);
  const [role, trend, noun] =
    levelColumns[0].role === "sounding"
      ? ["ullage", "fall", "an ullage"]
      : ["sounding", "rise", "a sounding"];
  const roles = Object.fromEntries(levelColumns.map(({ index }) => [index, { role }]));
  return {
    message: `The volumes ${trend} as column ${levelColumns[0].index + 1} rises, so it looks like ${noun}.`,
    fixes: [{ label: `Read it as ${noun}`, roles }],
  };
}
