import { StyleSheet } from "react-native";

import { READING_MODES } from "@/src/calibration/tankReading";
import FieldMessage from "@/src/components/fields/FieldMessage";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedControl from "@/src/components/SegmentedControl";
import Stack from "@/src/components/Stack";
import TextButton from "@/src/components/TextButton";
import { formatQuantity } from "@/src/lib/numbers";
import { formatVcf } from "@/src/lib/vcfMethods";

import CorrectionFields from "../../calculations/CorrectionFields";
import { useCalculatorForm } from "../../calculations/useCalculatorForm";
import ReadingFields from "../../tanks/ReadingFields";

const COPIED_FIELD_NAMES = ["temperatureC", "density15TPerM3"];

/** `row` and `previousRow` come from evaluateStage. `onChange` receives the reading's field text. */
export default function SurveyTankFields({ row, previousRow, autoFocus, onChange }) {
  const { tank, values, isEntered, errors, figures } = row;
  const form = useCalculatorForm(values, onChange);
  const { mode } = form.values;
  const [waterName, waterUnit] = mode === "volume" ? ["freeWaterM3", "m³"] : ["freeWaterCm", "cm"];
  const canCopy = COPIED_FIELD_NAMES.every((name) => previousRow?.values[name] && !values[name]);

  function copyPreviousValues() {
    for (const name of COPIED_FIELD_NAMES) form.setFieldValue(name, previousRow.values[name]);
  }

  return (
    <Stack style={styles.fields}>
      {tank.calibrationRowCount > 0 || mode !== "volume" ? (
        <SegmentedControl
          label="Measured by"
          options={READING_MODES}
          value={mode}
          onChange={(nextMode) => form.setFieldValue("mode", nextMode)}
        />
      ) : null}
      <ReadingFields
        form={form}
        tank={tank}
        errors={errors}
        volumeM3={figures?.observedVolumeM3}
        autoFocus={autoFocus}
        sharesTrimAndHeel
      >
        <NumberField
          {...form.getFieldProps(waterName, errors)}
          label={mode === "volume" ? "Free water" : "Free water dip"}
          unit={waterUnit}
          placeholder="None"
        />
      </ReadingFields>
      <FieldMessage errorMessage={isEntered ? (errors.trimM ?? errors.heelDeg) : null} />
      <CorrectionFields form={form} errors={errors} />
      {canCopy ? (
        <TextButton
          label={`Use temperature and density of ${previousRow.tank.name}`}
          onPress={copyPreviousValues}
        />
      ) : null}
      <FieldMessage hint={figures && describeCorrection(figures)} />
    </Stack>
  );
}

function describeCorrection({ oilVolumeM3, vcf, vcfMethod, standardVolumeM3 }) {
  if (oilVolumeM3 === 0) return "A tank without oil needs no temperature or density.";
  return `${formatQuantity(oilVolumeM3, "m³", 3)} of oil × VCF ${formatVcf(vcf, vcfMethod)} = ${formatQuantity(standardVolumeM3, "m³", 3)} at ${formatQuantity(15, "°C")}`;
}

const styles = StyleSheet.create({ fields: { padding: 14 } });
