import { useNavigation } from "@react-navigation/native";

import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useNoteMutations } from "@/src/hooks/useNotes";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

/** Returns `openNoteActions(note, onDeleted?)`. */
export function useNoteActions() {
  const navigation = useNavigation();
  const { openActions } = useSheets();
  const { deleteNote } = useNoteMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();

  return function openNoteActions(note, onDeleted) {
    const editNote = guardWrite(() => navigation.navigate("NoteForm", { noteId: note.id }));
    const deleteAction = buildDeleteAction({
      noun: "note",
      message: `"${note.title}" will be deleted. This cannot be undone.`,
      onDelete: async () => {
        await deleteNote(note.id);
        onDeleted?.();
      },
    });
    openActions({
      title: note.title,
      actions: [{ label: "Edit note", icon: "create-outline", onPress: editNote }, deleteAction],
    });
  };
}
