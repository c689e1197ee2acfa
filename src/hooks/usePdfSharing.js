import { useEffect, useRef, useState } from "react";

import { useServices } from "@/src/contexts/WorkspaceContext";

/**
 * Returns `sharePdf(report)` and its `progress` (`{ stage, fraction }`, or null when idle). Closing
 * the screen aborts it, so the share sheet never opens over another screen.
 */
export function usePdfSharing() {
  const { pdfs } = useServices();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function sharePdf(report) {
    abortControllerRef.current = new AbortController();
    try {
      await pdfs.sharePdf(report, {
        onProgress: setProgress,
        signal: abortControllerRef.current.signal,
      });
    } finally {
      setProgress(null);
    }
  }

  return { sharePdf, progress };
}
