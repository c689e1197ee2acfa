import { randomUUID } from "node:crypto";

import { createBackupStandIns } from "./areas/backup";
import { createPlanStandIns } from "./areas/plan";
import { createRecordStandIns } from "./areas/record";
import { createReportStandIns } from "./areas/report";
import { createTableImportStandIns } from "./areas/tableImport";
import { createTestDatePicker } from "./testDatePicker";
import { createTestClock, createTestSystem } from "./testDevice";
import { createTestSqlite } from "./testSqlite";

export function createTestAdapters() {
  const adapters = {
    sqlite: createTestSqlite(),
    clock: createTestClock(),
    createId: randomUUID,
    appVersion: "1.0.0",
    haptics: { playLongPress() {} },
    system: createTestSystem(),
    datePicker: createTestDatePicker(),
  };
  Object.assign(adapters, createRecordStandIns({ adapters }));
  Object.assign(adapters, createReportStandIns({ adapters }));
  Object.assign(adapters, createPlanStandIns({ adapters }));
  Object.assign(adapters, createTableImportStandIns({ adapters }));
  Object.assign(adapters, createBackupStandIns({ adapters }));
  return adapters;
}
