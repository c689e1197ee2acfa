import { useController } from "react-hook-form";

import DateField from "@/src/components/fields/DateField";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";

/** A day, and a time typed as four digits on the number pad. */
export default function TimeField({ form, field: { name, label, hint } }) {
  const { control } = form;
  return (
    <FieldRow>
      <DateField control={control} name={`${name}.day`} label={`${label} date`} />
      <ClockTimeField
        control={control}
        name={`${name}.time`}
        label={`${label} time`}
        unit={form.getValues("timeBasis")}
        hint={hint}
      />
    </FieldRow>
  );
}

function ClockTimeField(fieldProps) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <NumberField
      {...fieldProps}
      placeholder="hhmm"
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(text) => field.onChange(insertColon(text))}
    />
  );
}

/** Only a complete time gets its colon, so the text does not change under the cursor mid-entry. */
function insertColon(text) {
  return text.replace(/^(\d\d)(\d\d)$/, "$1:$2");
}
