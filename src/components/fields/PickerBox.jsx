import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { SPACING } from "@/src/theme";

import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Touchable from "../Touchable";
import FieldFrame from "./FieldFrame";
import { useBoxStyle } from "./useBoxStyle";

/** A field that shows `text` and opens a picker when pressed. `onClear` adds a clear button. */
export default function PickerBox({
  label,
  hint,
  errorMessage,
  text,
  detail,
  placeholder,
  icon = "chevron-down",
  onPress,
  onClear,
}) {
  const boxStyle = useBoxStyle({ hasError: Boolean(errorMessage) });
  const isNarrow = useIsNarrowLayout();
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View style={boxStyle}>
        <Touchable
          label={`${label}: ${text ?? placeholder}`}
          onPress={onPress}
          style={[styles.control, onClear && styles.besideButton]}
        >
          <AppText variant="input" color={text ? "primaryText" : "captionText"} style={styles.text}>
            {text ?? placeholder}
          </AppText>
          {detail && !isNarrow ? (
            <AppText variant="secondary" numberOfLines={1} style={styles.detail}>
              {detail}
            </AppText>
          ) : null}
          {onClear ? null : <Icon name={icon} size={18} />}
        </Touchable>
        {onClear ? (
          <IconButton
            icon="close-circle"
            variant="subtle"
            label={`Clear ${label}`}
            onPress={onClear}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  besideButton: { paddingRight: 0 },
  text: { flex: 1 },
  detail: { maxWidth: "40%" },
});
