import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { useColors, useFontScale } from "@/src/contexts/ThemeContext";
import { RADIUS, SPACING } from "@/src/theme";

import AppText from "./AppText";
import { TONE_ICONS } from "./Banner";
import Icon from "./Icon";

/** Clears the tab bar, or a pinned button with a caption, at a font scale of 1. */
const BOTTOM_CLEARANCE = 104;
/** Also clears the focused field and its error, which a form scrolls to just above the footer. */
const KEYBOARD_CLEARANCE = 200;
const TOAST_CONFIG = { message: (toast) => <ToastMessage {...toast} /> };

/**
 * Toasts let touches through. The host follows the keyboard, because the library avoids it on iOS
 * only, and reads `bottomOffset` only when a toast opens.
 */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const clearance = BOTTOM_CLEARANCE * useFontScale();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom =
    keyboardHeight > 0 ? keyboardHeight + KEYBOARD_CLEARANCE : insets.bottom + clearance;
  return (
    <View style={[styles.host, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={0}
      />
    </View>
  );
}

/** Filled with its tone, so it stands apart from the tinted banners that it can cover. */
function ToastMessage({ text1, props: { tone }, isVisible }) {
  const colors = useColors();
  if (!isVisible) return null;
  return (
    <View testID="toast" role="alert" style={[styles.toast, { backgroundColor: colors[tone] }]}>
      <Icon name={TONE_ICONS[tone]} color="inverseText" />
      <AppText variant="segment" color="inverseText" style={styles.text}>
        {text1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  toast: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.xxl,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    pointerEvents: "none",
  },
  text: { flex: 1 },
});
