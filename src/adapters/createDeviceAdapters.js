import { createBackupAdapters } from "./areas/backup";
import { createPlanAdapters } from "./areas/plan";
import { createRecordAdapters } from "./areas/record";
import { createReportAdapters } from "./areas/report";
import { createTableImportAdapters } from "./areas/tableImport";
import { coreAdapters } from "./coreAdapters";
import { datePicker } from "./datePicker";

export function createDeviceAdapters() {
  const adapters = { ...coreAdapters, datePicker };
  Object.assign(adapters, createRecordAdapters({ adapters }));
  Object.assign(adapters, createReportAdapters({ adapters }));
  Object.assign(adapters, createPlanAdapters({ adapters }));
  Object.assign(adapters, createTableImportAdapters({ adapters }));
  Object.assign(adapters, createBackupAdapters({ adapters }));
  return adapters;
}
