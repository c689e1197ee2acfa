import { showToast } from "@/src/components/toast";
import { capitalizeText } from "@/src/lib/text";

import { useSheets } from "./useSheets";
import { useWriteGuard } from "./useWriteGuard";

/**
 * Returns `buildDeleteAction({ noun, message, onDelete, vessel? })`, which gives the action
 * sheet entry "Delete <noun>" with its confirmation and toast. `vessel` owns the record: the active
 * one by default, and null for a personal record.
 */
export function useDeleteAction() {
  const { openConfirmation } = useSheets();
  const guardWrite = useWriteGuard();

  return function buildDeleteAction({ noun, message, onDelete, vessel }) {
    function confirmDeletion() {
      openConfirmation({
        title: `Delete this ${noun}?`,
        message,
        confirmLabel: "Delete",
        onConfirm: async () => {
          await onDelete();
          showToast(`${capitalizeText(noun)} deleted.`);
        },
      });
    }

    return {
      label: `Delete ${noun}`,
      icon: "trash-outline",
      isDestructive: true,
      onPress: guardWrite(confirmDeletion, vessel),
    };
  };
}
