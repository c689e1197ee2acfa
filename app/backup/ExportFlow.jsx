import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { useExportActions } from "@/src/hooks/useBackup";
import { formatFileSize } from "@/src/lib/documentFiles";
import { getFileExtension, removeFileExtension } from "@/src/lib/fileNames";
import { formatCount } from "@/src/lib/text";

import JobScreen from "./JobScreen";
import { useFileJob } from "./useFileJob";

const STAGE_LABELS = { writing: "Copying records and documents", checksum: "Finishing the file" };

/**
 * A whole screen: `children` with a button that runs `createFile(job)` and opens the share sheet,
 * then `question` (`{ title, message, confirmLabel }`), because a cancelled sheet looks like success.
 */
export default function ExportFlow({
  title,
  actionLabel,
  createFile,
  question,
  onConfirm,
  children,
}) {
  const navigation = useNavigation();
  const fileJob = useFileJob();
  const { shareFile } = useExportActions();
  const [file, setFile] = useState(null);

  async function exportFile(job) {
    const createdFile = await createFile(job);
    await shareFile(createdFile);
    setFile(createdFile);
  }

  async function confirmSaved() {
    await onConfirm(file);
    navigation.goBack();
  }

  const footer = file ? (
    <>
      <Button label="Share again" variant="secondary" onPress={() => shareFile(file)} />
      <Button label={question.confirmLabel} onPress={confirmSaved} />
    </>
  ) : (
    <Button label={actionLabel} icon="share-outline" onPress={() => fileJob.runJob(exportFile)} />
  );

  return (
    <JobScreen title={title} fileJob={fileJob} stageLabels={STAGE_LABELS} footer={footer}>
      {file ? <CreatedFile file={file} question={question} /> : children}
    </JobScreen>
  );
}

function CreatedFile({ file: { name, sizeBytes, missingFileCount }, question }) {
  return (
    <>
      {missingFileCount > 0 ? (
        <Banner
          tone="warning"
          message={`This phone has no file for ${formatCount(missingFileCount, "document")}, so only the details are included.`}
        />
      ) : null}
      <EmptyState icon="share-outline" title={question.title} message={question.message} />
      <RowGroup>
        <ListRow
          icon="document-outline"
          title={removeFileExtension(name)}
          subtitle={`.${getFileExtension(name)} file, ${formatFileSize(sizeBytes)}`}
        />
      </RowGroup>
    </>
  );
}
