import { formatQuantity, parseDecimal } from "@/src/lib/numbers";

const MIN_ROW_COUNT = 2;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 60;
export const MAX_SOURCE_BYTES = 10 * 1024 * 1024;
export const SOURCE_SIZE_MESSAGE = "A sounding table file or paste can be at most 10 MB.";
const CAPACITY_TOLERANCE = 0.1;
/** The geometric mean of 1, for volumes in m³, and 1000, for litres. */
const MAX_VOLUME_TO_CAPACITY_RATIO = 32;
/** In a shorter table, one row can well be double the row before it. */
const MIN_ROW_COUNT_FOR_OUTLIER = 5;
/** Above a full tank, a sounding pipe adds level but hardly any volume. */
const MAX_PIPE_VOLUME_RATIO = 1.01;

/** Returns why a table cannot have `rowCount` rows, or null when it can. */
export function describeRowCountError(rowCount) {
  if (rowCount < MIN_ROW_COUNT) return `A sounding table needs at least ${MIN_ROW_COUNT} rows.`;
  if (rowCount > MAX_ROW_COUNT) return `A sounding table can have at most ${MAX_ROW_COUNT} rows.`;
  return null;
}

/** Returns whether the last of the analyzed `rows` is so far above `capacityM3` that it suggests litres. */
export function suggestsLitres(rows, capacityM3) {
  return capacityM3 > 0 && rows.at(-1)?.volumeM3 > MAX_VOLUME_TO_CAPACITY_RATIO * capacityM3;
}

/** Returns what makes `table` doubtful for a tank, whose two fields are given as form text. */
export function findTableWarnings(table, fields) {
  if (table.calibration.length === 0) return [];
  const capacityM3 = parseDecimal(fields.capacityM3);
  const heightCm = parseDecimal(fields.referenceHeightCm);
  const { levelCm, volumeM3 } = table.calibration.at(-1);
  const warnings = [];
  if (capacityM3 > 0 && Math.abs(volumeM3 - capacityM3) > CAPACITY_TOLERANCE * capacityM3) {
    warnings.push(
      `The table ends at ${formatQuantity(volumeM3, "m³")}, but the capacity is ${formatQuantity(capacityM3, "m³")}. Check the units, and that this is the whole table of the right tank.`,
    );
  }
  if (heightCm > 0 && table.referenceHeightCm && table.referenceHeightCm !== heightCm) {
    warnings.push(
      `The table's reference height is ${formatQuantity(table.referenceHeightCm, "cm")}, but the tank's is ${formatQuantity(heightCm, "cm")}.`,
    );
  } else if (heightCm > 0 && levelCm > heightCm) {
    warnings.push(
      `The table reaches ${formatQuantity(levelCm, "cm")}, above the reference height of ${formatQuantity(heightCm, "cm")}. Check the height and the level unit.`,
    );
  }
  if (isLastRowOutlier(table.calibration)) {
    warnings.push(
      `The last row (${formatQuantity(levelCm, "cm")}, ${formatQuantity(volumeM3, "m³")}) is far beyond the row before it. Check it for a typing error.`,
    );
  }
  return warnings;
}

/** An extra digit in any other row makes the volume fall, which is an error. */
function isLastRowOutlier(calibration) {
  if (calibration.length < MIN_ROW_COUNT_FOR_OUTLIER) return false;
  const [previousRow, lastRow] = calibration.slice(-2);
  const volumeRatio = lastRow.volumeM3 / previousRow.volumeM3;
  const levelRatio = lastRow.levelCm / previousRow.levelCm;
  return volumeRatio > 2 || (levelRatio > 2 && volumeRatio > MAX_PIPE_VOLUME_RATIO);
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
