import { useController } from "react-hook-form";

import { useToday } from "@/src/hooks/useClock";
import { useDatePicker } from "@/src/hooks/useDatePicker";
import { formatDay } from "@/src/lib/dates";

import PickerBox from "./PickerBox";

/** Picks a `YYYY-MM-DD` day, then calls `onSelect(day)`. `isClearable` lets the user set it to null. */
export default function DateField({
  control,
  name,
  label,
  hint,
  placeholder = "Choose",
  isClearable,
  onSelect,
}) {
  const { field, fieldState } = useController({ control, name });
  const openDatePicker = useDatePicker();
  const today = useToday();

  function selectDay(day) {
    field.onChange(day);
    field.onBlur();
    onSelect?.(day);
  }

  return (
    <PickerBox
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      text={field.value ? formatDay(field.value) : undefined}
      placeholder={placeholder}
      icon="calendar-outline"
      onPress={() =>
        openDatePicker({ title: label, day: field.value ?? today, onSelect: selectDay })
      }
      onClear={isClearable && field.value ? () => selectDay(null) : undefined}
    />
  );
}
