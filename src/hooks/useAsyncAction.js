import { useRef, useState } from "react";

import { showErrorToast } from "@/src/components/toast";

/**
 * Wraps an event handler. While the promise that `action` returns is pending, further calls are
 * ignored, so a double tap writes once. A failure is shown as a toast.
 */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop a second call in the same frame.
  const isPendingRef = useRef(false);

  async function runAction(...parameters) {
    if (isPendingRef.current) return;
    try {
      const result = action(...parameters);
      if (!result?.then) return;
      isPendingRef.current = true;
      setIsPending(true);
      await result;
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
