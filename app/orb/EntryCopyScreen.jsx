import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import Inline from "@/src/components/Inline";
import QueryScreen from "@/src/components/QueryScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import Stack from "@/src/components/Stack";
import StackScreen from "@/src/components/StackScreen";
import { useOrbEntry } from "@/src/hooks/useOrb";
import { OPERATIONS } from "@/src/orb/operations";
import { findNegativeRetained } from "@/src/orb/tankChanges";
import { formatBookDay, reflowLines } from "@/src/orb/wording";
import { SPACING } from "@/src/theme";

import { VerificationNotice } from "./EntryPreview";
import EntryProblems from "./EntryProblems";
import { useEntryActions } from "./useEntryActions";
import WarningList from "./WarningList";

/** An entry in large text, for copying by hand. Route params: `{ entryId }`. */
export default function EntryCopyScreen({ navigation, route }) {
  return (
    <QueryScreen query={useOrbEntry(route.params.entryId)} title="Copy into the book">
      {(entry) => <EntryCopy key={entry.id} entry={entry} navigation={navigation} />}
    </QueryScreen>
  );
}

function EntryCopy({ entry, navigation }) {
  const { transcribeEntry } = useEntryActions();
  const { nextDraftId } = entry;
  const isDraft = entry.status === "Draft";

  function openNextDraft() {
    navigation.setParams({ entryId: nextDraftId });
  }

  // Moving on is a separate tap, so a double tap cannot mark a draft that was never shown.
  function renderFooter() {
    if (isDraft) {
      return (
        <Button
          label="Mark as transcribed"
          icon="checkmark-done"
          isDisabled={Boolean(findNegativeRetained(entry))}
          onPress={() => transcribeEntry(entry)}
        />
      );
    }
    if (nextDraftId)
      return <Button label="Next draft" icon="arrow-forward" onPress={openNextDraft} />;
    return <Button label="Done" onPress={navigation.goBack} />;
  }

  return (
    <StackScreen
      title="Copy into the book"
      subtitle={`${entry.status} · ${OPERATIONS[entry.operation].title}`}
      footer={renderFooter()}
    >
      <ScrollBody>
        <ReadOnlyBanner />
        <EntryProblems entry={entry} />
        {isDraft && nextDraftId !== entry.id ? (
          <Banner
            tone="warning"
            message="An earlier draft belongs in the book before this one."
            action={{ label: "Open it", onPress: openNextDraft }}
          />
        ) : null}
        <WarningList warnings={entry.warnings.filter((warning) => !warning.isReminder)} />
        {entry.items.map((block, index) => (
          <LargeBlock key={index} block={block} />
        ))}
        <VerificationNotice status={entry.status} />
      </ScrollBody>
    </StackScreen>
  );
}

function LargeBlock({ block: { day, code, items } }) {
  return (
    <RowGroup>
      <Inline justify="space-between" gap="none">
        <LargeCell caption="Date" text={formatBookDay(day)} />
        <LargeCell caption="Code" text={code} />
      </Inline>
      {items.map(({ itemNumber, lines }, index) => (
        <LargeCell key={index} itemNumber={itemNumber} text={reflowLines(lines)} />
      ))}
    </RowGroup>
  );
}

function LargeCell({ caption, itemNumber, text }) {
  return (
    <Stack accessible gap="xs" style={styles.cell}>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
      {itemNumber ? (
        <AppText variant="heading" color="accent">{`Item ${itemNumber}`}</AppText>
      ) : null}
      <AppText variant="figureMedium">{text}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
