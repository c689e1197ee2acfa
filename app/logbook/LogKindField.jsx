import { useController } from "react-hook-form";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import FieldFrame from "@/src/components/fields/FieldFrame";
import Icon from "@/src/components/Icon";
import Inline from "@/src/components/Inline";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { LOG_KINDS } from "@/src/lib/logKinds";
import { RADIUS, SPACING } from "@/src/theme";

const KIND_HINTS = {
  activity: "Operations, drills and other events of the day.",
  maintenance: "Work carried out. Search shows when it was last done.",
  outstanding: "Stays open, and on every handover, until you resolve it.",
  recommendation: "Advice for your reliever or the office.",
  watchNote: "Readings and remarks for the next watch.",
};

/** Shows all five kinds at once, so choosing one takes one tap. */
export default function LogKindField({ control }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { field } = useController({ control, name: "kind" });
  return (
    <FieldFrame label="Kind" hint={KIND_HINTS[field.value]}>
      <Inline role="radiogroup" aria-label="Kind" gap="sm" wraps>
        {LOG_KINDS.map(({ value, label, icon }) => {
          const isSelected = value === field.value;
          const color = isSelected ? "accent" : "secondaryText";
          return (
            <Card
              key={value}
              role="radio"
              label={label}
              aria-checked={isSelected}
              hasPadding={false}
              onPress={() => field.onChange(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {isNarrow ? null : <Icon name={icon} size={18} color={color} />}
              <AppText variant="label" color={color}>
                {label}
              </AppText>
            </Card>
          );
        })}
      </Inline>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selectedOption: { backgroundColor: colors.accentBackground, borderColor: colors.accent },
}));
