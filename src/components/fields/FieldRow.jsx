import { createContext, useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useFontScale } from "@/src/contexts/ThemeContext";
import { SPACING } from "@/src/theme";

import Stack from "../Stack";
import FieldMessage from "./FieldMessage";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;
const MIN_SIDE_BY_SIDE_WIDTH = 312;

export const FieldRowContext = createContext(null);

/**
 * Two fields side by side, with their messages at full width. A narrow row or large system text
 * stacks them, each with its own message.
 */
export default function FieldRow({ children }) {
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const [isNarrow, setIsNarrow] = useState(windowWidth - 2 * SPACING.lg < MIN_SIDE_BY_SIDE_WIDTH);
  const [messagesByLabel, setMessagesByLabel] = useState({});
  const setRowMessage = useCallback(
    (label, message) => setMessagesByLabel((messages) => ({ ...messages, [label]: message })),
    [],
  );

  const isStacked = isNarrow || fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <Stack
      gap="xs"
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_SIDE_BY_SIDE_WIDTH)}
    >
      <Stack style={isStacked ? null : styles.row}>
        <FieldRowContext value={isStacked ? null : setRowMessage}>{children}</FieldRowContext>
      </Stack>
      {Object.entries(messagesByLabel).map(([label, message]) => (
        <FieldMessage key={label} {...message} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end" },
});
