import { MIGRATIONS } from "@/src/database/migrations";
import { countTotalRows, replaceRows } from "@/src/database/tables";

import { packDocument, partitionDocuments, selectDocuments, sumSizeBytes } from "./documentChunks";
import { assertFreeSpace } from "./fileErrors";
import { createFileSchema, runWithFileDatabase } from "./fileFormat";
import { measureDatabaseBytes } from "./recordSummary";
import { findTable } from "./tableSelection";

/** In the progress percentage, one row weighs as much as this many document bytes. */
const ROW_WEIGHT_BYTES = 2048;

/**
 * Builds a new database at `uri` from the rows that `tables` select in `source`, so that its free
 * pages hold no other record. The caller holds the database queue. Returns `missingFileCount`, the
 * number of documents that are listed without bytes because the phone lacks their file.
 */
export async function writeFile(dependencies, { source, tables, uri, manifest, tracker }) {
  const { sqlite, files, appVersion } = dependencies;
  const documents = manifest.includesDocuments
    ? await selectDocuments(source, findTable(tables, "documents").condition)
    : [];
  const { archived, missing } = await partitionDocuments(files, documents);
  const documentBytes = sumSizeBytes(archived);
  await assertFreeSpace(files, (await measureDatabaseBytes(source)) + documentBytes);

  const rowCount = await countTotalRows(source, tables);
  const addProgress = tracker.startStage("writing", rowCount * ROW_WEIGHT_BYTES + documentBytes);
  await runWithFileDatabase(sqlite, uri, async (fileDatabase) => {
    await createFileSchema(fileDatabase, MIGRATIONS);
    await fileDatabase.runTransaction(async (transaction) => {
      await replaceRows(source, transaction, {
        tables,
        onRowsCopied: (copiedCount) => addProgress(copiedCount * ROW_WEIGHT_BYTES),
      });
      for (const document of archived) {
        await packDocument(dependencies, { transaction, document, addProgress });
      }
      await transaction.insertRow("fileManifest", { id: 1, ...manifest, appVersion });
    });
  });
  return { missingFileCount: missing.length };
}
