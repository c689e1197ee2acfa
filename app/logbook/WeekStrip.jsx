import { useWindowDimensions, View } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Icon from "@/src/components/Icon";
import IconButton from "@/src/components/IconButton";
import Inline from "@/src/components/Inline";
import TextButton from "@/src/components/TextButton";
import Touchable from "@/src/components/Touchable";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { useToday } from "@/src/hooks/useClock";
import { useDatePicker } from "@/src/hooks/useDatePicker";
import { useLoggedDays } from "@/src/hooks/useLogbook";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { addCalendarDays, formatDay } from "@/src/lib/dates";
import { DAYS_PER_WEEK, listWeekDays } from "@/src/lib/logDays";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/src/theme";

/** Seven columns leave no room for larger text on a small phone. */
const MAX_FONT_SCALE = 1.5;
/** Seven touch targets with the gutters and the card's borders. A narrower window gets no gutters. */
const MIN_INSET_WINDOW_WIDTH = DAYS_PER_WEEK * TOUCH_TARGET_SIZE + 2 * (SPACING.lg + 1);

/** The week of `selectedDay`, with a mark on each day that has an entry. */
export default function WeekStrip({ selectedDay, onSelect }) {
  const styles = useStyles();
  const today = useToday();
  const vessel = useActiveVessel();
  const openDatePicker = useDatePicker();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const days = listWeekDays(selectedDay);
  const { data: loggedDays } = useLoggedDays({
    vesselId: vessel.id,
    firstDay: days[0],
    lastDay: days.at(-1),
  });
  const hasTodayLink = selectedDay !== today;

  function shiftWeek(weekCount) {
    onSelect(addCalendarDays(selectedDay, weekCount * DAYS_PER_WEEK));
  }

  return (
    <Card hasPadding={false} style={isFullWidth && styles.fullWidthCard}>
      <Inline gap="none">
        <Touchable
          label={`${formatDay(selectedDay, "MMMM yyyy")}. Go to a date`}
          onPress={() => openDatePicker({ title: "Go to a date", day: selectedDay, onSelect })}
          style={styles.month}
        >
          <Icon name="calendar-outline" />
          <AppText variant="rowTitle" style={styles.monthText}>
            {formatDay(selectedDay, hasTodayLink ? "MMM yyyy" : "MMMM yyyy")}
          </AppText>
        </Touchable>
        {hasTodayLink ? <TextButton label="Today" onPress={() => onSelect(today)} /> : null}
        <IconButton icon="chevron-back" label="Previous week" onPress={() => shiftWeek(-1)} />
        <IconButton icon="chevron-forward" label="Next week" onPress={() => shiftWeek(1)} />
      </Inline>
      <Inline role="radiogroup" aria-label="Day" gap="none" style={styles.days}>
        {days.map((day) => (
          <DayCell
            key={day}
            day={day}
            isToday={day === today}
            isSelected={day === selectedDay}
            hasEntries={loggedDays?.includes(day)}
            onPress={() => onSelect(day)}
          />
        ))}
      </Inline>
    </Card>
  );
}

function DayCell({ day, isToday, isSelected, hasEntries, onPress }) {
  const styles = useStyles();
  const textProps = {
    color: isSelected ? "inverseText" : undefined,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDay(day, "EEEE d MMMM")}${hasEntries ? ", has entries" : ""}`}
      onPress={onPress}
      style={styles.dayTarget}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <AppText variant="secondary" {...textProps}>
          {formatDay(day, "EEEEE")}
        </AppText>
        <AppText variant="figureBold" {...textProps}>
          {formatDay(day, "d")}
        </AppText>
        <View
          style={[styles.mark, isSelected && styles.selectedMark, !hasEntries && styles.hidden]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  fullWidthCard: {
    marginHorizontal: -SPACING.lg,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  month: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  monthText: { flexShrink: 1 },
  days: { paddingBottom: SPACING.sm },
  dayTarget: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.xs },
  day: {
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: colors.accentBackground },
  selectedDay: { backgroundColor: colors.primaryText },
  mark: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  selectedMark: { backgroundColor: colors.inverseText },
  hidden: { opacity: 0 },
}));
