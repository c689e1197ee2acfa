import { useState } from "react";

import AppText from "@/src/components/AppText";
import CheckRow from "@/src/components/CheckRow";
import GroupCaption from "@/src/components/GroupCaption";
import QueryScreen from "@/src/components/QueryScreen";
import RowGroup from "@/src/components/RowGroup";
import { showToast } from "@/src/components/toast";
import { useExportActions, useVesselSummary } from "@/src/hooks/useBackup";
import { formatFileSize } from "@/src/lib/documentFiles";
import { sumValues } from "@/src/lib/numbers";
import { formatCount, joinDetails } from "@/src/lib/text";

import ExportFlow from "./ExportFlow";
import FilePanel from "./FilePanel";
import RecordCounts from "./RecordCounts";

const TITLE = "Export vessel file";
const PERSONNEL_CATEGORY = "personnel";
const QUESTION = {
  title: "Did the file arrive?",
  message:
    "AirDrop and Quick Share need no signal. On the other phone, save the file, open Bedplate and choose Me, then Import a vessel file.",
  confirmLabel: "Yes, done",
};

export default function VesselExportScreen({ route }) {
  const { vesselId } = route.params;
  const summaryQuery = useVesselSummary(vesselId);
  return (
    <QueryScreen query={summaryQuery} title={TITLE}>
      {(summary) => <VesselFileOptions vesselId={vesselId} summary={summary} />}
    </QueryScreen>
  );
}

function VesselFileOptions({ vesselId, summary }) {
  const { createVesselFile } = useExportActions();
  const [exclusions, setExclusions] = useState({ [PERSONNEL_CATEGORY]: true });
  const included = summary.categories.filter(({ value }) => !exclusions[value]);
  const documentCategories = included.map((category) => category.value);
  const documentCount = sumValues(included.map((category) => category.documentCount));
  const documentBytes = sumValues(included.map((category) => category.sizeBytes));
  const rowCounts = { ...summary.rowCounts, documents: documentCount };

  return (
    <ExportFlow
      title={TITLE}
      actionLabel="Share vessel file"
      createFile={(job) => createVesselFile({ vesselId, documentCategories }, job)}
      question={QUESTION}
      onConfirm={() => showToast("Vessel file exported.")}
    >
      <FilePanel
        label="For your reliever"
        vessels={summary.vessels}
        caption="Your profile and your personal certificates and documents are never included."
      />
      {rowCounts.orbEntries + rowCounts.bunkerSurveys > 0 ? (
        <AppText variant="secondary">
          ORB entries and bunker surveys keep the name and rank of their officer.
        </AppText>
      ) : null}
      {summary.categories.length > 0 ? (
        <>
          <GroupCaption title="Documents to include" summary={formatFileSize(documentBytes)} />
          <RowGroup>
            {summary.categories.map((category) => (
              <CheckRow
                key={category.value}
                title={category.label}
                subtitle={describeCategory(category)}
                isChecked={!exclusions[category.value]}
                onChange={(isChecked) =>
                  setExclusions({ ...exclusions, [category.value]: !isChecked })
                }
              />
            ))}
          </RowGroup>
        </>
      ) : null}
      <RecordCounts summariesByTitle={{ "In the file": { rowCounts } }} />
    </ExportFlow>
  );
}

function describeCategory({ value, documentCount, sizeBytes }) {
  return joinDetails([
    formatCount(documentCount, "document"),
    formatFileSize(sizeBytes),
    value === PERSONNEL_CATEGORY && "May hold crew details",
  ]);
}
