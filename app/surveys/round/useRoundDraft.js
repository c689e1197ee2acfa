import { useCallback, useState } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useRoundAutosave } from "@/src/hooks/useSurveys";
import { BLANK_ROUND } from "@/src/surveys/soundingRound";

import { useCalculatorForm } from "../../calculations/useCalculatorForm";

/** Holds and autosaves a round's field text. `control` binds the trim and heel fields. */
export function useRoundDraft(vesselId, initialDraft) {
  const { clock } = useAdapters();
  const form = useCalculatorForm(getTrimAndHeel(initialDraft));
  const [readings, setReadings] = useState(initialDraft.readings);
  const draft = { ...form.values, readings };
  const autosave = useRoundAutosave(vesselId, draft);

  const setReading = useCallback(
    (tankId, { mode, text }) => {
      const reading = { mode, text, enteredAt: clock.getNow().toISOString() };
      setReadings((previousReadings) => ({ ...previousReadings, [tankId]: reading }));
    },
    [clock],
  );

  function clearDraft() {
    form.resetForm(getTrimAndHeel(BLANK_ROUND));
    setReadings(BLANK_ROUND.readings);
  }

  return { draft, control: form.control, autosave, setReading, clearDraft };
}

function getTrimAndHeel({ trimM, heelDeg }) {
  return { trimM, heelDeg };
}
