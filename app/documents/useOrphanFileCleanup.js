import { useEffect } from "react";

import { useDocumentFiles } from "@/src/hooks/useDocuments";

/** Deletes, at launch, the files that an interrupted save or deletion left. */
export function useOrphanFileCleanup() {
  const { deleteOrphanFiles } = useDocumentFiles();

  useEffect(() => {
    // A failure only delays the cleanup until the next launch.
    deleteOrphanFiles().catch(() => {});
  }, [deleteOrphanFiles]);
}
