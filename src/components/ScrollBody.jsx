import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/src/theme";

/** The scrolling content of a screen, with the gutter and the gap between cards. */
export default function ScrollBody({ ScrollComponent = ScrollView, ...scrollProps }) {
  return (
    <ScrollComponent
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
});
