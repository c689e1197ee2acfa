import { MIGRATIONS } from "@/src/database/migrations";
import { migrateDatabase } from "@/src/database/openDatabase";
import { countRows } from "@/src/database/tables";
import { DOCUMENT_MAX_BYTES, formatFileSize } from "@/src/lib/documentFiles";
import { UserFacingError } from "@/src/lib/errors";

import { ARCHIVE_DIRECTORY } from "../documentArchive";
import { selectDocuments } from "./documentChunks";
import { verifyEnvelope } from "./fileEnvelope";
import { createFileError } from "./fileErrors";
import { CHUNK_BYTES, createFileSchema, runWithFileDatabase } from "./fileFormat";
import { selectRowIds, UUID_SOURCE } from "./recordIds";
import { listVesselTables } from "./tableSelection";

const ID_PATTERN = new RegExp(`^${UUID_SOURCE}$`);
const FILE_URI_PATTERN = new RegExp(`^${ARCHIVE_DIRECTORY}/${UUID_SOURCE}(\\.[a-z\\d]{1,10})?$`);
const CORRUPTION_PATTERN = /malformed|not a database|unsupported file format/i;

/** Each query returns a row only when the file breaks the named rule. */
const VIOLATION_QUERIES = {
  integrity: "SELECT 1 FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  foreignKeys: "SELECT 1 FROM pragma_foreign_key_check",
  singletons: `SELECT 1
    WHERE NOT EXISTS (SELECT 1 FROM profile) OR NOT EXISTS (SELECT 1 FROM fileManifest)`,
  oneVessel: `SELECT 1 FROM fileManifest
    WHERE kind = 'vessel' AND (SELECT count(*) FROM vessels) <> 1`,
  wholeDocuments: `SELECT 1 FROM documentChunks LEFT JOIN documents ON id = documentId
    GROUP BY documentId
    HAVING sum(length(bytes)) IS NOT sizeBytes OR NOT min(
      byteOffset BETWEEN 0 AND sizeBytes - 1 AND byteOffset % ${CHUNK_BYTES} = 0
      AND length(bytes) = min(${CHUNK_BYTES}, sizeBytes - byteOffset)
    )`,
};

/**
 * Checks the whole file at `uri` and migrates it in place. It has no rule for a record's values:
 * the checksum covers them, and such a rule could refuse a backup that the app wrote.
 */
export async function verifyFile(dependencies, { uri, tracker, migrations = MIGRATIONS }) {
  const { sqlite } = dependencies;
  const latestVersion = migrations.length;
  const version = await verifyEnvelope(dependencies, { uri, latestVersion, tracker });
  const expectedSchema = await runWithFileDatabase(sqlite, `${uri}.schema`, async (reference) => {
    await createFileSchema(reference, migrations.slice(0, version));
    return readSchemaText(reference);
  });

  try {
    await runWithFileDatabase(sqlite, uri, async (file) => {
      // First, so that no statement runs a trigger, view or constraint that is not the app's own.
      if ((await readSchemaText(file)) !== expectedSchema) {
        throw createFileError("fileDamaged", `sqlite_schema differs from version ${version}`);
      }
      await migrateDatabase(file, migrations);
      await verifyRecords(file, tracker);
    });
  } catch (error) {
    const isDamaged = CORRUPTION_PATTERN.test(error.message);
    throw isDamaged ? createFileError("fileDamaged", error.message) : error;
  }
}

async function readSchemaText(reader) {
  return JSON.stringify(
    await reader.selectRows("SELECT type, name, sql FROM sqlite_schema ORDER BY type, name"),
  );
}

async function verifyRecords(file, tracker) {
  const rules = Object.entries(VIOLATION_QUERIES);
  const addProgress = tracker.startStage("validating", rules.length);
  (await selectDocuments(file)).forEach(verifyDocument);
  for (const [ruleName, sql] of rules) {
    if (await file.selectRow(sql)) throw createFileError("fileDamaged", `Rule ${ruleName} failed`);
    addProgress(1);
  }
  await verifyVesselFile(file);
}

function verifyDocument({ fileUri, sizeBytes }) {
  if (!FILE_URI_PATTERN.test(fileUri)) {
    throw createFileError("fileUnsafePath", `fileUri ${fileUri} is not an archive path`);
  }
  if (sizeBytes > DOCUMENT_MAX_BYTES) {
    throw new UserFacingError(`sizeBytes ${sizeBytes} exceeds ${DOCUMENT_MAX_BYTES}`, {
      code: "fileTooLarge",
      userMessage: `This file holds a document of ${formatFileSize(sizeBytes)}. The limit is ${formatFileSize(DOCUMENT_MAX_BYTES)}.`,
    });
  }
}

/** Every row of a vessel file belongs to its vessel, with an id that importVessel replaces. */
async function verifyVesselFile(file) {
  const vessel = await file.selectRow(
    "SELECT vessels.id FROM vessels, fileManifest WHERE kind = 'vessel'",
  );
  if (!vessel) return;
  const tables = await listVesselTables(file, vessel.id);
  for (const id of await selectRowIds(file, tables)) {
    if (!ID_PATTERN.test(id)) throw createFileError("fileDamaged", `id ${id} is not a UUID`);
  }
  for (const table of tables) {
    if ((await countRows(file, table)) !== (await countRows(file, { name: table.name }))) {
      throw createFileError("fileDamaged", `${table.name} has rows outside vesselId ${vessel.id}`);
    }
  }
}
