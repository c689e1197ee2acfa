import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "@/src/components/Button";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import { showToast } from "@/src/components/toast";
import { useNote, useNoteMutations } from "@/src/hooks/useNotes";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { noteSchema } from "@/src/lib/noteSchema";

/** Route params: `{ noteId }` to edit a note, or none to add one. */
export default function NoteFormScreen({ route }) {
  const noteId = route.params?.noteId;
  return noteId ? <SavedNoteForm noteId={noteId} /> : <NoteForm />;
}

function SavedNoteForm({ noteId }) {
  const noteQuery = useNote(noteId);
  return (
    <QueryScreen query={noteQuery} title="Edit note">
      {(note) => <NoteForm note={note} />}
    </QueryScreen>
  );
}

function NoteForm({ note }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const { createNote, updateNote } = useNoteMutations();
  const { control, submitForm } = useRecordForm({
    schema: noteSchema,
    defaultValues: { title: note?.title ?? "", body: note?.body ?? "" },
    onSubmit: async (values) => {
      await (note ? updateNote(note.id, values) : createNote(vessel.id, values));
      showToast("Note saved.");
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={note ? "Edit note" : "New note"}
      subtitle={vessel.name}
      footer={<Button label="Save note" onPress={submitForm} />}
    >
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="body" label="Note" multiline style={styles.body} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 280 } });
