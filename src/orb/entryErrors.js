import { listAllFields } from "./fields";
import { OPERATIONS } from "./operations";
import { listTankReferences } from "./tankChanges";

const SECTION_ADVICE = {
  3.1: "It is under 3.1: use a sludge operation (code C) to empty it, or Bilge water to sludge tank to fill it from the bilges.",
  3.3: "It is under 3.3: use a bilge water operation (code D), or Water drained to bilge tank to fill it from a sludge tank.",
};

/** The errors that entrySchema cannot see, as messages by form path. Each prevents saving. */
export function findEntryErrors(input, { tanks, now }) {
  const operation = OPERATIONS[input.operation];
  return {
    ...findTimeErrors(operation, input, now),
    ...findTankErrors(operation, input, tanks),
    ...operation.findErrors?.(input),
  };
}

export function describeUnknownBalance({ name, hasAutomaticRun }) {
  return hasAutomaticRun
    ? `${name} has been in automatic operation since its last sounding.`
    : `${name} has no sounding before this time.`;
}

function findTimeErrors(operation, input, now) {
  const errors = {};
  for (const { type, name, label, follows } of listAllFields(operation)) {
    if (type !== "time" || !input[name]) continue;
    if (input[name] > now) {
      errors[`${name}.time`] =
        `This is in the future. Check the date, and that the time is in ${input.timeBasis}.`;
    } else if (follows && input[name] <= input[follows.name]) {
      errors[`${name}.time`] =
        `${label} must be after ${follows.label.toLowerCase()}. Check both dates if it ran past midnight.`;
    }
  }
  if (input.isMissed && input.recordedAt <= input[operation.timeName]) {
    errors[`${operation.timeName}.time`] =
      "Enter when the missed operation took place, before its recording time.";
  }
  return errors;
}

function findTankErrors(operation, input, tanks) {
  const errors = {};
  const usedTankIds = [];
  for (const { field, path, value } of listTankReferences(operation, input)) {
    const tank = tanks.find(({ id }) => id === value.tankId);
    const tankMessage = describeTankError(tank, field.scope, usedTankIds);
    if (tankMessage) {
      errors[`${path}.tankId`] = tankMessage;
    } else if (
      field.printsRetained &&
      (value.retainedM3 ?? value.beforeM3 ?? tank.balanceM3) === null
    ) {
      errors[`${path}.retainedM3`] =
        `${describeUnknownBalance(tank)} Enter its content before or after.`;
    }
    usedTankIds.push(value.tankId);
  }

  const inventoryField = operation.fields.find((field) => field.type === "inventory");
  const omittedTank = tanks.find(
    (tank) => inventoryField?.scope.includesTank(tank) && !usedTankIds.includes(tank.id),
  );
  if (omittedTank) errors[inventoryField.name] = `The inventory must include ${omittedTank.name}.`;
  return errors;
}

function describeTankError(tank, scope, usedTankIds) {
  if (!tank) return "Choose one of this vessel's tanks.";
  if (usedTankIds.includes(tank.id))
    return `${tank.name} is already in this entry. Choose another tank.`;
  if (scope.includesTank(tank)) return null;
  const advice =
    SECTION_ADVICE[tank.ioppSection] ?? "Choose another tank, or correct it under Edit tank.";
  return `${tank.name} is not a ${scope.noun}. ${advice}`;
}
