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
 * Decides what a separator before exactly three digits means in `columns`. Returns
 * `{ groupSeparator }`, null for a decimal separator. When the table does not settle it, the result
 * follows the user's `hasThousands` and includes the `ambiguousCell`.
 */
export function resolveGroupSeparator({ rows, delimiter }, columns, hasThousands) {
  for (const [separator, otherSeparator] of [",.", ".,"]) {
    if (hasDecimalSeparator(rows, separator)) continue;
    const ambiguousCell = findAmbiguousCell(rows, columns, separator);
    if (!ambiguousCell) continue;

    const isFractional = FRACTIONAL_UNITS.includes(ambiguousCell.unit);
    const hasOtherDecimals = hasDecimalSeparator(rows, otherSeparator);
    const usualDecimalSeparator = delimiter === ";" ? "," : ".";
    if (!isFractional && hasOtherDecimals) return { groupSeparator: separator };
    if (isFractional && !hasOtherDecimals && separator === usualDecimalSeparator) continue;
    return { groupSeparator: hasThousands ? separator : null, ambiguousCell };
  }
  return { groupSeparator: null };
}

function hasDecimalSeparator(rows, separator) {
  const pattern = new RegExp(`^[^${separator}]*[${separator}]\\d+$`);
  return rows.some(
    ({ cells, text }) =>
      text.includes(separator) &&
      cells.some(
        (cell) =>
          cell.includes(separator) &&
          !AMBIGUOUS_PATTERN.test(cell) &&
          pattern.test(cell) &&
          isNumericCell(cell),
      ),
  );
}

function findAmbiguousCell(rows, columns, separator) {
  for (const { cells, lineNumber, text } of rows) {
    if (!text.includes(separator)) continue;
    const column = columns.find(
      ({ index }) => cells[index]?.includes(separator) && AMBIGUOUS_PATTERN.test(cells[index]),
    );
    if (column) return { text: cells[column.index], unit: column.unit, lineNumber };
  }
  return null;
}
