import { StyleSheet } from "react-native";

import { SPACING } from "@/src/theme";

import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";
import Stack from "./Stack";

/** Says what an empty screen is for. `action` and `secondaryAction` are `{ label, onPress }`. */
export default function EmptyState({
  icon,
  tone = "accent",
  title,
  message,
  action,
  secondaryAction,
}) {
  return (
    <Stack gap="xl" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Stack gap="sm" style={styles.fullWidth}>
        <AppText variant="heading" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </Stack>
      {action ? (
        <Stack style={styles.fullWidth}>
          <Button {...action} />
          {secondaryAction ? <Button variant="secondary" {...secondaryAction} /> : null}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xxl,
    paddingBottom: 2 * SPACING.xxxl,
  },
  fullWidth: { alignSelf: "stretch" },
  text: { textAlign: "center" },
});
