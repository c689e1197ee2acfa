import { useState } from "react";

import { useChangeEffect } from "./useChangeEffect";
import { useDiscardGuard } from "./useDiscardGuard";

/**
 * Calls `saveValues()` on each change of `values`, without a delay, because the system can end the
 * app at any time. `error` is set while the latest write has failed, and leaving then asks first.
 */
export function useAutosave(values, saveValues) {
  const [error, setError] = useState(null);
  const runUnguarded = useDiscardGuard(error !== null);

  // The database queue settles writes in call order, so the last outcome is the latest write's.
  async function attemptSave() {
    try {
      await saveValues();
      setError(null);
    } catch (saveError) {
      setError(saveError);
    }
  }

  useChangeEffect(values, attemptSave);
  return { error, retrySave: attemptSave, runUnguarded };
}
