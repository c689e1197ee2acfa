import { useNavigation } from "@react-navigation/native";

import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import { useToday } from "@/src/hooks/useClock";
import { useDayEntries } from "@/src/hooks/useLogbook";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getLogKind } from "@/src/lib/logKinds";
import { joinDetails } from "@/src/lib/text";

import { useOpenLogbook } from "./useOpenLogbook";

const MAX_ENTRY_COUNT = 3;

/** The dashboard's summary of today's latest entries. */
export default function TodayLog() {
  const today = useToday();
  const entriesQuery = useDayEntries(useActiveVessel().id, today);
  const openLogbook = useOpenLogbook();
  const entryCount = entriesQuery.data?.length;

  function renderEntry(entry) {
    const { label, icon } = getLogKind(entry.kind);
    return (
      <ListRow
        key={entry.id}
        icon={icon}
        title={entry.text}
        titleLineCount={2}
        subtitle={joinDetails([entry.resolvedOn ? "Resolved" : label, entry.machineName])}
        subtitleLineCount={1}
        onPress={() => openLogbook(today)}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title="Today's log"
        action={entryCount > 0 && { label: `All ${entryCount}`, onPress: () => openLogbook(today) }}
      />
      <QueryContent query={entriesQuery}>
        {(entries) => (
          <RowGroup>
            {entries.length > 0 ? (
              entries.slice(-MAX_ENTRY_COUNT).reverse().map(renderEntry)
            ) : (
              <FirstEntryRow />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}

function FirstEntryRow() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  return (
    <ListRow
      icon="add"
      title="Nothing logged yet"
      subtitle="Add today's first entry"
      onPress={guardWrite(() => navigation.navigate("LogEntryForm"))}
    />
  );
}
