import { beforeEach, describe, expect, it } from "vitest";

import {
  editFile,
  exportBackup,
  exportVessel,
  importBytes,
  inspectBytes,
  listVesselNames,
  readStoredData,
  restoreBytes,
} from "@/tests/support/backupFiles";
import { createSmallPhone } from "@/tests/support/smallPhone";
import { createTestWorkspace, setEntitlement } from "@/tests/support/testWorkspace";

let oldPhone;
let phone;

beforeEach(async () => {
  oldPhone = await createSmallPhone("MV Old");
  phone = await createSmallPhone("MV Current");
});

function listUndoFiles({ adapters: { files } }) {
  return files.listFileNames(files.getDocumentUri("undo"));
}

it("replaces the records and documents on the phone", async () => {
  await restoreBytes(phone, await exportBackup(oldPhone));

  expect(await readStoredData(phone)).toEqual(await readStoredData(oldPhone));
});

it("keeps the phone's matching files when the backup has no documents", async () => {
  const expectedData = await readStoredData(phone);

  await restoreBytes(phone, await exportBackup(phone, { includesDocuments: false }));

  expect(await readStoredData(phone)).toEqual(expectedData);
});

it("counts the documents that neither the backup nor the phone has", async () => {
  const bytes = await exportBackup(oldPhone, { includesDocuments: false });

  expect(await inspectBytes(phone, bytes)).toMatchObject({ missingFileCount: 1 });
});

it("reschedules the reminders", async () => {
  await restoreBytes(phone, await exportBackup(oldPhone));

  expect(await phone.adapters.notifications.listScheduledIds()).toEqual([oldPhone.certificate.id]);
});

describe("on an install that has never asked for notification permission", () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await createTestWorkspace();
    newPhone.adapters.notifications.permission = "undetermined";
  });

  it("schedules the reminders of a backup", async () => {
    await restoreBytes(newPhone, await exportBackup(oldPhone));

    expect(await newPhone.adapters.notifications.listScheduledIds()).toHaveLength(1);
  });

  it("schedules the reminders of a vessel file", async () => {
    await importBytes(newPhone, await exportVessel(oldPhone));

    expect(await newPhone.adapters.notifications.listScheduledIds()).toHaveLength(1);
  });

  it("does not ask when the file holds no reminder", async () => {
    await oldPhone.services.certificates.deleteCertificate(oldPhone.certificate.id);

    await restoreBytes(newPhone, await exportBackup(oldPhone));

    expect(newPhone.adapters.notifications.permission).toBe("undetermined");
  });
});

it("takes no entitlement from a file", async () => {
  const sql = "UPDATE entitlement SET vesselLimit = -1, orbUnlocked = 1";
  await setEntitlement(phone, { vesselLimit: 3 });

  await restoreBytes(phone, await editFile(await exportBackup(oldPhone), sql));

  expect(await phone.services.entitlement.getEntitlement()).toMatchObject({
    vesselLimit: 3,
    orbUnlocked: false,
  });
});

it("restores vessels beyond the limit as read-only", async () => {
  await setEntitlement(oldPhone, { vesselLimit: 3 });
  await oldPhone.services.vessels.createVessel({ name: "MV Second" });

  await restoreBytes(phone, await exportBackup(oldPhone));

  expect(await phone.services.vessels.listVessels()).toMatchObject([
    { name: "MV Old", isReadOnly: false },
    { name: "MV Second", isReadOnly: true },
  ]);
});

it("refuses when the system has emptied the cache since the check", async () => {
  const file = await inspectBytes(phone, await exportBackup(oldPhone));
  await phone.adapters.files.deleteFile(file.uri);

  await expect(phone.services.restores.restoreBackup(file)).rejects.toMatchObject({
    code: "fileMissing",
  });
  expect(await listVesselNames(phone)).toEqual(["MV Current"]);
});

it("refuses when the phone lacks the space", async () => {
  const bytes = await exportBackup(oldPhone);
  phone.adapters.files.freeBytes = 1000;

  await expect(restoreBytes(phone, bytes)).rejects.toMatchObject({ code: "storageFull" });
  expect(await listVesselNames(phone)).toEqual(["MV Current"]);
});

it("keeps extracted documents from an orphan cleanup that starts during the restore", async () => {
  const cleanups = [];
  phone.adapters.files.onOperation = (methodName) => {
    if (methodName === "appendChunk") cleanups.push(phone.services.documents.deleteOrphanFiles());
  };

  await restoreBytes(phone, await exportBackup(oldPhone));

  expect(await Promise.all(cleanups)).toHaveLength(1);
  expect(await readStoredData(phone)).toEqual(await readStoredData(oldPhone));
});

describe("undoRestore", () => {
  it("brings back the replaced records and documents after the launch cleanup", async () => {
    const expectedData = await readStoredData(phone);
    await restoreBytes(phone, await exportBackup(oldPhone));
    phone.adapters.files.moveContainer();
    await phone.services.restores.deleteTemporaryFiles();

    await phone.services.restores.undoRestore();

    expect(await readStoredData(phone)).toEqual(expectedData);
  });

  it("can itself be undone, so work since the restore is not lost", async () => {
    await restoreBytes(phone, await exportBackup(oldPhone));
    await phone.services.vessels.updateVessel(oldPhone.vesselId, { name: "MV Renamed" });

    await phone.services.restores.undoRestore();
    await phone.services.restores.undoRestore();

    expect(await listVesselNames(phone)).toEqual(["MV Renamed"]);
  });

  it("keeps only the latest undo file", async () => {
    await restoreBytes(phone, await exportBackup(oldPhone));
    await restoreBytes(phone, await exportBackup(oldPhone));

    expect(await listUndoFiles(phone)).toHaveLength(1);
  });

  it("keeps the undo file when the next restore replaces no record", async () => {
    const expectedData = await readStoredData(phone);
    await restoreBytes(phone, await exportBackup(await createTestWorkspace()));
    await restoreBytes(phone, await exportBackup(oldPhone));

    await phone.services.restores.undoRestore();

    expect(await readStoredData(phone)).toEqual(expectedData);
  });

  it("frees the storage when the user deletes the undo file", async () => {
    await restoreBytes(phone, await exportBackup(oldPhone));

    await phone.services.restores.deleteUndoFile();

    expect(await listUndoFiles(phone)).toEqual([]);
  });

  it("keeps the replaced records out of later backups", async () => {
    await restoreBytes(phone, await exportBackup(oldPhone));

    expect(Buffer.from(await exportBackup(phone)).includes("MV Current")).toBe(false);
  });

  it("is not offered after a restore on a fresh install", async () => {
    const newPhone = await createTestWorkspace();

    await restoreBytes(newPhone, await exportBackup(oldPhone));

    expect(await newPhone.services.restores.getUndoFile()).toBeNull();
  });
});
