import { StyleSheet } from "react-native";

import { SPACING, TOUCH_TARGET_SIZE } from "@/src/theme";

import AppText from "./AppText";
import Inline from "./Inline";
import TextButton from "./TextButton";

/** `action` is an optional `{ label, onPress }` link at the right. */
export default function SectionHeading({ title, action, variant = "section" }) {
  return (
    <Inline style={styles.heading}>
      <AppText variant={variant} role="heading" style={styles.title}>
        {title}
      </AppText>
      {action ? <TextButton {...action} style={styles.action} /> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the link keep a full touch target within the usual gap.
  heading: { minHeight: TOUCH_TARGET_SIZE, marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  title: { flex: 1 },
  action: { alignItems: "flex-end" },
});
