import { formatQuantity, roundToDecimals } from "@/src/lib/numbers";
import { formatCount } from "@/src/lib/text";

import { isNumericCell, parseCell } from "./cellNumbers";
import { findColumn, findLevelColumn, isLevelColumn } from "./columnBlocks";
import { UNIT_FACTORS } from "./columnUnits";
import { buildLineError } from "./readGrid";
import { joinCells, WHITESPACE } from "./splitRecords";

const FULL_PATTERN = /^full$/i;
const MAX_QUOTED_LENGTH = 24;

/**
 * Converts the rows of `grid` to cm and m³, block after block. Returns `errors` for the lines that
 * cannot be read, and `rows` of `{ record, readingText, readingCm, volumeM3, values }`, where
 * `values` has one number per column of a block.
 */
export function readRows(grid, blocks, groupSeparators) {
  const rows = [];
  const reasonsByRecord = new Map();
  for (const block of blocks) {
    const levelColumn = findLevelColumn(block);
    const volumeColumn = findColumn(block, "volume");
    for (const record of grid.rows) {
      const { cells } = record;
      // The last block on a page can be shorter than the first.
      if (block !== blocks[0] && block.every(({ index }) => !cells[index])) continue;
      const values = block.map((column) => readValue(cells, column, groupSeparators));
      const reason =
        describeCellCountError(cells, grid, blocks) ??
        describeValueError(cells, values, { block, levelColumn });
      if (reason) {
        reasonsByRecord.set(record, reason);
        continue;
      }
      rows.push({
        record,
        values,
        readingText: cells[levelColumn.index],
        volumeText: cells[volumeColumn.index],
        readingCm: values[block.indexOf(levelColumn)],
        volumeM3: values[block.indexOf(volumeColumn)],
      });
    }
  }
  return { rows, errors: buildErrors(reasonsByRecord, rows, { grid, columns: blocks.flat() }) };
}

function readValue(cells, { index, unit }, groupSeparators) {
  const value = parseCell(cells[index] ?? "", groupSeparators[unit]);
  const factor = UNIT_FACTORS[unit];
  return factor === 1 ? value : roundToDecimals(value * factor, 6);
}

/** A split or missing figure moves every later one into the wrong column. */
function describeCellCountError(cells, { columnCount, delimiter }, blocks) {
  if (cells.length === columnCount) return null;
  const isMisaligned =
    cells.length > columnCount
      ? delimiter === WHITESPACE || cells.slice(columnCount).some(isNumericCell)
      : delimiter === WHITESPACE && !blocks.some(([{ index }]) => index === cells.length);
  if (!isMisaligned) return null;
  return `This row has ${formatCount(cells.length, "value")} instead of ${columnCount}.`;
}

function describeValueError(cells, values, { block, levelColumn }) {
  const position = values.findIndex((value, valueIndex) => {
    if (value >= 0) return false;
    const column = block[valueIndex];
    // An ullage beside a sounding only gives the reference height.
    if (column.role === "ullage" && column !== levelColumn) return false;
    // findTableErrors tells a negative volume at a trim from a column of corrections.
    return Number.isNaN(value) || !["trim", "heel"].includes(column.role);
  });
  if (position === -1) return null;
  const { index } = block[position];
  if (!cells[index]) return `Column ${index + 1} is empty.`;
  const problem = values[position] < 0 ? "is below 0" : "is not a number";
  return `"${cells[index].slice(0, MAX_QUOTED_LENGTH)}" in column ${index + 1} ${problem}.`;
}

function buildErrors(reasonsByRecord, rows, { grid, columns }) {
  const fullRow = rows.reduce((max, row) => (row.volumeM3 > max.volumeM3 ? row : max), rows[0]);
  return [...reasonsByRecord].map(([record, reason]) => {
    if (!fullRow || !record.cells.some((cell) => FULL_PATTERN.test(cell))) {
      return buildLineError(record, reason);
    }
    return {
      ...buildLineError(record, "This row says FULL instead of a volume."),
      replacement: {
        label: `Use ${formatQuantity(fullRow.volumeM3, "m³")}`,
        text: joinCells(fillFullCells(record.cells, columns, fullRow.volumeText), grid.delimiter),
      },
    };
  });
}

/** A full tank holds the same volume at every trim, and needs no heel correction. */
function fillFullCells(cells, columns, volumeText) {
  const filledCells = [...cells];
  for (const column of columns) {
    if (isLevelColumn(column) || isNumericCell(cells[column.index] ?? "")) continue;
    filledCells[column.index] = column.role === "heel" ? "0" : volumeText;
  }
  return filledCells;
}
