import { useController } from "react-hook-form";

import DateField from "@/src/components/fields/DateField";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";

/** A day, and a time typed as four digits on the number pad. */
export default function TimeField({ form, field: { name, label, hint } }) {
  const { control } = form;
  const { field: timeField } = useController({ control, name: `${name}.time` });
  return (
    <FieldRow>
      <DateField control={control} name={`${name}.day`} label={`${label} date`} />
      <NumberField
        control={control}
        name={`${name}.time`}
        label={`${label} time`}
        unit={form.getValues("timeBasis")}
        hint={hint}
        placeholder="hhmm"
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={(text) => timeField.onChange(insertColon(text))}
      />
    </FieldRow>
  );
}

/** Only a complete time gets its colon, so the text does not change under the cursor mid-entry. */
function insertColon(text) {
  return text.replace(/^(\d\d)(\d\d)$/, "$1:$2");
}
