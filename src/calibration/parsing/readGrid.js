import {
  describeRowCountError,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_SOURCE_BYTES,
  SOURCE_SIZE_MESSAGE,
} from "../tableRules";
import { isNumericCell } from "./cellNumbers";
import { findChangedHeading, findHeadingRecords } from "./headingRecords";
import { splitRecords, WHITESPACE } from "./splitRecords";
import { splitLines } from "./textLines";

/** Leaves room for page headers and empty lines around the largest table. */
const MAX_LINE_COUNT = 5 * MAX_ROW_COUNT;
const MAX_LINE_LENGTH = 5000;
const WORD_PATTERN = /[^\d\s.,]{2}/;
/** What a spreadsheet or a script writes in place of a number. */
const ERROR_VALUE_PATTERN = /^(#[a-z].*|nan|inf|n\/a)$/i;
const NO_ROWS_MESSAGE =
  "No table rows were found. Each line must start with a level and a volume, as numbers without units.";
const COLUMN_COUNT_MESSAGE = `A sounding table can have at most ${MAX_COLUMN_COUNT} columns, with each row on its own line.`;
const CHANGED_HEADING_REASON =
  "The column headings change here, so this text may hold several tanks or tables.";
const ENCODING_MESSAGE = "This is not UTF-8 text. Save the table as CSV or xlsx and try again.";

/**
 * Sorts the lines of `text` into data `rows`, `headingRecords` and `skippedLines`, and returns them
 * with `delimiter` and `columnCount`. Returns `{ error }` when there is no table to read.
 */
export function readGrid(text) {
  if (text.length > MAX_SOURCE_BYTES) return { error: { message: SOURCE_SIZE_MESSAGE } };
  if (text.includes("\0")) return { error: { message: ENCODING_MESSAGE } };
  const lines = splitLines(text, MAX_LINE_COUNT + 1);
  const limitMessage = describeLimitError(lines);
  if (limitMessage) return { error: { message: limitMessage } };

  const { delimiter, records, unclosedQuoteRecord } = splitRecords(lines);
  if (unclosedQuoteRecord) {
    return { error: buildLineError(unclosedQuoteRecord, "A quotation mark is not closed.") };
  }
  const numericRecords = records.filter(({ cells }) => startsWithNumber(cells));
  const columnCount = Math.max(2, findMode(numericRecords.map(({ cells }) => cells.length)));
  const firstColumnIndex = findMode(numericRecords.map(({ cells }) => cells.findIndex(Boolean)));
  const shape = { delimiter, columnCount, firstColumnIndex };
  if (columnCount - firstColumnIndex > MAX_COLUMN_COUNT) {
    return { error: { message: COLUMN_COUNT_MESSAGE } };
  }
  const firstRowIndex = findFirstRowIndex(records, shape);
  if (firstRowIndex === -1) return { error: { message: NO_ROWS_MESSAGE } };

  const grid = { ...shape, ...classifyRecords(records, firstRowIndex, shape) };
  const changedHeading = findChangedHeading(grid);
  return changedHeading ? { error: buildLineError(changedHeading, CHANGED_HEADING_REASON) } : grid;
}

export function buildLineError({ lineNumber, text }, reason) {
  return { lineNumber, text, message: `Line ${lineNumber}: ${reason}` };
}

/** Runs before the lines are split into cells, so that an oversized text is refused quickly. */
function describeLimitError(lines) {
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) return COLUMN_COUNT_MESSAGE;
  const hasTooManyRows =
    lines.length > MAX_LINE_COUNT ||
    lines.filter((line) => /^\W*\d/.test(line)).length > MAX_ROW_COUNT + 1;
  return hasTooManyRows ? describeRowCountError(Infinity) : null;
}

function classifyRecords(records, firstRowIndex, shape) {
  const preamble = records.slice(0, firstRowIndex);
  const preambleTexts = new Set(preamble.map(({ text }) => text.trim()));
  const headingRecords = findHeadingRecords(preamble, shape);
  const rows = [];
  const skippedLines = preamble.filter(
    (record) => !headingRecords.some(({ lineNumber }) => lineNumber === record.lineNumber),
  );
  for (const record of records.slice(firstRowIndex)) {
    const isRow = !preambleTexts.has(record.text.trim()) && resemblesRow(record.cells, shape);
    (isRow ? rows : skippedLines).push(record);
  }
  return { rows, headingRecords, skippedLines };
}

function startsWithNumber(cells) {
  return isNumericCell(cells.find(Boolean) ?? "");
}

/** A mistyped first row, such as "O 2.40", belongs to the rows and not to the headings. */
function findFirstRowIndex(records, shape) {
  let index = records.findIndex(({ cells }) => canBeFirstRow(cells, shape));
  while (index > 0 && isMistypedRow(records[index - 1].cells, shape)) index -= 1;
  return index;
}

function isMistypedRow(cells, { columnCount, firstColumnIndex }) {
  const firstCell = cells[firstColumnIndex] ?? "";
  const isLevelMissing = firstCell === "" && columnCount - firstColumnIndex === 2;
  if (isLevelMissing || ERROR_VALUE_PATTERN.test(firstCell)) return cells.some(isNumericCell);
  const startsLikeNumber = /^[\dOoIl]/.test(firstCell);
  return startsLikeNumber && !cells.some((cell) => WORD_PATTERN.test(cell));
}

function canBeFirstRow(cells, { delimiter, columnCount, firstColumnIndex }) {
  if (!isNumericCell(cells[firstColumnIndex] ?? "")) return false;
  const isTrimHeading =
    delimiter === WHITESPACE && cells.length === columnCount - 1 && cells[0].startsWith("-");
  return (
    !isTrimHeading && 2 * cells.filter(isNumericCell).length >= cells.filter(hasContent).length
  );
}

function hasContent(cell) {
  return cell !== "" && cell !== "-";
}

/** A row with a mistyped level, such as "1O", must become an error instead of a skipped line. */
function resemblesRow(cells, { firstColumnIndex }) {
  const firstCell = cells[firstColumnIndex] ?? "";
  if (/^[-+.,]?\d/.test(firstCell)) return true;
  const isText = WORD_PATTERN.test(firstCell) && !ERROR_VALUE_PATTERN.test(firstCell);
  return !isText && cells.some(isNumericCell);
}

/** Returns the most frequent of `values`, the smallest on a tie, and 0 when there are none. */
function findMode(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const entries = [...counts].sort((first, second) => second[1] - first[1] || first[0] - second[0]);
  return entries[0]?.[0] ?? 0;
}
