import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/src/theme";

/** Returns the bordered box that every input shares. */
export function useBoxStyle({ isFocused, hasError }) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

// An outline thickens the border without moving the content.
const useStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET_SIZE + 2,
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.danger,
    outlineColor: colors.danger,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
}));
