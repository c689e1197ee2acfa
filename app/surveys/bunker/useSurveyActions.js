import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useSurveyMutations } from "@/src/hooks/useSurveys";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

const ORB_REMARK = "An ORB entry drafted from it does not change.";

/** Returns `openSurveyActions(survey, { onDeleted }?)`, which opens the survey's action sheet. */
export function useSurveyActions() {
  const { openActions, openConfirmation } = useSheets();
  const { reopenSurvey, deleteSurvey } = useSurveyMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();

  function confirmReopening(survey) {
    openConfirmation({
      title: "Reopen this survey?",
      message: `Its figures are worked out again from the tanks' current tables, and it sets no balance until you finish it again. ${ORB_REMARK}`,
      confirmLabel: "Reopen",
      confirmVariant: "primary",
      onConfirm: () => reopenSurvey(survey.id),
    });
  }

  return function openSurveyActions(survey, { onDeleted } = {}) {
    openActions({
      title: "Bunker survey",
      actions: [
        survey.finishedAt && {
          label: "Reopen to correct",
          icon: "create-outline",
          onPress: guardWrite(() => confirmReopening(survey)),
        },
        buildDeleteAction({
          noun: "survey",
          message: survey.finishedAt
            ? `Its closing readings leave the tanks' history, and the balances follow what remains. ${ORB_REMARK}`
            : "Its readings are deleted. No tank balance changes.",
          onDelete: async () => {
            await deleteSurvey(survey.id);
            onDeleted?.();
          },
        }),
      ],
    });
  };
}
