import { memo } from "react";
import { useController } from "react-hook-form";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { toggleSign } from "@/src/lib/numbers";
import { RADIUS, SPACING } from "@/src/theme";

import AppText from "../AppText";
import Touchable from "../Touchable";
import TextField from "./TextField";

/**
 * A TextField with a decimal keypad and a `unit`. The form holds its text, which a number schema
 * parses. `isSigned` adds a ± key, because the iOS keypad has no minus.
 */
function NumberField({ unit, isSigned, ...fieldProps }) {
  const styles = useStyles();
  const trailing = (
    <>
      {unit ? (
        <AppText variant="secondary" style={isSigned ? null : styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {isSigned ? (
        <SignKey control={fieldProps.control} name={fieldProps.name} label={fieldProps.label} />
      ) : null}
    </>
  );
  return (
    <TextField
      variant="figureInput"
      inputMode="decimal"
      autoCorrect={false}
      accessibilityHint={unit}
      trailing={trailing}
      {...fieldProps}
    />
  );
}

export default memo(NumberField);

function SignKey({ control, name, label }) {
  const styles = useStyles();
  const { field } = useController({ control, name });
  return (
    <Touchable
      label={`Change sign of ${label}`}
      onPress={() => field.onChange(toggleSign(field.value))}
      style={styles.signKey}
    >
      <AppText variant="section" color="secondaryText">
        ±
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  unit: { paddingRight: SPACING.md },
  signKey: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.controlBackground,
    borderWidth: 6,
    borderColor: colors.cardBackground,
    borderRadius: RADIUS.card,
  },
}));
