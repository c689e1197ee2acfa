import { createFileError } from "./fileErrors";
import { APPLICATION_ID, CHUNK_BYTES } from "./fileFormat";

const DIGEST_BYTES = 32;
// https://www.sqlite.org/fileformat.html#the_database_header
const HEADER_BYTES = 100;
const HEADER_MAGIC = "SQLite format 3\0";
const HEADER_OFFSETS = { pageSize: 16, pageCount: 28, version: 60, applicationId: 68 };

/** Appends the checksum to the closed database at `uri`. SQLite ignores bytes after its last page. */
export async function appendChecksum(dependencies, { uri, tracker }) {
  const databaseBytes = await dependencies.files.getFileSize(uri);
  if (!databaseBytes) throw new Error(`databaseBytes of ${uri} is ${databaseBytes}`);
  const checksum = await computeChecksum(dependencies, { uri, databaseBytes, tracker });
  await dependencies.fileChunks.appendChunk(uri, checksum);
}

/** Checks the header, length and checksum without SQLite, and returns the schema version. */
export async function verifyEnvelope(dependencies, { uri, latestVersion, tracker }) {
  const { files, fileChunks } = dependencies;
  const { version, databaseBytes } = parseHeader(await fileChunks.readChunk(uri, 0, HEADER_BYTES));
  if (version > latestVersion) {
    throw createFileError("fileTooNew", `version ${version} exceeds ${latestVersion}`);
  }

  const sizeBytes = await files.getFileSize(uri);
  const expectedBytes = databaseBytes + DIGEST_BYTES;
  if (sizeBytes !== expectedBytes) {
    // A database editor can drop the checksum, which leaves exactly the pages.
    const isTruncated = sizeBytes < expectedBytes && sizeBytes !== databaseBytes;
    throw createFileError(
      isTruncated ? "fileTruncated" : "fileDamaged",
      `sizeBytes is ${sizeBytes}, expected ${expectedBytes}`,
    );
  }

  const storedChecksum = await fileChunks.readChunk(uri, databaseBytes, DIGEST_BYTES);
  const checksum = await computeChecksum(dependencies, { uri, databaseBytes, tracker });
  if (checksum.some((byte, index) => byte !== storedChecksum[index])) {
    throw createFileError("fileDamaged", `Checksum of ${uri} differs from the stored checksum`);
  }
  return version;
}

function parseHeader(bytes) {
  const magic = String.fromCharCode(...bytes.subarray(0, HEADER_MAGIC.length));
  if (!HEADER_MAGIC.startsWith(magic)) {
    throw createFileError("fileForeign", "The header lacks the SQLite magic string");
  }
  if (bytes.length < HEADER_BYTES) {
    throw createFileError(
      "fileTruncated",
      `The header has ${bytes.length} of ${HEADER_BYTES} bytes`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const applicationId = view.getUint32(HEADER_OFFSETS.applicationId);
  const version = view.getUint32(HEADER_OFFSETS.version);
  if (applicationId !== APPLICATION_ID || version === 0) {
    throw createFileError("fileForeign", `applicationId is ${applicationId}, version ${version}`);
  }
  const pageCount = view.getUint32(HEADER_OFFSETS.pageCount);
  return { version, databaseBytes: pageCount * view.getUint16(HEADER_OFFSETS.pageSize) };
}

/** The SHA-256 of the blocks' SHA-256 digests, because expo-crypto has no incremental hash. */
async function computeChecksum({ fileChunks, computeSha256 }, { uri, databaseBytes, tracker }) {
  const blockCount = Math.ceil(databaseBytes / CHUNK_BYTES);
  const addProgress = tracker.startStage("checksum", blockCount);
  const digests = new Uint8Array(blockCount * DIGEST_BYTES);
  for (let index = 0; index < blockCount; index += 1) {
    const offset = index * CHUNK_BYTES;
    const byteCount = Math.min(CHUNK_BYTES, databaseBytes - offset);
    const block = await fileChunks.readChunk(uri, offset, byteCount);
    digests.set(await computeSha256(block), index * DIGEST_BYTES);
    addProgress(1);
  }
  return computeSha256(digests);
}
