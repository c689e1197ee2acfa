import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";
import { getToneColors, RADIUS, SPACING } from "@/src/theme";

import AppText from "./AppText";

export default function StatusChip({ label, tone = "neutral" }) {
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.chip, { borderColor: foreground, backgroundColor: background }]}>
      <View style={[styles.marker, { backgroundColor: foreground }]} />
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  marker: { width: 6, height: 6, borderRadius: 3 },
});
