import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "@/src/components/Button";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import FilterChips from "@/src/components/FilterChips";
import QueryContent from "@/src/components/QueryContent";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import StackScreen from "@/src/components/StackScreen";
import { useSheets } from "@/src/hooks/useSheets";
import { useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { describeContentTotal, summarizeTanksByContent } from "@/src/lib/tankBalance";
import { getTankContent, TANK_CONTENT_GROUPS } from "@/src/lib/tankContents";

import TankRow from "./TankRow";
import { useTankActions } from "./useTankActions";

export default function TankListScreen({ navigation }) {
  const vessel = useActiveVessel();
  const tanksQuery = useTanks(vessel.id);
  const guardWrite = useWriteGuard();
  const addTank = guardWrite(() => navigation.navigate("TankForm"));
  const importTables = guardWrite(() => navigation.navigate("TableImport"));
  const { openActions } = useSheets();

  function openAddActions() {
    openActions({
      title: "Add tanks",
      actions: [
        { label: "Add a tank", icon: "add", onPress: addTank },
        { label: "Import sounding tables", icon: "download-outline", onPress: importTables },
      ],
    });
  }

  const footer = tanksQuery.data?.length > 0 && (
    <Button
      label="Take soundings"
      icon="analytics-outline"
      onPress={guardWrite(() => navigation.navigate("SoundingRound"))}
    />
  );
  const emptyState = (
    <EmptyState
      icon="water-outline"
      title="Set up your tanks"
      message="Enter each tank's sounding table once. After that, a sounding gives its volume straight away."
      action={{ label: "Add a tank", onPress: addTank }}
      secondaryAction={{ label: "Import sounding tables", onPress: importTables }}
    />
  );

  return (
    <StackScreen
      title="Tanks"
      subtitle={vessel.name}
      action={{ icon: "add", label: "Add tanks", onPress: openAddActions }}
      footer={footer}
    >
      <QueryContent query={tanksQuery}>
        {(tanks) => (tanks.length > 0 ? <TankList tanks={tanks} /> : emptyState)}
      </QueryContent>
    </StackScreen>
  );
}

function TankList({ tanks }) {
  const navigation = useNavigation();
  const openTankActions = useTankActions();
  const [selectedValue, setSelectedValue] = useState("all");
  const filters = buildFilters(tanks);
  // Deleting a group's last tank removes its filter.
  const filter = filters.find(({ value }) => value === selectedValue) ?? filters[0];
  const sections = summarizeTanksByContent(filter.tanks).map((summary) => ({
    key: summary.content,
    title: summary.label,
    summary: describeContentTotal(summary),
    data: summary.tanks,
  }));

  return (
    <CardList
      header={
        <>
          <ReadOnlyBanner />
          <FilterChips options={filters} value={filter.value} onChange={setSelectedValue} />
        </>
      }
      sections={sections}
      renderRow={(tank) => (
        <TankRow
          tank={tank}
          onPress={() => navigation.navigate("TankDetail", { tankId: tank.id })}
          onLongPress={() => openTankActions(tank)}
        />
      )}
    />
  );
}

function buildFilters(allTanks) {
  const groups = TANK_CONTENT_GROUPS.map((group) => ({
    ...group,
    tanks: allTanks.filter((tank) => getTankContent(tank.content).group === group.value),
  }));
  return [{ value: "all", label: "All", tanks: allTanks }, ...groups]
    .filter(({ tanks }) => tanks.length > 0)
    .map((filter) => ({ ...filter, label: `${filter.label} ${filter.tanks.length}` }));
}
