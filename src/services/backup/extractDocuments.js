import { assertByteCount, HAS_CHUNKS, selectDocuments, sumSizeBytes } from "./documentChunks";
import { assertFreeSpace } from "./fileErrors";
import { CHUNK_BYTES } from "./fileFormat";
import { measureDatabaseBytes } from "./recordSummary";

/**
 * Checks that the phone has room for `documents` and the records of the file `source`, then writes
 * `documents` to the archive. The caller holds the database queue until their rows are committed,
 * so the orphan file cleanup cannot run in between.
 */
export async function extractDocuments(dependencies, { source, documents, tracker }) {
  const packedBytes = sumSizeBytes(await selectDocuments(source, HAS_CHUNKS));
  const recordBytes = (await measureDatabaseBytes(source)) - packedBytes;
  const documentBytes = sumSizeBytes(documents);
  // The records count twice, for the rollback journal.
  await assertFreeSpace(dependencies.files, 2 * recordBytes + documentBytes);

  const addProgress = tracker.startStage("extracting", documentBytes);
  for (const document of documents) {
    await extractDocument(dependencies, { source, document, addProgress });
  }
}

/** The file gets its name only when it is whole. Until then it is an orphan file. */
async function extractDocument({ files, fileChunks }, { source, document, addProgress }) {
  const partialUri = files.getDocumentUri(`${document.fileUri}-partial`);
  await files.deleteFile(partialUri);
  for (let byteOffset = 0; byteOffset < document.sizeBytes; byteOffset += CHUNK_BYTES) {
    const { bytes } = await source.selectRow(
      "SELECT bytes FROM documentChunks WHERE documentId = ? AND byteOffset = ?",
      [document.id, byteOffset],
    );
    await fileChunks.appendChunk(partialUri, bytes);
    addProgress(bytes.length);
  }
  assertByteCount(partialUri, await files.getFileSize(partialUri), document.sizeBytes);
  await files.moveFile(partialUri, files.getDocumentUri(document.fileUri));
}
