import AppText from "@/src/components/AppText";
import SegmentedControl from "@/src/components/SegmentedControl";
import ActionList from "@/src/components/sheets/ActionList";
import { showToast } from "@/src/components/toast";
import { useToday } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useTaskMutations } from "@/src/hooks/useWorkLists";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { TASK_STATUSES, taskTextSchema } from "@/src/lib/workLists";

import { describeTask } from "./describeTask";

/** Returns `toggleTask(task)` and `openTaskActions(task)`. */
export function useTaskActions() {
  const today = useToday();
  const { openSheet, openTextPrompt } = useSheets();
  const { setTaskStatus, updateTaskText, deleteTask } = useTaskMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();
  const changeStatus = guardWrite(setTaskStatus);

  function toggleTask(task) {
    return changeStatus(task.id, task.status === "Done" ? "Pending" : "Done");
  }

  function promptEdit(task) {
    openTextPrompt({
      title: "Edit task",
      label: "Task",
      schema: taskTextSchema,
      initialText: task.text,
      multiline: true,
      returnKeyType: "done",
      submitBehavior: "submit",
      submitLabel: "Save task",
      onSubmit: async (text) => {
        await updateTaskText(task.id, text);
        showToast("Task saved.");
      },
    });
  }

  function buildActions(task) {
    const logbookNote = task.loggedEntryId ? " Its logbook entry stays." : "";
    return [
      task.status === "Pending" && {
        label: "Edit task",
        icon: "create-outline",
        onPress: guardWrite(() => promptEdit(task)),
      },
      buildDeleteAction({
        noun: "task",
        message: `"${task.text}" will be taken off this list.${logbookNote}`,
        onDelete: () => deleteTask(task.id),
      }),
    ];
  }

  function renderActions(task, closeSheet) {
    function selectStatus(status) {
      closeSheet();
      return changeStatus(task.id, status);
    }

    return (
      <>
        {task.loggedEntryId ? (
          <AppText color="secondaryText">
            To reopen this task, delete its entry in the logbook.
          </AppText>
        ) : (
          <SegmentedControl
            label="Status"
            options={TASK_STATUSES}
            value={task.status}
            onChange={selectStatus}
          />
        )}
        <ActionList actions={buildActions(task)} onClose={closeSheet} />
      </>
    );
  }

  function openTaskActions(task) {
    openSheet({
      title: task.text,
      subtitle: describeTask(task, today),
      renderContent: (closeSheet) => renderActions(task, closeSheet),
    });
  }

  return { toggleTask, openTaskActions };
}
