import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/src/components/toast";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useDocumentFiles, useDocumentMutations } from "@/src/hooks/useDocuments";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { describeFile } from "@/src/lib/documentFiles";

import { useFileSources } from "./useFilePicking";

/** Returns the `{ label, icon, onPress }` actions of `document`, and `openDocumentActions()`. */
export function useDocumentActions(document, onDeleted) {
  const navigation = useNavigation();
  const { openActions } = useSheets();
  const { shareDocument } = useDocumentFiles();
  const { reattachFile, deleteDocument } = useDocumentMutations();
  const openFileSources = useFileSources();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();
  const { id: documentId, title, vessel } = document;

  async function attachFile(pickedFile) {
    await reattachFile(documentId, pickedFile);
    showToast("File attached.");
  }

  const shareAction = {
    label: "Share",
    icon: "share-outline",
    onPress: () => shareDocument(documentId),
  };
  const reattachAction = {
    label: "Re-attach file",
    icon: "attach-outline",
    onPress: guardWrite(
      () => openFileSources({ title: "Re-attach the file", onPick: attachFile }),
      vessel,
    ),
  };
  const editAction = {
    label: "Rename or change category",
    icon: "create-outline",
    onPress: guardWrite(() => navigation.navigate("DocumentForm", { documentId }), vessel),
  };
  const deleteAction = buildDeleteAction({
    noun: "document",
    message: `${title} will be removed from Bedplate. This cannot be undone.`,
    vessel,
    onDelete: async () => {
      await deleteDocument(documentId);
      onDeleted?.();
    },
  });

  function openDocumentActions() {
    openActions({
      title,
      subtitle: describeFile(document.fileUri, document.sizeBytes),
      actions: [document.isAvailable ? shareAction : reattachAction, editAction, deleteAction],
    });
  }

  return { shareAction, reattachAction, deleteAction, openDocumentActions };
}
