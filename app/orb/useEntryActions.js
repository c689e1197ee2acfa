import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/src/components/toast";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useOrbMutations } from "@/src/hooks/useOrb";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { OPERATIONS } from "@/src/orb/operations";

const CORRECTION_ADVICE =
  "This entry is already in the book, and nothing there may be erased. Draw one line through the wrong entry so that it stays readable, sign and date the line, then write the correct entry after the last one.";

/** The actions on a saved entry. Each takes the entry. */
export function useEntryActions() {
  const navigation = useNavigation();
  const { openActions, openConfirmation } = useSheets();
  const { deleteEntry, markTranscribed, returnToDraft } = useOrbMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();

  const editEntry = guardWrite((entry) =>
    navigation.navigate("OrbEntryForm", { entryId: entry.id }),
  );

  const transcribeEntry = guardWrite((entry) => {
    async function saveStatus() {
      await markTranscribed(entry.id);
      showToast("Marked as transcribed.");
    }

    if (entry.differences.length === 0) return saveStatus();
    return openConfirmation({
      title: "Is it already written like this?",
      message: `${entry.differences.join(" ")} If it is not in the book yet, update the draft first.`,
      confirmLabel: "It is in the book",
      confirmVariant: "primary",
      onConfirm: saveStatus,
    });
  });

  const confirmReturnToDraft = guardWrite((entry) =>
    openConfirmation({
      title: "Return to Draft?",
      message: CORRECTION_ADVICE,
      confirmLabel: "Return to Draft",
      confirmVariant: "primary",
      onConfirm: async () => {
        await returnToDraft(entry.id);
        showToast("The entry is a draft again.");
      },
    }),
  );

  function openEntryActions(entry, onDeleted) {
    const draftActions = [
      { label: "Edit draft", icon: "create-outline", onPress: () => editEntry(entry) },
      {
        label: "Mark as transcribed",
        icon: "checkmark-done",
        onPress: () => transcribeEntry(entry),
      },
      buildDeleteAction({
        noun: "draft",
        message:
          "Its tank quantities are reversed. Later entries keep their text, and are marked if their figures no longer agree.",
        onDelete: async () => {
          await deleteEntry(entry.id);
          onDeleted?.();
        },
      }),
    ];
    const transcribedActions = [
      {
        label: "Return to Draft",
        icon: "arrow-undo-outline",
        onPress: () => confirmReturnToDraft(entry),
      },
    ];
    openActions({
      title: OPERATIONS[entry.operation].title,
      subtitle: entry.summary,
      actions: entry.status === "Draft" ? draftActions : transcribedActions,
    });
  }

  return { editEntry, transcribeEntry, confirmReturnToDraft, openEntryActions };
}
