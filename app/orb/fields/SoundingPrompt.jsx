import { evaluateTankReading, READING_MODES } from "@/src/calibration/tankReading";
import Button from "@/src/components/Button";
import QueryContent from "@/src/components/QueryContent";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useTank } from "@/src/hooks/useTanks";
import { formatVolume } from "@/src/orb/wording";

import { useCalculatorForm } from "../../calculations/useCalculatorForm";
import ReadingFields, { BLANK_READING } from "../../tanks/ReadingFields";

const LEVEL_MODES = READING_MODES.filter((mode) => mode.value !== "volume");

/** The content of a sheet that turns a sounding or an ullage into `onSubmit(volumeM3)`. */
export default function SoundingPrompt({ tankId, ...formProps }) {
  return (
    <QueryContent query={useTank(tankId)}>
      {(tank) => <ReadingForm {...formProps} tank={tank} />}
    </QueryContent>
  );
}

function ReadingForm({ tank, onSubmit, onClose }) {
  const form = useCalculatorForm({ ...BLANK_READING, mode: tank.mode });
  const { errors, volumeM3 } = evaluateTankReading(tank, form.values);

  function submitVolume() {
    onSubmit(volumeM3);
    onClose();
  }

  return (
    <>
      <SegmentedControl
        label="Measured by"
        options={LEVEL_MODES}
        value={form.values.mode}
        onChange={(mode) => form.setFieldValue("mode", mode)}
      />
      <ReadingFields form={form} tank={tank} errors={errors ?? {}} volumeM3={volumeM3} isLast />
      <Button
        label={errors ? "Use this reading" : `Use ${formatVolume(volumeM3)}`}
        isDisabled={Boolean(errors)}
        onPress={submitVolume}
      />
    </>
  );
}
