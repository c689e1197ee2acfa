import { expect, it } from "vitest";

import { exportBackup } from "@/tests/support/backupFiles";
import { createSmallPhone } from "@/tests/support/smallPhone";
import { failStatements, setEntitlement } from "@/tests/support/testWorkspace";

function listExportedFiles({ adapters: { files } }) {
  return files.listFileNames(files.getCacheUri("exports"));
}

it("names the file after the phone's date and time", async () => {
  const { adapters, services } = await createSmallPhone("MV Old");
  adapters.clock.setTimeZone("Asia/Singapore");

  expect((await services.backups.createBackup()).name).toBe(
    "Bedplate backup 2027-03-11 18h00.bedplate",
  );
});

it("leaves the purchase out of the file", async () => {
  const phone = await createSmallPhone("MV Old");
  await setEntitlement(phone, { purchaseRef: "purchase-token" });

  expect(Buffer.from(await exportBackup(phone)).includes("purchase-token")).toBe(false);
});

it("leaves document bytes out on request", async () => {
  const bytes = await exportBackup(await createSmallPhone("MV Old"), { includesDocuments: false });

  expect(Buffer.from(bytes).includes("%PDF MV Old")).toBe(false);
});

it("counts a document whose file is missing, and still makes the backup", async () => {
  const { adapters, services, document } = await createSmallPhone("MV Old");
  await adapters.files.deleteFile(adapters.files.getDocumentUri(document.fileUri));

  expect(await services.backups.createBackup()).toMatchObject({ missingFileCount: 1 });
});

it("reports each stage up to 100 percent", async () => {
  const { services } = await createSmallPhone("MV Old");
  const reports = [];

  await services.backups.createBackup({}, { onProgress: (progress) => reports.push(progress) });

  expect(reports.filter(({ percent }) => percent === 100).map(({ stage }) => stage)).toEqual([
    "writing",
    "checksum",
  ]);
});

it("deletes the partial file when cancelled", async () => {
  const phone = await createSmallPhone("MV Old");
  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(phone.services.backups.createBackup({}, job)).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(await listExportedFiles(phone)).toEqual([]);
});

it("deletes the partial file when the disk fills", async () => {
  const phone = await createSmallPhone("MV Old");
  failStatements(phone, /INSERT INTO documentChunks/);

  await expect(phone.services.backups.createBackup()).rejects.toThrow("disk is full");
  expect(await listExportedFiles(phone)).toEqual([]);
});

it("checks the free space first", async () => {
  const { adapters, services } = await createSmallPhone("MV Old");
  adapters.files.freeBytes = 1000;

  await expect(services.backups.createBackup()).rejects.toMatchObject({ code: "storageFull" });
});
