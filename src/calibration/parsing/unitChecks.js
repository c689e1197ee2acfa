import { findColumn, findLevelColumn, isVolumeColumn } from "./columnBlocks";
import { UNIT_FACTORS } from "./columnUnits";
import {
  findLevelUnit,
  findVolumeUnit,
  hasUnknownWord,
  HEADING_PATTERNS,
  normalizeHeading,
} from "./headingWords";

// Beyond these, a figure is more likely to be in another unit than to describe a ship's tank.
const MAX_USUAL_LEVEL_CM = 2500;
const MIN_USUAL_LEVEL_CM = 30;
const MAX_USUAL_VOLUME_M3 = 3000;
const MAX_POSSIBLE_LEVEL_CM = 5000;
/** Reading mm as cm multiplies this ratio by 32, which takes even a double bottom above 2. */
const MAX_USUAL_HEIGHT_TO_WIDTH_RATIO = 2;
/** As in "litres x 1000". */
const MULTIPLIER_PATTERN = /(\b|x)1,?0{2,3}\b/;
/** In a title, or in a heading line that does not line up with the columns. */
const OTHER_QUANTITY_PATTERN = /weight|\bton|\bmass\b|\bkg\b|(in |\()mt\b|[a-z] ?\(?%/;

/**
 * Classifies "levelUnit" and "volumeUnit" where the user has not chosen them. The figures or words
 * of `table` contradict each of `doubtfulUnits`; each of `assumedUnits` is merely not stated.
 * `notes` is the normalized text around the table.
 */
export function findUnconfirmedUnits(table, { notes, choices }) {
  const doubts = {
    levelUnit: isLevelUnitDoubtful(table, notes),
    volumeUnit: isVolumeUnitDoubtful(table, notes),
  };
  const names = Object.keys(doubts).filter((name) => !choices[name]);
  return {
    doubtfulUnits: names.filter((name) => doubts[name]),
    assumedUnits: names.filter((name) => !doubts[name] && !table.statedUnits[name]),
  };
}

function isLevelUnitDoubtful({ columns, rows, statedUnits }, notes) {
  // Ullages descend. Without rows this is NaN, which fails every comparison.
  const maxLevelCm = Math.max(rows[0]?.readingCm, rows.at(-1)?.readingCm);
  if (statedUnits.levelUnit) return maxLevelCm > MAX_POSSIBLE_LEVEL_CM;
  const isPlausibleInMm = maxLevelCm * UNIT_FACTORS.mm >= MIN_USUAL_LEVEL_CM;
  return (
    maxLevelCm > MAX_USUAL_LEVEL_CM ||
    maxLevelCm < MIN_USUAL_LEVEL_CM ||
    (isPlausibleInMm && calculateHeightToWidthRatio(rows) > MAX_USUAL_HEIGHT_TO_WIDTH_RATIO) ||
    (findLevelUnit(notes) ?? "cm") !== "cm" ||
    hasUnknownUnit(findLevelColumn(columns), notes)
  );
}

function isVolumeUnitDoubtful({ columns, rows, statedUnits }, notes) {
  if (statedUnits.volumeUnit) {
    return columns.filter(isVolumeColumn).some(({ heading }) => MULTIPLIER_PATTERN.test(heading));
  }
  return (
    rows.some(({ volumeM3 }) => volumeM3 > MAX_USUAL_VOLUME_M3) ||
    findVolumeUnit(notes) === "L" ||
    OTHER_QUANTITY_PATTERN.test(notes) ||
    hasUnknownUnit(findColumn(columns, "volume"), notes)
  );
}

/** Models the space between the first and the last of `rows` as a prism with a square base. */
function calculateHeightToWidthRatio(rows) {
  if (rows.length === 0) return 0;
  const heightM = Math.abs(rows.at(-1).readingCm - rows[0].readingCm) / 100;
  const volumeM3 = Math.abs(rows.at(-1).volumeM3 - rows[0].volumeM3);
  return heightM / Math.sqrt(volumeM3 / heightM);
}

function hasUnknownUnit(column, notes) {
  return (
    HEADING_PATTERNS.unsupportedUnit.test(notes) ||
    hasUnknownWord(normalizeHeading(column?.heading ?? ""))
  );
}
