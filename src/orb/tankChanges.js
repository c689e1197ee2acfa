import { getObservedDensityTPerM3, getRowVolumeM3 } from "./bunkerTotals";
import { roundQuantity } from "./wording";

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
