import { useEffect } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useDocumentFiles } from "@/src/hooks/useDocuments";
import { useSheets } from "@/src/hooks/useSheets";
import { DOCUMENT_MAX_BYTES, formatFileSize } from "@/src/lib/documentFiles";

/**
 * Returns `openFileSources({ title, onPick, otherActions? })`, which offers a file or a photo.
 * `onPick` receives the `{ uri, name, mime, sizeBytes }` of a file that can be archived.
 */
export function useFileSources() {
  const { pickers } = useAdapters();
  const { inspectPickedFile } = useDocumentFiles();
  const { openActions } = useSheets();

  return function openFileSources({ title, onPick, otherActions = [] }) {
    async function pickFile(openPicker) {
      const pickedFile = await openPicker();
      if (pickedFile) await onPick(await inspectPickedFile(pickedFile));
    }

    openActions({
      title,
      subtitle: `Any type of file, up to ${formatFileSize(DOCUMENT_MAX_BYTES)}`,
      actions: [
        {
          label: "Choose a file",
          icon: "document-outline",
          onPress: () => pickFile(pickers.pickDocument),
        },
        {
          label: "Choose a photo",
          icon: "image-outline",
          onPress: () => pickFile(pickers.pickPhoto),
        },
        ...otherActions,
      ],
    });
  };
}

/** Deletes the cache copy of `pickedFile` when a form replaces it or closes. */
export function usePickedFileCleanup(pickedFile) {
  const { discardPickedFile } = useDocumentFiles();
  const uri = pickedFile?.uri;

  useEffect(() => {
    if (!uri) return undefined;
    return () => {
      discardPickedFile({ uri });
    };
  }, [discardPickedFile, uri]);
}
