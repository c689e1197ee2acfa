import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";
import { clampFraction } from "@/src/lib/numbers";

/** A decorative bar filled to `fraction`, clamped to 0..1. Colors are theme color names. */
export default function LevelBar({ fraction, color = "accent", trackColor = "controlBackground" }) {
  const colors = useColors();
  const percent = clampFraction(fraction) * 100;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 6, borderRadius: 3, overflow: "hidden" },
});
