import { useWatch } from "react-hook-form";

import { READING_MODES } from "@/src/calibration/tankReading";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedField from "@/src/components/fields/SegmentedField";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import { formatQuantity } from "@/src/lib/numbers";
import { TANK_CONTENTS } from "@/src/lib/tankContents";
import { getDefaultIoppSection } from "@/src/lib/tankSchema";

const MODE_OPTIONS = READING_MODES.filter(({ value }) => value !== "volume");
const IOPP_OPTIONS = [
  { value: null, label: "None" },
  { value: "3.1", label: "3.1 Sludge" },
  { value: "3.3", label: "3.3 Bilge" },
];

/** The fields of tankSchema. `tank` is undefined for a new tank, which alone takes an opening quantity. */
export default function TankFields({ form: { control, getValues, setValue }, tank }) {
  const previousContent = useWatch({ control, name: "content" });

  /** Leaves a section that the user chose as it is. */
  function preselectIoppSection(content) {
    if (getValues("ioppSection") !== getDefaultIoppSection(previousContent)) return;
    setValue("ioppSection", getDefaultIoppSection(content));
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Tank name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="content"
        label="Content"
        options={TANK_CONTENTS}
        onSelect={preselectIoppSection}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="capacityM3"
          label="Capacity"
          unit="m³"
          hint={tank && describeBalance(tank)}
        />
        {tank ? null : (
          <NumberField
            control={control}
            name="openingQuantityM3"
            label="Opening quantity"
            unit="m³"
            placeholder="Optional"
          />
        )}
      </FieldRow>
      <FieldRow>
        <SegmentedField control={control} name="mode" label="Measured by" options={MODE_OPTIONS} />
        <NumberField
          control={control}
          name="referenceHeightCm"
          label="Reference height"
          unit="cm"
          hint="Ullages need the height from striking plate to pipe top."
        />
      </FieldRow>
      <SegmentedField
        control={control}
        name="ioppSection"
        label="IOPP Supplement section"
        hint="It selects the Oil Record Book code for this tank."
        options={IOPP_OPTIONS}
      />
      <TextField
        control={control}
        name="ioppRef"
        label="IOPP reference"
        placeholder="Optional"
        autoCorrect={false}
        isLast
      />
    </>
  );
}

function describeBalance({ balanceM3 }) {
  if (balanceM3 === null) return "This tank is not sounded yet.";
  return `The current balance is ${formatQuantity(balanceM3, "m³", 3)}.`;
}
