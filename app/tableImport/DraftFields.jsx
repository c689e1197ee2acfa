import FieldFrame from "@/src/components/fields/FieldFrame";
import FieldRow from "@/src/components/fields/FieldRow";
import InputBox from "@/src/components/fields/InputBox";
import PickerBox from "@/src/components/fields/PickerBox";
import { useSheets } from "@/src/hooks/useSheets";

const NEW_TANK_OPTION = { value: null, label: "A new tank" };
const NUMBER_PROPS = { variant: "figureInput", inputMode: "decimal" };

/** Where a draft's table goes, and the particulars of that tank. */
export default function DraftFields({ draft, tanks, onChange }) {
  const { openOptions } = useSheets();
  const { tank, table, values, fieldErrors } = draft.evaluation;

  function getFieldProps(name) {
    // The capacity comes from the last row, so it is not missing while the rows are unread.
    const isPending = name === "capacityM3" && values[name] === "" && table.rows.length === 0;
    return {
      value: values[name],
      errorMessage: isPending ? undefined : fieldErrors[name],
      onChangeText: (text) => onChange({ fields: { ...draft.fields, [name]: text } }),
    };
  }

  function openTankOptions() {
    const tankOptions = tanks.map(({ id, name, calibrationRowCount }) => ({
      value: id,
      label: name,
      detail: calibrationRowCount > 0 ? "Replaces its table" : "Has no table yet",
    }));
    openOptions({
      title: "Import into",
      options: [NEW_TANK_OPTION, ...tankOptions],
      value: draft.tankId,
      onSelect: (tankId) => onChange(tankId === draft.tankId ? {} : { tankId, fields: {} }),
    });
  }

  return (
    <>
      {tanks.length > 0 ? (
        <PickerBox
          label="Import into"
          text={tank?.name ?? NEW_TANK_OPTION.label}
          onPress={openTankOptions}
        />
      ) : null}
      {tank ? null : (
        <DraftInput label="Tank name" autoCapitalize="words" {...getFieldProps("name")} />
      )}
      <FieldRow>
        <DraftInput label="Capacity, m³" {...NUMBER_PROPS} {...getFieldProps("capacityM3")} />
        <DraftInput
          label="Reference height, cm"
          isLast
          {...NUMBER_PROPS}
          {...getFieldProps("referenceHeightCm")}
        />
      </FieldRow>
    </>
  );
}

function DraftInput({ label, errorMessage, ...inputProps }) {
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <InputBox
        label={label}
        hasError={Boolean(errorMessage)}
        autoCorrect={false}
        {...inputProps}
      />
    </FieldFrame>
  );
}
