import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, Pressable, View } from "react-native";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS, SPACING } from "@/src/theme";

import AppText from "../AppText";
import IconButton from "../IconButton";
import ScrollBody from "../ScrollBody";

const ENTRY_OFFSET = 64;
const ENTRY_DURATION_MS = 160;

export default function Sheet({ title, subtitle, isCovered, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTRY_DURATION_MS }));
  }, [offset]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  /** A tap beside a field is the usual way to close the keyboard, and must not discard the text. */
  function handleBackdropPress() {
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <View aria-hidden={isCovered} style={styles.overlay}>
      <Pressable
        testID="sheetBackdrop"
        aria-hidden
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.positioner, { paddingTop: insets.top + SPACING.xxxl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal={!isCovered}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }, entryStyle]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="stackTitle" role="heading" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollBody>{children}</ScrollBody>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { position: "absolute", inset: 0, overflow: "hidden" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  positioner: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.cardBackground,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
}));
