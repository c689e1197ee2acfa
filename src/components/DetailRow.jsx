import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme";

import AppText from "./AppText";

/** A label and its value. `isFigure` sets the value in the monospaced font. */
export default function DetailRow({ label, value, isFigure }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText variant={isFigure ? "figureBold" : "rowTitle"} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
