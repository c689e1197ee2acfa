import { useController } from "react-hook-form";

import PickerBox from "@/src/components/fields/PickerBox";
import { useDocument } from "@/src/hooks/useDocuments";

import { usePickedFileCleanup } from "../documents/useFilePicking";
import { useScanSources } from "./useScanSources";

/** Sets the form fields `scanFile` and `documentId`. */
export default function ScanField({ control, vesselId }) {
  const { field: fileField } = useController({ control, name: "scanFile" });
  const { field: documentField } = useController({ control, name: "documentId" });
  const { data: document } = useDocument(documentField.value);
  const openScanSources = useScanSources(vesselId);
  usePickedFileCleanup(fileField.value);

  function setScan({ scanFile, documentId }) {
    fileField.onChange(scanFile);
    documentField.onChange(documentId);
  }

  const hasScan = Boolean(fileField.value ?? documentField.value);
  return (
    <PickerBox
      label="Scan"
      text={fileField.value?.name ?? document?.title}
      placeholder="Attach a PDF or photo"
      icon="attach-outline"
      onPress={() => openScanSources(setScan)}
      onClear={hasScan ? () => setScan({ scanFile: null, documentId: null }) : undefined}
    />
  );
}
