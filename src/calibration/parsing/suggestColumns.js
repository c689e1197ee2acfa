import { HEEL_RANGE, TRIM_RANGE } from "../tankReading";
import { isNumericCell } from "./cellNumbers";
import { getHeadingCells, isLevelHeading } from "./headingRecords";
import {
  DIRECTION_PATTERNS,
  findLevelUnit,
  findVolumeUnit,
  HEADING_PATTERNS,
  normalizeHeading,
  parseHeadingNumber,
} from "./headingWords";

const SAMPLE_CELL_COUNT = 3;
const MAX_MAGNITUDES = { trim: TRIM_RANGE.max, heel: HEEL_RANGE.max };
/** Metres in a trim heading belong to the trim itself. */
const CORRECTION_UNITS = { trim: ["mm", "cm"], heel: ["mm", "cm", "m"] };
const UNKNOWN = { role: null };

/**
 * Returns `{ index, heading, sampleCells, role }` for each column that holds numbers.
 * `role` is "sounding", "ullage", "volume" (even keel), "trim", "heel", "unused", or null when the
 * user must choose; `cause` can then say why. Trim and heel add `value`, and `isDirected` when
 * words such as "by stern" gave its sign. `notes` is the normalized text around the table.
 */
export function suggestColumns({ rows, headingRecords, columnCount }, notes) {
  const digitIndexes = Array.from({ length: columnCount }, (_value, index) => index).filter(
    (index) => columnCount === 2 || rows.some(({ cells }) => resemblesNumber(cells[index] ?? "")),
  );
  const isPair = digitIndexes.length === 2;
  const indexes = digitIndexes.filter(
    (index) => isPair || !isLabelColumn({ rows, headingRecords }, index),
  );
  const hasLevelHeading = headingRecords.some(({ cells }) => cells.some(isLevelHeading));
  const columns = indexes.map((index) => {
    const headingCells = getHeadingCells(headingRecords, index);
    const context = {
      notes,
      hasLevelHeading,
      isFirst: index === indexes[0],
      isPair,
    };
    return {
      index,
      heading: headingCells.join(" "),
      sampleCells: rows.slice(0, SAMPLE_CELL_COUNT).map(({ cells }) => cells[index] ?? ""),
      ...suggestRole(headingCells.map(normalizeHeading), context),
    };
  });
  return applyDirections(applyDirections(columns, "trim"), "heel");
}

/** If the "2," of a split "2, 40" counted as text, its decimals would be read as the volume. */
function resemblesNumber(cell) {
  return isNumericCell(cell) || /^\d/.test(cell);
}

/** True for text such as "1P" or "20-30" under a heading that names no level or volume. */
function isLabelColumn({ rows, headingRecords }, index) {
  if (rows.some(({ cells }) => isNumericCell(cells[index] ?? ""))) return false;
  const headingCells = getHeadingCells(headingRecords, index).map(normalizeHeading);
  return headingCells.length > 0 && suggestRole(headingCells, { notes: "" }).role === null;
}

function suggestRole(cells, { notes, hasLevelHeading, isFirst, isPair }) {
  const heading = cells.join(" ");
  function hasWord(name) {
    return HEADING_PATTERNS[name].test(heading);
  }

  if (hasWord("unsupportedUnit")) return { role: null, cause: "unsupportedUnit" };
  if (hasWord("unused") || hasWord("weight")) return { role: "unused" };
  if (!isFirst) {
    if (hasWord("heel")) return suggestInclination("heel", cells, notes);
    if (hasWord("evenKeel")) return { role: "volume" };
    const hasBareNumber = cells.some((cell) => /^\W*\d[\d.,]* ?m?\W*$/.test(cell));
    if (hasWord("trim") || hasBareNumber) return suggestInclination("trim", cells, notes);
    if (hasWord("correction")) return { role: null, cause: "correction" };
  }
  if (hasWord("ullage")) return { role: "ullage" };
  if (hasWord("sounding") && (isFirst || !findVolumeUnit(heading))) return { role: "sounding" };
  if (hasWord("volume") || findVolumeUnit(heading)) return { role: "volume" };
  if (findLevelUnit(heading) || (isFirst && !hasLevelHeading)) return { role: "sounding" };
  return isPair ? { role: "volume" } : UNKNOWN;
}

function suggestInclination(role, cells, notes) {
  const heading = cells.join(" ");
  const hasLengthCorrections =
    CORRECTION_UNITS[role].includes(findLevelUnit(heading.replace("trim", ""))) ||
    /\bcorr.{0,60}\b[cm]m\b/.test(notes);
  const isTrimCorrection = role === "trim" && HEADING_PATTERNS.correction.test(heading);
  if (isTrimCorrection || (hasLengthCorrections && !findVolumeUnit(heading))) {
    return { role: null, cause: "correction" };
  }
  const values = cells.map(parseHeadingNumber).filter((value) => value !== null);
  if (values.length !== 1 || !(Math.abs(values[0]) <= MAX_MAGNITUDES[role])) return UNKNOWN;
  return role === "trim" && values[0] === 0 ? { role: "volume" } : { role, value: values[0] };
}

/** Words give the signs only when the table prints no minus sign of its own. */
function applyDirections(columns, role) {
  const inclinedColumns = columns.filter((column) => column.role === role && column.value !== 0);
  const hasPrintedSigns = inclinedColumns.some(({ value }) => value < 0);
  if (hasPrintedSigns || !inclinedColumns.some(findDirectionSign)) return columns;
  return columns.map((column) => {
    if (!inclinedColumns.includes(column)) return column;
    const sign = findDirectionSign(column);
    return { ...column, ...(sign ? { value: sign * column.value, isDirected: true } : UNKNOWN) };
  });
}

/** Returns 0 when the heading names neither direction, or both. */
function findDirectionSign({ role, heading }) {
  const { positive, negative } = DIRECTION_PATTERNS[role];
  const text = normalizeHeading(heading);
  return Number(positive.test(text)) - Number(negative.test(text));
}
