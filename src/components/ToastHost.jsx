import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { SPACING } from "@/src/theme";

import Banner from "./Banner";

/** Clears the tab bar and a pinned footer. */
const BOTTOM_CLEARANCE = 88;
const TOAST_CONFIG = { banner: renderBanner };

/** Toasts let touches through. The library avoids the keyboard on iOS only, so the offset does it. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        type="banner"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
      />
    </View>
  );
}

function renderBanner({ text1, props, isVisible }) {
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Banner tone={props.tone} message={text1} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  toast: { alignSelf: "stretch", paddingHorizontal: SPACING.lg, pointerEvents: "none" },
});
