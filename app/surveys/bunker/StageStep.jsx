import { memo, useCallback, useMemo, useState } from "react";

import Button from "@/src/components/Button";
import FieldMessage from "@/src/components/fields/FieldMessage";
import Stack from "@/src/components/Stack";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { formatCount } from "@/src/lib/text";
import { getGaugeText, getStepLabel } from "@/src/surveys/surveyInputs";
import { formatTonnes } from "@/src/surveys/surveyMass";

import { useCalculatorForm } from "../../calculations/useCalculatorForm";
import TimeField from "../../orb/fields/TimeField";
import TotalPanel from "../TotalPanel";
import TrimHeelFields from "../TrimHeelFields";
import { describeTypedReading } from "./describeTypedReading";
import EarlierStepBanner from "./EarlierStepBanner";
import StepScreen from "./StepScreen";
import SurveyTankCard from "./SurveyTankCard";
import SurveyTankFields from "./SurveyTankFields";
import { useStageTime } from "./useStageTime";

const MemoizedTimeField = memo(TimeField);
const NEXT_STEPS = {
  opening: { step: "closing", label: "Go to closing readings" },
  closing: { step: "delivery", label: "Go to result" },
};

/** The opening or the closing readings. One tank is expanded at a time. */
export default function StageStep({ editor }) {
  const { inputs, evaluation, step, setStep, updateStep } = editor;
  const { clock } = useAdapters();
  const stage = inputs[step];
  const { rows, timeError } = evaluation[step];
  const [expandedIndex, setExpandedIndex] = useState(rows.findIndex((row) => !row.figures));
  // Focus scrolls the next tank into view; on a small phone it starts outside the viewport.
  const [autoFocus, setAutoFocus] = useState(false);
  const time = useStageTime(stage, updateStep);
  const timeField = useMemo(() => ({ name: "takenAt", label: getStepLabel(step) }), [step]);
  const { control } = useCalculatorForm({ trimM: stage.trimM, heelDeg: stage.heelDeg }, updateStep);

  function updateReading({ tank, values: previousReading }, reading) {
    const isGaugeChanged = getGaugeText(reading) !== getGaugeText(previousReading);
    const enteredAt = isGaugeChanged ? clock.getNow().toISOString() : previousReading.enteredAt;
    updateStep({ readings: { ...stage.readings, [tank.id]: { ...reading, enteredAt } } });
    if (getGaugeText(reading) !== "") time.fillBlankTime();
  }

  const expandTank = useCallback((index, { shouldFocus = false } = {}) => {
    setExpandedIndex(index);
    setAutoFocus(shouldFocus);
  }, []);

  const nextIndex = rows.findIndex((row, index) => index > expandedIndex && !row.figures);
  const footer =
    nextIndex >= 0 ? (
      <Button label="Next tank" onPress={() => expandTank(nextIndex, { shouldFocus: true })} />
    ) : (
      <Button label={NEXT_STEPS[step].label} onPress={() => setStep(NEXT_STEPS[step].step)} />
    );
  return (
    <StepScreen editor={editor} panel={<StageTotal editor={editor} />} footer={footer}>
      <EarlierStepBanner editor={editor} />
      <Stack gap="xs">
        <MemoizedTimeField form={time.form} field={timeField} />
        <FieldMessage
          hint={
            time.isBlank
              ? "Filled in when you enter the first reading."
              : "Change the time if you sound the tanks again."
          }
          errorMessage={time.isBlank ? null : timeError}
        />
      </Stack>
      <TrimHeelFields
        control={control}
        tanks={rows.map((row) => row.tank)}
        enteredRows={rows.filter((row) => row.isEntered)}
      />
      {rows.map((row, index) => (
        <SurveyTankCard
          key={row.tank.id}
          index={index}
          name={row.tank.name}
          summary={describeRow(row)}
          massT={row.figures?.massT}
          volumeM3={row.figures?.observedVolumeM3}
          isEntered={row.isEntered}
          onExpand={expandTank}
        >
          {index === expandedIndex ? (
            <SurveyTankFields
              row={row}
              previousRow={rows[index - 1]}
              autoFocus={autoFocus}
              onChange={(reading) => updateReading(row, reading)}
            />
          ) : null}
        </SurveyTankCard>
      ))}
    </StepScreen>
  );
}

function describeRow({ values, isEntered, errors, figures }) {
  return isEntered && !figures ? Object.values(errors)[0] : describeTypedReading(values);
}

function StageTotal({ editor: { evaluation, step } }) {
  const { rows, subtotalT, completeCount } = evaluation[step];
  const { comparison, massBasis } = evaluation;
  return (
    <TotalPanel
      label={`Total in ${massBasis}`}
      value={formatTonnes(subtotalT)}
      caption={`${completeCount} of ${formatCount(rows.length, "tank")}`}
      detail={comparison && `Received ${formatTonnes(comparison.receivedMassT)}`}
    />
  );
}
