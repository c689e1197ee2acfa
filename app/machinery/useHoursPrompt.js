import { showToast } from "@/src/components/toast";
import { useMachineryMutations } from "@/src/hooks/useMachinery";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { runningHoursSchema } from "@/src/lib/machinerySchema";
import { formatQuantity } from "@/src/lib/numbers";

/** Returns `openHoursPrompt(machine)`. */
export function useHoursPrompt() {
  const { openConfirmation, openTextPrompt } = useSheets();
  const { setRunningHours } = useMachineryMutations();
  const guardWrite = useWriteGuard();

  async function saveHours(machine, hours) {
    await setRunningHours(machine.id, hours);
    showToast("Running hours saved.");
  }

  /** A lower reading is valid after a counter is renewed, but is more often a typing error. */
  function confirmLowerHours(machine, hours) {
    openConfirmation({
      title: "Save a lower reading?",
      message: `${formatQuantity(hours, "h")} is below the last reading of ${formatQuantity(machine.runningHours, "h")}. Save it only if the counter was renewed or that reading was wrong.`,
      confirmLabel: "Save anyway",
      confirmVariant: "primary",
      onConfirm: () => saveHours(machine, hours),
    });
  }

  function openHoursPrompt(machine) {
    const { name, runningHours } = machine;
    const hasReading = runningHours !== null;
    openTextPrompt({
      title: "Update running hours",
      subtitle: name,
      label: "Counter reading",
      hint: hasReading ? `Last reading: ${formatQuantity(runningHours, "h")}.` : undefined,
      variant: "figureInput",
      inputMode: "decimal",
      schema: runningHoursSchema,
      submitLabel: "Save hours",
      onSubmit: async (hours) => {
        if (hasReading && hours < runningHours) confirmLowerHours(machine, hours);
        else await saveHours(machine, hours);
      },
    });
  }

  return guardWrite(openHoursPrompt);
}
