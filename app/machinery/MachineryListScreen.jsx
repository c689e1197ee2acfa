import { useState } from "react";

import AppText from "@/src/components/AppText";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import FilterChips from "@/src/components/FilterChips";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import StackScreen from "@/src/components/StackScreen";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { useMachines } from "@/src/hooks/useMachinery";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { MACHINERY_CATEGORIES } from "@/src/lib/machineryCategories";
import { formatQuantity } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";

import { useMachineActions } from "./useMachineActions";

export default function MachineryListScreen({ navigation }) {
  const vessel = useActiveVessel();
  const machinesQuery = useMachines(vessel.id);
  const hasMachines = machinesQuery.data?.length > 0;
  const [category, setCategory] = useState(null);
  const isNarrow = useIsNarrowLayout();
  const openMachineActions = useMachineActions();
  const guardWrite = useWriteGuard();
  const addMachine = guardWrite(() => navigation.navigate("MachineForm", { category }));

  const toolbar = (
    <>
      <ReadOnlyBanner />
      {hasMachines ? (
        <FilterChips
          options={buildFilters(machinesQuery.data)}
          value={category}
          onChange={setCategory}
        />
      ) : null}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="cog-outline"
      title={hasMachines ? "Nothing in this category" : "List your machinery"}
      message="Keep each machine's particulars and running hours, with the work logged on it."
      action={{ label: "Add a machine", onPress: addMachine }}
    />
  );

  function renderRow(machine) {
    const hoursText = machine.runningHours !== null && formatQuantity(machine.runningHours, "h");
    const subtitleLines = [joinDetails([machine.make, machine.model]), isNarrow && hoursText];
    return (
      <ListRow
        title={machine.name}
        subtitle={subtitleLines.filter(Boolean).join("\n")}
        trailing={
          hoursText && !isNarrow ? <AppText variant="figureSmall">{hoursText}</AppText> : null
        }
        onPress={() => navigation.navigate("MachineDetail", { machineryId: machine.id })}
        onOpenActions={() => openMachineActions(machine)}
      />
    );
  }

  return (
    <StackScreen
      title="Machinery"
      subtitle={vessel.name}
      action={{ icon: "add", label: "New machine", onPress: addMachine }}
      toolbar={toolbar}
    >
      <QueryContent query={machinesQuery}>
        {(machines) => (
          <CardList
            key={category}
            sections={groupByCategory(machines).filter(({ key }) => !category || key === category)}
            renderRow={renderRow}
            emptyState={emptyState}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

function groupByCategory(machines) {
  return MACHINERY_CATEGORIES.map(({ value, groupLabel }) => ({
    key: value,
    title: groupLabel,
    data: machines.filter((machine) => machine.category === value),
  }));
}

function buildFilters(machines) {
  const groups = [{ key: null, title: "All", data: machines }, ...groupByCategory(machines)];
  return groups.map(({ key, title, data }) => ({
    value: key,
    label: data.length > 0 ? `${title} ${data.length}` : title,
  }));
}
