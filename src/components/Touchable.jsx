import { Pressable, StyleSheet } from "react-native";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useAsyncAction } from "@/src/hooks/useAsyncAction";
import { TOUCH_TARGET_SIZE } from "@/src/theme";

/**
 * The base of every control: a full-size target with press feedback and a haptic on long-press.
 * `onPress` runs through useAsyncAction. `children` can be a function of `{ isPending }`.
 */
export default function Touchable({
  role = "button",
  label,
  onPress,
  onLongPress,
  isDisabled,
  style,
  children,
  ...pressableProps
}) {
  const { haptics } = useAdapters();
  const { runAction, isPending } = useAsyncAction(onPress);

  function handleLongPress() {
    haptics.playLongPress();
    onLongPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      // Without a label, Android keeps "busy" as the control's whole description.
      aria-busy={isPending && Boolean(label)}
      disabled={isDisabled}
      onPress={() => runAction()}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {typeof children === "function" ? children({ isPending }) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
