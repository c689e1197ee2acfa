import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect, it } from "vitest";

import EXPECTED from "@/tests/fixtures/version1/expected.json";
import {
  exportBackup,
  importBytes,
  readStoredData,
  restoreBytes,
} from "@/tests/support/backupFiles";
import { createTestSqlite } from "@/tests/support/testSqlite";
import { createTestWorkspace } from "@/tests/support/testWorkspace";

import { DATABASE_NAME } from "./openDatabase";

/** The sample vessel as version 1 wrote it. Users hold such files, so never regenerate these. */
const FIXTURE_DIRECTORY = "tests/fixtures/version1";

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

function openVersion1Database() {
  const sqlite = createTestSqlite();
  copyFileSync(
    path.join(FIXTURE_DIRECTORY, "bedplate.db"),
    path.join(sqlite.defaultDirectory, DATABASE_NAME),
  );
  return createTestWorkspace({ sqlite });
}

async function restoreOnNewPhone(content) {
  const phone = await createTestWorkspace();
  await restoreBytes(phone, content);
  return phone;
}

async function importOnNewPhone(content) {
  const phone = await createTestWorkspace();
  await importBytes(phone, content);
  return phone;
}

async function countRowsByTable(phone) {
  const { rows } = await readStoredData(phone);
  return Object.fromEntries(Object.keys(rows).map((name) => [name, rows[name].length]));
}

it("opens a version 1 database with every record", async () => {
  expect(await countRowsByTable(await openVersion1Database())).toMatchObject(EXPECTED.rowCounts);
});

it("makes a valid backup of a version 1 database", async () => {
  const phone = await restoreOnNewPhone(await exportBackup(await openVersion1Database()));

  expect(await countRowsByTable(phone)).toMatchObject(EXPECTED.rowCounts);
});

it("restores every record of a version 1 backup", async () => {
  const phone = await restoreOnNewPhone(readFixture("backup.bedplate"));

  expect(await countRowsByTable(phone)).toMatchObject(EXPECTED.rowCounts);
});

it("restores every document byte of a version 1 backup", async () => {
  const phone = await restoreOnNewPhone(readFixture("backup.bedplate"));

  expect((await readStoredData(phone)).fileHashes).toEqual(EXPECTED.fileHashes);
});

it.each([
  ["database", openVersion1Database],
  ["backup", () => restoreOnNewPhone(readFixture("backup.bedplate"))],
  ["vessel file", () => importOnNewPhone(readFixture("vessel.bedplate"))],
])("keeps the tank balances of a version 1 %s", async (_title, openPhone) => {
  const { services } = await openPhone();

  const vessel = await services.vessels.getActiveVessel();
  const tanks = await services.tanks.listTanks(vessel.id);
  expect(tanks.map((tank) => tank.balanceM3)).toEqual(EXPECTED.balancesM3);
});
