import { parseCell } from "./cellNumbers";
import { findColumn, findLevelColumn, isLevelColumn } from "./columnBlocks";
import {
  findLevelUnit,
  findVolumeUnit,
  hasUnknownWord,
  HEADING_PATTERNS,
  normalizeHeading,
} from "./headingWords";

/** The factor from each unit to cm or m³. */
export const UNIT_FACTORS = { mm: 0.1, cm: 1, m: 100, L: 0.001, "m³": 1 };

// Beyond these, a figure is more likely to be in another unit than to describe a ship's tank.
const MAX_USUAL_LEVEL_CM = 2500;
const MIN_USUAL_LEVEL_CM = 30;
const MAX_USUAL_VOLUME_M3 = 3000;
const MAX_POSSIBLE_LEVEL_CM = 5000;
/** As in "litres x 1000". */
const MULTIPLIER_PATTERN = /(\b|x)1,?0{2,3}\b/;
/** In a title, or in a heading line that does not line up with the columns. */
const OTHER_QUANTITY_PATTERN = /weight|\bton|\bmass\b|\bkg\b|(in |\()mt\b|[a-z] ?\(?%/;

/**
 * Adds a `unit` to each of `columns`: the user's choice, else the heading's, else cm or m³. Returns
 * them with the table's `levelUnit` and `volumeUnit`, and `unitQuestions`, the names of those two
 * that the user must confirm.
 */
export function assignUnits({ rows }, columns, { notes, choices }) {
  const levelColumn = findLevelColumn(columns);
  const volumeColumns = columns.filter(({ role }) => role === "volume" || role === "trim");
  const statedLevelUnit = levelColumn && findStatedUnit(levelColumn);
  const statedVolumeUnit = volumeColumns.map(findStatedUnit).find(Boolean);
  const levelUnit = choices.levelUnit ?? statedLevelUnit ?? "cm";
  const volumeUnit = choices.volumeUnit ?? statedVolumeUnit ?? "m³";

  const maxLevelCm = findEndValue(rows, levelColumn) * UNIT_FACTORS[levelUnit];
  const doubts = {
    levelUnit: statedLevelUnit
      ? maxLevelCm > MAX_POSSIBLE_LEVEL_CM
      : isCentimetreDoubtful(levelColumn, maxLevelCm, notes),
    volumeUnit: statedVolumeUnit
      ? volumeColumns.some(({ heading }) => MULTIPLIER_PATTERN.test(heading))
      : isCubicMetreDoubtful(findColumn(columns, "volume"), rows, notes),
  };

  function getUnit(column) {
    const [statedTableUnit, tableUnit] = isLevelColumn(column)
      ? [statedLevelUnit, levelUnit]
      : [statedVolumeUnit, volumeUnit];
    const statedUnit = findStatedUnit(column);
    return statedUnit && statedUnit !== statedTableUnit ? statedUnit : tableUnit;
  }

  return {
    columns: columns.map((column) => ({ ...column, unit: getUnit(column) })),
    levelUnit,
    volumeUnit,
    unitQuestions: Object.keys(doubts).filter((name) => doubts[name] && !choices[name]),
  };
}

function isCentimetreDoubtful(column, maxLevelCm, notes) {
  if (maxLevelCm > MAX_USUAL_LEVEL_CM || maxLevelCm < MIN_USUAL_LEVEL_CM) return true;
  return (findLevelUnit(notes) ?? "cm") !== "cm" || hasUnknownUnit(column, notes);
}

function isCubicMetreDoubtful(column, rows, notes) {
  if (findEndValue(rows, column) > MAX_USUAL_VOLUME_M3) return true;
  return (
    findVolumeUnit(notes) === "L" ||
    OTHER_QUANTITY_PATTERN.test(notes) ||
    hasUnknownUnit(column, notes)
  );
}

function hasUnknownUnit(column, notes) {
  return (
    HEADING_PATTERNS.unsupportedUnit.test(notes) ||
    hasUnknownWord(normalizeHeading(column?.heading ?? ""))
  );
}

function findStatedUnit(column) {
  const heading = normalizeHeading(column.heading);
  return isLevelColumn(column) ? findLevelUnit(heading) : findVolumeUnit(heading);
}

/** Returns the larger of the first and last numbers in `column`, or NaN without two rows. */
function findEndValue(rows, column) {
  if (!column || rows.length < 2) return NaN;
  const values = rows.map(({ cells }) => parseCell(cells[column.index] ?? "", null));
  return Math.max(values.find(Number.isFinite), values.findLast(Number.isFinite));
}
