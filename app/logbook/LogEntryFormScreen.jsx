import { useNavigation } from "@react-navigation/native";

import QueryScreen from "@/src/components/QueryScreen";
import { useToday } from "@/src/hooks/useClock";
import { useLogbookMutations, useLogEntry } from "@/src/hooks/useLogbook";
import { useActiveVessel } from "@/src/hooks/useVessels";

import LogEntryForm from "./LogEntryForm";
import { useOpenLogbook } from "./useOpenLogbook";

/**
 * Route params: `{ entryId }` to edit an entry, or `{ logbookDay?, machineryId? }` to add one. With
 * `logbookDay` the form starts on that day, and a save shows the logbook on the entry's date.
 */
export default function LogEntryFormScreen({ route }) {
  const { entryId, ...newEntryParams } = route.params ?? {};
  return entryId ? <SavedEntryForm entryId={entryId} /> : <NewEntryForm {...newEntryParams} />;
}

function SavedEntryForm({ entryId }) {
  const navigation = useNavigation();
  const entryQuery = useLogEntry(entryId);
  const { updateEntry } = useLogbookMutations();

  async function saveEntry(values) {
    await updateEntry(entryId, values);
    navigation.goBack();
  }

  return (
    <QueryScreen query={entryQuery} title="Edit log entry">
      {({ date, kind, text, machineryId }) => (
        <LogEntryForm
          title="Edit log entry"
          defaultValues={{ date, kind, text, machineryId }}
          onSave={saveEntry}
        />
      )}
    </QueryScreen>
  );
}

function NewEntryForm({ logbookDay, machineryId = null }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const today = useToday();
  const openLogbook = useOpenLogbook();
  const { createEntry } = useLogbookMutations();
  const defaultValues = {
    date: logbookDay ?? today,
    kind: machineryId ? "maintenance" : "activity",
    text: "",
    machineryId,
  };

  async function saveEntry(values) {
    await createEntry(vessel.id, values);
    if (logbookDay) openLogbook(values.date);
    else navigation.goBack();
  }

  return <LogEntryForm title="New log entry" defaultValues={defaultValues} onSave={saveEntry} />;
}
