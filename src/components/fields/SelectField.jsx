import { useController } from "react-hook-form";

import { useSheets } from "@/src/hooks/useSheets";

import { memoizeControl } from "../memoizeControl";
import PickerBox from "./PickerBox";

/** Picks one of `options` (`{ value, label, detail? }`) in a sheet, then calls `onSelect(value)`. */
function SelectField({
  control,
  name,
  label,
  options,
  placeholder = "Choose",
  hint,
  errorMessage,
  onSelect,
}) {
  const { field, fieldState } = useController({ control, name });
  const { openOptions } = useSheets();
  const selectedOption = options.find((option) => option.value === field.value);

  function selectValue(value) {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <PickerBox
      label={label}
      hint={hint}
      errorMessage={errorMessage ?? fieldState.error?.message}
      text={selectedOption?.label}
      detail={selectedOption?.detail}
      placeholder={placeholder}
      onPress={() =>
        openOptions({ title: label, options, value: field.value, onSelect: selectValue })
      }
    />
  );
}

export default memoizeControl(SelectField, "onSelect");
