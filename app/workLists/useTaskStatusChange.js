import { showToast } from "@/src/components/toast";
import { useTaskMutations } from "@/src/hooks/useWorkLists";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getTaskStatus } from "@/src/lib/workLists";

/** Returns `changeTaskStatus(task, status)`. Its toast names the task, whose row can leave the view. */
export function useTaskStatusChange() {
  const { setTaskStatus } = useTaskMutations();
  const guardWrite = useWriteGuard();

  return guardWrite(async (task, status) => {
    await setTaskStatus(task.id, status);
    showToast(`${getTaskStatus(status).label}: ${task.text}`);
  });
}
