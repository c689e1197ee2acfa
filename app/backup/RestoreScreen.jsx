import { useEffect, useState } from "react";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useRestoreActions } from "@/src/hooks/useBackup";

import BackupReview from "./BackupReview";
import JobScreen from "./JobScreen";
import { useFileJob } from "./useFileJob";
import VesselFileReview from "./VesselFileReview";

const TITLES = { backup: "Restore a backup", vessel: "Import a vessel" };
const STAGE_LABELS = {
  checksum: "Checking that the file is whole",
  validating: "Checking its records",
};

/** Takes either kind of file. The route's optional `expectedKind` only sets the first title. */
export default function RestoreScreen({ route }) {
  const { discardFile } = useRestoreActions();
  const [file, setFile] = useState(null);

  useEffect(() => {
    return () => {
      if (file) discardFile(file);
    };
  }, [file, discardFile]);

  if (!file) {
    const title = TITLES[route.params?.expectedKind] ?? "Restore or import";
    return <FileChoice title={title} onInspected={setFile} />;
  }
  const Review = file.kind === "vessel" ? VesselFileReview : BackupReview;
  const action = {
    icon: "folder-open-outline",
    label: "Choose another file",
    onPress: () => setFile(null),
  };
  return <Review file={file} title={TITLES[file.kind]} subtitle={file.name} action={action} />;
}

function FileChoice({ title, onInspected }) {
  const { pickers } = useAdapters();
  const { inspectPickedFile } = useRestoreActions();
  const fileJob = useFileJob();

  async function chooseFile() {
    // No type filter, because neither platform knows a MIME type for the extension.
    const pickedFile = await pickers.pickDocument();
    if (!pickedFile) return;
    await fileJob.runJob(async (job) => onInspected(await inspectPickedFile(pickedFile, job)));
  }

  const footer = <Button label="Choose file" icon="folder-open-outline" onPress={chooseFile} />;
  return (
    <JobScreen title={title} fileJob={fileJob} stageLabels={STAGE_LABELS} footer={footer}>
      <EmptyState
        icon="download-outline"
        title="Choose a .bedplate file"
        message="You will see what it holds before anything changes."
      />
      <RowGroup>
        <ListRow
          icon="boat-outline"
          title="A vessel file"
          subtitle="From the engineer you relieve. It adds one vessel and keeps everything else."
        />
        <ListRow
          icon="archive-outline"
          title="Your own backup"
          subtitle="It replaces the records on this phone."
        />
      </RowGroup>
      <AppText variant="secondary">
        If the file came by message or mail, save it to Files or Downloads first.
      </AppText>
    </JobScreen>
  );
}
