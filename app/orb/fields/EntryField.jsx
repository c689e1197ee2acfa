import { memo } from "react";

import DensitySuggestion from "@/src/components/fields/DensitySuggestion";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import TextField from "@/src/components/fields/TextField";

import BunkerTankFields from "./BunkerTankFields";
import InventoryFields from "./InventoryFields";
import PositionField from "./PositionField";
import QuantityField from "./QuantityField";
import TankField from "./TankField";
import TimeField from "./TimeField";

const COMPONENTS_BY_TYPE = {
  text: PlainTextField,
  number: PlainNumberField,
  density: DensityField,
  duration: DurationField,
  quantity: QuantityField,
  time: TimeField,
  position: PositionField,
  tank: TankField,
  inventory: InventoryFields,
  bunkerTanks: BunkerTankFields,
};

/** Renders one field of an operation. Props: `{ form, field, operation, tanks }`. */
function EntryField(props) {
  const Component = COMPONENTS_BY_TYPE[props.field.type];
  return <Component {...props} />;
}

export default memo(EntryField);

function PlainTextField({
  form,
  field: { name, label, hint, isMultiline, autoCapitalize, isLast },
}) {
  return (
    <TextField
      control={form.control}
      name={name}
      label={label}
      hint={hint}
      multiline={isMultiline}
      autoCapitalize={autoCapitalize}
      autoCorrect={Boolean(isMultiline)}
      isLast={isLast}
    />
  );
}

function PlainNumberField({ form, field: { name, label, hint, unit, min } }) {
  return (
    <NumberField
      control={form.control}
      name={name}
      label={label}
      hint={hint}
      unit={unit}
      isSigned={min < 0}
    />
  );
}

function DensityField({ form, field }) {
  return (
    <>
      <PlainNumberField form={form} field={field} />
      <DensitySuggestion control={form.control} name={field.name} />
    </>
  );
}

function DurationField({ form: { control }, field: { name, label } }) {
  return (
    <FieldRow>
      <NumberField
        control={control}
        name={`${name}.hours`}
        label={`${label} hours`}
        unit="h"
        inputMode="numeric"
      />
      <NumberField
        control={control}
        name={`${name}.minutes`}
        label={`${label} minutes`}
        unit="min"
        inputMode="numeric"
        placeholder="0"
      />
    </FieldRow>
  );
}
