import { useRef } from "react";

import { showToast } from "@/src/components/toast";
import { useTaskMutations } from "@/src/hooks/useWorkLists";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns `toggleTask(task)`. A toggled row moves to another group and the next row takes its
 * position, so the second tap of a double tap is ignored: it would toggle a different task.
 */
export function useTaskToggle() {
  const { setTaskStatus } = useTaskMutations();
  const guardWrite = useWriteGuard();
  const isThrottledRef = useRef(false);

  const saveStatus = guardWrite(async (task, status) => {
    await setTaskStatus(task.id, status);
    showToast(`${status}: ${task.text}`);
  });

  return async function toggleTask(task) {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    await saveStatus(task, task.status === "Done" ? "Pending" : "Done");
  };
}
