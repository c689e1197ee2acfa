import { showToast } from "@/src/components/toast";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useSheets } from "@/src/hooks/useSheets";
import { useListAmbiguousReadings, useSurveyMutations } from "@/src/hooks/useSurveys";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatCount } from "@/src/lib/text";

import { describeOutcome } from "./ComparisonViews";

/**
 * Returns `submitSurvey()`. For an incomplete survey it opens the first step that needs input.
 * Otherwise it asks about each reading whose time decides a balance, and then for confirmation.
 */
export function useFinishSurvey({ survey, inputs, evaluation, setStep }) {
  const { problems, comparison, closing } = evaluation;
  const { finishSurvey } = useSurveyMutations();
  const listAmbiguousReadings = useListAmbiguousReadings();
  const { openConfirmation, openOptions } = useSheets();
  const formatInstant = useInstantFormatter();
  const guardWrite = useWriteGuard();

  function askReadingTimes([reading, ...remainingReadings], lateTankIds) {
    if (!reading) {
      confirmFinish(lateTankIds);
      return;
    }
    const { tank, enteredAt, eventAt } = reading;
    openOptions({
      title: `When did you sound ${tank.name}?`,
      subtitle: `This tank has another record from ${formatInstant(eventAt)}.`,
      options: [
        {
          value: false,
          label: "Before that record",
          detail: `At the closing time, ${formatInstant(closing.takenAt)}`,
        },
        {
          value: true,
          label: "After that record",
          detail: `When you typed the reading, ${formatInstant(enteredAt)}`,
        },
      ],
      onSelect: (isLate) =>
        askReadingTimes(remainingReadings, isLate ? [...lateTankIds, tank.id] : lateTankIds),
    });
  }

  function confirmFinish(lateTankIds) {
    const lateText =
      lateTankIds.length > 0
        ? `, or later for the ${formatCount(lateTankIds.length, "tank")} sounded afterwards`
        : "";
    openConfirmation({
      title: "Finish this survey?",
      message: `${describeOutcome(comparison)}. The closing readings set the tank balances as of ${formatInstant(closing.takenAt)}${lateText}. Soundings and transfers after that time still count.`,
      confirmLabel: "Finish",
      confirmVariant: "primary",
      onConfirm: async () => {
        await finishSurvey(survey.id, inputs, { lateTankIds });
        showToast("Survey finished.");
      },
    });
  }

  return guardWrite(async function submitSurvey() {
    if (problems.length > 0) {
      setStep(problems[0].step);
      showToast(problems[0].message, { tone: "danger" });
      return;
    }
    askReadingTimes(await listAmbiguousReadings(closing), []);
  });
}
