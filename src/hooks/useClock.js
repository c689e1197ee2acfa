import { useEffect } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { formatRelativeDay } from "@/src/lib/dates";
import { getWallTime } from "@/src/lib/timeZones";

const MINUTE_MS = 60_000;

export function useToday() {
  return useAppStore((state) => state.today);
}

/** Returns `formatInstant(isoInstant)`, which gives text such as "today 08:10". */
export function useInstantFormatter() {
  const today = useToday();
  const timeZone = useAppStore((state) => state.timeZone);
  return function formatInstant(isoInstant) {
    const { day, time } = getWallTime(isoInstant, timeZone);
    return `${formatRelativeDay(day, today)} ${time}`;
  };
}

/** Reloads today's date and the time zone at the start of each minute and on foreground. */
export function useClockSync() {
  const { clock, system } = useAdapters();
  const reloadClock = useAppStore((state) => state.reloadClock);

  useEffect(() => {
    let timeoutId;
    function syncClock() {
      clearTimeout(timeoutId);
      reloadClock();
      timeoutId = setTimeout(syncClock, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
    }
    syncClock();
    const subscription = system.subscribeToForeground(syncClock);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, system, reloadClock]);
}
