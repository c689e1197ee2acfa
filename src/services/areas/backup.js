import { createBackupService } from "../backup/backupService";
import { createRestoreService } from "../backup/restoreService";

export function createBackupServices(dependencies, services) {
  return {
    backups: createBackupService(dependencies),
    restores: createRestoreService(dependencies, services),
  };
}
