import { useToday } from "./useClock";
import { useServiceQuery } from "./useServiceQuery";

export function useDashboardCounts(vesselId) {
  return useServiceQuery("dashboard", "getCounts", [vesselId, useToday()]);
}
