import CardList from "@/src/components/CardList";
import QueryContent from "@/src/components/QueryContent";
import { useStableCallback } from "@/src/hooks/useStableCallback";

import LogEntryRow from "./LogEntryRow";
import { useEntryActions } from "./useEntryActions";

/** These rows are tall, so fewer than CardList's default fill a screen. */
const INITIAL_ROW_COUNT = 8;

/** The entries of a paged `query` that spans several days. Other props go to CardList. */
export default function DatedEntryList({ query, hidesMachineName, ...listProps }) {
  const openEntryActions = useStableCallback(useEntryActions({ hasDayLink: true }));

  function renderRow(entry) {
    return (
      <LogEntryRow
        {...entry}
        machineName={hidesMachineName ? null : entry.machineName}
        isDated
        onOpenActions={openEntryActions}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {(entries) => (
        <CardList
          sections={[{ key: "entries", data: entries }]}
          renderRow={renderRow}
          initialNumToRender={INITIAL_ROW_COUNT}
          onEndReached={query.loadNextPage}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
