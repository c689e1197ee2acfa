import { memo } from "react";
import { Text } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";
import { TEXT_STYLES } from "@/src/theme";

const DEFAULT_COLORS = {
  secondary: "secondaryText",
  label: "secondaryText",
  caption: "captionText",
};

/** `variant` is a key of TEXT_STYLES and `color` is a theme color name. */
function AppText({ variant = "body", color, style, ...textProps }) {
  const colors = useColors();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? "primaryText";
  return (
    <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[colorName] }, style]} />
  );
}

export default memo(AppText);
