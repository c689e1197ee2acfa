import { useNavigation } from "@react-navigation/native";

import { useCertificateMutations } from "@/src/hooks/useCertificates";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

export function describeOwner(vessel) {
  return vessel?.name ?? "Personal certificate";
}

/** Returns `editCertificate()` and `openCertificateActions()` for `certificate`. */
export function useCertificateActions(certificate, onDeleted) {
  const navigation = useNavigation();
  const { openActions } = useSheets();
  const { deleteCertificate } = useCertificateMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();
  const { id: certificateId, title, vessel } = certificate;
  const editCertificate = guardWrite(
    () => navigation.navigate("CertificateForm", { certificateId }),
    vessel,
  );

  function openCertificateActions() {
    openActions({
      title,
      subtitle: describeOwner(vessel),
      actions: [
        { label: "Edit certificate", icon: "create-outline", onPress: editCertificate },
        buildDeleteAction({
          noun: "certificate",
          message: buildDeletionMessage(certificate),
          vessel,
          onDelete: async () => {
            await deleteCertificate(certificateId);
            onDeleted?.();
          },
        }),
      ],
    });
  }

  return { editCertificate, openCertificateActions };
}

function buildDeletionMessage({ title, documentId, vessel }) {
  const message = `${title} will be deleted.`;
  if (!documentId) return message;
  return `${message} Its scan stays in ${vessel ? "Documents" : "Personal documents"}.`;
}
