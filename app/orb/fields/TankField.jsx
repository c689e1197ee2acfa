import { useWatch } from "react-hook-form";

import SelectField from "@/src/components/fields/SelectField";
import { formatVolume } from "@/src/orb/wording";

export default function TankField({ form, field, operation, tanks }) {
  const { name, label, hint, scope, blankLabel } = field;
  const currentTankId = useWatch({ control: form.control, name: `${name}.tankId` });
  const options = buildTankOptions(tanks, scope);

  function selectTank(tankId) {
    if (tankId === currentTankId) return;
    replaceTank(form, name, tankId);
    // Choosing the tank at the other end of a transfer reverses the transfer.
    const oppositeField = operation.fields.find(
      (other) =>
        other !== field &&
        other.scope === scope &&
        form.getValues(`${other.name}.tankId`) === tankId,
    );
    if (oppositeField) replaceTank(form, oppositeField.name, currentTankId);
  }

  return (
    <SelectField
      control={form.control}
      name={`${name}.tankId`}
      label={label}
      hint={hint}
      options={blankLabel ? [{ value: "", label: blankLabel }, ...options] : options}
      onSelect={selectTank}
    />
  );
}

export function buildTankOptions(tanks, scope) {
  return tanks.filter(scope.includesTank).map((tank) => ({
    value: tank.id,
    label: tank.name,
    detail: tank.balanceM3 === null ? "Needs a sounding" : formatVolume(tank.balanceM3),
  }));
}

/** Clears the sounded contents, which belong to the previous tank. */
function replaceTank(form, name, tankId) {
  form.setValue(name, { tankId, beforeM3: "", retainedM3: "" }, { shouldDirty: true });
  form.clearErrors(name);
}
