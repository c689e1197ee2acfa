import Banner from "@/src/components/Banner";
import { usePhoneSummary, useUndoFile } from "@/src/hooks/useBackup";
import { useInstantFormatter } from "@/src/hooks/useClock";

/** Warns that another restore deletes the undo file, which can be the only copy of its records. */
export default function UndoFileWarning() {
  const formatInstant = useInstantFormatter();
  const { data: undoFile } = useUndoFile();
  const { data: phoneSummary } = usePhoneSummary();
  if (!undoFile || !phoneSummary?.hasRecords) return null;
  return (
    <Banner
      tone="danger"
      message={`The records that your last restore replaced (${formatInstant(undoFile.createdAt)}) will be deleted for good. To keep them, undo that restore first and back them up.`}
    />
  );
}
