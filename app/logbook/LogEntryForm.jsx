import { useWatch } from "react-hook-form";

import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import DateField from "@/src/components/fields/DateField";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryContent from "@/src/components/QueryContent";
import { showToast } from "@/src/components/toast";
import { useToday } from "@/src/hooks/useClock";
import { useMachines } from "@/src/hooks/useMachinery";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { formatDay, formatRelativeDay } from "@/src/lib/dates";
import { formatDayAge } from "@/src/lib/logDays";
import { logEntrySchema } from "@/src/lib/logEntrySchema";

import LogKindField from "./LogKindField";
import MachineField from "./MachineField";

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
      <OtherDayBanner control={control} />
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

/** The keyboard hides the date field, so a date other than today is also stated above the text. */
function OtherDayBanner({ control }) {
  const today = useToday();
  const date = useWatch({ control, name: "date" });
  if (date === today) return null;
  return (
    <Banner
      icon="calendar-outline"
      message={`This entry is dated ${formatDay(date)} (${formatDayAge(date, today)}).`}
    />
  );
}
