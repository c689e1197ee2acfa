import { ScrollView } from "react-native";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS, SPACING } from "@/src/theme";

import AppText from "./AppText";
import Touchable from "./Touchable";

/** One choice among `options` (`{ value, label }`). It scrolls to the edges of a guttered parent. */
export default function FilterChips({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="label" color={isSelected ? "inverseText" : "secondaryText"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 14,
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
  },
  selectedChip: { backgroundColor: colors.primaryText, borderColor: colors.primaryText },
}));
