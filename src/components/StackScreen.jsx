import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET_SIZE } from "@/src/theme";

import AppText from "./AppText";
import IconButton from "./IconButton";
import ScreenFrame from "./ScreenFrame";
import Stack from "./Stack";

/**
 * A pushed screen. `action` is a header button (`{ icon, label, onPress }`), `toolbar` stays fixed
 * under the header, and `footer` holds the pinned buttons. `children` do their own scrolling.
 */
export default function StackScreen({
  title,
  subtitle,
  action,
  onBack,
  toolbar,
  children,
  ...frameProps
}) {
  const navigation = useNavigation();
  return (
    <ScreenFrame {...frameProps}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
        <View style={styles.titles}>
          <AppText variant="stackTitle" role="heading" numberOfLines={2} style={styles.centered}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={1} style={styles.centered}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.action}>{action ? <IconButton {...action} /> : null}</View>
      </View>
      {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  centered: { textAlign: "center" },
  action: { minWidth: TOUCH_TARGET_SIZE },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  body: { flex: 1 },
});
