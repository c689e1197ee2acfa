import { useState } from "react";

import { showToast } from "@/src/components/toast";
import { useCalculationMutations } from "@/src/hooks/useCalculations";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import { useAddVessel } from "../vessels/useAddVessel";

/**
 * Saves `record` (see calculationSchema). After a save the screen keeps editing that calculation,
 * so `savedCalculation` starts as `initialCalculation` and follows each save.
 */
export function useCalculationSaving({ initialCalculation, record, onSaved }) {
  const vessel = useActiveVessel();
  const { createCalculation, updateCalculation } = useCalculationMutations();
  const { openConfirmation } = useSheets();
  const addVessel = useAddVessel();
  const guardWrite = useWriteGuard();
  const [savedCalculation, setSavedCalculation] = useState(initialCalculation);

  function offerVesselCreation() {
    openConfirmation({
      title: "Add a vessel first",
      message: "Calculations are saved under a vessel. Your figures stay here while you add one.",
      confirmLabel: "Add your vessel",
      confirmVariant: "primary",
      onConfirm: addVessel,
    });
  }

  async function saveAsNew() {
    setSavedCalculation(await createCalculation(vessel.id, record));
    onSaved();
    showToast(`Saved to ${vessel.name}.`);
  }

  async function updateSaved() {
    await updateCalculation(savedCalculation.id, record);
    setSavedCalculation({ ...savedCalculation, ...record });
    onSaved();
    showToast("Calculation updated.");
  }

  return {
    savedCalculation,
    saveAsNew: vessel ? guardWrite(saveAsNew) : offerVesselCreation,
    updateSaved: guardWrite(updateSaved),
  };
}
