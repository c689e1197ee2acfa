import QueryContent from "@/src/components/QueryContent";
import ScrollBody from "@/src/components/ScrollBody";
import { useDashboardCounts } from "@/src/hooks/useDashboard";
import { useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import BackupReminder from "../backup/BackupReminder";
import TodayLog from "../logbook/TodayLog";
import TabScreen from "../navigation/TabScreen";
import NoVesselState from "../vessels/NoVesselState";
import CountTiles from "./CountTiles";
import OnBoardPanel from "./OnBoardPanel";
import SetupSteps from "./SetupSteps";
import Shortcuts from "./Shortcuts";

export default function DashboardScreen({ navigation }) {
  const vessel = useActiveVessel();
  const guardWrite = useWriteGuard();
  const editAction = vessel && {
    icon: "create-outline",
    label: "Edit vessel",
    onPress: guardWrite(() => navigation.navigate("VesselForm", { vesselId: vessel.id })),
  };

  return (
    <TabScreen title="Overview" actions={[editAction]}>
      {vessel ? (
        <Dashboard vesselId={vessel.id} />
      ) : (
        <NoVesselState message="Its tanks, machinery, work and records will all be here." />
      )}
    </TabScreen>
  );
}

function Dashboard({ vesselId }) {
  const countsQuery = useDashboardCounts(vesselId);
  const tanksQuery = useTanks(vesselId);
  return (
    <QueryContent query={countsQuery}>
      {(counts) => (
        <QueryContent query={tanksQuery}>
          {(tanks) => <DashboardCards counts={counts} tanks={tanks} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}

function DashboardCards({ counts, tanks }) {
  const { machineryCount, hasWorkList, hasLogEntry } = counts;
  const hasRecords = [tanks.length, machineryCount, hasWorkList, hasLogEntry].some(Boolean);
  return (
    <ScrollBody>
      <BackupReminder />
      {hasRecords ? (
        <>
          <OnBoardPanel tanks={tanks} />
          <CountTiles counts={counts} tanks={tanks} />
          <Shortcuts />
          <TodayLog />
        </>
      ) : null}
      <SetupSteps counts={counts} tanks={tanks} />
      {hasRecords ? null : <Shortcuts />}
    </ScrollBody>
  );
}
