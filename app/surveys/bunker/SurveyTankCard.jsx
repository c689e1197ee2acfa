import { StyleSheet } from "react-native";

import { READING_MODES } from "@/src/calibration/tankReading";
import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import FieldMessage from "@/src/components/fields/FieldMessage";
import NumberField from "@/src/components/fields/NumberField";
import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import SegmentedControl from "@/src/components/SegmentedControl";
import Stack from "@/src/components/Stack";
import StatusChip from "@/src/components/StatusChip";
import TextButton from "@/src/components/TextButton";
import { useChangeEffect } from "@/src/hooks/useChangeEffect";
import { formatQuantity } from "@/src/lib/numbers";
import { formatVcf } from "@/src/lib/vcfMethods";
import { formatTonnes } from "@/src/surveys/surveyMass";

import CorrectionFields from "../../calculations/CorrectionFields";
import { useCalculatorForm } from "../../calculations/useCalculatorForm";
import ReadingFields from "../../tanks/ReadingFields";
import FigurePair from "../FigurePair";
import { describeTypedReading } from "./describeTypedReading";

const COPIED_FIELD_NAMES = ["temperatureC", "density15TPerM3"];

/** `row` and `previousRow` come from evaluateStage. `onChange` receives the reading's field text. */
export default function SurveyTankCard({ row, isExpanded, onToggle, ...fieldProps }) {
  return (
    <Card hasPadding={false}>
      <ListRow
        title={row.tank.name}
        subtitle={isExpanded ? null : describeTypedReading(row.values)}
        trailing={<TankStatus row={row} isExpanded={isExpanded} />}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded ? (
        <>
          <Divider />
          <TankFields row={row} {...fieldProps} />
        </>
      ) : null}
    </Card>
  );
}

function TankStatus({ row: { figures, isEntered }, isExpanded }) {
  if (figures) {
    const volumeText = formatQuantity(figures.observedVolumeM3, "m³", 3);
    return <FigurePair value={formatTonnes(figures.massT)} detail={volumeText} />;
  }
  if (isEntered && !isExpanded) return <StatusChip label="Check" tone="warning" />;
  return <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="captionText" />;
}

function TankFields({ row, previousRow, autoFocus, onChange }) {
  const { tank, values, isEntered, errors, figures } = row;
  const form = useCalculatorForm(values);
  useChangeEffect(form.values, onChange);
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
