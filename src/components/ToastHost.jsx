import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { SPACING } from "@/src/theme";

import Banner from "./Banner";

/** Clears the tab bar and a pinned footer. */
const BOTTOM_CLEARANCE = 88;
/** Also clears the focused field and its error, which a form scrolls to just above the footer. */
const KEYBOARD_CLEARANCE = 200;
const TOAST_CONFIG = { banner: renderBanner };

/**
 * Toasts let touches through. The host follows the keyboard, because the library avoids it on iOS
 * only, and reads `bottomOffset` only when a toast opens.
 */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom =
    keyboardHeight > 0 ? keyboardHeight + KEYBOARD_CLEARANCE : insets.bottom + BOTTOM_CLEARANCE;
  return (
    <View style={[styles.host, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="banner"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={0}
      />
    </View>
  );
}

function renderBanner({ text1, props, isVisible }) {
  if (!isVisible) return null;
  return (
    <View testID="toast" role="alert" style={styles.toast}>
      <Banner tone={props.tone} message={text1} />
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
  toast: { alignSelf: "stretch", paddingHorizontal: SPACING.lg, pointerEvents: "none" },
});
