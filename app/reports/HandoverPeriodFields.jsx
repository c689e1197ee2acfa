import DateField from "@/src/components/fields/DateField";
import FieldRow from "@/src/components/fields/FieldRow";
import FilterChips from "@/src/components/FilterChips";
import { useToday } from "@/src/hooks/useClock";
import { addCalendarDays, countDaysBetween } from "@/src/lib/dates";

const DEFAULT_DAY_COUNT = 90;
const PRESET_OPTIONS = [30, 90, 180, 365].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function buildDefaultPeriod(today) {
  return buildRecentPeriod(today, DEFAULT_DAY_COUNT);
}

/** The form fields `startDay` and `endDay`, with presets that end today. */
export default function HandoverPeriodFields({ control, period, setValue }) {
  const today = useToday();
  const selectedDayCount =
    period.endDay === today ? countDaysBetween(period.startDay, today) + 1 : null;

  function setPeriod({ startDay, endDay }) {
    setValue("startDay", startDay);
    // The order of the two days is reported on endDay, so every change validates that field.
    setValue("endDay", endDay, { shouldValidate: true });
  }

  return (
    <>
      <FilterChips
        options={PRESET_OPTIONS}
        value={selectedDayCount}
        onChange={(dayCount) => setPeriod(buildRecentPeriod(today, dayCount))}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDay"
          label="First day"
          onSelect={(startDay) => setPeriod({ ...period, startDay })}
        />
        <DateField
          control={control}
          name="endDay"
          label="Last day"
          hint="The period limits the history. Open items always appear."
        />
      </FieldRow>
    </>
  );
}

function buildRecentPeriod(today, dayCount) {
  return { startDay: addCalendarDays(today, 1 - dayCount), endDay: today };
}
