import { useNavigation } from "@react-navigation/native";

import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useMachineryMutations } from "@/src/hooks/useMachinery";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getMachineryCategory } from "@/src/lib/machineryCategories";

import { useHoursPrompt } from "./useHoursPrompt";

/** Returns `openMachineActions(machine, onDeleted?)`. */
export function useMachineActions() {
  const navigation = useNavigation();
  const { openActions } = useSheets();
  const { deleteMachine } = useMachineryMutations();
  const buildDeleteAction = useDeleteAction();
  const openHoursPrompt = useHoursPrompt();
  const guardWrite = useWriteGuard();

  return function openMachineActions(machine, onDeleted) {
    openActions({
      title: machine.name,
      subtitle: getMachineryCategory(machine.category).label,
      actions: [
        {
          label: "Update running hours",
          icon: "time-outline",
          onPress: () => openHoursPrompt(machine),
        },
        {
          label: "Edit machine",
          icon: "create-outline",
          onPress: guardWrite(() =>
            navigation.navigate("MachineForm", { machineryId: machine.id }),
          ),
        },
        buildDeleteAction({
          noun: "machine",
          message: `${machine.name} and its particulars will be deleted. Its log entries and tasks stay, with its name in their text.`,
          onDelete: async () => {
            await deleteMachine(machine.id);
            onDeleted?.();
          },
        }),
      ],
    });
  };
}
