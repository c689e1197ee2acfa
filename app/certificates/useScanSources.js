import { useScanDocuments } from "@/src/hooks/useCertificates";
import { useSheets } from "@/src/hooks/useSheets";

import { useFileSources } from "../documents/useFilePicking";

/**
 * Returns `openScanSources(onSelect)`, which offers a file, a photo or a stored document of
 * `vesselId`. `onSelect` receives `{ scanFile, documentId }`, of which one is null.
 */
export function useScanSources(vesselId) {
  const { data: documents = [] } = useScanDocuments(vesselId);
  const { openOptions } = useSheets();
  const openFileSources = useFileSources();

  return function openScanSources(onSelect) {
    function chooseDocument() {
      openOptions({
        title: "Choose the scan",
        subtitle: "Documents in the Certificate category",
        options: documents.map(({ id, title }) => ({ value: id, label: title })),
        onSelect: (documentId) => onSelect({ scanFile: null, documentId }),
      });
    }

    openFileSources({
      title: "Attach a scan",
      onPick: (scanFile) => onSelect({ scanFile, documentId: null }),
      otherActions: [
        documents.length > 0 && {
          label: "Choose a stored document",
          icon: "folder-open-outline",
          onPress: chooseDocument,
        },
      ],
    });
  };
}
