import { StyleSheet } from "react-native";

import { SPACING } from "@/src/theme";

import AppText from "./AppText";
import Inline from "./Inline";

/** A label and its value. `isFigure` sets the value in the monospaced font. */
export default function DetailRow({ label, value, isFigure }) {
  return (
    <Inline accessible justify="space-between" wraps style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText variant={isFigure ? "figureBold" : "rowTitle"} style={styles.text}>
        {value}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  text: { flexShrink: 1 },
});
