import { showToast } from "@/src/components/toast";
import { useCalculationMutations } from "@/src/hooks/useCalculations";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { calculationTitleSchema } from "@/src/lib/calculationSchema";

import { useAddVessel } from "../vessels/useAddVessel";

/**
 * The saving state and actions of a calculator, for the `saving` prop of CalculatorFrame.
 *
 * - `form` comes from useCalculatorForm and has a `title` field. Its text is saved as the inputs.
 * - `calculation` and `onSaved` come from CalculationLoader.
 * - `result` has `outputs` and `resultText`, and is null while an input is invalid.
 * - `areTanksLoaded` is for a calculator whose result depends on tanks. While it is true, a saved
 *   result that differs from the current one is reported as `isOutdated`.
 */
export function useCalculationSaving({
  kind,
  defaultTitle,
  form,
  result,
  areTanksLoaded = false,
  calculation,
  onSaved,
}) {
  const vessel = useActiveVessel();
  const { createCalculation, updateCalculation } = useCalculationMutations();
  const { openConfirmation } = useSheets();
  const addVessel = useAddVessel();
  const guardWrite = useWriteGuard();

  const { values, isDirty } = form;
  const title = values.title.trim() || defaultTitle;
  const titleError = calculationTitleSchema.safeParse(title).error?.issues[0].message;
  const record = {
    kind,
    title,
    inputs: values,
    outputs: result?.outputs,
    resultText: result?.resultText,
  };
  const isValid = Boolean(result) && !titleError;
  const isOutdated =
    areTanksLoaded &&
    Boolean(calculation) &&
    !isDirty &&
    JSON.stringify(calculation.outputs) !== JSON.stringify(result?.outputs);

  function offerVesselCreation() {
    openConfirmation({
      title: "Add a vessel first",
      message: "Calculations are saved under a vessel. Your figures stay here while you add one.",
      confirmLabel: "Add your vessel",
      confirmVariant: "primary",
      onConfirm: addVessel,
    });
  }

  function completeSave(savedCalculation, toastMessage) {
    onSaved(savedCalculation);
    form.resetForm(values, { keepValues: true });
    showToast(toastMessage);
  }

  async function saveAsNew(outputs = record.outputs) {
    completeSave(
      await createCalculation(vessel.id, { ...record, outputs }),
      `Saved to ${vessel.name}.`,
    );
  }

  async function updateSaved() {
    const toastMessage = calculation.recordedAt
      ? "Transfer and balances updated."
      : "Calculation updated.";
    completeSave(await updateCalculation(calculation.id, record), toastMessage);
  }

  async function recordTransfer() {
    const savedCalculation = calculation
      ? await updateCalculation(calculation.id, record, { recordsTransfer: true })
      : await createCalculation(vessel.id, record, { recordsTransfer: true });
    completeSave(savedCalculation, "Transfer recorded.");
  }

  return {
    calculation,
    defaultTitle,
    titleError,
    isValid,
    isOutdated,
    canSave: isValid && (!calculation || isDirty || isOutdated),
    saveAsNew: vessel ? guardWrite(saveAsNew) : offerVesselCreation,
    updateSaved: guardWrite(updateSaved),
    recordTransfer,
  };
}
