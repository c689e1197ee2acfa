import { useNavigation, useRoute } from "@react-navigation/native";

import Banner from "@/src/components/Banner";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import QueryContent from "@/src/components/QueryContent";
import { useToday } from "@/src/hooks/useClock";
import { useDayEntries, useOpenEntryCount } from "@/src/hooks/useLogbook";
import { useScrollReset } from "@/src/hooks/useScrollReset";
import { useStableCallback } from "@/src/hooks/useStableCallback";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatDay } from "@/src/lib/dates";
import { LOG_KINDS } from "@/src/lib/logKinds";
import { formatCount } from "@/src/lib/text";

import TabScreen from "../navigation/TabScreen";
import LogEntryRow from "./LogEntryRow";
import { useEntryActions } from "./useEntryActions";
import WeekStrip from "./WeekStrip";

/** Shows the day in the Work tab's route param `day`. Without one it follows today. */
export default function LogbookSection({ tabProps }) {
  const navigation = useNavigation();
  const today = useToday();
  const day = useRoute().params?.day ?? today;
  const vessel = useActiveVessel();
  const entriesQuery = useDayEntries(vessel.id, day);
  const { data: openCount } = useOpenEntryCount(vessel.id);
  const openEntryActions = useStableCallback(useEntryActions());
  const listRef = useScrollReset(day);
  const guardWrite = useWriteGuard();
  const addEntry = guardWrite(() => navigation.navigate("LogEntryForm", { logbookDay: day }));

  function selectDay(selectedDay) {
    navigation.setParams({ day: selectedDay === today ? null : selectedDay });
  }

  const actions = [
    {
      icon: "search",
      label: "Search the logbook",
      onPress: () => navigation.navigate("LogSearch"),
    },
    { icon: "add", label: "New log entry", variant: "primary", onPress: addEntry },
  ];
  const header = (
    <>
      <WeekStrip selectedDay={day} onSelect={selectDay} />
      {openCount > 0 ? (
        <Banner
          tone="warning"
          icon="flag-outline"
          message={`${formatCount(openCount, "outstanding entry is", "outstanding entries are")} open.`}
          action={{ label: "Review", onPress: () => navigation.navigate("OutstandingList") }}
        />
      ) : null}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="journal-outline"
      title={day === today ? "Nothing logged today" : `Nothing logged on ${formatDay(day)}`}
      message="Record work, defects and watch notes as they happen. They go into your handover."
      action={{ label: "Add an entry", onPress: addEntry }}
    />
  );

  return (
    <TabScreen {...tabProps} actions={actions}>
      <QueryContent query={entriesQuery}>
        {(entries) => (
          <CardList
            ref={listRef}
            header={header}
            sections={groupEntriesByKind(entries)}
            renderRow={(entry) => <LogEntryRow {...entry} onOpenActions={openEntryActions} />}
            emptyState={emptyState}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}

function groupEntriesByKind(entries) {
  return LOG_KINDS.map(({ value, groupLabel }) => {
    const data = entries.filter((entry) => entry.kind === value);
    return { key: value, title: `${groupLabel} · ${data.length}`, data };
  });
}
