import Button from "@/src/components/Button";
import DateField from "@/src/components/fields/DateField";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryContent from "@/src/components/QueryContent";
import { showToast } from "@/src/components/toast";
import { useToday } from "@/src/hooks/useClock";
import { useMachines } from "@/src/hooks/useMachinery";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { formatRelativeDay } from "@/src/lib/dates";
import { logEntrySchema } from "@/src/lib/logEntrySchema";

import LogKindField from "./LogKindField";

/** `onSave(values)` stores the entry and closes the screen. */
export default function LogEntryForm({ title, defaultValues, onSave }) {
  const vessel = useActiveVessel();
  const today = useToday();
  const machinesQuery = useMachines(vessel.id);
  const { control, submitForm } = useRecordForm({
    schema: logEntrySchema,
    defaultValues,
    onSubmit: async (values) => {
      await onSave(values);
      showToast(`Entry saved for ${formatRelativeDay(values.date, today)}.`);
    },
  });

  return (
    <FormScreen
      title={title}
      subtitle={vessel.name}
      footer={<Button label="Save entry" onPress={submitForm} />}
    >
      <LogKindField control={control} />
      <TextField
        control={control}
        name="text"
        label="Entry"
        placeholder="What was done or seen"
        multiline
      />
      <DateField control={control} name="date" label="Date" />
      <QueryContent query={machinesQuery}>
        {(machines) => <MachineField control={control} machines={machines} />}
      </QueryContent>
    </FormScreen>
  );
}

function MachineField({ control, machines }) {
  if (machines.length === 0) return null;
  const options = machines.map((machine) => ({ value: machine.id, label: machine.name }));
  return (
    <SelectField
      control={control}
      name="machineryId"
      label="Machinery"
      options={[{ value: null, label: "None" }, ...options]}
      hint="Optional. The entry then shows in that machine's history."
    />
  );
}
