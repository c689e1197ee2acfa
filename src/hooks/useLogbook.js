import { keepPreviousData } from "@tanstack/react-query";

import { useToday } from "./useClock";
import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

export function useLogEntry(entryId) {
  return useServiceQuery("logbook", "getEntry", [entryId]);
}

/** Keeps the previous entries while another `date` loads, so the screen does not go blank. */
export function useDayEntries(vesselId, date) {
  return useServiceQuery("logbook", "listEntries", [{ vesselId, date }], {
    placeholderData: keepPreviousData,
  });
}

export function useLoggedDays({ vesselId, firstDay, lastDay }) {
  return useServiceQuery("logbook", "listLoggedDays", [{ vesselId, firstDay, lastDay }]);
}

export function useLogSearch({ vesselId, query, kind }) {
  return usePagedServiceQuery("logbook", "searchEntries", [{ vesselId, query, kind }]);
}

/**
 * Returns the latest maintenance entry up to today that matches `query`, if any. It queries only
 * when `loadedEntries`, the search's pages so far, have hits but no such entry.
 */
export function useLastMaintenance({ vesselId, query, loadedEntries }) {
  const today = useToday();
  const loadedEntry = loadedEntries.find(
    ({ kind, date }) => kind === "maintenance" && date <= today,
  );
  const { data } = useServiceQuery("logbook", "findLastMaintenance", [{ vesselId, query, today }], {
    enabled: loadedEntries.length > 0 && !loadedEntry,
  });
  return loadedEntry ?? data;
}

export function useMachineEntries(machineryId) {
  return usePagedServiceQuery("logbook", "listMachineEntries", [machineryId]);
}

export function useOutstandingEntries(vesselId, isResolved) {
  return usePagedServiceQuery("logbook", "listOutstandingEntries", [{ vesselId, isResolved }]);
}

export function useOpenEntryCount(vesselId) {
  return useServiceQuery("logbook", "countOpenEntries", [vesselId]);
}

export function useLogbookMutations() {
  return {
    createEntry: useServiceMutation("logbook", "createEntry"),
    updateEntry: useServiceMutation("logbook", "updateEntry"),
    resolveEntry: useServiceMutation("logbook", "resolveEntry"),
    reopenEntry: useServiceMutation("logbook", "reopenEntry"),
    deleteEntry: useServiceMutation("logbook", "deleteEntry"),
  };
}
