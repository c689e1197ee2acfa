import { useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { createStyleHook, useActiveColorScheme, useColors } from "@/src/contexts/ThemeContext";
import { SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from "@/src/theme";

import { useBoxStyle } from "./useBoxStyle";

const NEXT_KEY_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};
const DONE_KEY_PROPS = { returnKeyType: "done" };

/**
 * A bordered TextInput with optional `leading` and `trailing` elements. The return key moves to the
 * next field, or closes the keyboard when `isLast` is set.
 */
export default function InputBox({
  label,
  variant = "input",
  hasError,
  isLast,
  selectTextOnFocus,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useBoxStyle({ isFocused, hasError });
  const returnKeyProps = isLast ? DONE_KEY_PROPS : NEXT_KEY_PROPS;

  function handleFocus(event) {
    // iOS applies selectTextOnFocus only to ref.focus(), not to the Next key or autoFocus.
    if (Platform.OS === "ios" && selectTextOnFocus) {
      event.currentTarget.setSelection(0, inputProps.value.length);
    }
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={boxStyle}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.captionText}
        keyboardAppearance={colorScheme}
        {...(inputProps.multiline ? null : returnKeyProps)}
        {...inputProps}
        // Android also selects all when a focused input is laid out, so the next key would erase it.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          TEXT_STYLES[variant],
          styles.input,
          trailing && styles.besideTrailing,
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    color: colors.primaryText,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  besideTrailing: { paddingRight: SPACING.xs },
  multiline: { minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: "top" },
}));
