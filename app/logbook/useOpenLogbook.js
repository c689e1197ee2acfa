import { useToday } from "@/src/hooks/useClock";

import { useOpenTab } from "../navigation/useOpenTab";

/** Returns `openLogbook(day)`. Today is passed on as null, so the logbook advances at midnight. */
export function useOpenLogbook() {
  const openTab = useOpenTab();
  const today = useToday();
  return function openLogbook(day) {
    openTab("Work", { section: "logbook", day: day === today ? null : day });
  };
}
