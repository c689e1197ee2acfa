import { DOCUMENT_MAX_BYTES, formatFileSize, getMimeType } from "@/src/lib/documentFiles";
import { UserFacingError } from "@/src/lib/errors";
import { buildFileName, getFileExtension } from "@/src/lib/fileNames";

import { runOwnerTransaction } from "./recordOwners";

export const ARCHIVE_DIRECTORY = "archive";
/** The cache directory of files made for the share sheet. deleteOrphanFiles deletes it. */
export const NAMED_COPY_DIRECTORY = "namedCopies";

/** Owns the files of documents. Each is written once, as archive/<uuid>.<extension>. */
export function createDocumentArchive({ database, files, createId }) {
  /** Returns the size of `pickedFile` in bytes, or throws when it cannot be archived. */
  async function measurePickedFile({ uri, name }) {
    const sizeBytes = await files.getFileSize(uri);
    if (!sizeBytes) {
      throw new UserFacingError(`sizeBytes of ${uri} is ${sizeBytes}`, {
        code: "fileUnreadable",
        userMessage: `${name} is empty or could not be read. Save it to the phone and choose it again.`,
      });
    }
    if (sizeBytes > DOCUMENT_MAX_BYTES) {
      throw new UserFacingError(`sizeBytes ${sizeBytes} exceeds ${DOCUMENT_MAX_BYTES}`, {
        code: "fileTooLarge",
        userMessage: `${name} is ${formatFileSize(sizeBytes)}. The limit is ${formatFileSize(DOCUMENT_MAX_BYTES)}.`,
      });
    }
    if (sizeBytes > (await files.getFreeBytes())) {
      throw new UserFacingError(`sizeBytes ${sizeBytes} exceeds the free space`, {
        code: "storageFull",
        userMessage: `The phone's storage is full. Free ${formatFileSize(sizeBytes)} and try again.`,
      });
    }
    return sizeBytes;
  }

  /**
   * Archives `pickedFile` and runs `callback(transaction, { fileUri, mime, sizeBytes })` to store its
   * row. A failure leaves no archived file, and keeps `pickedFile` for another attempt.
   */
  async function runFileTransaction({ vesselId, pickedFile }, callback) {
    const sizeBytes = await measurePickedFile(pickedFile);
    const fileName = buildFileName(createId(), getFileExtension(pickedFile.name));
    const fileUri = `${ARCHIVE_DIRECTORY}/${fileName}`;
    try {
      // The copy holds the database queue, so deleteOrphanFiles cannot see the file before its row.
      const result = await runOwnerTransaction(database, vesselId, async (transaction) => {
        await copyWholeFile(pickedFile.uri, files.getDocumentUri(fileUri), sizeBytes);
        return callback(transaction, { fileUri, mime: getMimeType(fileName), sizeBytes });
      });
      await discardPickedFile(pickedFile);
      return result;
    } catch (error) {
      await discardArchivedFile(fileUri);
      throw error;
    }
  }

  async function copyWholeFile(sourceUri, destinationUri, expectedBytes) {
    await files.copyFile(sourceUri, destinationUri);
    const copiedBytes = await files.getFileSize(destinationUri);
    if (copiedBytes === expectedBytes) return;
    throw new UserFacingError(`copiedBytes is ${copiedBytes}, expected ${expectedBytes}`, {
      code: "copyIncomplete",
      userMessage: "The file was not copied completely, so nothing was saved. Try again.",
    });
  }

  /** Never rejects: the next deleteOrphanFiles removes a file that remains. */
  async function discardArchivedFile(fileUri) {
    await Promise.allSettled([
      files.deleteFile(files.getDocumentUri(fileUri)),
      files.deleteDirectory(files.getCacheUri(NAMED_COPY_DIRECTORY, fileUri)),
    ]);
  }

  /** Never rejects: the operating system removes a cache file that remains. */
  async function discardPickedFile({ uri }) {
    await Promise.allSettled([files.deleteFile(uri)]);
  }

  /** Deletes the named copies, and the archived files that no document refers to. */
  function deleteOrphanFiles() {
    return database.runExclusive(async ({ selectRows }) => {
      const rows = await selectRows("SELECT fileUri FROM documents");
      const usedFileUris = new Set(rows.map((row) => row.fileUri));
      for (const fileName of await files.listFileNames(files.getDocumentUri(ARCHIVE_DIRECTORY))) {
        const fileUri = `${ARCHIVE_DIRECTORY}/${fileName}`;
        if (!usedFileUris.has(fileUri)) await files.deleteFile(files.getDocumentUri(fileUri));
      }
      await files.deleteDirectory(files.getCacheUri(NAMED_COPY_DIRECTORY));
    });
  }

  /** Returns the URI of a cache copy named after `title`, which is the name that a recipient sees. */
  async function createNamedCopy({ title, fileUri }) {
    const fileName = buildFileName(title, getFileExtension(fileUri));
    const copyUri = files.getCacheUri(NAMED_COPY_DIRECTORY, fileUri, fileName);
    await files.copyFile(files.getDocumentUri(fileUri), copyUri);
    return copyUri;
  }

  return {
    measurePickedFile,
    runFileTransaction,
    discardArchivedFile,
    discardPickedFile,
    deleteOrphanFiles,
    createNamedCopy,
  };
}
