import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/src/components/toast";
import { useToday } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWorkListMutations } from "@/src/hooks/useWorkLists";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatDay } from "@/src/lib/dates";
import { formatCount } from "@/src/lib/text";
import { workListNameSchema } from "@/src/lib/workLists";

const NAME_FIELD = { label: "List name", schema: workListNameSchema, selectTextOnFocus: true };

/** Returns `promptNewWorkList()` and `openWorkListActions(workList, onDeleted?)`. */
export function useWorkListActions() {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const today = useToday();
  const { openActions, openTextPrompt } = useSheets();
  const { createWorkList, renameWorkList, duplicateWorkList, deleteWorkList } =
    useWorkListMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();

  function promptNewWorkList() {
    openTextPrompt({
      ...NAME_FIELD,
      title: "New work list",
      initialText: `Jobs for ${formatDay(today, "EEE d MMM")}`,
      submitLabel: "Create and add tasks",
      onSubmit: async (name) => {
        const { id: listId } = await createWorkList(vessel.id, name);
        // The detail screen goes under the library, so closing the library shows the new list.
        navigation.navigate("WorkListDetail", { listId });
        navigation.navigate("JobLibrary", { listId });
      },
    });
  }

  function promptRename(workList) {
    openTextPrompt({
      ...NAME_FIELD,
      title: "Rename list",
      initialText: workList.name,
      submitLabel: "Save name",
      onSubmit: async (name) => {
        await renameWorkList(workList.id, name);
        showToast("List renamed.");
      },
    });
  }

  function promptDuplicate(workList) {
    openTextPrompt({
      ...NAME_FIELD,
      title: "Duplicate list",
      hint: "The copy has the same tasks, all pending.",
      initialText: `${workList.name} (copy)`,
      submitLabel: "Create copy",
      onSubmit: async (name) => {
        const copy = await duplicateWorkList(workList.id, name);
        showToast("List duplicated.");
        navigation.navigate("WorkListDetail", { listId: copy.id });
      },
    });
  }

  function openWorkListActions(workList, onDeleted) {
    openActions({
      title: workList.name,
      subtitle: formatCount(workList.taskCount, "task"),
      actions: [
        {
          label: "Rename list",
          icon: "create-outline",
          onPress: guardWrite(() => promptRename(workList)),
        },
        {
          label: "Duplicate list",
          icon: "copy-outline",
          onPress: guardWrite(() => promptDuplicate(workList)),
        },
        buildDeleteAction({
          noun: "list",
          message: describeDeletion(workList),
          onDelete: async () => {
            await deleteWorkList(workList.id);
            onDeleted?.();
          },
        }),
      ],
    });
  }

  return { promptNewWorkList: guardWrite(promptNewWorkList), openWorkListActions };
}

function describeDeletion({ name, doneCount, loggedCount }) {
  const message = `"${name}" and its tasks will be deleted. Entries already in the logbook stay.`;
  if (doneCount === loggedCount) return message;
  return `${message} You have not logged ${formatCount(doneCount - loggedCount, "done task")} yet.`;
}
