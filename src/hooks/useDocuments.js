import { useServices } from "@/src/contexts/WorkspaceContext";

import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

/** `filter` is `{ category, query }`. A null `vesselId` selects the personal documents. */
export function useDocuments(vesselId, filter) {
  return usePagedServiceQuery("documents", "listDocuments", [vesselId, filter]);
}

export function useHasDocuments(vesselId) {
  return useServiceQuery("documents", "hasDocuments", [vesselId]);
}

/** The query waits while `documentId` is null. */
export function useDocument(documentId) {
  return useServiceQuery("documents", "getDocument", [documentId], {
    enabled: documentId !== null,
  });
}

export function useDocumentMutations() {
  return {
    createDocument: useServiceMutation("documents", "createDocument"),
    updateDocument: useServiceMutation("documents", "updateDocument"),
    reattachFile: useServiceMutation("documents", "reattachFile"),
    deleteDocument: useServiceMutation("documents", "deleteDocument"),
  };
}

/** The operations on files that change no record. */
export function useDocumentFiles() {
  const { inspectPickedFile, discardPickedFile, shareDocument, openInOtherApp, deleteOrphanFiles } =
    useServices().documents;
  return { inspectPickedFile, discardPickedFile, shareDocument, openInOtherApp, deleteOrphanFiles };
}
