import { UserFacingError } from "@/src/lib/errors";

/**
 * `startStage(stage, totalUnits)` returns `addProgress(units)`. Both call
 * `onProgress({ stage, percent })` when the percentage changes, and throw once `signal` is aborted.
 */
export function createProgressTracker({ onProgress, signal } = {}) {
  function startStage(stage, totalUnits) {
    let completedUnits = 0;
    let reportedPercent = null;

    function addProgress(units) {
      if (signal?.aborted) {
        throw new UserFacingError(`signal was aborted in stage ${stage}`, {
          code: "cancelled",
          userMessage: "Cancelled. Nothing was changed.",
        });
      }
      completedUnits += units;
      const percent = Math.floor((100 * completedUnits) / Math.max(totalUnits, 1));
      if (percent !== reportedPercent) onProgress?.({ stage, percent });
      reportedPercent = percent;
    }

    addProgress(0);
    return addProgress;
  }

  return { startStage };
}
