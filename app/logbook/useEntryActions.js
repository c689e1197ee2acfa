import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/src/components/toast";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useLogbookMutations } from "@/src/hooks/useLogbook";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatDay } from "@/src/lib/dates";
import { getLogKind } from "@/src/lib/logKinds";
import { joinDetails } from "@/src/lib/text";

import { useOpenLogbook } from "./useOpenLogbook";

/** Returns `buildResolveAction(entry)`: the action that resolves an outstanding entry or reopens it. */
function useResolveAction() {
  const { resolveEntry, reopenEntry } = useLogbookMutations();
  const guardWrite = useWriteGuard();

  return function buildResolveAction({ id, resolvedOn }) {
    return {
      label: resolvedOn ? "Reopen" : "Mark as resolved",
      icon: resolvedOn ? "arrow-undo-outline" : "checkmark-circle-outline",
      onPress: guardWrite(async () => {
        await (resolvedOn ? reopenEntry(id) : resolveEntry(id));
        showToast(resolvedOn ? "Entry reopened." : "Entry resolved.");
      }),
    };
  };
}

/** Returns `openEntryActions(entry)`. `hasDayLink` adds the action that opens the entry's day. */
export function useEntryActions({ hasDayLink } = {}) {
  const navigation = useNavigation();
  const { openActions } = useSheets();
  const { deleteEntry } = useLogbookMutations();
  const buildDeleteAction = useDeleteAction();
  const buildResolveAction = useResolveAction();
  const openLogbook = useOpenLogbook();
  const guardWrite = useWriteGuard();

  return function openEntryActions(entry) {
    openActions({
      title: entry.text,
      subtitle: joinDetails([
        getLogKind(entry.kind).label,
        formatDay(entry.date),
        entry.machineName,
      ]),
      actions: [
        entry.kind === "outstanding" && buildResolveAction(entry),
        hasDayLink && {
          label: "Show that day's log",
          icon: "calendar-outline",
          onPress: () => openLogbook(entry.date),
        },
        {
          label: "Edit entry",
          icon: "create-outline",
          onPress: guardWrite(() => navigation.navigate("LogEntryForm", { entryId: entry.id })),
        },
        buildDeleteAction({
          noun: "entry",
          message: entry.workListName
            ? `Its task stays on ${entry.workListName} and can be logged again.`
            : `It will be removed from the log of ${formatDay(entry.date)}. This cannot be undone.`,
          onDelete: () => deleteEntry(entry.id),
        }),
      ],
    });
  };
}
