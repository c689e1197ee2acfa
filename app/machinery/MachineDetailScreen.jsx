import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { useMachineEntries } from "@/src/hooks/useLogbook";
import { useMachine } from "@/src/hooks/useMachinery";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getMachineryCategory } from "@/src/lib/machineryCategories";

import DatedEntryList from "../logbook/DatedEntryList";
import MachineSummary from "./MachineSummary";
import { useHoursPrompt } from "./useHoursPrompt";
import { useMachineActions } from "./useMachineActions";

/** Route params: `{ machineryId }`. */
export default function MachineDetailScreen({ route }) {
  const machineQuery = useMachine(route.params.machineryId);
  const entriesQuery = useMachineEntries(route.params.machineryId);
  return (
    <QueryScreen query={machineQuery} title="Machinery">
      {(machine) => <MachineDetail machine={machine} entriesQuery={entriesQuery} />}
    </QueryScreen>
  );
}

function MachineDetail({ machine, entriesQuery }) {
  const navigation = useNavigation();
  const openMachineActions = useMachineActions();
  const openHoursPrompt = useHoursPrompt();
  const guardWrite = useWriteGuard();
  const footer = (
    <>
      <Button label="Update hours" variant="secondary" onPress={() => openHoursPrompt(machine)} />
      <Button
        label="Add log entry"
        onPress={guardWrite(() => navigation.navigate("LogEntryForm", { machineryId: machine.id }))}
      />
    </>
  );

  return (
    <StackScreen
      title={machine.name}
      subtitle={getMachineryCategory(machine.category).label}
      action={{
        icon: "ellipsis-horizontal",
        label: "Machine actions",
        onPress: () => openMachineActions(machine, navigation.goBack),
      }}
      footer={footer}
    >
      <DatedEntryList
        query={entriesQuery}
        hidesMachineName
        header={<MachineSummary machine={machine} />}
        emptyState={
          <Card>
            <AppText color="secondaryText">
              Nothing logged on this machine yet. Add a log entry to start its history.
            </AppText>
          </Card>
        }
      />
    </StackScreen>
  );
}
