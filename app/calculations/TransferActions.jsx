import { describeIoppRefusal, listTransferWarnings } from "@/src/calculators/fuelQuantity/transfer";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import SaveButtons from "./SaveButtons";
import TransferBalances from "./TransferBalances";

// Both components take `transfer` from evaluateTransfer and `saving` from useCalculationSaving.

export function TransferFooter({ transfer, saving }) {
  const { isRecordable, confirmRecording, confirmUpdate } = useTransferConfirmation({
    transfer,
    saving,
  });
  if (saving.calculation?.recordedAt) {
    return (
      <SaveButtons
        {...saving}
        canSave={saving.canSave && isRecordable}
        updateSaved={confirmUpdate}
      />
    );
  }
  if (saving.calculation) return <SaveButtons {...saving} />;
  return (
    <>
      <Button
        label="Save to vessel"
        variant="secondary"
        isDisabled={!saving.canSave}
        onPress={saving.saveAsNew}
      />
      <Button label="Record transfer" isDisabled={!isRecordable} onPress={confirmRecording} />
    </>
  );
}

/** Says whether a saved transfer has changed the balances, and offers to record one that has not. */
export function TransferStatus({ transfer, saving }) {
  const formatInstant = useInstantFormatter();
  const { isRecordable, confirmRecording } = useTransferConfirmation({ transfer, saving });
  const { calculation } = saving;
  if (!calculation) return null;
  if (calculation.recordedAt) {
    return (
      <Banner
        tone="success"
        title={`Recorded ${formatInstant(calculation.recordedAt)}.`}
        message="The balances shown are those of that time."
      />
    );
  }
  return (
    <Banner
      title="Not recorded."
      message="This saved calculation has changed no balance."
      action={isRecordable ? { label: "Record transfer", onPress: confirmRecording } : undefined}
    />
  );
}

function useTransferConfirmation({ transfer, saving }) {
  const { openConfirmation } = useSheets();
  const guardWrite = useWriteGuard();

  function confirmBalanceChange({ message, ...confirmationProps }) {
    const warnings = listTransferWarnings(transfer);
    openConfirmation({
      ...confirmationProps,
      message: [message, ...warnings].join(" "),
      confirmVariant: warnings.length > 0 ? "danger" : "primary",
      children: <TransferBalances transfer={transfer} />,
    });
  }

  function confirmRecording() {
    confirmBalanceChange({
      title: "Record this transfer?",
      message:
        "Both balances change now. Do not record it if you have already entered soundings taken after pumping.",
      confirmLabel: "Record",
      onConfirm: saving.recordTransfer,
    });
  }

  function confirmUpdate() {
    confirmBalanceChange({
      title: "Change this recorded transfer?",
      message: "It keeps its time, and the tanks' balances are worked out again.",
      confirmLabel: "Change transfer",
      onConfirm: saving.updateSaved,
    });
  }

  return {
    isRecordable: saving.isValid && !describeIoppRefusal(transfer),
    confirmRecording: guardWrite(confirmRecording),
    confirmUpdate: guardWrite(confirmUpdate),
  };
}
