import Button from "@/src/components/Button";
import CardList from "@/src/components/CardList";
import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import StackScreen from "@/src/components/StackScreen";
import { showToast } from "@/src/components/toast";
import { useActiveVessel, useVesselMutations, useVessels } from "@/src/hooks/useVessels";
import { joinDetails } from "@/src/lib/text";

import { describeVessel } from "./describeVessel";
import NoVesselState from "./NoVesselState";
import { useAddVessel } from "./useAddVessel";
import { useVesselActions } from "./useVesselActions";

export default function VesselListScreen({ navigation }) {
  const activeVessel = useActiveVessel();
  const vesselsQuery = useVessels();
  const { selectVessel } = useVesselMutations();
  const addVessel = useAddVessel();
  const openVesselActions = useVesselActions();

  async function activateVessel(vessel) {
    await selectVessel(vessel.id);
    showToast(`${vessel.name} is now the active vessel.`);
  }

  function renderVessel(vessel) {
    const isActive = vessel.id === activeVessel?.id;
    return (
      <ListRow
        leading={
          isActive ? (
            <IconTile icon="checkmark-circle" tone="accent" />
          ) : (
            <IconTile icon="boat-outline" />
          )
        }
        title={vessel.name}
        subtitle={joinDetails([isActive && "Active", describeVessel(vessel)])}
        onPress={() => activateVessel(vessel)}
        onOpenActions={() => openVesselActions(vessel)}
      />
    );
  }

  const footer = (
    <>
      <Button
        label="Import file"
        variant="secondary"
        onPress={() => navigation.navigate("Restore", { expectedKind: "vessel" })}
      />
      {activeVessel ? <Button label="Add vessel" onPress={addVessel} /> : null}
    </>
  );

  return (
    <StackScreen title="Vessels" footer={footer}>
      <QueryContent query={vesselsQuery}>
        {(vessels) =>
          vessels.length > 0 ? (
            <CardList sections={[{ key: "vessels", data: vessels }]} renderRow={renderVessel} />
          ) : (
            <NoVesselState message="Each vessel keeps its own tanks, machinery, work and records." />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
