import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import QueryScreen from "@/src/components/QueryScreen";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { usePhoneSummary } from "@/src/hooks/useBackup";
import { useSheets } from "@/src/hooks/useSheets";
import { formatCount } from "@/src/lib/text";
import { countReadOnlyVessels } from "@/src/lib/vesselLimit";

import { joinVesselNames } from "./FilePanel";
import JobScreen from "./JobScreen";
import RecordCounts from "./RecordCounts";
import { useFileJob } from "./useFileJob";

const STAGE_LABELS = {
  writing: "Keeping a copy of this phone's records",
  extracting: "Restoring documents",
  inserting: "Restoring records",
};

/**
 * A whole screen that compares this phone's records with `summary`, asks, and then runs
 * `replaceRecords(job)`. Other props go to StackScreen.
 */
export default function ReplacementFlow(props) {
  const phoneQuery = usePhoneSummary();
  return (
    <QueryScreen query={phoneQuery} title={props.title}>
      {(phoneSummary) => <Comparison {...props} phoneSummary={phoneSummary} />}
    </QueryScreen>
  );
}

function Comparison({
  summary,
  phoneSummary,
  actionLabel,
  successMessage,
  replaceRecords,
  children,
  ...screenProps
}) {
  const { openConfirmation } = useSheets();
  const fileJob = useFileJob();
  const vesselLimit = useAppStore((state) => state.entitlement.vesselLimit);
  const readOnlyCount = countReadOnlyVessels({ vesselCount: summary.vessels.length, vesselLimit });
  const replacedText = [joinVesselNames(phoneSummary.vessels), "your personal records"]
    .filter(Boolean)
    .join(" and ");

  // Not awaited, so the confirmation closes and uncovers the progress.
  function startReplacement() {
    fileJob.runJobAndReset(replaceRecords, successMessage);
  }

  function confirmReplacement() {
    openConfirmation({
      title: "Replace the records on this phone?",
      message:
        "Until your next restore, you can bring them back with Undo last restore on the Me tab.",
      confirmLabel: "Replace",
      onConfirm: startReplacement,
    });
  }

  const footer = (
    <Button
      label={actionLabel}
      onPress={phoneSummary.hasRecords ? confirmReplacement : startReplacement}
    />
  );
  return (
    <JobScreen {...screenProps} fileJob={fileJob} stageLabels={STAGE_LABELS} footer={footer}>
      {children}
      {phoneSummary.hasRecords ? (
        <Banner tone="warning" message={`This replaces what is on this phone: ${replacedText}.`} />
      ) : null}
      {readOnlyCount > 0 ? (
        <Banner
          icon="lock-closed-outline"
          message={`Your plan covers ${formatCount(vesselLimit, "vessel")}, so ${readOnlyCount} will be read-only. A backup holds no purchases: restore them under Plans.`}
        />
      ) : null}
      <RecordCounts summariesByTitle={{ Now: phoneSummary, After: summary }} />
    </JobScreen>
  );
}
