import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";
import { clampFraction } from "@/src/lib/numbers";

/** A decorative bar filled to `fraction`, clamped to 0..1. Colors are theme color names. */
export default function LevelBar({ fraction, color = "accent", trackColor = "controlBackground" }) {
  const colors = useColors();
  const percent = clampFraction(fraction) * 100;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden" },
  // Absolute, because Yoga would add the percentage to the width of a content-sized parent.
  fill: { position: "absolute", top: 0, bottom: 0, left: 0 },
});
