import { ActivityIndicator } from "react-native";

import { createStyleHook, useColors } from "@/src/contexts/ThemeContext";
import { RADIUS, SPACING } from "@/src/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import { memoizeControl } from "./memoizeControl";
import Touchable from "./Touchable";

/** `variant` is "primary", "secondary" or "danger". It shows a spinner while `onPress` is pending. */
function Button({ label, icon, variant = "primary", onPress, isDisabled }) {
  const styles = useStyles();
  const colors = useColors();
  const color = variant === "secondary" ? "primaryText" : "inverseText";
  const canWrap = label.includes(" ");
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], canWrap && styles.shrinkable]}
    >
      {({ isPending }) => (
        <>
          {icon && !isPending ? <Icon name={icon} color={color} /> : null}
          <AppText
            variant="button"
            color={color}
            style={[styles.label, isPending && styles.hidden]}
          >
            {label}
          </AppText>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
          ) : null}
        </>
      )}
    </Touchable>
  );
}

export default memoizeControl(Button, "onPress");

const useStyles = createStyleHook((colors) => ({
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  shrinkable: { flexShrink: 1 },
  primary: { backgroundColor: colors.primaryText, flexGrow: 2 },
  secondary: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
  spinner: { position: "absolute" },
}));
