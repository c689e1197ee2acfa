import { NO_BREAK_SPACE, roundToDecimals } from "@/src/lib/numbers";

import { OPERATIONS } from "../operations";
import { calculateContents } from "../tankChanges";
import { formatDuration, formatFigure, formatTime, formatVolume, roundQuantity } from "../wording";

const MIN_TOLERANCE_M3 = 0.05;
const TOLERANCE_FRACTION = 0.01;
const BURNER_RATING = {
  checkId: "incineratorRateExceeded",
  unit: "L/h",
  unitsPerM3: 1000,
};
const RATINGS = {
  separator: {
    checkId: "separatorRateExceeded",
    settingName: "separatorRateM3PerH",
    unit: "m³/h",
    unitsPerM3: 1,
  },
  incinerator: { ...BURNER_RATING, settingName: "incineratorRateLPerH" },
  boiler: { ...BURNER_RATING, settingName: "boilerRateLPerH" },
};

export function checkRange({ tankId, name, capacityM3, afterM3 }) {
  if (afterM3 === null || (afterM3 >= 0 && afterM3 <= capacityM3)) return null;
  const contentText = `${name} comes to ${formatVolume(afterM3)}`;
  return {
    checkId: "retainedOutOfRange",
    tankId,
    title: afterM3 < 0 ? "The balance goes below 0." : "The balance goes above capacity.",
    message:
      afterM3 < 0
        ? `${contentText}. Check the quantity, or enter a sounding.`
        : `${contentText}, and its capacity is ${formatVolume(capacityM3)}.`,
  };
}

export function checkRate({ operation, input, startedAt, stoppedAt }, settings) {
  const { equipment } = OPERATIONS[operation];
  if (!equipment || !input.quantityM3) return null;
  const { checkId, settingName, unit, unitsPerM3 } = RATINGS[equipment];
  const ratedRate = settings[settingName];
  if (ratedRate === null) {
    return {
      checkId: "rateNotChecked",
      isReminder: true,
      title: "Rate not checked.",
      message: `The ${equipment}'s rating is not in the ORB settings.`,
    };
  }

  const durationMinutes = (Date.parse(stoppedAt) - Date.parse(startedAt)) / 60_000;
  const rate = roundToDecimals((input.quantityM3 * unitsPerM3 * 60) / durationMinutes, 6);
  if (rate <= ratedRate) return null;
  const [rateText, ratingText] = [roundQuantity(rate), ratedRate].map(
    (value) => `${formatFigure(value)}${NO_BREAK_SPACE}${unit}`,
  );
  return {
    checkId,
    title: `Faster than the ${equipment}'s rating.`,
    message: `${formatVolume(input.quantityM3)} in ${formatDuration(durationMinutes)} is ${rateText}; it is rated ${ratingText}.`,
  };
}

/**
 * `bookM3` is the tank's content after its previous entry. An inspector reads only the book, so a
 * fall from that figure warns even when a sounding in between has already set the balance.
 * The contents follow the current `balanceM3`, so an operation added later clears the warning.
 * After an automatic transfer the balance is unknown, but cannot be below `bookM3`.
 */
export function checkDecrease(change, { ioppSection, balanceM3 }, bookM3 = null) {
  if (!ioppSection) return null;
  const { beforeM3, calculatedM3, afterM3 } = calculateContents({
    ...change,
    balanceM3: balanceM3 ?? bookM3,
  });
  const toleranceM3 = getToleranceM3(change);
  const decrease = [
    { expectedM3: bookM3, actualM3: beforeM3, basisText: "its previous entry left" },
    { expectedM3: balanceM3, actualM3: beforeM3, basisText: "its balance was" },
    { expectedM3: calculatedM3, actualM3: afterM3, basisText: "the figures give" },
  ].find(
    ({ expectedM3, actualM3 }) =>
      expectedM3 !== null &&
      actualM3 !== null &&
      roundQuantity(expectedM3 - actualM3) > toleranceM3,
  );
  if (!decrease) return null;

  const { expectedM3, actualM3, basisText } = decrease;
  return {
    checkId: "unexplainedDecrease",
    title: `${formatVolume(expectedM3 - actualM3)} is not accounted for.`,
    message: `${change.name} holds ${formatVolume(actualM3)}, but ${basisText} ${formatVolume(expectedM3)}. Check the sounding, and whether an operation is missing.`,
  };
}

/**
 * A sounded retained content replaces the calculated one, so checkRange cannot see a wrong quantity.
 * This compares the quantity with the sounding before it or, without one, with the tank's limits.
 */
export function checkImbalance(change) {
  const { name, capacityM3, deltaM3, soundedBeforeM3, soundedAfterM3 } = change;
  if (deltaM3 === 0 || soundedAfterM3 === null) return null;
  const impliedBeforeM3 = soundedAfterM3 - deltaM3;
  const excessM3 = Math.max(
    (soundedBeforeM3 ?? 0) - impliedBeforeM3,
    impliedBeforeM3 - (soundedBeforeM3 ?? capacityM3),
  );
  if (roundQuantity(excessM3) <= getToleranceM3(change)) return null;

  const limitText =
    soundedBeforeM3 === null
      ? `it holds 0 to ${formatVolume(capacityM3)}`
      : `it was sounded at ${formatVolume(soundedBeforeM3)}`;
  return {
    checkId: "transferImbalance",
    title: "The quantity does not match the sounding.",
    message: `${name} would have held ${formatVolume(impliedBeforeM3)} before, but ${limitText}.`,
  };
}

/** A sounding taken after the start already includes part of the quantity. */
export function checkSoundingTime(change, { soundedAt }, { startedAt, input }) {
  const isCalculated = change.soundedBeforeM3 === null && change.soundedAfterM3 === null;
  if (!isCalculated || !startedAt || !soundedAt) return null;
  if (soundedAt.slice(0, 16) <= startedAt.slice(0, 16)) return null;
  return {
    checkId: "soundedDuringOperation",
    title: "Part of the quantity may count twice.",
    message: `${change.name} was sounded at ${formatTime(soundedAt, input)}, while this was running. Enter its content before or after.`,
  };
}

function getToleranceM3({ capacityM3 }) {
  return Math.max(MIN_TOLERANCE_M3, roundQuantity(capacityM3 * TOLERANCE_FRACTION));
}
