import { UserFacingError } from "@/src/lib/errors";

import { getObservedDensityTPerM3, getRowVolumeM3 } from "./bunkerTotals";
import { formatVolume, roundQuantity } from "./wording";

/** Returns `{ field, path, value }` for each tank that `input` names. `path` is its form path. */
export function listTankReferences(operation, input) {
  return operation.fields
    .filter((field) => field.scope)
    .flatMap((field) => {
      const value = input[field.name];
      if (field.type === "tank") return value.tankId ? { field, path: field.name, value } : [];
      return value.map((row, index) => ({ field, path: `${field.name}.${index}`, value: row }));
    });
}

/** A sounded content replaces the calculated one. An unknown content is null. */
export function calculateContents({ balanceM3, deltaM3, soundedBeforeM3, soundedAfterM3 }) {
  const beforeM3 = soundedBeforeM3 ?? roundQuantity(balanceM3);
  const calculatedM3 = beforeM3 === null ? null : roundQuantity(beforeM3 + deltaM3);
  return { beforeM3, calculatedM3, afterM3: soundedAfterM3 ?? calculatedM3 };
}

/** The quantity that took a tank from `beforeM3` to the sounded `afterM3`, in the direction of `sign`. */
export function calculateSoundedQuantityM3({ beforeM3, afterM3, sign }) {
  if (beforeM3 === null) {
    throw new UserFacingError("beforeM3 is null", {
      code: "invalidInput",
      userMessage: "Enter what the tank held before the operation first.",
    });
  }
  const quantityM3 = roundQuantity(sign * (roundQuantity(afterM3) - roundQuantity(beforeM3)));
  if (quantityM3 > 0) return quantityM3;
  throw new UserFacingError(`afterM3 ${afterM3} and beforeM3 ${beforeM3} contradict sign ${sign}`, {
    code: "invalidInput",
    userMessage: `The tank held ${formatVolume(beforeM3)} before, so it must hold ${sign < 0 ? "less" : "more"} now. Check the reading, or enter its sounding from before first.`,
  });
}

/** What the entry does to `tank`, whose balanceM3 is the one at the entry's position. */
export function buildTankChange({ field, value }, tank, input) {
  const deltaM3 = field.sign ? field.sign * input[field.quantityName] : 0;
  const soundedBeforeM3 = value.beforeM3 ?? null;
  const soundedAfterM3 =
    field.type === "bunkerTanks"
      ? getRowVolumeM3(value, getObservedDensityTPerM3(input, field.scope))
      : value.retainedM3;
  const amounts = { balanceM3: tank.balanceM3, deltaM3, soundedBeforeM3, soundedAfterM3 };
  return {
    tankId: tank.id,
    name: tank.name,
    capacityM3: tank.capacityM3,
    ioppSection: tank.ioppSection,
    printsRetained: Boolean(field.printsRetained),
    ...amounts,
    ...calculateContents(amounts),
  };
}

/** The events of writeTankEvents for `entry`. A calculated retained quantity is not a measurement. */
export function buildTankEvents({ tankChanges, occurredAt }, title) {
  return tankChanges.flatMap(({ tankId, soundedBeforeM3, deltaM3, soundedAfterM3 }) =>
    [
      { isMeasurement: true, volumeM3: soundedBeforeM3, description: `${title}: sounded before` },
      { isMeasurement: false, volumeM3: deltaM3 === 0 ? null : deltaM3, description: title },
      {
        isMeasurement: true,
        volumeM3: soundedAfterM3,
        description: deltaM3 === 0 ? title : `${title}: sounded after`,
      },
    ]
      .filter((event) => event.volumeM3 !== null)
      .map((event) => ({ ...event, tankId, kind: "orb", occurredAt })),
  );
}

/** Returns the tank change that would print a negative retained quantity, or undefined. */
export function findNegativeRetained({ tankChanges }) {
  return tankChanges.find((change) => change.printsRetained && change.afterM3 < 0);
}
