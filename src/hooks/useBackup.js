import { useEffect } from "react";

import { useAppStore, useServices } from "@/src/contexts/WorkspaceContext";
import { countOverdueBackupDays } from "@/src/lib/backupAge";

import { useToday } from "./useClock";
import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

/** The query's data is `{ lastBackup, overdueDayCount }`; each can be null. */
export function useBackupStatus() {
  const today = useToday();
  const timeZone = useAppStore((state) => state.timeZone);
  return useServiceQuery("backups", "getBackupStatus", [], {
    select: (status) => ({
      lastBackup: status.lastBackup,
      overdueDayCount: countOverdueBackupDays(status, { today, timeZone }),
    }),
  });
}

export function usePhoneSummary() {
  return useServiceQuery("backups", "summarizePhone");
}

export function useVesselSummary(vesselId) {
  return useServiceQuery("backups", "summarizeVessel", [vesselId]);
}

export function useUndoFile() {
  return useServiceQuery("restores", "getUndoFile");
}

export function useExportActions() {
  const { createBackup, createVesselFile, shareFile } = useServices().backups;
  const confirmBackupSaved = useServiceMutation("backups", "confirmBackupSaved");
  return { createBackup, createVesselFile, shareFile, confirmBackupSaved };
}

export function useRestoreActions() {
  const { inspectPickedFile, discardFile } = useServices().restores;
  return {
    inspectPickedFile,
    discardFile,
    restoreBackup: useServiceMutation("restores", "restoreBackup"),
    importVesselFile: useServiceMutation("restores", "importVesselFile"),
    undoRestore: useServiceMutation("restores", "undoRestore"),
    deleteUndoFile: useServiceMutation("restores", "deleteUndoFile"),
  };
}

/** Deletes, at launch, the last shared file and whatever an interrupted restore left. */
export function useBackupFileCleanup() {
  const { backups, restores } = useServices();

  useEffect(() => {
    // A failure only delays the cleanup until the next launch.
    Promise.allSettled([backups.deleteTemporaryFiles(), restores.deleteTemporaryFiles()]);
  }, [backups, restores]);
}
