import { Children, createContext, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useFontScale } from "@/src/contexts/ThemeContext";
import { SPACING } from "@/src/theme";

import FieldMessage from "./FieldMessage";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;
const MIN_SIDE_BY_SIDE_WIDTH = 312;

/** Holds `setMessage({ hint, errorMessage } | null)` for a field that stands beside another. */
export const FieldRowContext = createContext(null);

/**
 * One or two fields side by side. A message can use the whole width, and an error stands under its
 * own field. A narrow row or large system text stacks the fields.
 */
export default function FieldRow({ children }) {
  const fontScale = useFontScale();
  const { width: windowWidth } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(windowWidth - 2 * SPACING.lg);
  const [leftMessage, setLeftMessage] = useState(null);
  const [rightMessage, setRightMessage] = useState(null);

  const [leftField, ...rightFields] = Children.toArray(children);
  const isStacked = rowWidth < MIN_SIDE_BY_SIDE_WIDTH || fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View
      style={styles.container}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      <View style={isStacked ? styles.column : styles.row}>
        <FieldRowContext value={isStacked ? null : setLeftMessage}>{leftField}</FieldRowContext>
        <FieldRowContext value={isStacked ? null : setRightMessage}>{rightFields}</FieldRowContext>
      </View>
      <RowMessages
        left={leftMessage}
        right={rightMessage}
        fieldWidth={(rowWidth - SPACING.md) / 2}
      />
    </View>
  );
}

function RowMessages({ left, right, fieldWidth }) {
  if (left?.errorMessage && right?.errorMessage) {
    return (
      <View style={styles.errorPair}>
        <View style={{ width: fieldWidth }}>
          <FieldMessage {...left} />
        </View>
        <View style={{ width: fieldWidth }}>
          <FieldMessage {...right} />
        </View>
      </View>
    );
  }
  return (
    <>
      <FieldMessage {...left} />
      {right?.errorMessage ? (
        <View style={[styles.rightError, { minWidth: fieldWidth }]}>
          <FieldMessage {...right} />
        </View>
      ) : (
        <FieldMessage {...right} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  errorPair: { flexDirection: "row", justifyContent: "space-between" },
  rightError: { alignSelf: "flex-end" },
  column: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
});
