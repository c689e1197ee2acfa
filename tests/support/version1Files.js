import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";

import BetterSqlite from "better-sqlite3";

import { DATABASE_NAME } from "@/src/database/openDatabase";

import { importBytes, restoreBytes } from "./backupFiles";
import { writeTestFile } from "./testFiles";
import { createTestSqlite } from "./testSqlite";
import { createTestWorkspace } from "./testWorkspace";

/** The sample vessel as version 1 wrote it. Users hold such files, so never regenerate these. */
const FIXTURE_DIRECTORY = "tests/fixtures/version1";

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

/** Runs `sql` on a copy of the fixture `fileName`, without any code or migration of the app. */
export function selectFixtureRows(fileName, sql) {
  const database = new BetterSqlite(readFixture(fileName));
  const rows = database.prepare(sql).all();
  database.close();
  return rows;
}

/** A phone after an app update. Its archived files come from the backup, where each is one chunk. */
export async function openVersion1Database() {
  const sqlite = createTestSqlite();
  copyFileSync(
    path.join(FIXTURE_DIRECTORY, "bedplate.db"),
    path.join(sqlite.defaultDirectory, DATABASE_NAME),
  );
  const phone = await createTestWorkspace({ sqlite });
  const documents = selectFixtureRows(
    "backup.bedplate",
    "SELECT fileUri, bytes FROM documents JOIN documentChunks ON documentId = id",
  );
  for (const { fileUri, bytes } of documents) {
    writeTestFile(phone.adapters.files.getDocumentUri(fileUri), bytes);
  }
  return addVesselId(phone);
}

export async function restoreVersion1Backup() {
  const phone = await createTestWorkspace();
  await restoreBytes(phone, readFixture("backup.bedplate"));
  return addVesselId(phone);
}

export async function importVersion1Vessel() {
  const phone = await createTestWorkspace();
  await importBytes(phone, readFixture("vessel.bedplate"));
  return addVesselId(phone);
}

async function addVesselId(phone) {
  return { ...phone, vesselId: (await phone.services.vessels.getActiveVessel()).id };
}
