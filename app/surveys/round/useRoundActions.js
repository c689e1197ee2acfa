import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/src/components/toast";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useSheets } from "@/src/hooks/useSheets";
import { useRoundMutations } from "@/src/hooks/useSurveys";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatCount } from "@/src/lib/text";
import { describeRoundError, evaluateRound, findStaleInstant } from "@/src/surveys/soundingRound";

/** `round` comes from useRoundDraft, and `focusRow(index)` focuses a tank's field. */
export function useRoundActions({ vesselId, tanks, round, focusRow }) {
  const { draft, autosave, clearDraft } = round;
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { saveRound } = useRoundMutations();
  const { openActions, openConfirmation } = useSheets();
  const formatInstant = useInstantFormatter();
  const guardWrite = useWriteGuard();

  function saveAndClose(rows) {
    return autosave.runUnguarded(async () => {
      await saveRound(vesselId, draft);
      const tankCount = rows.filter((row) => row.input).length;
      showToast(`Round saved: ${formatCount(tankCount, "tank")} sounded.`);
      navigation.goBack();
    });
  }

  async function submitRound() {
    // The screen can stay open overnight without a render, so the age is evaluated here.
    const rows = evaluateRound({ tanks, draft, now: clock.getNow() });
    const errorMessage = describeRoundError(rows);
    const staleInstant = findStaleInstant(rows);
    if (errorMessage) {
      showToast(errorMessage, { tone: "danger" });
      focusRow(rows.findIndex((row) => row.errors));
    } else if (staleInstant) {
      openConfirmation({
        title: "Save the earlier readings?",
        message: `This round was started ${formatInstant(staleInstant)}. Each reading is recorded at the time you entered it, and all of them use the trim and heel shown.`,
        confirmLabel: "Save readings",
        confirmVariant: "primary",
        onConfirm: () => saveAndClose(rows),
      });
    } else {
      await saveAndClose(rows);
    }
  }

  function confirmRestart() {
    openConfirmation({
      title: "Start a new round?",
      message: "The readings on this screen are cleared. No tank balance changes.",
      confirmLabel: "Clear readings",
      onConfirm: clearDraft,
    });
  }

  function openRoundActions() {
    openActions({
      title: "Sounding round",
      actions: [
        {
          label: "Change tank order",
          icon: "swap-vertical-outline",
          onPress: guardWrite(() => navigation.navigate("TankOrder")),
        },
        { label: "Start a new round", icon: "refresh-outline", onPress: confirmRestart },
      ],
    });
  }

  return { submitRound: guardWrite(submitRound), confirmRestart, openRoundActions };
}
