import { showToast } from "@/src/components/toast";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useSheets } from "@/src/hooks/useSheets";
import { useSurveyMutations } from "@/src/hooks/useSurveys";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import { describeOutcome } from "./ComparisonViews";

/** Returns `confirmFinish()`. For an incomplete survey it opens the first step that needs input. */
export function useFinishSurvey({ survey, inputs, evaluation, setStep }) {
  const { finishSurvey } = useSurveyMutations();
  const { openConfirmation } = useSheets();
  const formatInstant = useInstantFormatter();
  const guardWrite = useWriteGuard();

  return guardWrite(function confirmFinish() {
    const { problems, comparison, closing } = evaluation;
    if (problems.length > 0) {
      setStep(problems[0].step);
      showToast(problems[0].message, { tone: "danger" });
      return;
    }
    openConfirmation({
      title: "Finish this survey?",
      message: `${describeOutcome(comparison)}. The closing readings set the tank balances as of ${formatInstant(closing.takenAt)}. Soundings and transfers after that time still count.`,
      confirmLabel: "Finish",
      confirmVariant: "primary",
      onConfirm: async () => {
        await finishSurvey(survey.id, inputs);
        showToast("Survey finished.");
      },
    });
  });
}
