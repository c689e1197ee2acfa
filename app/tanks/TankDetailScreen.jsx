import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import CardList from "@/src/components/CardList";
import QueryContent from "@/src/components/QueryContent";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { useTank, useTankEvents } from "@/src/hooks/useTanks";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getTankContent } from "@/src/lib/tankContents";
import { joinDetails } from "@/src/lib/text";

import TankEventRow from "./TankEventRow";
import TankSummary from "./TankSummary";
import { useTankActions } from "./useTankActions";

/** Route params: `{ tankId }`. */
export default function TankDetailScreen({ route }) {
  const tankQuery = useTank(route.params.tankId);
  const eventsQuery = useTankEvents(route.params.tankId);
  return (
    <QueryScreen query={tankQuery} title="Tank">
      {(tank) => <TankDetail tank={tank} eventsQuery={eventsQuery} />}
    </QueryScreen>
  );
}

function TankDetail({ tank, eventsQuery }) {
  const navigation = useNavigation();
  const openTankActions = useTankActions();
  const guardWrite = useWriteGuard();
  const routeParams = { tankId: tank.id };
  const footer = (
    <>
      <Button
        label="Calculate tonnes"
        variant="secondary"
        onPress={() => navigation.navigate("BunkerCalculator", routeParams)}
      />
      <Button
        label="Record sounding"
        onPress={guardWrite(() => navigation.navigate("RecordSounding", routeParams))}
      />
    </>
  );

  return (
    <StackScreen
      title={tank.name}
      subtitle={joinDetails([
        getTankContent(tank.content).label,
        tank.calibrationRowCount > 0 && tank.mode,
      ])}
      action={{
        icon: "ellipsis-horizontal",
        label: "Tank actions",
        onPress: () => openTankActions(tank, navigation.goBack),
      }}
      footer={footer}
    >
      <QueryContent query={eventsQuery}>
        {(events) => (
          <CardList
            header={<TankSummary tank={tank} lastEvent={events[0]} />}
            sections={[{ key: "history", data: events }]}
            renderRow={(event) => (
              <TankEventRow
                event={event}
                isFirst={event === events[0]}
                isLast={event === events.at(-1)}
              />
            )}
            hasDividers={false}
            emptyState={
              <Card>
                <AppText color="secondaryText">
                  No soundings yet. Record one to set the balance.
                </AppText>
              </Card>
            }
            onEndReached={eventsQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
