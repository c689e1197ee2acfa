import { createDatabase } from "@/src/database/createDatabase";
import { migrateDatabase } from "@/src/database/openDatabase";

// docs/data.md describes the format.

export const FILE_EXTENSION = "bedplate";
/** "BDPL" in ASCII. */
export const APPLICATION_ID = 0x4244504c;
/** The size of a document chunk and of a checksum block. Changing it invalidates existing files. */
export const CHUNK_BYTES = 1024 * 1024;

/** Part of every existing file, so this text never changes. */
const FILE_TABLES = `
PRAGMA application_id = ${APPLICATION_ID};
CREATE TABLE fileManifest (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  kind TEXT NOT NULL CHECK (kind IN ('backup', 'vessel')),
  createdAt TEXT NOT NULL,
  appVersion TEXT NOT NULL,
  includesDocuments INTEGER NOT NULL CHECK (includesDocuments IN (0, 1))
) STRICT;
CREATE TABLE documentChunks (
  documentId TEXT NOT NULL,
  byteOffset INTEGER NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (documentId, byteOffset)
) STRICT;
`;

/** Runs `callback(fileDatabase)` on a connection of its own, which cannot reach the user's records. */
export async function runWithFileDatabase(sqlite, uri, callback) {
  const fileDatabase = createDatabase(await sqlite.openFileConnection(uri));
  try {
    return await callback(fileDatabase);
  } finally {
    // A failure to close must not make a committed restore look as if it had failed.
    await Promise.allSettled([fileDatabase.closeConnection()]);
  }
}

export async function createFileSchema(fileDatabase, migrations) {
  await migrateDatabase(fileDatabase, migrations);
  await fileDatabase.runTransaction(({ runScript }) => runScript(FILE_TABLES));
}
