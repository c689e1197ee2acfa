import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import QueryScreen from "@/src/components/QueryScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useNote } from "@/src/hooks/useNotes";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import { useNoteActions } from "./useNoteActions";

/** Route params: `{ noteId }`. */
export default function NoteDetailScreen({ route, navigation }) {
  const { noteId } = route.params;
  const noteQuery = useNote(noteId);
  const vessel = useActiveVessel();
  const openNoteActions = useNoteActions();
  const guardWrite = useWriteGuard();
  const editNote = guardWrite(() => navigation.navigate("NoteForm", { noteId }));

  return (
    <QueryScreen query={noteQuery} title="Technical note">
      {(note) => (
        <StackScreen
          title="Technical note"
          subtitle={vessel.name}
          action={{
            icon: "ellipsis-horizontal",
            label: "Note actions",
            onPress: () => openNoteActions(note, navigation.goBack),
          }}
          footer={<Button label="Edit" icon="create-outline" onPress={editNote} />}
        >
          <ScrollBody>
            <ReadOnlyBanner />
            <NoteCard note={note} />
          </ScrollBody>
        </StackScreen>
      )}
    </QueryScreen>
  );
}

function NoteCard({ note }) {
  const formatInstant = useInstantFormatter();
  return (
    <Card>
      <AppText variant="heading" role="heading" selectable>
        {note.title}
      </AppText>
      <AppText variant="secondary">{`Updated ${formatInstant(note.updatedAt)}`}</AppText>
      {note.body ? (
        <>
          <Divider />
          <AppText selectable>{note.body}</AppText>
        </>
      ) : null}
    </Card>
  );
}
