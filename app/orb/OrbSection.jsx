import { useNavigation } from "@react-navigation/native";

import QueryContent from "@/src/components/QueryContent";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useOrbEntries, useOrbOverview } from "@/src/hooks/useOrb";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import TabScreen from "../navigation/TabScreen";
import NoVesselState from "../vessels/NoVesselState";
import EntryList from "./EntryList";
import OrbOverview from "./OrbOverview";
import OrbUpsell from "./OrbUpsell";

export default function OrbSection({ tabProps }) {
  const vessel = useActiveVessel();
  const { orbUnlocked } = useEntitlement();
  if (vessel)
    return <VesselOrbSection tabProps={tabProps} vesselId={vessel.id} isUnlocked={orbUnlocked} />;
  return (
    <TabScreen {...tabProps}>
      {orbUnlocked ? (
        <NoVesselState message="Add a vessel to draft its Oil Record Book entries." />
      ) : (
        <OrbUpsell />
      )}
    </TabScreen>
  );
}

function VesselOrbSection({ tabProps, vesselId, isUnlocked }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const overviewQuery = useOrbOverview(vesselId);
  const entriesQuery = useOrbEntries(vesselId);
  const hasEntries = Boolean(overviewQuery.data?.firstEntryDay);
  // Entries that came with a backup or a vessel file can be exported without the purchase.
  const pdfAction = hasEntries && {
    icon: "share-outline",
    label: "Export ORB entries",
    onPress: () => navigation.navigate("OrbPdf"),
  };

  if (!isUnlocked) {
    return (
      <TabScreen {...tabProps} actions={[pdfAction]}>
        <OrbUpsell hasEntries={hasEntries} />
      </TabScreen>
    );
  }

  const addAction = {
    icon: "add",
    label: "New ORB entry",
    variant: "primary",
    onPress: guardWrite(() => navigation.navigate("OrbOperationList")),
  };
  return (
    <TabScreen {...tabProps} actions={[pdfAction, addAction]}>
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <EntryList
            entriesQuery={entriesQuery}
            header={<OrbOverview overview={overview} />}
            onAdd={overview.ioppTanks.length > 0 ? addAction.onPress : null}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
