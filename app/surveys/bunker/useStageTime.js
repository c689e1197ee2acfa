import { useForm, useWatch } from "react-hook-form";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useChangeEffect } from "@/src/hooks/useChangeEffect";
import { getWallTime } from "@/src/lib/timeZones";

/**
 * The form of a stage's `takenAt`. `fillBlankTime()` completes it from now until it has a day, so
 * correcting a reading hours later does not move the time of the measurement.
 */
export function useStageTime(stage, updateStage) {
  const { clock } = useAdapters();
  const form = useForm({ defaultValues: { takenAt: stage.takenAt } });
  const takenAt = useWatch({ control: form.control, name: "takenAt" });
  const isBlank = !takenAt.day && !takenAt.time;
  // The stage keeps its first time zone, because the ship can sail before the survey is finished.
  useChangeEffect(takenAt, () =>
    updateStage({ takenAt: { ...takenAt }, timeZone: stage.timeZone ?? clock.getTimeZone() }),
  );

  function fillBlankTime() {
    if (takenAt.day) return;
    const { day, time } = getWallTime(clock.getNow(), stage.timeZone ?? clock.getTimeZone());
    form.setValue("takenAt.day", day);
    if (isBlank) form.setValue("takenAt.time", time);
  }

  return { form, isBlank, fillBlankTime };
}
