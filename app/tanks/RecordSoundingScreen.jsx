import { useNavigation } from "@react-navigation/native";

import { buildGaugingSteps } from "@/src/calibration/gaugingSteps";
import {
  evaluateTankReading,
  getDefaultReadingMode,
  READING_MODES,
} from "@/src/calibration/tankReading";
import Button from "@/src/components/Button";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import ResultPanel from "@/src/components/ResultPanel";
import SegmentedControl from "@/src/components/SegmentedControl";
import { showToast } from "@/src/components/toast";
import WorkingCard from "@/src/components/WorkingCard";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useTank, useTankMutations } from "@/src/hooks/useTanks";
import { formatChange, formatNumber, formatQuantity } from "@/src/lib/numbers";

import { useCalculatorForm } from "../calculations/useCalculatorForm";
import ReadingFields, { BLANK_READING } from "./ReadingFields";
import TankGauge from "./TankGauge";

const TITLE = "Record sounding";

/** Route params: `{ tankId }`. */
export default function RecordSoundingScreen({ route }) {
  const tankQuery = useTank(route.params.tankId);
  return (
    <QueryScreen query={tankQuery} title={TITLE}>
      {(tank) => <SoundingForm tank={tank} />}
    </QueryScreen>
  );
}

function SoundingForm({ tank }) {
  const navigation = useNavigation();
  const { recordSounding } = useTankMutations();
  const form = useCalculatorForm({ ...BLANK_READING, mode: getDefaultReadingMode(tank) });
  const runUnguarded = useDiscardGuard(form.isDirty);
  const gauging = evaluateTankReading(tank, form.values);
  const { errors, volumeM3 } = gauging;
  const changeM3 = errors || tank.balanceM3 === null ? null : volumeM3 - tank.balanceM3;

  async function saveSounding() {
    await recordSounding(tank.id, form.values);
    showToast(`${tank.name} now holds ${formatQuantity(volumeM3, "m³", 3)}.`);
    navigation.goBack();
  }

  const panel = (
    <ResultPanel
      label="New balance"
      value={formatNumber(volumeM3, 3)}
      unit="m³"
      aside={<TankGauge fraction={(volumeM3 ?? 0) / tank.capacityM3} />}
      details={[
        {
          label: "Before",
          value: tank.balanceM3 === null ? "Not sounded" : formatQuantity(tank.balanceM3, "m³", 3),
        },
        { label: "Change", value: formatChange(changeM3, "m³", 3) },
      ]}
    />
  );
  return (
    <FormScreen
      title={TITLE}
      subtitle={tank.name}
      toolbar={panel}
      footer={
        <Button
          label="Save sounding"
          isDisabled={Boolean(errors)}
          onPress={() => runUnguarded(saveSounding)}
        />
      }
    >
      {tank.calibrationRowCount > 0 ? (
        <SegmentedControl
          label="Measured by"
          options={READING_MODES}
          value={form.values.mode}
          onChange={(mode) => form.setFieldValue("mode", mode)}
        />
      ) : null}
      <ReadingFields form={form} tank={tank} errors={errors ?? {}} volumeM3={volumeM3} isLast />
      {form.values.mode === "volume" ? null : (
        <WorkingCard steps={errors ? [] : buildGaugingSteps(tank, gauging)} />
      )}
    </FormScreen>
  );
}
