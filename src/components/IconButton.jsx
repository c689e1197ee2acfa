import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS } from "@/src/theme";

import Icon from "./Icon";
import { memoizeControl } from "./memoizeControl";
import Touchable from "./Touchable";

const ICON_COLORS = {
  plain: "primaryText",
  subtle: "secondaryText",
  outlined: "primaryText",
  primary: "inverseText",
};

/** `variant` is "plain", "subtle", "outlined" or "primary". `label` is read by screen readers. */
function IconButton({ icon, label, variant = "plain", onPress, isDisabled }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === "subtle" ? 18 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

export default memoizeControl(IconButton, "onPress");

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
  outlined: { backgroundColor: colors.cardBackground, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.primaryText },
}));
