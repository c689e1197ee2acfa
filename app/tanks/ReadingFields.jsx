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
 * `sharesTrimAndHeel` omits those two fields, and `children` is a field beside the reading.
 */
export default function ReadingFields({ volumeM3, ...fieldProps }) {
  const { form, tank, errors, isLast, autoFocus, children } = fieldProps;
  return (
    <>
      {form.values.mode === "volume" ? (
        <FieldRow>
          <NumberField
            {...form.getFieldProps("observedVolumeM3", errors)}
            label="Observed volume"
            unit="m³"
            autoFocus={autoFocus}
            isLast={isLast}
          />
          {children}
        </FieldRow>
      ) : (
        <LevelFields {...fieldProps} />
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

function LevelFields({ form, tank, errors, isLast, autoFocus, sharesTrimAndHeel, children }) {
  const {
    values: { mode },
    getFieldProps,
  } = form;
  const setupMessage = tank && describeMissingSetup(tank, mode);
  if (setupMessage) return <Banner tone="warning" message={setupMessage} />;

  const hasTrim = !sharesTrimAndHeel && Boolean(tank?.trimTable);
  const hasHeel = !sharesTrimAndHeel && Boolean(tank?.heelTable);
  return (
    <>
      <FieldRow>
        <NumberField
          {...getFieldProps("readingCm", errors)}
          label={mode === "ullage" ? "Ullage" : "Sounding"}
          unit="cm"
          autoFocus={autoFocus}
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
        {children}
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
