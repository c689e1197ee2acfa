import { readFileSync } from "node:fs";

import { beforeAll, describe, expect, it } from "vitest";

import { MIGRATIONS } from "@/src/database/migrations";
import { editFile, exportBackup, inspectBytes, readStoredData } from "@/tests/support/backupFiles";
import { createSamplePhone } from "@/tests/support/samplePhone";
import { createPickedFile } from "@/tests/support/testPickers";

import { runWithFileDatabase } from "./fileFormat";
import { createProgressTracker } from "./progressTracker";
import { verifyFile } from "./verifyFile";

let phone;
let phoneData;
let backup;

beforeAll(async () => {
  phone = await createSamplePhone();
  phoneData = await readStoredData(phone);
  backup = Buffer.from(await exportBackup(phone));
});

async function expectRefusal(content, code) {
  await expect(inspectBytes(phone, content)).rejects.toMatchObject({ code });
  expect(await readStoredData(phone)).toEqual(phoneData);
}

function flipBit(offset) {
  return backup.with(offset, backup[offset] ^ 1);
}

it.each([
  ["an empty file", () => "", "fileTruncated"],
  ["a file cut in its header", () => backup.subarray(0, 50), "fileTruncated"],
  ["a file cut at a page boundary", () => backup.subarray(0, 8192), "fileTruncated"],
  ["a file without its last byte", () => backup.subarray(0, -1), "fileTruncated"],
  ["a PDF", () => "%PDF-1.7", "fileForeign"],
  [
    "another SQLite database",
    () => readFileSync(`${phone.adapters.sqlite.defaultDirectory}/bedplate.db`),
    "fileForeign",
  ],
  ["a changed bit in a record", () => flipBit(backup.indexOf("Northern Reach")), "fileDamaged"],
  ["a changed bit in a document", () => flipBit(backup.indexOf("%PDF")), "fileDamaged"],
  ["a newer version", () => editFile(backup, "PRAGMA user_version = 999"), "fileTooNew"],
])("refuses %s", async (_title, buildContent, code) => {
  await expectRefusal(await buildContent(), code);
});

describe("an edited file with a valid checksum", () => {
  it("passes when the edit breaks no rule", async () => {
    const content = await editFile(backup, "UPDATE vessels SET flag = 'Malta'");

    expect(await inspectBytes(phone, content)).toMatchObject({ kind: "backup" });
  });

  it.each([
    "../SQLite/bedplate.db",
    "archive/../SQLite/bedplate.db",
    "/archive/a.pdf",
    "archive/%2e%2e/a.pdf",
    "undo/a.db",
  ])("is refused for the document path %s", async (path) => {
    const sql = `UPDATE documents SET fileUri = '${path}' WHERE rowid = 1`;

    await expectRefusal(await editFile(backup, sql), "fileUnsafePath");
  });

  it("is refused for a document past 50 MB", async () => {
    const sql = "UPDATE documents SET sizeBytes = 52428801 WHERE rowid = 1";

    await expectRefusal(await editFile(backup, sql), "fileTooLarge");
  });

  it.each([
    "CREATE TRIGGER extra AFTER INSERT ON notes BEGIN DELETE FROM vessels; END",
    "DROP VIEW writableVessels; CREATE VIEW writableVessels AS SELECT id FROM vessels",
    "DROP TABLE notes",
    "ALTER TABLE notes ADD COLUMN extra TEXT",
    "DELETE FROM profile",
    "DELETE FROM fileManifest",
    "DELETE FROM machinery",
    "UPDATE documentChunks SET bytes = x'00'",
    "UPDATE documentChunks SET byteOffset = byteOffset + 1",
    "DELETE FROM documentChunks; UPDATE documents SET sizeBytes = 1",
    "UPDATE tanks SET content = 'coal'",
    "UPDATE calculations SET inputs = '{'",
  ])("is refused after %s", async (sql) => {
    await expectRefusal(await editFile(backup, sql), "fileDamaged");
  });
});

it("accepts a backup whatever the shape of its stored JSON", async () => {
  const sender = await createSamplePhone();
  await sender.database.runTransaction(({ runScript }) =>
    runScript(`UPDATE calculations SET kind = 'added', inputs = '{"addedField":[1]}'`),
  );

  expect(await inspectBytes(sender, await exportBackup(sender))).toMatchObject({ kind: "backup" });
});

it("upgrades an older file with the app's migrations", async () => {
  const { adapters } = phone;
  const { uri } = createPickedFile(adapters.files, { content: backup });
  const migrations = [...MIGRATIONS, "ALTER TABLE vessels ADD COLUMN callSign TEXT DEFAULT 'V7AB'"];

  await verifyFile(adapters, { uri, migrations, tracker: createProgressTracker() });

  const rows = await runWithFileDatabase(adapters.sqlite, uri, (file) =>
    file.selectRows("SELECT callSign FROM vessels"),
  );
  expect(rows).toEqual([{ callSign: "V7AB" }]);
});
