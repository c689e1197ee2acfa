import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import { formatDay } from "@/src/lib/dates";
import { getEntryStatus } from "@/src/orb/entryStatus";
import { OPERATIONS } from "@/src/orb/operations";

import CodeTile from "./CodeTile";
import { useEntryActions } from "./useEntryActions";

/** The entries by date, latest first. Without `onAdd` it has no empty state. */
export default function EntryList({ entriesQuery, header, onAdd }) {
  const navigation = useNavigation();
  const { openEntryActions } = useEntryActions();

  function renderEntry(entry) {
    const status = getEntryStatus(entry);
    return (
      <ListRow
        leading={<CodeTile code={entry.code} />}
        title={OPERATIONS[entry.operation].title}
        subtitle={
          <>
            <AppText variant="label" color={status.tone}>
              {status.label}
            </AppText>
            {` · ${entry.summary}`}
          </>
        }
        subtitleLineCount={2}
        onPress={() => navigation.navigate("OrbEntryDetail", { entryId: entry.id })}
        onOpenActions={() => openEntryActions(entry)}
      />
    );
  }

  return (
    <QueryContent query={entriesQuery}>
      {(entries) => (
        <CardList
          header={header}
          sections={buildDaySections(entries)}
          renderRow={renderEntry}
          emptyState={
            onAdd ? (
              <EmptyState
                icon="book-outline"
                title="No entries yet"
                message="Draft an entry here, check it, then copy it into the Oil Record Book."
                action={{ label: "Draft an entry", onPress: onAdd }}
              />
            ) : null
          }
          onEndReached={entriesQuery.loadNextPage}
        />
      )}
    </QueryContent>
  );
}

function buildDaySections(entries) {
  const sections = [];
  for (const entry of entries) {
    if (sections.at(-1)?.key !== entry.date) {
      sections.push({ key: entry.date, title: formatDay(entry.date, "EEE d MMM yyyy"), data: [] });
    }
    sections.at(-1).data.push(entry);
  }
  return sections;
}
