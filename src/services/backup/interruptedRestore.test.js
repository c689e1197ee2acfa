import { cpSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { beforeEach, expect, it } from "vitest";

import {
  exportBackup,
  exportVessel,
  inspectBytes,
  readStoredData,
  restoreBytes,
} from "@/tests/support/backupFiles";
import { createSmallPhone } from "@/tests/support/smallPhone";
import { createTestAdapters } from "@/tests/support/testAdapters";
import { createTestWorkspace, setEntitlement } from "@/tests/support/testWorkspace";

const READ_PATTERN = /^\s*(SELECT|getFileSize|listFileNames|readChunk)/;

let phone;
let otherPhone;
/** The data in the phone's undo file, on the phone, and in the picked file. */
let undoData;
let currentData;
let incomingData;

beforeEach(async () => {
  phone = await createSmallPhone("MV Replaced");
  undoData = await readStoredData(phone);
  await restoreBytes(phone, await exportBackup(await createSmallPhone("MV Current")));
  currentData = await readStoredData(phone);
  otherPhone = await createSmallPhone("MV Incoming");
  incomingData = await readStoredData(otherPhone);
});

/** Calls `onStep(name)` before each SQL statement and each file operation. */
function observeSteps(onStep) {
  phone.adapters.sqlite.onStatement = onStep;
  phone.adapters.files.onOperation = onStep;
}

/** Fails step 0 of `runOperation`, then step 1, until it succeeds. Returns the data after each failure. */
async function failEachStep(runOperation) {
  const results = [];
  while (true) {
    let remainingCount = results.length;
    observeSteps(() => {
      if (remainingCount-- === 0) throw new Error("database or disk is full");
    });
    const [{ status }] = await Promise.allSettled([runOperation()]);
    observeSteps(null);
    if (status === "fulfilled") return results;
    if (remainingCount >= 0) throw new Error("runOperation failed before the injected step");
    results.push(await readStoredData(phone));
  }
}

/** Returns new adapters on a copy of the phone's files, as the death of the process leaves them. */
function copyStorage() {
  const adapters = createTestAdapters();
  const { sqlite, files } = phone.adapters;
  cpSync(sqlite.defaultDirectory, adapters.sqlite.defaultDirectory, { recursive: true });
  cpSync(fileURLToPath(files.getDocumentUri()), fileURLToPath(adapters.files.getDocumentUri()), {
    recursive: true,
  });
  return adapters;
}

it("leaves the earlier data whole when any step of a restore fails", async () => {
  const file = await inspectBytes(phone, await exportBackup(otherPhone));

  const results = await failEachStep(() => phone.services.restores.restoreBackup(file));

  expect(results.length).toBeGreaterThan(100);
  for (const data of results) expect(data).toEqual(currentData);
});

it("leaves the earlier data whole when any step of a vessel import fails", async () => {
  await setEntitlement(phone, { vesselLimit: 3 });
  const file = await inspectBytes(phone, await exportVessel(otherPhone));

  const results = await failEachStep(() => phone.services.restores.importVesselFile(file));

  expect(results.length).toBeGreaterThan(50);
  for (const data of results) expect(data).toEqual(currentData);
});

it("has whole records and the matching undo file when the process dies before any write", async () => {
  const file = await inspectBytes(phone, await exportBackup(otherPhone));
  // A small cache makes SQLite write uncommitted pages, so the next launch needs the journal.
  await phone.database.runExclusive(({ runScript }) => runScript("PRAGMA cache_size = 1"));
  const snapshots = [];
  observeSteps((name) => READ_PATTERN.test(name) || snapshots.push(copyStorage()));
  await phone.services.restores.restoreBackup(file);

  for (const adapters of snapshots) {
    const relaunched = await createTestWorkspace(adapters);
    await relaunched.services.documents.deleteOrphanFiles();
    await relaunched.services.restores.deleteTemporaryFiles();
    const dataAtLaunch = await readStoredData(relaunched);
    await relaunched.services.restores.undoRestore();

    expect([dataAtLaunch, await readStoredData(relaunched)]).toBeOneOf([
      [currentData, undoData],
      [incomingData, currentData],
    ]);
  }
  expect(snapshots.length).toBeGreaterThan(50);
});
