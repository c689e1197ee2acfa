import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import FieldFrame from "@/src/components/fields/FieldFrame";
import InputBox from "@/src/components/fields/InputBox";
import Inline from "@/src/components/Inline";
import SegmentedControl from "@/src/components/SegmentedControl";
import Stack from "@/src/components/Stack";
import { SPACING, TOUCH_TARGET_SIZE } from "@/src/theme";

/** Latitude and longitude, each in degrees and decimal minutes. */
export default function PositionField({ form: { control }, field: { name, label } }) {
  return (
    <>
      <CoordinateField
        control={control}
        name={`${name}.latitude`}
        label={`${label} latitude`}
        hemispheres={["N", "S"]}
      />
      <CoordinateField
        control={control}
        name={`${name}.longitude`}
        label={`${label} longitude`}
        hemispheres={["E", "W"]}
      />
    </>
  );
}

function CoordinateField({ control, name, label, hemispheres }) {
  const degrees = useController({ control, name: `${name}.degrees` });
  const minutes = useController({ control, name: `${name}.minutes` });
  const hemisphere = useController({ control, name: `${name}.hemisphere` });
  const error = degrees.fieldState.error ?? minutes.fieldState.error ?? hemisphere.fieldState.error;
  return (
    <FieldFrame label={label} errorMessage={error?.message}>
      <Inline gap="sm">
        <AngleInput
          {...degrees}
          label={`${label} degrees`}
          symbol="°"
          placeholder="deg"
          inputMode="numeric"
        />
        <AngleInput
          {...minutes}
          label={`${label} minutes`}
          symbol="′"
          placeholder="min"
          inputMode="decimal"
        />
        <Stack style={styles.hemisphere}>
          <SegmentedControl
            label={`${label} hemisphere`}
            options={hemispheres.map((value) => ({ value, label: value }))}
            value={hemisphere.field.value}
            onChange={hemisphere.field.onChange}
          />
        </Stack>
      </Inline>
    </FieldFrame>
  );
}

function AngleInput({
  field: { ref, value, onChange, onBlur },
  fieldState,
  label,
  symbol,
  placeholder,
  inputMode,
}) {
  return (
    <Stack isFlexible>
      <InputBox
        ref={ref}
        label={label}
        variant="figureInput"
        inputMode={inputMode}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        trailing={
          <AppText color="secondaryText" style={styles.symbol}>
            {symbol}
          </AppText>
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  hemisphere: { width: 2 * TOUCH_TARGET_SIZE },
  symbol: { paddingRight: SPACING.sm },
});
