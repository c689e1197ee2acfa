import { keepPreviousData } from "@tanstack/react-query";

import { useServices } from "@/src/contexts/WorkspaceContext";

import { useToday } from "./useClock";
import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

/** `today` is in the query key, so the inventory's due state reloads at midnight. */
export function useOrbOverview(vesselId) {
  return useServiceQuery("orbBook", "getOverview", [vesselId, useToday()]);
}

export function useOrbEntries(vesselId) {
  return usePagedServiceQuery("orbBook", "listEntries", [vesselId]);
}

export function useOrbEntry(entryId) {
  return useServiceQuery("orbBook", "getEntry", [entryId]);
}

export function useOrbSettings(vesselId) {
  return useServiceQuery("orbBook", "getSettings", [vesselId]);
}

/** `period` is `{ startDay, endDay }`. */
export function useOrbReport(vesselId, period) {
  return useServiceQuery("orbBook", "getReport", [vesselId, period]);
}

/** `target` is `{ entryId }` or `{ operation }`. */
export function useInitialOrbInput(vesselId, target) {
  return useServiceQuery("orbForm", "getInitialInput", [vesselId, target]);
}

/** The tanks with their balances before `position`. It waits while `occurredAt` is missing. */
export function useTanksBefore(vesselId, position) {
  return useServiceQuery("orbForm", "listTanksBefore", [vesselId, position], {
    enabled: Boolean(position.occurredAt),
    placeholderData: keepPreviousData,
  });
}

/** Returns `previewEntry(vesselId, values, entryId?)`, which stores nothing. */
export function useOrbPreview() {
  return useServices().orbEntries.previewEntry;
}

export function useOrbMutations() {
  return {
    createEntry: useServiceMutation("orbEntries", "createEntry"),
    updateEntry: useServiceMutation("orbEntries", "updateEntry"),
    deleteEntry: useServiceMutation("orbEntries", "deleteEntry"),
    markTranscribed: useServiceMutation("orbEntries", "markTranscribed"),
    returnToDraft: useServiceMutation("orbEntries", "returnToDraft"),
    saveSettings: useServiceMutation("orbBook", "saveSettings"),
  };
}
