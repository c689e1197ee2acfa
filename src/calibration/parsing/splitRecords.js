import Papa from "papaparse";

import { isNumericCell } from "./cellNumbers";
import { isDroppedLine } from "./textLines";

export const WHITESPACE = " ";
/** In order of preference. The comma is last, because it is also a decimal separator. */
const DELIMITERS = ["\t", ";", "|", WHITESPACE, ", ", ","];
const SAMPLE_LINE_COUNT = 40;
const SAMPLE_LINE_LENGTH = 1000;
const MINUS_SIGN_PATTERN = /[\u2010-\u2013\u2212]/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\uFEFF]/g;

/**
 * Splits `lines` into `records` of `{ lineNumber, text, cells }`, without the empty ones. A dropped
 * line has no cells. `unclosedQuoteRecord` is the record that swallowed the lines after it, if any.
 */
export function splitRecords(lines) {
  const cleanLines = lines.map(cleanLine);
  const delimiter = detectDelimiter(cleanLines);
  const { data, errors } = splitCells(cleanLines, delimiter);

  let lineIndex = 0;
  const records = data.map((cells) => {
    const record = { lineNumber: lineIndex + 1, text: lines[lineIndex], cells: trimCells(cells) };
    // A quoted cell can span lines.
    lineIndex += record.text.includes('"') ? cells.join("").split("\n").length : 1;
    return record;
  });
  return {
    delimiter,
    records: records.filter(({ cells, text }) => cells.length > 0 || isDroppedLine(text)),
    unclosedQuoteRecord: records[errors[0]?.row],
  };
}

export function joinCells(cells, delimiter) {
  return Papa.unparse([cells], { delimiter });
}

function cleanLine(line) {
  if (isDroppedLine(line)) return "";
  return line.replace(MINUS_SIGN_PATTERN, "-").replace(INVISIBLE_CHARACTER_PATTERN, "");
}

/** Picks the delimiter that splits the most sample lines into two or more numbers. */
function detectDelimiter(lines) {
  const candidateLines = lines.filter((line) => /\d/.test(line));
  const stride = Math.ceil(candidateLines.length / SAMPLE_LINE_COUNT);
  const sampleLines = candidateLines.filter((_line, index) => index % stride === 0);
  const scores = DELIMITERS.map(
    (delimiter) => sampleLines.filter((line) => isNumericLine(line, delimiter)).length,
  );
  // Whitespace also splits at tabs and padded delimiters, so a title must not decide for it.
  const minScore = Math.max(...scores) / 2;
  return DELIMITERS.find((_delimiter, index) => scores[index] > minScore) ?? WHITESPACE;
}

function isNumericLine(line, delimiter) {
  if (delimiter !== WHITESPACE && !line.includes(delimiter)) return false;
  const [cells] = splitCells([line.slice(0, SAMPLE_LINE_LENGTH)], delimiter).data;
  return trimCells(cells).filter(isNumericCell).length >= 2;
}

function splitCells(lines, delimiter) {
  if (delimiter !== WHITESPACE) return Papa.parse(lines.join("\n"), { delimiter, newline: "\n" });
  return { data: lines.map((line) => line.trim().split(/\s+/)), errors: [] };
}

function trimCells(cells) {
  const trimmedCells = cells.map((cell) => cell.trim());
  while (trimmedCells.at(-1) === "") trimmedCells.pop();
  return trimmedCells;
}
