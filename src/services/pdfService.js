import { UserFacingError } from "@/src/lib/errors";
import { buildFileName } from "@/src/lib/fileNames";
import { createTaskQueue } from "@/src/lib/taskQueue";
import { rejectAfterTimeout } from "@/src/lib/timeout";
import { stampFooter } from "@/src/reports/stampFooter";

import { NAMED_COPY_DIRECTORY } from "./documentArchive";

const PRINT_TIMEOUT_MS = 120_000;
/** The print engine reports no progress, so each stage starts at a fixed fraction. */
const STAGE_FRACTIONS = { printing: 0.15, stamping: 0.6, sharing: 1 };

export function createPdfService({ print, files, sharing }) {
  // Concurrent print jobs can hang.
  const enqueueTask = createTaskQueue();

  async function printToBytes(html) {
    const uri = await enqueueTask(() =>
      rejectAfterTimeout(print.printToFile(html), PRINT_TIMEOUT_MS, createTimeoutError),
    );
    try {
      return await files.readBytes(uri);
    } finally {
      await files.deleteFile(uri);
    }
  }

  /**
   * Prints `report` (see buildReport), stamps its pages and opens the share sheet. It calls
   * `onProgress({ stage, fraction })`, and shares nothing once `signal` is aborted.
   */
  async function sharePdf(report, { onProgress, signal } = {}) {
    const { title, subject, day, html } = report;

    function reportProgress(stage, stageFraction = 0) {
      const startFraction = STAGE_FRACTIONS[stage];
      onProgress?.({ stage, fraction: startFraction + stageFraction * (1 - startFraction) });
    }

    reportProgress("printing");
    const printedBytes = await printToBytes(html);
    if (signal?.aborted) return;

    reportProgress("stamping");
    const stampedBytes = await stampFooter(printedBytes, {
      report,
      onProgress: (fraction) => reportProgress("stamping", fraction),
    });
    // The subject comes last, because a long file name is cut at its end.
    const fileName = buildFileName(`${title} ${day} ${subject}`, "pdf");
    const uri = files.getCacheUri(NAMED_COPY_DIRECTORY, fileName);
    await files.writeBytes(uri, stampedBytes);
    if (signal?.aborted) return;

    reportProgress("sharing");
    await sharing.shareFile(uri, { mimeType: "application/pdf", title });
  }

  return { sharePdf };
}

function createTimeoutError() {
  return new UserFacingError(`printToFile did not finish within ${PRINT_TIMEOUT_MS} ms`, {
    code: "printTimeout",
    userMessage: "The PDF took too long to make. Try again, or make the report shorter.",
  });
}
