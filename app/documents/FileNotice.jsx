import { ScrollView, StyleSheet } from "react-native";

import EmptyState from "@/src/components/EmptyState";

/** Replaces a file that cannot be shown. It takes the props of EmptyState, and scrolls with large text. */
export default function FileNotice(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
