import Button from "@/src/components/Button";
import GroupCaption from "@/src/components/GroupCaption";
import Inline from "@/src/components/Inline";
import QueryScreen from "@/src/components/QueryScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";
import StatusChip from "@/src/components/StatusChip";
import { useOrbEntry } from "@/src/hooks/useOrb";
import { STATUS_TONES } from "@/src/orb/entryStatus";
import { describeCode, OPERATIONS } from "@/src/orb/operations";
import { findNegativeRetained } from "@/src/orb/tankChanges";
import { formatTime } from "@/src/orb/wording";

import EntryPreview from "./EntryPreview";
import EntryProblems from "./EntryProblems";
import { useEntryActions } from "./useEntryActions";
import { useWarningAction } from "./useStartEntry";
import WarningList from "./WarningList";

/** Route params: `{ entryId }`. */
export default function EntryDetailScreen({ navigation, route }) {
  return (
    <QueryScreen query={useOrbEntry(route.params.entryId)} title="ORB entry">
      {(entry) => <EntryDetail entry={entry} navigation={navigation} />}
    </QueryScreen>
  );
}

function EntryDetail({ entry, navigation }) {
  const { openEntryActions } = useEntryActions();
  const getWarningAction = useWarningAction();
  const operation = OPERATIONS[entry.operation];
  return (
    <StackScreen
      title={operation.title}
      subtitle={formatTime(entry.occurredAt, entry.input)}
      action={{
        icon: "ellipsis-horizontal",
        label: "Entry actions",
        onPress: () => openEntryActions(entry, navigation.goBack),
      }}
      footer={
        <>
          <Button
            label="Large text"
            variant="secondary"
            onPress={() => navigation.navigate("OrbEntryCopy", { entryId: entry.id })}
          />
          <StatusButton entry={entry} />
        </>
      }
    >
      <ScrollBody>
        <ReadOnlyBanner />
        <Inline justify="space-between" wraps>
          <GroupCaption title={describeCode(operation)} />
          <StatusChip label={entry.status} tone={STATUS_TONES[entry.status]} />
        </Inline>
        <EntryProblems entry={entry} />
        <EntryPreview entry={entry}>
          <WarningList warnings={entry.warnings} getAction={getWarningAction} />
        </EntryPreview>
      </ScrollBody>
    </StackScreen>
  );
}

function StatusButton({ entry }) {
  const { transcribeEntry, confirmReturnToDraft } = useEntryActions();
  if (entry.status === "Transcribed") {
    return (
      <Button
        label="Return to Draft"
        variant="secondary"
        onPress={() => confirmReturnToDraft(entry)}
      />
    );
  }
  return (
    <Button
      label="Mark as transcribed"
      isDisabled={Boolean(findNegativeRetained(entry))}
      onPress={() => transcribeEntry(entry)}
    />
  );
}
