import { findLevelColumn, isLevelColumn, isVolumeColumn } from "./columnBlocks";
import { findLevelUnit, findVolumeUnit, normalizeHeading } from "./headingWords";

/** The factor from each unit to cm or m³. */
export const UNIT_FACTORS = { mm: 0.1, cm: 1, m: 100, L: 0.001, "m³": 1 };

/**
 * Adds a `unit` to each of `columns`: the user's choice, else the heading's, else cm or m³. Returns
 * them with the table's `levelUnit` and `volumeUnit`, and those of its headings as `statedUnits`.
 */
export function assignUnits(columns, choices) {
  const levelColumn = findLevelColumn(columns);
  const statedUnits = {
    levelUnit: levelColumn && findStatedUnit(levelColumn),
    volumeUnit: columns.filter(isVolumeColumn).map(findStatedUnit).find(Boolean),
  };
  const tableUnits = {
    levelUnit: choices.levelUnit ?? statedUnits.levelUnit ?? "cm",
    volumeUnit: choices.volumeUnit ?? statedUnits.volumeUnit ?? "m³",
  };

  function getUnit(column) {
    const name = isLevelColumn(column) ? "levelUnit" : "volumeUnit";
    const statedUnit = findStatedUnit(column);
    return statedUnit && statedUnit !== statedUnits[name] ? statedUnit : tableUnits[name];
  }

  return {
    columns: columns.map((column) => ({ ...column, unit: getUnit(column) })),
    ...tableUnits,
    statedUnits,
  };
}

function findStatedUnit(column) {
  const heading = normalizeHeading(column.heading);
  return isLevelColumn(column) ? findLevelUnit(heading) : findVolumeUnit(heading);
}
