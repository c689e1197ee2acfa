import { formatQuantity } from "@/src/lib/numbers";

export const MIN_ROW_COUNT = 2;
export const MAX_ROW_COUNT = 20_000;

/** Returns why a table cannot have `rowCount` rows, or null when it can. */
export function describeRowCountError(rowCount) {
  if (rowCount < MIN_ROW_COUNT) return `A sounding table needs at least ${MIN_ROW_COUNT} rows.`;
  if (rowCount > MAX_ROW_COUNT) return `A sounding table can have at most ${MAX_ROW_COUNT} rows.`;
  return null;
}

/**
 * Checks `calibration`, sorted by level: levels must increase and volumes must not decrease.
 * Returns one `{ rowIndex, message }` for each row that breaks a rule.
 */
export function findRowErrors(calibration) {
  return calibration.flatMap((row, rowIndex) => {
    const message = describeRowError(row, calibration[rowIndex - 1]);
    return message ? [{ rowIndex, message }] : [];
  });
}

function describeRowError(row, previousRow) {
  if (!Number.isFinite(row.levelCm) || !Number.isFinite(row.volumeM3)) {
    return "A row needs a level and a volume.";
  }
  if (row.levelCm < 0 || row.volumeM3 < 0) return "A level or volume cannot be below 0.";
  if (!previousRow) return null;
  if (row.levelCm <= previousRow.levelCm) {
    return `Levels must rise, but ${formatQuantity(row.levelCm, "cm")} follows ${formatQuantity(previousRow.levelCm, "cm")}.`;
  }
  if (row.volumeM3 < previousRow.volumeM3) {
    return `The volume falls from ${formatQuantity(previousRow.volumeM3, "m³")} to ${formatQuantity(row.volumeM3, "m³")} as the level rises.`;
  }
  return null;
}
