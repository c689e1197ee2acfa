import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, it } from "vitest";

import { createTestSqlite } from "@/tests/support/testSqlite";

import { DATABASE_NAME, openDatabase } from "./openDatabase";

const FIRST_MIGRATION = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept');";
const SECOND_MIGRATION = "ALTER TABLE items ADD COLUMN quantity INTEGER DEFAULT 1;";

async function createStoredDatabase(migrations) {
  const sqlite = createTestSqlite();
  const database = await openDatabase(sqlite, { migrations });
  await database.closeConnection();
  return sqlite;
}

function readDatabaseBytes(sqlite) {
  return readFileSync(path.join(sqlite.defaultDirectory, DATABASE_NAME));
}

it("applies only the migrations that the database lacks", async () => {
  const sqlite = await createStoredDatabase([FIRST_MIGRATION]);

  const database = await openDatabase(sqlite, { migrations: [FIRST_MIGRATION, SECOND_MIGRATION] });

  expect(await database.selectRows("SELECT * FROM items")).toEqual([{ name: "kept", quantity: 1 }]);
});

it("leaves the file unchanged when a migration fails", async () => {
  const sqlite = await createStoredDatabase([FIRST_MIGRATION]);
  const originalBytes = readDatabaseBytes(sqlite);

  await expect(
    openDatabase(sqlite, { migrations: [FIRST_MIGRATION, SECOND_MIGRATION, "INVALID SQL"] }),
  ).rejects.toThrow(/syntax error/);

  expect(readDatabaseBytes(sqlite)).toEqual(originalBytes);
});

it("refuses a database that is newer than the app", async () => {
  const sqlite = await createStoredDatabase([FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(openDatabase(sqlite, { migrations: [FIRST_MIGRATION] })).rejects.toMatchObject({
    code: "databaseTooNew",
  });
});
