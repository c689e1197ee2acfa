import { useState } from "react";

import DeferredContent from "@/src/components/DeferredContent";
import EmptyState from "@/src/components/EmptyState";
import SearchInput from "@/src/components/fields/SearchInput";
import FilterChips from "@/src/components/FilterChips";
import NoSearchResults from "@/src/components/NoSearchResults";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import StackScreen from "@/src/components/StackScreen";
import { useLogSearch } from "@/src/hooks/useLogbook";
import { useScrollReset } from "@/src/hooks/useScrollReset";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { LOG_KINDS } from "@/src/lib/logKinds";

import DatedEntryList from "./DatedEntryList";
import LastDonePanel from "./LastDonePanel";

const KIND_FILTERS = [
  { value: null, label: "All" },
  ...LOG_KINDS.map(({ value, groupLabel }) => ({ value, label: groupLabel })),
];

export default function LogSearchScreen() {
  const vessel = useActiveVessel();
  const [query, setQuery] = useState("");
  const [kind, setKind] = useState(null);
  const entriesQuery = useLogSearch({ vesselId: vessel.id, query, kind });
  const listRef = useScrollReset(query);
  const hasQuery = query.trim() !== "";
  const includesMaintenance = kind === null || kind === "maintenance";
  const showsLastDone = hasQuery && includesMaintenance;
  const clearKindAction = kind && { label: "Show all kinds", onPress: () => setKind(null) };

  const header = (
    <>
      <ReadOnlyBanner />
      <FilterChips options={KIND_FILTERS} value={kind} onChange={setKind} />
      {showsLastDone ? (
        <LastDonePanel vesselId={vessel.id} query={query} loadedEntries={entriesQuery.data} />
      ) : null}
    </>
  );
  const emptyState = hasQuery ? (
    <NoSearchResults query={query} action={clearKindAction} />
  ) : (
    <EmptyState
      icon="journal-outline"
      title={kind ? "No entries of this kind" : "No entries yet"}
      message="Once work is in the logbook, search here to see when a job was last done."
      action={clearKindAction}
    />
  );

  return (
    <StackScreen
      title="Search the logbook"
      subtitle={vessel.name}
      toolbar={
        <SearchInput
          label="Job, machine or any word"
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      }
    >
      <DeferredContent>
        <DatedEntryList
          ref={listRef}
          query={entriesQuery}
          header={header}
          emptyState={emptyState}
        />
      </DeferredContent>
    </StackScreen>
  );
}
