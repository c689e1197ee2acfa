import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import Button from "@/src/components/Button";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useSheets } from "@/src/hooks/useSheets";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { OPERATIONS } from "@/src/orb/operations";
import { UnconfirmedWarningsError } from "@/src/orb/saveErrors";

import EntryPreview from "./EntryPreview";
import StepBar, { describeStep } from "./StepBar";
import WarningList from "./WarningList";

/** The last step of the form. `onSave(options)` takes the save options of the entry service. */
export default function EntryReview({ entry, warnings, onEdit, onSave, onConvertToMissed }) {
  const { openConfirmation } = useSheets();
  const guardWrite = useWriteGuard();
  useBackButton(onEdit);

  async function saveDraft() {
    try {
      await onSave({ isConfirmed: false });
    } catch (error) {
      if (!(error instanceof UnconfirmedWarningsError)) throw error;
      openConfirmation({
        title: "Save despite the warning?",
        message: "An inspector may ask about this. Save it only if it is what really happened.",
        children: <WarningList warnings={error.warnings} />,
        confirmLabel: "Save anyway",
        cancelLabel: "Go back",
        confirmVariant: "primary",
        onConfirm: () => onSave({ isConfirmed: true }),
      });
    }
  }

  function getWarningAction({ checkId }) {
    const isConvertible = checkId === "entryOutOfOrder" && !entry.input.isMissed;
    return isConvertible ? { label: "Make it a missed entry", onPress: onConvertToMissed } : null;
  }

  return (
    <StackScreen
      title={OPERATIONS[entry.operation].title}
      subtitle={describeStep("Review")}
      toolbar={<StepBar step="Review" />}
      onBack={onEdit}
      footer={
        <>
          <Button label="Edit" variant="secondary" onPress={onEdit} />
          <Button label="Save as draft" onPress={guardWrite(saveDraft)} />
        </>
      }
    >
      <ScrollBody>
        <EntryPreview entry={entry}>
          <WarningList warnings={warnings} getAction={getWarningAction} />
        </EntryPreview>
      </ScrollBody>
    </StackScreen>
  );
}

/** Android's back button returns to the details step instead of closing the screen. */
function useBackButton(onBack) {
  const { system } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      const subscription = system.subscribeToBackButton(() => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [system, onBack]),
  );
}
