import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import BetterSqlite from "better-sqlite3";

const temporaryDirectories = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "bedplate-"));
  temporaryDirectories.push(directory);
  return directory;
}

export function removeTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0))
    rmSync(directory, { recursive: true, force: true });
}

/**
 * The sqlite adapter on real SQLite files in a temporary directory. To inject a fault, set
 * `onStatement` to a function that receives each SQL text and throws.
 */
export function createTestSqlite(defaultDirectory = createTemporaryDirectory()) {
  const sqlite = {
    defaultDirectory,
    onStatement: null,
    openConnection: (name) => openPath(path.join(defaultDirectory, name)),
    openFileConnection: (uri) => openPath(fileURLToPath(uri)),
    deleteDatabase: async (name) => rmSync(path.join(defaultDirectory, name)),
  };

  async function openPath(filePath) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    return createConnection(filePath, (sql) => sqlite.onStatement?.(sql));
  }

  return sqlite;
}

/** The methods of expo-sqlite's SQLiteDatabase that the app calls. */
function createConnection(filePath, onStatement) {
  const database = new BetterSqlite(filePath);
  // expo-sqlite opens with foreign keys off, and better-sqlite3 with them on.
  database.pragma("foreign_keys = OFF");
  database.pragma("synchronous = OFF");
  // expo-sqlite keeps the default page cache of 2 MB, and better-sqlite3 raises it to 16 MB.
  database.pragma("cache_size = -2000");

  // Like expo-sqlite, it releases the bound values as soon as the statement has run.
  function executeStatement(methodName, sql, parameters = []) {
    onStatement(sql);
    return database.prepare(sql)[methodName](parameters.map(normalizeParameter));
  }

  return {
    async execAsync(sql) {
      onStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      const { changes, lastInsertRowid } = executeStatement("run", sql, parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllAsync: async (sql, parameters) => executeStatement("all", sql, parameters),
    getFirstAsync: async (sql, parameters) => executeStatement("get", sql, parameters) ?? null,
    isInTransactionAsync: async () => database.inTransaction,
    async closeAsync() {
      database.close();
    },
  };
}

/** expo-sqlite binds a boolean as 0 or 1, and undefined as NULL. */
function normalizeParameter(value) {
  return typeof value === "boolean" ? Number(value) : (value ?? null);
}
