import AppText from "@/src/components/AppText";
import SegmentedControl from "@/src/components/SegmentedControl";
import ActionList from "@/src/components/sheets/ActionList";
import { showToast } from "@/src/components/toast";
import { useToday } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useMachines } from "@/src/hooks/useMachinery";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useTaskMutations } from "@/src/hooks/useWorkLists";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { TASK_STATUSES, taskTextSchema } from "@/src/lib/workLists";

import { useOpenLogbook } from "../logbook/useOpenLogbook";
import { useMachinePicker } from "../machinery/useMachinePicker";
import { describeTask } from "./describeTask";
import { useTaskStatusChange } from "./useTaskStatusChange";

/** Returns `openTaskActions(task)`. */
export function useTaskActions() {
  const today = useToday();
  const { openSheet, openTextPrompt } = useSheets();
  const { data: machines } = useMachines(useActiveVessel().id);
  const openMachinePicker = useMachinePicker();
  const openLogbook = useOpenLogbook();
  const { updateTaskText, setTaskMachine, deleteTask } = useTaskMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();
  const changeTaskStatus = useTaskStatusChange();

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

  function promptMachine(task) {
    openMachinePicker({
      subtitle: "Once logged, the task shows in that machine's history.",
      machines,
      value: task.machineryId,
      onSelect: async (machineryId) => {
        await setTaskMachine(task.id, machineryId);
        showToast("Task saved.");
      },
    });
  }

  function buildActions(task) {
    const isLogged = task.loggedEntryId !== null;
    const canChooseMachine = !isLogged && machines?.length > 0;
    const logbookNote = isLogged ? " Its logbook entry stays." : "";
    return [
      task.status === "Pending" && {
        label: "Edit task",
        icon: "create-outline",
        onPress: guardWrite(() => promptEdit(task)),
      },
      canChooseMachine && {
        label: "Choose machinery",
        icon: "cog-outline",
        onPress: guardWrite(() => promptMachine(task)),
      },
      isLogged && {
        label: "Show in logbook",
        icon: "journal-outline",
        onPress: () => openLogbook(task.loggedOn),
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
      return changeTaskStatus(task, status);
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

  return function openTaskActions(task) {
    openSheet({
      title: task.text,
      subtitle: describeTask(task, today),
      renderContent: (closeSheet) => renderActions(task, closeSheet),
    });
  };
}
