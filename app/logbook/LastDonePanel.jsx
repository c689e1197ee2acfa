import AppText from "@/src/components/AppText";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";
import { useToday } from "@/src/hooks/useClock";
import { useLastMaintenance } from "@/src/hooks/useLogbook";
import { formatDay } from "@/src/lib/dates";
import { formatDayAge } from "@/src/lib/logDays";
import { capitalizeText, joinDetails } from "@/src/lib/text";

/** The age of the latest maintenance entry that matches `query`. Renders nothing without one. */
export default function LastDonePanel({ vesselId, query, loadedEntries }) {
  const today = useToday();
  const entry = useLastMaintenance({ vesselId, query, loadedEntries });
  if (!entry) return null;

  return (
    <ResultSurface>
      <Stack accessible aria-live="polite" gap="xs">
        <AppText variant="caption" color="resultCaption">
          Last done
        </AppText>
        <AppText variant="tabTitle" color="resultText">
          {capitalizeText(formatDayAge(entry.date, today))}
        </AppText>
        <AppText color="resultText" numberOfLines={2}>
          {entry.text}
        </AppText>
        <AppText variant="secondary" color="resultCaption">
          {joinDetails([formatDay(entry.date), entry.machineName])}
        </AppText>
      </Stack>
    </ResultSurface>
  );
}
