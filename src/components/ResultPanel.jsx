import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { createStyleHook, useFontScale } from "@/src/contexts/ThemeContext";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";
import { RADIUS, SPACING } from "@/src/theme";

import AppText from "./AppText";
import Divider from "./Divider";
import Inline from "./Inline";
import Stack from "./Stack";

const LONG_VALUE_LENGTH = 9;

/**
 * The navy card with a screen's main figure. `value` is formatted text, and `details` are
 * secondary `{ label, value }` figures. While the keyboard is open only the main figure shows,
 * which leaves room for the fields on a small phone.
 */
export default function ResultPanel({ label, value, unit, caption, details = [], aside }) {
  const styles = useStyles();
  const isCompact = useKeyboardState((state) => state.isVisible);
  const fontScale = useFontScale();
  const isLongValue = value.length * fontScale > LONG_VALUE_LENGTH;
  const valueVariant = isCompact || isLongValue ? "figureLarge" : "result";
  return (
    <ResultSurface>
      <Inline>
        <Stack accessible aria-live="polite" gap="none" isFlexible>
          <AppText variant="caption" color="resultCaption">
            {label}
          </AppText>
          <AppText variant={valueVariant} color="resultText">
            {value}
            {unit ? (
              <AppText
                variant="rowTitle"
                color="resultText"
                style={styles.unit}
              >{`${NO_BREAK_SPACE}${unit}`}</AppText>
            ) : null}
          </AppText>
          {caption ? (
            <AppText variant="secondary" color="resultCaption">
              {caption}
            </AppText>
          ) : null}
        </Stack>
        {isCompact ? null : aside}
      </Inline>
      {details.length > 0 && !isCompact ? <ResultDetails details={details} /> : null}
    </ResultSurface>
  );
}

export function ResultSurface({ children }) {
  const styles = useStyles();
  return <View style={styles.surface}>{children}</View>;
}

function ResultDetails({ details }) {
  return (
    <>
      <Divider color="resultDivider" />
      <Inline justify="space-between" align="flex-start" gap="sm" wraps>
        {details.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="secondary" color="resultCaption">
              {label}
            </AppText>
            <AppText variant="figure" color="resultText">
              {value}
            </AppText>
          </View>
        ))}
      </Inline>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  unit: { letterSpacing: 0 },
  surface: {
    gap: 10,
    padding: SPACING.lg,
    backgroundColor: colors.resultBackground,
    borderRadius: RADIUS.card,
  },
}));
