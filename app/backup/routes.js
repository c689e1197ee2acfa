import BackupScreen from "./BackupScreen";
import RestoreScreen from "./RestoreScreen";
import UndoRestoreScreen from "./UndoRestoreScreen";
import VesselExportScreen from "./VesselExportScreen";

export const BACKUP_ROUTES = {
  Backup: BackupScreen,
  Restore: RestoreScreen,
  UndoRestore: UndoRestoreScreen,
  VesselExport: VesselExportScreen,
};
