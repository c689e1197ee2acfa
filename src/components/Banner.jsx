import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";
import { getToneColors, RADIUS, SPACING } from "@/src/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export const TONE_ICONS = {
  accent: "information-circle-outline",
  neutral: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

/** An inline notice. With `action` (`{ label, onPress }`) the whole banner is the touch target. */
export default function Banner({
  tone = "accent",
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}) {
  const { foreground, background } = getToneColors(useColors(), tone);
  const style = [styles.banner, { borderColor: foreground, backgroundColor: background }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="secondary" color="primaryText" style={styles.text}>
        {title ? <AppText variant="label" color="primaryText">{`${title} `}</AppText> : null}
        {message}
        {action ? (
          <AppText
            variant="label"
            color="accent"
          >{` ${action.label.replaceAll(" ", NO_BREAK_SPACE)}`}</AppText>
        ) : null}
      </AppText>
    </>
  );

  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={action.onPress} style={[style, styles.control]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // One line of text then fills a whole touch target.
  control: { paddingVertical: 14 },
  text: { flex: 1 },
});
