import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/src/components/toast";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useMachineryMutations } from "@/src/hooks/useMachinery";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getMachineryCategory } from "@/src/lib/machineryCategories";
import { runningHoursSchema } from "@/src/lib/machinerySchema";
import { formatQuantity } from "@/src/lib/numbers";

/** Returns `openHoursPrompt(machine)`. */
export function useHoursPrompt() {
  const { openTextPrompt } = useSheets();
  const { setRunningHours } = useMachineryMutations();
  const guardWrite = useWriteGuard();

  function openHoursPrompt({ id, name, runningHours }) {
    openTextPrompt({
      title: "Update running hours",
      subtitle: name,
      label: "Counter reading",
      hint:
        runningHours === null ? undefined : `Last reading: ${formatQuantity(runningHours, "h")}.`,
      variant: "figureInput",
      inputMode: "decimal",
      schema: runningHoursSchema,
      submitLabel: "Save hours",
      onSubmit: async (hours) => {
        await setRunningHours(id, hours);
        // A lower reading is valid after a counter is renewed, but is more often a typing error.
        if (runningHours !== null && hours < runningHours) {
          showToast(
            `Saved, but lower than the last reading of ${formatQuantity(runningHours, "h")}.`,
            { tone: "warning" },
          );
        } else {
          showToast("Running hours saved.");
        }
      },
    });
  }

  return guardWrite(openHoursPrompt);
}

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
          message: `${machine.name} and its particulars will be deleted. Its entries stay in the logbook, without its name.`,
          onDelete: async () => {
            await deleteMachine(machine.id);
            onDeleted?.();
          },
        }),
      ],
    });
  };
}
