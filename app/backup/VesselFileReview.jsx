import { useNavigation } from "@react-navigation/native";

import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import QueryContent from "@/src/components/QueryContent";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { useRestoreActions } from "@/src/hooks/useBackup";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useVessels, useVesselSlotCheck } from "@/src/hooks/useVessels";
import { formatCount, joinDetails } from "@/src/lib/text";
import { hasVesselSlot } from "@/src/lib/vesselLimit";

import { describeVessel } from "../vessels/describeVessel";
import FilePanel from "./FilePanel";
import JobScreen from "./JobScreen";
import MissingFilesBanner from "./MissingFilesBanner";
import RecordCounts from "./RecordCounts";
import { useFileJob } from "./useFileJob";

const STAGE_LABELS = { extracting: "Adding documents", inserting: "Adding records" };

export default function VesselFileReview({ file, ...screenProps }) {
  const navigation = useNavigation();
  const { importVesselFile } = useRestoreActions();
  const canAddVessel = useVesselSlotCheck();
  const vesselsQuery = useVessels();
  const formatInstant = useInstantFormatter();
  const fileJob = useFileJob();
  const [vessel] = file.summary.vessels;

  async function addVessel() {
    if (!(await canAddVessel())) {
      navigation.navigate("Plans", { reason: "vesselLimit", isImport: true });
      return;
    }
    await fileJob.runJobAndReset((job) => importVesselFile(file, job), `${vessel.name} added.`);
  }

  const footer = <Button label="Add this vessel" icon="add" onPress={addVessel} />;
  return (
    <JobScreen {...screenProps} fileJob={fileJob} stageLabels={STAGE_LABELS} footer={footer}>
      <FilePanel
        label="Vessel file"
        vessels={[vessel]}
        caption={joinDetails([describeVessel(vessel), `Made ${formatInstant(file.createdAt)}`])}
      />
      <QueryContent query={vesselsQuery}>
        {(phoneVessels) => <ImportNotices vessel={vessel} phoneVessels={phoneVessels} />}
      </QueryContent>
      <MissingFilesBanner fileCount={file.missingFileCount} />
      <RecordCounts summariesByTitle={{ "In the file": file.summary }} />
    </JobScreen>
  );
}

function ImportNotices({ vessel, phoneVessels }) {
  const vesselLimit = useAppStore((state) => state.entitlement.vesselLimit);
  const sameVessel = phoneVessels.find(
    ({ name, imo }) => name === vessel.name || (imo && imo === vessel.imo),
  );
  return (
    <>
      {hasVesselSlot({ vesselCount: phoneVessels.length, vesselLimit }) ? null : (
        <Banner
          tone="warning"
          message={`Your plan covers ${formatCount(vesselLimit, "vessel")}. To add this one, choose a larger plan or delete a vessel.`}
        />
      )}
      {sameVessel ? (
        <Banner
          message={`${sameVessel.name} is already on this phone. This adds a separate copy and leaves yours as it is.`}
        />
      ) : null}
    </>
  );
}
