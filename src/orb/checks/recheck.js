import { describeUnknownBalance } from "../entryErrors";
import { calculateContents } from "../tankChanges";
import { formatVolume } from "../wording";

/**
 * Describes each way in which a saved entry disagrees with the current records. The entry's
 * `currentBalances` holds the balance before it, by tank id. An automatic operation is noticed only
 * when `tanks` are those before the entry, with `hasAutomaticRun`.
 */
export function describeDifferences({ status, tankChanges, currentBalances }, tanks) {
  return tankChanges
    .flatMap((change) => [
      describeRetainedDifference(change, currentBalances[change.tankId] ?? null),
      status === "Draft" && describeAutomaticRun(change, tanks),
      status === "Draft" && describeTankEdit(change, tanks),
    ])
    .filter(Boolean);
}

function describeRetainedDifference(change, balanceM3) {
  const { afterM3 } = calculateContents({ ...change, balanceM3 });
  if (!change.printsRetained || afterM3 === change.afterM3) return null;
  const currentText =
    afterM3 === null ? "has no sounding before it" : `gives ${formatVolume(afterM3)}`;
  return `The entry says ${formatVolume(change.afterM3)} retained in ${change.name}, but the tank's history now ${currentText}.`;
}

function describeAutomaticRun({ tankId, printsRetained, soundedBeforeM3, soundedAfterM3 }, tanks) {
  const tank = tanks.find(({ id }) => id === tankId);
  const isCalculated = soundedBeforeM3 === null && soundedAfterM3 === null;
  if (!printsRetained || !isCalculated || !tank.hasAutomaticRun) return null;
  return `${describeUnknownBalance(tank)} The retained quantity does not allow for that.`;
}

function describeTankEdit(change, tanks) {
  const { name, capacityM3, ioppSection } = tanks.find((tank) => tank.id === change.tankId);
  if (ioppSection !== change.ioppSection) {
    return `The IOPP section of ${name} has changed, so this may be the wrong code.`;
  }
  if (name === change.name && capacityM3 === change.capacityM3) return null;
  return `${change.name} is now registered as ${name}, capacity ${formatVolume(capacityM3)}.`;
}
