import { useRestoreActions } from "@/src/hooks/useBackup";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";

import FilePanel from "./FilePanel";
import ReplacementFlow from "./ReplacementFlow";

/** The route's `undoFile` is the data of useUndoFile. */
export default function UndoRestoreScreen({ navigation, route }) {
  const { summary, createdAt } = route.params.undoFile;
  const { undoRestore, deleteUndoFile } = useRestoreActions();
  const formatInstant = useInstantFormatter();
  const buildDeleteAction = useDeleteAction();

  const deleteAction = buildDeleteAction({
    noun: "copy",
    message:
      "This frees its storage. The records from before the restore can then not be brought back.",
    vessel: null,
    onDelete: async () => {
      await deleteUndoFile();
      navigation.goBack();
    },
  });

  return (
    <ReplacementFlow
      title="Undo last restore"
      action={deleteAction}
      summary={summary}
      actionLabel="Bring these records back"
      successMessage="Your earlier records are back."
      replaceRecords={undoRestore}
    >
      <FilePanel
        label="Before the restore"
        vessels={summary.vessels}
        caption={`Copy kept ${formatInstant(createdAt)}`}
      />
    </ReplacementFlow>
  );
}
