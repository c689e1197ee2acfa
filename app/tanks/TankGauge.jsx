import { View } from "react-native";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { clampFraction } from "@/src/lib/numbers";
import { RADIUS } from "@/src/theme";

/** A tank outline filled to `fraction`, for a ResultPanel. */
export default function TankGauge({ fraction }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.outline}>
      <View style={styles.interior}>
        <View style={[styles.liquid, { height: `${clampFraction(fraction) * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  outline: {
    width: 52,
    alignSelf: "stretch",
    borderWidth: 1.5,
    borderColor: colors.resultCaption,
    borderRadius: RADIUS.control,
  },
  // Absolute, because Yoga resolves a percentage in an auto-height parent against the screen height.
  interior: { position: "absolute", inset: 3, justifyContent: "flex-end" },
  liquid: { backgroundColor: colors.resultAccent, borderRadius: RADIUS.chip },
}));
