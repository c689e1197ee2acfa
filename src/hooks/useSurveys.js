import { useServices } from "@/src/contexts/WorkspaceContext";

import { useAutosave } from "./useAutosave";
import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

// The autosave hooks call their service directly, so a keystroke invalidates no query.

export function useSoundingRound(vesselId) {
  return useServiceQuery("soundingRounds", "getRound", [vesselId]);
}

export function useRoundAutosave(vesselId, draft) {
  const { soundingRounds } = useServices();
  return useAutosave(draft, () => soundingRounds.saveDraft(vesselId, draft));
}

export function useRoundMutations() {
  return {
    saveRound: useServiceMutation("soundingRounds", "saveRound"),
    setTankOrder: useServiceMutation("soundingRounds", "setTankOrder"),
  };
}

export function useBunkerSurveys(vesselId) {
  return usePagedServiceQuery("bunkerSurveys", "listSurveys", [vesselId]);
}

export function useBunkerSurvey(surveyId) {
  return useServiceQuery("bunkerSurveys", "getSurvey", [surveyId]);
}

export function useSurveyAutosave(surveyId, inputs) {
  const { bunkerSurveys } = useServices();
  return useAutosave(inputs, () => bunkerSurveys.saveDraft(surveyId, inputs));
}

export function useListAmbiguousReadings() {
  return useServices().bunkerSurveys.listAmbiguousReadings;
}

export function useSurveyMutations() {
  return {
    createSurvey: useServiceMutation("bunkerSurveys", "createSurvey"),
    finishSurvey: useServiceMutation("bunkerSurveys", "finishSurvey"),
    reopenSurvey: useServiceMutation("bunkerSurveys", "reopenSurvey"),
    deleteSurvey: useServiceMutation("bunkerSurveys", "deleteSurvey"),
  };
}
