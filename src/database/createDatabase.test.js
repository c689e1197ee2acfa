import { expect, it } from "vitest";

import { createTestSqlite } from "@/tests/support/testSqlite";

import { openDatabase } from "./openDatabase";

function openItemDatabase() {
  return openDatabase(createTestSqlite(), { migrations: ["CREATE TABLE items (name TEXT)"] });
}

async function insertThenFail(transaction) {
  await transaction.insertRow("items", { name: "rolled back" });
  throw new Error("Injected failure");
}

it("commits a transaction that was started while another was failing", async () => {
  const database = await openItemDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runTransaction((transaction) => transaction.insertRow("items", { name: "committed" })),
  ]);

  expect(await database.selectRows("SELECT name FROM items")).toEqual([{ name: "committed" }]);
});

it("hides uncommitted rows from a concurrent read", async () => {
  const database = await openItemDatabase();

  const [, readResult] = await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.selectRows("SELECT name FROM items"),
  ]);

  expect(readResult.value).toEqual([]);
});

it("reports the original error when SQLite has already rolled back", async () => {
  const database = await openItemDatabase();

  const result = database.runTransaction(async (transaction) => {
    await transaction.runScript("ROLLBACK");
    throw new Error("database or disk is full");
  });

  await expect(result).rejects.toThrow("database or disk is full");
});
