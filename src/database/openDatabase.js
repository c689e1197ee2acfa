import { UserFacingError } from "@/src/lib/errors";

import { createDatabase } from "./createDatabase";
import { MIGRATIONS } from "./migrations";

export const DATABASE_NAME = "bedplate.db";

/** Opens and migrates a database. On failure it closes the connection and changes nothing. */
export async function openDatabase(sqlite, { name = DATABASE_NAME, migrations = MIGRATIONS } = {}) {
  const database = createDatabase(await sqlite.openConnection(name));
  try {
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

/** Turns foreign keys on, and applies the `migrations` that `database` lacks. */
export async function migrateDatabase(database, migrations) {
  await database.runExclusive(enableForeignKeys);
  await applyMigrations(database, migrations);
}

async function enableForeignKeys(statements) {
  await statements.runScript("PRAGMA foreign_keys = ON");
  const { foreign_keys: value } = await statements.selectRow("PRAGMA foreign_keys");
  if (value !== 1) throw new Error(`PRAGMA foreign_keys is ${value}, expected 1`);
}

async function applyMigrations(database, migrations) {
  const { user_version: version } = await database.selectRow("PRAGMA user_version");
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new UserFacingError(`user_version ${version} is newer than ${migrations.length}`, {
      code: "databaseTooNew",
      userMessage: "These records were saved by a newer Bedplate. Update the app to open them.",
    });
  }
  await database.runTransaction(async (transaction) => {
    for (const sql of migrations.slice(version)) await transaction.runScript(sql);
    await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
