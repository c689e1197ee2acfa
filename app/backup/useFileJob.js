import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { showToast } from "@/src/components/toast";

/**
 * Runs one long file operation. `runJob(callback)` passes it `{ onProgress, signal }`. `progress` is
 * null while idle, and `error` is the last failure. Going back cancels the job, so it never
 * finishes under another screen.
 */
export function useFileJob() {
  const navigation = useNavigation();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const abortControllerRef = useRef(null);

  function cancelJob() {
    abortControllerRef.current?.abort();
  }

  usePreventRemove(progress !== null, ({ data }) => {
    if (data.action.type === "RESET") navigation.dispatch(data.action);
    else cancelJob();
  });

  async function runJob(callback) {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    setError(null);
    setProgress({ stage: null, percent: 0 });
    try {
      await callback({ onProgress: setProgress, signal: abortControllerRef.current.signal });
    } catch (jobError) {
      if (jobError.code === "cancelled") showToast(jobError.userMessage);
      else setError(jobError);
    } finally {
      abortControllerRef.current = null;
      setProgress(null);
    }
  }

  /** For a job that changes the records: it remounts every screen, so none keeps a replaced record. */
  function runJobAndReset(callback, message) {
    return runJob(async (job) => {
      await callback(job);
      navigation.reset({ routes: [{ name: "Home" }] });
      showToast(message);
    });
  }

  return { progress, error, runJob, runJobAndReset, cancelJob };
}
