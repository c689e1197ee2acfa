import { expect, it } from "vitest";

import { CALCULATORS } from "@/src/calculators";
import { exportBackup, inspectBytes } from "@/tests/support/backupFiles";
import { buildExampleRecord } from "@/tests/support/calculatorExamples";
import { createTestVessel, createTestWorkspace } from "@/tests/support/testWorkspace";

import { ROW_SCHEMAS } from "./index";
import { listJsonColumnNames } from "../rowValidator";
import { listBackupTables } from "../tableSelection";

it("has a schema for every JSON column", async () => {
  const tables = await listBackupTables((await createTestWorkspace()).database);

  const uncheckedNames = tables.flatMap((table) =>
    listJsonColumnNames(table)
      .filter((columnName) => !ROW_SCHEMAS[table.name]?.shape[columnName])
      .map((columnName) => `${table.name}.${columnName}`),
  );

  expect(uncheckedNames).toEqual([]);
});

it("accepts a saved calculation of every calculator", async () => {
  const phone = await createTestVessel();
  for (const { id } of CALCULATORS) {
    await phone.services.calculations.createCalculation(phone.vesselId, buildExampleRecord(id, id));
  }

  const { summary } = await inspectBytes(phone, await exportBackup(phone));

  expect(summary.rowCounts.calculations).toBe(CALCULATORS.length);
});
