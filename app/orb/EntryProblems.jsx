import Banner from "@/src/components/Banner";
import { findNegativeRetained } from "@/src/orb/tankChanges";

import { useEntryActions } from "./useEntryActions";

/** Says why a saved entry's figures cannot be copied as they stand. It is empty when they can. */
export default function EntryProblems({ entry }) {
  const { editEntry } = useEntryActions();
  const isDraft = entry.status === "Draft";
  if (entry.differences.length > 0) {
    return (
      <Banner
        tone="danger"
        title="Earlier records have changed."
        message={entry.differences.join(" ")}
        action={isDraft ? { label: "Update the draft", onPress: () => editEntry(entry) } : null}
      />
    );
  }
  if (!findNegativeRetained(entry)) return null;
  return (
    <Banner
      tone="danger"
      title="Not ready for the book."
      message="A retained quantity cannot be below 0."
      action={{ label: "Correct the draft", onPress: () => editEntry(entry) }}
    />
  );
}
