import { useState } from "react";

import AppText from "@/src/components/AppText";
import EmptyState from "@/src/components/EmptyState";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import SegmentedControl from "@/src/components/SegmentedControl";
import StackScreen from "@/src/components/StackScreen";
import { useOutstandingEntries } from "@/src/hooks/useLogbook";
import { useScrollReset } from "@/src/hooks/useScrollReset";
import { useActiveVessel } from "@/src/hooks/useVessels";

import DatedEntryList from "./DatedEntryList";

const STATUS_OPTIONS = [
  { value: false, label: "Open" },
  { value: true, label: "Resolved" },
];
const NO_OPEN_ENTRIES = {
  icon: "checkmark-done-outline",
  tone: "success",
  title: "Nothing outstanding",
  message:
    "Log a defect or unfinished work as Outstanding, and it stays here until you resolve it.",
};
const NO_RESOLVED_ENTRIES = {
  icon: "flag-outline",
  title: "Nothing resolved yet",
  message: "Entries that you mark as resolved are kept here with their dates.",
};

export default function OutstandingListScreen() {
  const vessel = useActiveVessel();
  const [isResolved, setIsResolved] = useState(false);
  const entriesQuery = useOutstandingEntries(vessel.id, isResolved);
  const listRef = useScrollReset(isResolved);
  const hint = isResolved
    ? "Last resolved first. Tap an entry to reopen it."
    : "Oldest first. Tap an entry to resolve it.";
  const toolbar = (
    <>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={isResolved}
        onChange={setIsResolved}
      />
      <ReadOnlyBanner />
    </>
  );

  return (
    <StackScreen title="Outstanding" subtitle={vessel.name} toolbar={toolbar}>
      <DatedEntryList
        ref={listRef}
        query={entriesQuery}
        header={entriesQuery.data?.length > 0 && <AppText variant="secondary">{hint}</AppText>}
        emptyState={<EmptyState {...(isResolved ? NO_RESOLVED_ENTRIES : NO_OPEN_ENTRIES)} />}
      />
    </StackScreen>
  );
}
