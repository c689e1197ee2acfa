import { createHash } from "node:crypto";
import { readFileSync, truncateSync } from "node:fs";
import { fileURLToPath } from "node:url";

import BetterSqlite from "better-sqlite3";

import { appendChecksum } from "@/src/services/backup/fileEnvelope";
import { createProgressTracker } from "@/src/services/backup/progressTracker";
import { DEVICE_TABLE_NAMES } from "@/src/services/backup/tableSelection";

import { createTestAdapters } from "./testAdapters";
import { createPickedFile } from "./testPickers";

const ALL_CATEGORIES = ["manual", "certificate", "photo", "personnel", "other"];

export async function exportBackup({ adapters, services }, options) {
  return adapters.files.readBytes((await services.backups.createBackup(options)).uri);
}

export async function exportVessel(
  { adapters, services, vesselId },
  documentCategories = ALL_CATEGORIES,
) {
  const { uri } = await services.backups.createVesselFile({ vesselId, documentCategories });
  return adapters.files.readBytes(uri);
}

export function inspectBytes({ adapters, services }, content) {
  const pickedFile = createPickedFile(adapters.files, { name: "Picked.bedplate", content });
  return services.restores.inspectPickedFile(pickedFile);
}

export async function restoreBytes(workspace, content) {
  return workspace.services.restores.restoreBackup(await inspectBytes(workspace, content));
}

export async function importBytes(workspace, content) {
  return workspace.services.restores.importVesselFile(await inspectBytes(workspace, content));
}

/** Runs `sql` on the file `content` without its constraints, and gives the result a valid checksum. */
export async function editFile(content, sql) {
  const adapters = createTestAdapters();
  const { uri } = createPickedFile(adapters.files, { content });
  const database = new BetterSqlite(fileURLToPath(uri));
  database.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`);
  const databaseBytes = database.serialize().length;
  database.close();
  truncateSync(fileURLToPath(uri), databaseBytes);
  await appendChecksum(adapters, { uri, tracker: createProgressTracker() });
  return readFileSync(fileURLToPath(uri));
}

/**
 * Returns `rows` by table name, in insertion order, and `fileHashes` by archived file name. It
 * leaves out what describes the phone and not its records.
 */
export async function readStoredData({ database, adapters: { files } }) {
  const rows = {};
  const tables = await database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of tables.filter((table) => !DEVICE_TABLE_NAMES.includes(table.name))) {
    rows[name] = await database.selectRows(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  rows.settings = rows.settings.filter(
    ({ name }) => !["undoFile", "lastBackup", "hasSeenWelcome"].includes(name),
  );

  const fileHashes = {};
  for (const fileName of await files.listFileNames(files.getDocumentUri("archive"))) {
    const bytes = await files.readBytes(files.getDocumentUri("archive", fileName));
    fileHashes[fileName] = createHash("sha256").update(bytes).digest("hex");
  }
  return { rows, fileHashes };
}

export async function listVesselNames({ services }) {
  return (await services.vessels.listVessels()).map((vessel) => vessel.name);
}
