import { useRestoreActions } from "@/src/hooks/useBackup";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { joinDetails } from "@/src/lib/text";

import FilePanel from "./FilePanel";
import MissingFilesBanner from "./MissingFilesBanner";
import ReplacementFlow from "./ReplacementFlow";
import UndoFileWarning from "./UndoFileWarning";

export default function BackupReview({ file, ...screenProps }) {
  const { restoreBackup } = useRestoreActions();
  const formatInstant = useInstantFormatter();
  const caption = joinDetails([
    `Made ${formatInstant(file.createdAt)}`,
    !file.includesDocuments && "Without documents",
  ]);
  return (
    <ReplacementFlow
      {...screenProps}
      summary={file.summary}
      actionLabel="Restore this backup"
      successMessage="Backup restored."
      replaceRecords={(job) => restoreBackup(file, job)}
    >
      <FilePanel label="Backup" vessels={file.summary.vessels} caption={caption} />
      <UndoFileWarning />
      <MissingFilesBanner fileCount={file.missingFileCount} />
    </ReplacementFlow>
  );
}
