import { useState } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useActiveColorScheme, useColors } from "@/src/contexts/ThemeContext";
import { formatDay } from "@/src/lib/dates";

import Button from "../Button";
import Inline from "../Inline";

/** The calendar also reports a change of month or year, so the day needs a confirmation. */
export default function CalendarPrompt({ initialDay, onSelect, onClose }) {
  const { Calendar } = useAdapters().datePicker;
  const colorScheme = useActiveColorScheme();
  const colors = useColors();
  const [day, setDay] = useState(initialDay);

  function confirmDay() {
    onClose();
    return onSelect(day);
  }

  return (
    <>
      <Inline justify="center">
        <Calendar
          day={day}
          onSelect={setDay}
          colorScheme={colorScheme}
          accentColor={colors.accent}
        />
      </Inline>
      <Button label={`Use ${formatDay(day)}`} onPress={confirmDay} />
    </>
  );
}
