import { getInstant, getWallTime } from "@/src/lib/timeZones";

/**
 * The values that a new entry of `operation` starts with. It never suggests a measurement.
 * `previousInput` is from the latest entry of this operation, and `continuedInput` from the entry
 * that it continues; either can be undefined.
 */
export function suggestInput(operation, context) {
  const { now, timeBasis, timeZone, tanks, previousInput, continuedInput } = context;
  const input = { operation: operation.id, timeBasis, timeZone, [operation.timeName]: now };
  const usedTankIds = [];
  for (const field of operation.fields) {
    const previousValue = previousInput?.[field.name];
    if (field.isRemembered) input[field.name] = previousValue;
    if (field.type === "position" && previousValue)
      input[field.name] = keepHemispheres(previousValue);
    if (field.type === "tank") {
      const freeTanks = tanks.filter((tank) => !usedTankIds.includes(tank.id));
      const tankId = suggestTankId(field, freeTanks, previousValue?.tankId);
      usedTankIds.push(tankId);
      input[field.name] = { tankId };
    }
    if (continuedInput && operation.continues.fieldNames.includes(field.name))
      input[field.name] = getContinuedValue(field, continuedInput, input);
  }
  return input;
}

/** Returns the first scope with fewer tanks than `operation` requires, or undefined. */
export function findMissingScope(operation, tanks) {
  const scopes = operation.fields
    .filter((field) => field.scope && !field.isOptional)
    .map((field) => field.scope);
  return scopes.find(
    (scope) =>
      tanks.filter(scope.includesTank).length < scopes.filter((other) => other === scope).length,
  );
}

/** A repeated local time must print as it did before, although the ship has since changed zone. */
function getContinuedValue({ type, name }, continuedInput, { timeBasis, timeZone }) {
  const value = continuedInput[name];
  if (type !== "time" || continuedInput.timeBasis !== timeBasis) return value;
  return getInstant(getWallTime(value, continuedInput.timeZone), timeZone).toISOString();
}

/** The tank used last time; otherwise the fullest as a source and the first as a destination. */
function suggestTankId(field, tanks, previousTankId) {
  if (field.isOptional && !field.printsRetained) return null;
  const candidates = tanks.filter(field.scope.includesTank);
  if (candidates.some((tank) => tank.id === previousTankId)) return previousTankId;
  if (field.sign < 0)
    candidates.sort((left, right) => (right.balanceM3 ?? 0) - (left.balanceM3 ?? 0));
  return candidates[0]?.id ?? null;
}

function keepHemispheres({ latitude, longitude }) {
  return {
    latitude: { hemisphere: latitude.hemisphere },
    longitude: { hemisphere: longitude.hemisphere },
  };
}
