import { View } from "react-native";

import { createStyleHook, useFontScale } from "@/src/contexts/ThemeContext";
import { RADIUS } from "@/src/theme";

import AppText from "./AppText";
import { memoizeControl } from "./memoizeControl";
import Touchable from "./Touchable";

/** One choice among two to four `options` (`{ value, label }`). */
function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const widthStyle = fontScale > 1 ? styles.contentWidth : styles.equalWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, widthStyle, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="segment"
              color={isSelected ? "primaryText" : "secondaryText"}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export default memoizeControl(SegmentedControl, "onChange");

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: "row", backgroundColor: colors.divider, borderRadius: RADIUS.control },
  segment: {
    justifyContent: "center",
    borderWidth: 3,
    borderColor: colors.divider,
    borderRadius: RADIUS.control + 1,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  selectedSegment: { backgroundColor: colors.cardBackground },
  label: { textAlign: "center" },
}));
