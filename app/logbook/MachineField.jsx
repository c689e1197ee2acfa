import { useController } from "react-hook-form";

import PickerBox from "@/src/components/fields/PickerBox";

import { NO_MACHINE_OPTION, useMachinePicker } from "../machinery/useMachinePicker";

/** Picks the form's `machineryId`. Renders nothing for a vessel without machinery. */
export default function MachineField({ control, machines }) {
  const { field } = useController({ control, name: "machineryId" });
  const openMachinePicker = useMachinePicker();
  if (machines.length === 0) return null;

  return (
    <PickerBox
      label="Machinery"
      hint="Optional. The entry then shows in that machine's history."
      text={machines.find((machine) => machine.id === field.value)?.name}
      placeholder={NO_MACHINE_OPTION.label}
      onPress={() => openMachinePicker({ machines, value: field.value, onSelect: field.onChange })}
    />
  );
}
