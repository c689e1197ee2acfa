import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { sqlite } from "@/src/adapters/sqlite";

import { browserFiles } from "./browserFiles";

export const browserSqlite = { ...sqlite, openFileConnection };

/** SQLite in a browser cannot open browserFiles, so it works in memory and saves on close. */
async function openFileConnection(uri) {
  const connection = await openDatabaseAsync(":memory:", { useNewConnection: true });
  if (await browserFiles.getFileSize(uri)) {
    const sourceDatabase = await deserializeDatabaseAsync(await browserFiles.readBytes(uri));
    await backupDatabaseAsync({ sourceDatabase, destDatabase: connection });
    await sourceDatabase.closeAsync();
  }
  return Object.assign(Object.create(connection), {
    async closeAsync() {
      await browserFiles.writeBytes(uri, await connection.serializeAsync());
      await connection.closeAsync();
    },
  });
}
