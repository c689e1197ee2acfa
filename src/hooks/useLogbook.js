import { keepPreviousData } from "@tanstack/react-query";

import { useToday } from "./useClock";
import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

/** Keeps the screen from going blank while another day or search loads. */
const KEEP_PREVIOUS_DATA = { placeholderData: keepPreviousData };

export function useLogEntry(entryId) {
  return useServiceQuery("logbook", "getEntry", [entryId]);
}

export function useDayEntries(vesselId, date) {
  return useServiceQuery("logbook", "listEntries", [{ vesselId, date }], KEEP_PREVIOUS_DATA);
}

export function useLoggedDays({ vesselId, firstDay, lastDay }) {
  return useServiceQuery("logbook", "listLoggedDays", [{ vesselId, firstDay, lastDay }]);
}

export function useLogSearch({ vesselId, query, kind }) {
  return usePagedServiceQuery("logbook", "searchEntries", [{ vesselId, query, kind }]);
}

export function useLastMaintenance(vesselId, query) {
  const parameters = [{ vesselId, query, today: useToday() }];
  return useServiceQuery("logbook", "findLastMaintenance", parameters, KEEP_PREVIOUS_DATA);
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
