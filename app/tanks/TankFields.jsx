import { useWatch } from "react-hook-form";

import { READING_MODES } from "@/src/calibration/tankReading";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedField from "@/src/components/fields/SegmentedField";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import { TANK_CONTENTS } from "@/src/lib/tankContents";
import { getDefaultIoppSection } from "@/src/lib/tankSchema";

const MODE_OPTIONS = READING_MODES.filter(({ value }) => value !== "volume");
const IOPP_OPTIONS = [
  { value: null, label: "None" },
  { value: "3.1", label: "3.1 Sludge" },
  { value: "3.3", label: "3.3 Bilge" },
];

/** The fields of tankSchema. Only a new tank takes an opening quantity. */
export default function TankFields({ form: { control, getValues, setValue }, isNew }) {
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
        <NumberField control={control} name="capacityM3" label="Capacity" unit="m³" />
        {isNew ? (
          <NumberField
            control={control}
            name="openingQuantityM3"
            label="Opening quantity"
            unit="m³"
            placeholder="Optional"
          />
        ) : null}
      </FieldRow>
      <FieldRow>
        <SegmentedField control={control} name="mode" label="Measured by" options={MODE_OPTIONS} />
        <NumberField
          control={control}
          name="referenceHeightCm"
          label="Reference height"
          unit="cm"
          hint="The height from striking plate to pipe top is needed for ullages."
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
