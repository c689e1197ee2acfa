import { formatQuantity, roundToDecimals, sumValues } from "./numbers";
import { getTankContent, TANK_CONTENTS } from "./tankContents";

const HIGH_RESIDUE_FRACTION = 0.85;

/** The label of each flagged balance status, on screens and in reports. */
export const BALANCE_FLAG_LABELS = { belowZero: "Below 0", aboveCapacity: "Overfull" };

/**
 * Returns "notSounded", "belowZero", "aboveCapacity", "high" or "normal". Only a sludge or bilge
 * tank is "high", because a full fuel tank needs no action.
 */
export function getBalanceStatus({ balanceM3, capacityM3, content }) {
  if (balanceM3 === null) return "notSounded";
  // The flag follows the displayed litres, so "0.000" is never marked as below 0.
  const displayedM3 = roundToDecimals(balanceM3, 3);
  if (displayedM3 < 0) return "belowZero";
  if (displayedM3 > roundToDecimals(capacityM3, 3)) return "aboveCapacity";
  const isResidue = getTankContent(content).group === "residue";
  return isResidue && balanceM3 / capacityM3 >= HIGH_RESIDUE_FRACTION ? "high" : "normal";
}

export function isBalanceFlagged(tank) {
  return getBalanceStatus(tank) in BALANCE_FLAG_LABELS;
}

/** Shows at least one decimal and never rounds, so an overfull balance is always the larger figure. */
export function formatCapacity(capacityM3) {
  return formatQuantity(capacityM3, "m³", Number.isInteger(capacityM3) ? 1 : undefined);
}

/** Totals cover sounded tanks only; `totalM3` is null when the content has none. */
export function summarizeTanksByContent(allTanks) {
  return TANK_CONTENTS.flatMap(({ value: content, label }) => {
    const tanks = allTanks.filter((tank) => tank.content === content);
    if (tanks.length === 0) return [];
    const soundedTanks = tanks.filter((tank) => tank.balanceM3 !== null);
    return {
      content,
      label,
      tanks,
      totalM3:
        soundedTanks.length > 0 ? sumValues(soundedTanks.map((tank) => tank.balanceM3)) : null,
      soundedCapacityM3: sumValues(soundedTanks.map((tank) => tank.capacityM3)),
      notSoundedCount: tanks.length - soundedTanks.length,
    };
  });
}

/** Takes one entry of summarizeTanksByContent, and says how many tanks its total omits. */
export function describeContentTotal({ totalM3, notSoundedCount }) {
  if (totalM3 === null) return "Not sounded";
  const totalText = formatQuantity(totalM3, "m³", 3);
  return notSoundedCount > 0 ? `${totalText}, ${notSoundedCount} not sounded` : totalText;
}
