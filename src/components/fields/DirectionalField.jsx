import { memo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { toggleSign } from "@/src/lib/numbers";
import { SPACING } from "@/src/theme";

import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import NumberField from "./NumberField";

export const TRIM_DIRECTIONS = { positive: "m by stern", negative: "m by head" };
export const HEEL_DIRECTIONS = { positive: "° to starboard", negative: "° to port" };

/**
 * A magnitude with a direction key, for trim and heel. The form holds signed text; the user sees
 * the magnitude and one of `directions`.
 */
function DirectionalField({ directions, ...fieldProps }) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const sign = field.value.startsWith("-") ? "-" : "";
  const direction = sign ? directions.negative : directions.positive;
  return (
    <NumberField
      {...fieldProps}
      value={field.value.slice(sign.length)}
      onChangeText={(text) => field.onChange(sign + text)}
      accessibilityHint={direction}
      trailing={
        <Touchable
          label={`Change direction of ${fieldProps.label}, now ${direction}`}
          onPress={() => field.onChange(toggleSign(field.value))}
          style={styles.directionKey}
        >
          <AppText variant="secondary" color="accent">
            {direction}
          </AppText>
          <Icon name="swap-horizontal" size={14} color="accent" />
        </Touchable>
      }
    />
  );
}

export default memo(DirectionalField);

const styles = StyleSheet.create({
  directionKey: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
});
