import { ALL_ROWS } from "@/src/database/tables";
import { sumValues } from "@/src/lib/numbers";

import { CHUNK_BYTES } from "./fileFormat";

/** Selects, in a file, the documents whose bytes it holds. */
export const HAS_CHUNKS = { sql: "id IN (SELECT documentId FROM documentChunks)", parameters: [] };

export function selectDocuments(reader, condition = ALL_ROWS) {
  return reader.selectRows(
    `SELECT id, category, fileUri, sizeBytes FROM documents WHERE ${condition.sql}`,
    condition.parameters,
  );
}

export function sumSizeBytes(documents) {
  return sumValues(documents.map((document) => document.sizeBytes));
}

/** Splits `documents` by whether the phone's archive holds the whole file. */
export async function partitionDocuments(files, documents) {
  const partition = { archived: [], missing: [] };
  for (const document of documents) {
    const sizeBytes = await files.getFileSize(files.getDocumentUri(document.fileUri));
    partition[sizeBytes === document.sizeBytes ? "archived" : "missing"].push(document);
  }
  return partition;
}

/** Copies the archived file of `document` into the open transaction of a file. */
export async function packDocument({ files, fileChunks }, { transaction, document, addProgress }) {
  const uri = files.getDocumentUri(document.fileUri);
  for (let byteOffset = 0; byteOffset < document.sizeBytes; byteOffset += CHUNK_BYTES) {
    const byteCount = Math.min(CHUNK_BYTES, document.sizeBytes - byteOffset);
    const bytes = await fileChunks.readChunk(uri, byteOffset, byteCount);
    assertByteCount(uri, bytes.length, byteCount);
    await transaction.insertRow("documentChunks", { documentId: document.id, byteOffset, bytes });
    addProgress(byteCount);
  }
}

export function assertByteCount(uri, byteCount, expectedCount) {
  if (byteCount === expectedCount) return;
  throw new Error(`byteCount for ${uri} is ${byteCount}, expected ${expectedCount}`);
}
