import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/src/theme";

import EmptyState from "./EmptyState";

/** An EmptyState for use outside a list, where large text would otherwise clip it. */
export default function ScrollingEmptyState(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
