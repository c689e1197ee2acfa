import { View } from "react-native";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { clampFraction } from "@/src/lib/numbers";
import { RADIUS } from "@/src/theme";

/** A tank outline filled to `fraction`, for a ResultPanel. */
export default function TankGauge({ fraction }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.outline}>
      <View style={[styles.liquid, { height: `${clampFraction(fraction) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  outline: {
    width: 52,
    alignSelf: "stretch",
    justifyContent: "flex-end",
    padding: 3,
    borderWidth: 1.5,
    borderColor: colors.resultCaption,
    borderRadius: RADIUS.control,
  },
  liquid: { backgroundColor: colors.resultAccent, borderRadius: RADIUS.chip },
}));
