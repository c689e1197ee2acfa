import { describeMissingSetup, describeReadingRange } from "@/src/calibration/tankReading";
import Banner from "@/src/components/Banner";
import DirectionalField, {
  HEEL_DIRECTIONS,
  TRIM_DIRECTIONS,
} from "@/src/components/fields/DirectionalField";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import { formatQuantity } from "@/src/lib/numbers";

export const BLANK_READING = { readingCm: "", trimM: "", heelDeg: "0", observedVolumeM3: "" };

/**
 * The inputs of evaluateTankReading that the form's `mode` and the table of `tank` need. `form`
 * comes from useCalculatorForm, and `volumeM3` is the current result, when there is one.
 */
export default function ReadingFields({ form, tank, errors, volumeM3, isLast }) {
  return (
    <>
      {form.values.mode === "volume" ? (
        <NumberField
          {...form.getFieldProps("observedVolumeM3", errors)}
          label="Observed volume"
          unit="m³"
          isLast={isLast}
        />
      ) : (
        <LevelFields form={form} tank={tank} errors={errors} isLast={isLast} />
      )}
      {tank && volumeM3 > tank.capacityM3 ? (
        <Banner
          tone="warning"
          message={`This is more than the tank's capacity of ${formatQuantity(tank.capacityM3, "m³")}. Check the reading.`}
        />
      ) : null}
    </>
  );
}

function LevelFields({ form, tank, errors, isLast }) {
  const {
    values: { mode },
    getFieldProps,
  } = form;
  const setupMessage = tank && describeMissingSetup(tank, mode);
  if (setupMessage) return <Banner tone="warning" message={setupMessage} />;

  const hasTrim = Boolean(tank?.trimTable);
  const hasHeel = Boolean(tank?.heelTable);
  return (
    <>
      <FieldRow>
        <NumberField
          {...getFieldProps("readingCm", errors)}
          label={mode === "ullage" ? "Ullage" : "Sounding"}
          unit="cm"
          hint={tank && `Table covers ${describeReadingRange(tank, mode)}.`}
          isLast={isLast && !hasTrim && !hasHeel}
        />
        {hasTrim ? (
          <DirectionalField
            {...getFieldProps("trimM", errors)}
            label="Trim"
            directions={TRIM_DIRECTIONS}
            isLast={isLast && !hasHeel}
          />
        ) : null}
      </FieldRow>
      {hasHeel ? (
        <DirectionalField
          {...getFieldProps("heelDeg", errors)}
          label="Heel"
          directions={HEEL_DIRECTIONS}
          isLast={isLast}
        />
      ) : null}
    </>
  );
}
