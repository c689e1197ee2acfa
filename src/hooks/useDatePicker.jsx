import CalendarPrompt from "@/src/components/sheets/CalendarPrompt";
import { useAdapters } from "@/src/contexts/AdaptersContext";

import { useSheets } from "./useSheets";

/** Returns `openDatePicker({ title, day, onSelect })`, which opens the platform's calendar. */
export function useDatePicker() {
  const { datePicker } = useAdapters();
  const { openSheet } = useSheets();

  return function openDatePicker({ title, day, onSelect }) {
    if (datePicker.openDialog) {
      datePicker.openDialog({ day, onSelect });
      return;
    }
    openSheet({
      title,
      renderContent: (closeSheet) => (
        <CalendarPrompt initialDay={day} onSelect={onSelect} onClose={closeSheet} />
      ),
    });
  };
}
