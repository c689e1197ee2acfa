import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { SPACING } from "@/src/theme";

/** The page background and safe areas, with an optional `footer` that stays above the keyboard. */
export default function ScreenFrame({ footer, onFooterLayout, hasTabBar, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = footer || hasTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom }]}>
      {children}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View onLayout={onFooterLayout} style={styles.footerContent}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.pageBackground },
  footer: {
    backgroundColor: colors.cardBackground,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerContent: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
