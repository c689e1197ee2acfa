import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import RowGroup from "@/src/components/RowGroup";
import { showToast } from "@/src/components/toast";
import { useCertificateMutations } from "@/src/hooks/useCertificates";
import { useDocument } from "@/src/hooks/useDocuments";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import DocumentRow from "../documents/DocumentRow";
import { useScanSources } from "./useScanSources";

export default function CertificateScan({ certificate }) {
  if (certificate.documentId) return <AttachedScan documentId={certificate.documentId} />;
  return <ScanPrompt certificate={certificate} />;
}

function AttachedScan({ documentId }) {
  const documentQuery = useDocument(documentId);
  return (
    <QueryContent query={documentQuery}>
      {(document) => (
        <RowGroup>
          <DocumentRow document={document} />
        </RowGroup>
      )}
    </QueryContent>
  );
}

function ScanPrompt({ certificate }) {
  const { updateCertificate } = useCertificateMutations();
  const openScanSources = useScanSources(certificate.vesselId);
  const guardWrite = useWriteGuard();

  async function attachScan(scan) {
    await updateCertificate(certificate.id, { ...certificate, ...scan });
    showToast("Scan attached.");
  }

  return (
    <RowGroup>
      <ListRow
        icon="attach-outline"
        title="Attach a scan"
        subtitle="A PDF or a photo"
        onPress={guardWrite(() => openScanSources(attachScan), certificate.vessel)}
      />
    </RowGroup>
  );
}
