import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { SPACING } from "@/src/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/**
 * A row of a card. `onOpenActions` adds both the long-press and a visible "more" button. A
 * pressable row without `trailing` or actions shows a chevron. Other props go to Touchable.
 */
export default function ListRow({
  title,
  titleVariant = "rowTitle",
  titleLineCount,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  trailing,
  onPress,
  onOpenActions,
  onLongPress = onOpenActions,
  ...touchableProps
}) {
  const handlePress = onPress ?? onOpenActions;
  const hasChevron = Boolean(onPress) && !onOpenActions && trailing === undefined;
  const isNarrow = useIsNarrowLayout();
  const hasIcon = Boolean(icon) && !(isNarrow && trailing);
  const content = (
    <>
      {hasIcon ? <IconTile icon={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="captionText" /> : null}
    </>
  );

  if (!handlePress) return <View style={styles.content}>{content}</View>;
  return (
    <View style={styles.row}>
      <Touchable
        {...touchableProps}
        onPress={handlePress}
        onLongPress={onLongPress}
        style={[styles.content, styles.control, onOpenActions && styles.besideButton]}
      >
        {content}
      </Touchable>
      {onOpenActions ? (
        <IconButton
          icon="ellipsis-vertical"
          variant="subtle"
          label={`More actions for ${title}`}
          onPress={onOpenActions}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  control: { flex: 1 },
  besideButton: { paddingRight: 0 },
  text: { flex: 1, gap: 1 },
});
