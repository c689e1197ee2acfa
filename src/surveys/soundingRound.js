import { millisecondsInHour } from "date-fns/constants";

import { evaluateTankReading } from "@/src/calibration/tankReading";
import { sumValues } from "@/src/lib/numbers";
import { summarizeTanksByContent } from "@/src/lib/tankBalance";

/** One watch. A round does not last longer, so an older reading is from an abandoned round. */
const STALE_READING_AGE_MS = 4 * millisecondsInHour;

/** Field text. `readings` maps a tank id to `{ mode, text, enteredAt }`. */
export const BLANK_ROUND = { trimM: "", heelDeg: "0", readings: {} };

export function isReadingEntered(reading) {
  return Boolean(reading?.text.trim());
}

/**
 * Returns one row per tank: `{ tank, reading }` and, when the reading is not blank, `isStale` and the
 * `input` of evaluateTankReading with its `volumeM3` or `errors`.
 */
export function evaluateRound({ tanks, draft: { trimM, heelDeg, readings }, now }) {
  return tanks.map((tank) => {
    const reading = readings[tank.id];
    if (!isReadingEntered(reading)) return { tank, reading };

    const { mode, text, enteredAt } = reading;
    const input = { mode, readingCm: text, observedVolumeM3: text, trimM, heelDeg };
    const { volumeM3, errors } = evaluateTankReading(tank, input);
    const isStale = now - Date.parse(enteredAt) > STALE_READING_AGE_MS;
    return { tank, reading, input, volumeM3, errors, isStale };
  });
}

/** Returns when the oldest stale reading of `rows` was entered, or undefined without one. */
export function findStaleInstant(rows) {
  const instants = rows.filter((row) => row.isStale).map((row) => row.reading.enteredAt);
  return instants.sort()[0];
}

/** Returns why the evaluated `rows` cannot be saved, or null when they can. */
export function describeRoundError(rows) {
  const invalidRow = rows.find((row) => row.errors);
  if (invalidRow) return `${invalidRow.tank.name}: ${Object.values(invalidRow.errors)[0]}`;
  return rows.some((row) => row.input) ? null : "Enter at least one reading.";
}

/**
 * Returns summarizeTanksByContent as it will be once `rows` are saved, with `readCount` and
 * `changeM3`. The change covers the tanks read both now and in an earlier round, and is null
 * without any.
 */
export function summarizeRound(rows) {
  const tanks = rows.map(({ tank, volumeM3 }) => ({
    ...tank,
    balanceM3: volumeM3 ?? tank.balanceM3,
    isRead: volumeM3 !== undefined,
  }));
  return summarizeTanksByContent(tanks).map((summary) => {
    const readTanks = summary.tanks.filter((tank) => tank.isRead);
    const changesM3 = readTanks
      .filter((tank) => tank.lastRoundVolumeM3 !== null)
      .map((tank) => tank.balanceM3 - tank.lastRoundVolumeM3);
    return {
      ...summary,
      readCount: readTanks.length,
      changeM3: changesM3.length > 0 ? sumValues(changesM3) : null,
    };
  });
}
