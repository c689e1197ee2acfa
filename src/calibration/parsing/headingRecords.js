import { isNumericCell } from "./cellNumbers";
import { findLevelUnit, HEADING_PATTERNS, normalizeHeading } from "./headingWords";
import { WHITESPACE } from "./splitRecords";

const MAX_HEADING_LINE_COUNT = 3;
const RULE_LINE_PATTERN = /^[-=_:]*$/;
/** A space before a word starts the next heading, unless the word is a unit or a direction. */
const HEADING_BOUNDARY_PATTERN =
  /\s+(?=[a-z]{3})(?!lit|ltr|met|cbm|ton|gal|bbl|feet|inch|keel|stern|head|aft|fwd|port|stbd|starboard|deg)/i;

/** Returns the last records of `preamble` that label the columns, with one cell per column. */
export function findHeadingRecords(preamble, shape) {
  const candidates = preamble
    .filter(({ cells }) => !RULE_LINE_PATTERN.test(cells.join("")))
    .slice(-MAX_HEADING_LINE_COUNT);
  const headingRecords = [];
  let hasLevelName = false;
  for (const record of candidates.reverse()) {
    const cells = alignCells(record, shape);
    if (!cells) break;
    // Above the line that names the level, only a group heading such as "Trim" labels columns.
    if (hasLevelName && (cells[shape.firstColumnIndex] || !cells.some(isGroupHeading))) break;
    headingRecords.unshift({ ...record, cells });
    hasLevelName ||= cells.some(isLevelHeading);
  }
  return headingRecords;
}

/** Returns a heading between the rows of `grid` that differs from the headings above them. */
export function findChangedHeading(grid) {
  const { rows, headingRecords, skippedLines, firstColumnIndex } = grid;
  const headingKeys = headingRecords.map(({ cells }) => getHeadingKey(cells));
  return skippedLines.find((record) => {
    if (record.lineNumber < rows[0].lineNumber || record.lineNumber > rows.at(-1).lineNumber)
      return false;
    const cells = record.cells.length > 0 && alignCells(record, grid);
    if (!cells || cells.length < grid.columnCount || /table|page/i.test(record.text)) return false;
    const firstCell = cells[firstColumnIndex];
    const isHeading =
      isLevelHeading(firstCell) ||
      isGroupHeading(firstCell) ||
      findLevelUnit(normalizeHeading(firstCell));
    return isHeading && !headingKeys.includes(getHeadingKey(cells));
  });
}

function getHeadingKey(cells) {
  return normalizeHeading(cells.join("")).replace(/\s/g, "");
}

/** Returns the heading cells above one column. A merged "Trim" or "Heel" cell spans to its right. */
export function getHeadingCells(headingRecords, columnIndex) {
  const hasNumber = headingRecords.some(({ cells }) =>
    /(^|[^m])\d/i.test(cells[columnIndex] ?? ""),
  );
  return headingRecords.flatMap(({ cells }) => {
    if (cells[columnIndex]) return [cells[columnIndex].replace(/\s+/g, " ")];
    const leftCell = cells.slice(0, columnIndex).findLast(Boolean);
    return hasNumber && leftCell && isGroupHeading(leftCell) ? [leftCell] : [];
  });
}

/** Returns null for a title, which does not line up with the columns. */
function alignCells({ cells, text }, { delimiter, columnCount, firstColumnIndex }) {
  // Two columns have no trims, so a number makes this a title such as "Tank 2".
  if (columnCount - firstColumnIndex === 2 && cells.some(isNumericCell)) return null;
  if (delimiter !== WHITESPACE) return cells.length > firstColumnIndex + 1 ? cells : null;
  const alignments = [
    cells.join(" ").split(HEADING_BOUNDARY_PATTERN),
    cells,
    text.trim().split(/\s{2,}/),
  ];
  if (/^-\d/.test(cells[0])) alignments.push(["", ...cells]);
  return alignments.find((alignment) => alignment.length === columnCount) ?? null;
}

function isGroupHeading(cell) {
  return matchesAny(cell, ["trim", "heel", "correction"]) || /^(port|stbd|starboard)$/i.test(cell);
}

export function isLevelHeading(cell) {
  return matchesAny(cell, ["sounding", "ullage"]);
}

function matchesAny(cell, patternNames) {
  const heading = normalizeHeading(cell);
  return patternNames.some((name) => HEADING_PATTERNS[name].test(heading));
}
