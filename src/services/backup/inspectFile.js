import { HAS_CHUNKS, partitionDocuments, selectDocuments } from "./documentChunks";
import { createFileError } from "./fileErrors";
import { runWithFileDatabase } from "./fileFormat";
import { summarizeRecords } from "./recordSummary";
import { listBackupTables } from "./tableSelection";
import { verifyFile } from "./verifyFile";

const LACKS_CHUNKS = { ...HAS_CHUNKS, sql: `NOT ${HAS_CHUNKS.sql}` };

/**
 * Verifies the file at `uri`. Returns its `kind`, `createdAt`, `includesDocuments` and `summary`,
 * and `missingFileCount`: the documents whose bytes are neither in the file nor on this phone.
 */
export async function inspectFile(dependencies, { uri, tracker }) {
  const { database, sqlite, files } = dependencies;
  await verifyFile(dependencies, { uri, tracker });
  return runWithFileDatabase(sqlite, uri, async (source) => {
    assertSameFiles(await selectDocuments(source), await selectDocuments(database));
    const manifest = await source.selectRow("SELECT * FROM fileManifest");
    const { missing } = await partitionDocuments(
      files,
      await selectDocuments(source, LACKS_CHUNKS),
    );
    return {
      kind: manifest.kind,
      createdAt: manifest.createdAt,
      includesDocuments: manifest.includesDocuments === 1,
      summary: await summarizeRecords(source, await listBackupTables(source)),
      missingFileCount: missing.length,
    };
  });
}

/** Extracting a different document under a name in use would overwrite it before the commit. */
function assertSameFiles(fileDocuments, phoneDocuments) {
  const sizesByUri = new Map(phoneDocuments.map(({ fileUri, sizeBytes }) => [fileUri, sizeBytes]));
  for (const { fileUri, sizeBytes } of fileDocuments) {
    if (sizesByUri.has(fileUri) && sizesByUri.get(fileUri) !== sizeBytes) {
      throw createFileError("fileDamaged", `fileUri ${fileUri} is in use with another sizeBytes`);
    }
  }
}
