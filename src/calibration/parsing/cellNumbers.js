const PLAIN_PATTERN = /^[-+]?(?:\d+(?:[.,]\d+)?|[.,]\d+)(?:[eE][-+]?\d\d?)?$/;
const GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const AMBIGUOUS_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
/** Units that tables print with three decimals. The others reach thousands instead. */
const FRACTIONAL_UNITS = ["m", "m³"];

export function isNumericCell(cell) {
  return PLAIN_PATTERN.test(cell) || GROUPED_PATTERN.test(cell);
}

/** Returns NaN for a non-numeric `cell`. "2,400" is 2400 only when `groupSeparator` is a comma. */
export function parseCell(cell, groupSeparator) {
  const isGrouped = groupSeparator !== null && cell.includes(groupSeparator);
  if (!isGrouped && PLAIN_PATTERN.test(cell)) return Number(cell.replace(",", ".")) + 0;
  const match = GROUPED_PATTERN.exec(cell);
  return match ? Number(cell.replaceAll(match[1], "").replace(",", ".")) : NaN;
}

/**
 * Decides, for each unit among `columns`, what a separator before exactly three digits means.
 * Returns `groupSeparators` by unit, where null stands for a decimal separator. When the table does
 * not settle it, the result follows the user's `hasThousands` and includes the `ambiguousCell`.
 */
export function resolveGroupSeparators(grid, columns, hasThousands) {
  const groupSeparators = {};
  let ambiguousCell;
  for (const unit of new Set(columns.map((column) => column.unit))) {
    const unitColumns = columns.filter((column) => column.unit === unit);
    groupSeparators[unit] = null;
    for (const separator of [",", "."]) {
      if (findCell(grid, unitColumns, separator, isDecimalCell)) continue;
      const cell = findCell(grid, unitColumns, separator, (text) => AMBIGUOUS_PATTERN.test(text));
      if (!cell) continue;
      const isGrouped = inferGrouping(grid, columns, { unit, separator });
      if (isGrouped === undefined) ambiguousCell ??= cell;
      if (isGrouped ?? hasThousands) groupSeparators[unit] = separator;
    }
  }
  return { groupSeparators, ambiguousCell };
}

/** Returns undefined unless the unit and the table's other figures agree. */
function inferGrouping(grid, columns, { unit, separator }) {
  const hasSameDecimals = findCell(grid, columns, separator, isDecimalCell);
  const hasOtherDecimals = findCell(grid, columns, separator === "," ? "." : ",", isDecimalCell);
  if (!FRACTIONAL_UNITS.includes(unit))
    return hasOtherDecimals && !hasSameDecimals ? true : undefined;
  const isUsualSeparator = separator === (grid.delimiter === ";" ? "," : ".");
  // A column printed to three decimals has no 950 before its 1.050.
  const hasIntegers = columns.some(
    (column) =>
      column.unit === unit && grid.rows.some(({ cells }) => /^[1-9]\d+$/.test(cells[column.index])),
  );
  if (hasIntegers) return undefined;
  return hasSameDecimals || (isUsualSeparator && !hasOtherDecimals) ? false : undefined;
}

function isDecimalCell(cell, separator) {
  const fractionText = cell.slice(cell.indexOf(separator) + 1);
  return !AMBIGUOUS_PATTERN.test(cell) && !/[.,]/.test(fractionText) && isNumericCell(cell);
}

/** Returns the first cell of `columns` that contains `separator` and passes `isMatch`. */
function findCell({ rows }, columns, separator, isMatch) {
  for (const { cells, lineNumber, text } of rows) {
    if (!text.includes(separator)) continue;
    const column = columns.find(
      ({ index }) => cells[index]?.includes(separator) && isMatch(cells[index], separator),
    );
    if (column) return { text: cells[column.index], lineNumber };
  }
  return null;
}
