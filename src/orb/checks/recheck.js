import { calculateContents } from "../tankChanges";
import { formatVolume } from "../wording";

/**
 * Describes each retained quantity of a saved entry that no longer follows from the events before
 * it. `currentBalances` holds the balance before the entry, by tank id.
 */
export function describeDifferences({ tankChanges, currentBalances }) {
  return tankChanges
    .filter((change) => change.printsRetained)
    .flatMap((change) => {
      const { afterM3 } = calculateContents({
        ...change,
        balanceM3: currentBalances[change.tankId] ?? null,
      });
      if (afterM3 === change.afterM3) return [];
      const currentText =
        afterM3 === null ? "has no sounding before it" : `gives ${formatVolume(afterM3)}`;
      return `The entry says ${formatVolume(change.afterM3)} retained in ${change.name}, but the tank's history now ${currentText}.`;
    });
}

/** Describes each tank of a draft whose name or capacity was edited after the draft was saved. */
export function describeTankEdits({ status, tankChanges }, tanks) {
  if (status !== "Draft") return [];
  return tankChanges.flatMap((change) => {
    const { name, capacityM3 } = tanks.find((tank) => tank.id === change.tankId);
    if (name === change.name && capacityM3 === change.capacityM3) return [];
    return `${change.name} is now registered as ${name}, capacity ${formatVolume(capacityM3)}.`;
  });
}
