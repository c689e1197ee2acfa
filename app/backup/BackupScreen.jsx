import { useState } from "react";

import Banner from "@/src/components/Banner";
import CheckRow from "@/src/components/CheckRow";
import QueryScreen from "@/src/components/QueryScreen";
import RowGroup from "@/src/components/RowGroup";
import { showToast } from "@/src/components/toast";
import { useExportActions, usePhoneSummary } from "@/src/hooks/useBackup";
import { formatFileSize } from "@/src/lib/documentFiles";
import { joinDetails } from "@/src/lib/text";

import ExportFlow from "./ExportFlow";
import FilePanel from "./FilePanel";
import RecordCounts from "./RecordCounts";
import { useLastBackupText } from "./useLastBackupText";

const TITLE = "Back up";
const QUESTION = {
  title: "Did you save the file?",
  message:
    "A backup only protects you once it is off this phone: on a computer, a USB stick or your own cloud drive.",
  confirmLabel: "Yes, it is saved",
};

export default function BackupScreen() {
  const summaryQuery = usePhoneSummary();
  return (
    <QueryScreen query={summaryQuery} title={TITLE}>
      {(summary) => <BackupOptions summary={summary} />}
    </QueryScreen>
  );
}

function BackupOptions({ summary }) {
  const { createBackup, confirmBackupSaved } = useExportActions();
  const lastBackupText = useLastBackupText();
  const [includesDocuments, setIncludesDocuments] = useState(true);
  const sizeBytes = summary.recordBytes + (includesDocuments ? summary.documentBytes : 0);

  async function recordBackup(file) {
    await confirmBackupSaved(file);
    showToast("Backup complete.");
  }

  return (
    <ExportFlow
      title={TITLE}
      actionLabel="Make backup"
      createFile={(job) => createBackup({ includesDocuments }, job)}
      question={QUESTION}
      onConfirm={recordBackup}
    >
      <FilePanel
        label="All records in one file"
        vessels={summary.vessels}
        caption={joinDetails([`About ${formatFileSize(sizeBytes)}`, lastBackupText])}
      />
      {summary.rowCounts.documents > 0 ? (
        <RowGroup>
          <CheckRow
            title="Include documents"
            subtitle={
              includesDocuments
                ? `${formatFileSize(summary.documentBytes)} of manuals, scans and photos`
                : "Only their titles will be saved"
            }
            isChecked={includesDocuments}
            onChange={setIncludesDocuments}
          />
        </RowGroup>
      ) : null}
      <Banner
        icon="lock-open-outline"
        title="Keep it to yourself."
        message="The file holds your personal records and has no password. Give a reliever a vessel file instead."
      />
      <RecordCounts summariesByTitle={{ "In the file": summary }} />
    </ExportFlow>
  );
}
