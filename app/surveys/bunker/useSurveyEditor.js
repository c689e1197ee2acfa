import { useState } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useSurveyAutosave } from "@/src/hooks/useSurveys";
import { evaluateSurvey } from "@/src/surveys/evaluateSurvey";

/**
 * Holds, evaluates and autosaves an open survey, and starts at its first incomplete step.
 * `updateStep(changes)` merges `changes` into the inputs of the current step.
 */
export function useSurveyEditor(survey) {
  const { clock } = useAdapters();
  const [inputs, setInputs] = useState(survey.inputs);
  const evaluation = evaluateSurvey({ inputs, tanks: survey.tanks, now: clock.getNow() });
  const [step, setStep] = useState(evaluation.problems[0]?.step ?? "delivery");
  const autosave = useSurveyAutosave(survey.id, inputs);

  function updateStep(changes) {
    setInputs((previous) => ({ ...previous, [step]: { ...previous[step], ...changes } }));
  }

  return { survey, inputs, evaluation, autosave, step, setStep, updateStep };
}
