import { useRef } from "react";

import { useTaskStatusChange } from "./useTaskStatusChange";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns `toggleTask(task)`. A toggled row moves to another group and the next row takes its
 * position, so the second tap of a double tap is ignored: it would toggle a different task.
 */
export function useTaskToggle() {
  const changeTaskStatus = useTaskStatusChange();
  const isThrottledRef = useRef(false);

  return async function toggleTask(task) {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    await changeTaskStatus(task, task.status === "Done" ? "Pending" : "Done");
  };
}
