import { showToast } from "@/src/components/toast";
import { capitalizeText } from "@/src/lib/text";

import { useSheets } from "./useSheets";
import { useWriteGuard } from "./useWriteGuard";

/**
 * Returns `buildDeleteAction({ noun, message, onDelete, isPersonal? })`, which gives the action
 * sheet entry "Delete <noun>" with its confirmation and toast. A personal record needs no writable
 * vessel.
 */
export function useDeleteAction() {
  const { openConfirmation } = useSheets();
  const guardWrite = useWriteGuard();

  return function buildDeleteAction({ noun, message, onDelete, isPersonal }) {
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
      onPress: isPersonal ? confirmDeletion : guardWrite(confirmDeletion),
    };
  };
}
