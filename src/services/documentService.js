import { buildSearchCondition } from "@/src/database/search";
import { getMimeType } from "@/src/lib/documentFiles";
import { documentSchema } from "@/src/lib/documentSchema";
import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { normalizeSearchText } from "@/src/lib/text";

import { createDocumentArchive } from "./documentArchive";
import { runOwnerTransaction, selectOwnerVessel } from "./recordOwners";

/** Validates `input` and returns a new row of documents, without the columns of its file. */
export function buildDocumentRow({ clock, createId }, vesselId, input) {
  return {
    id: createId(),
    vesselId,
    ...buildDocumentColumns(input),
    addedAt: clock.getNow().toISOString(),
  };
}

/** A null `vesselId` selects the user's personal documents. */
export function createDocumentService(dependencies) {
  const { database, files, sharing, fileViewer } = dependencies;
  const archive = createDocumentArchive(dependencies);

  /** Returns a page, latest first. */
  async function listDocuments(vesselId, { category = null, query = "" }, { limit, offset }) {
    const search = buildSearchCondition("searchText", query);
    const rows = await database.selectRows(
      `SELECT * FROM documents WHERE vesselId IS ? AND category = ifnull(?, category) AND ${search.sql}
       ORDER BY addedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [vesselId, category, ...search.parameters, limit, offset],
    );
    const vessel = await selectOwnerVessel(database, vesselId);
    return Promise.all(rows.map((row) => resolveDocument(row, vessel)));
  }

  async function hasDocuments(vesselId) {
    const row = await database.selectRow("SELECT id FROM documents WHERE vesselId IS ? LIMIT 1", [
      vesselId,
    ]);
    return row !== null;
  }

  async function getDocument(documentId) {
    const row = await selectDocument(database, documentId);
    return resolveDocument(row, await selectOwnerVessel(database, row.vesselId));
  }

  async function resolveDocument(row, vessel) {
    const uri = files.getDocumentUri(row.fileUri);
    return { ...row, vessel, uri, isAvailable: (await files.getFileSize(uri)) !== null };
  }

  /** Adds `mime` and `sizeBytes` to `pickedFile`. A refused file is deleted from the cache. */
  async function inspectPickedFile(pickedFile) {
    try {
      const sizeBytes = await archive.measurePickedFile(pickedFile);
      return { ...pickedFile, mime: getMimeType(pickedFile.name), sizeBytes };
    } catch (error) {
      await archive.discardPickedFile(pickedFile);
      throw error;
    }
  }

  async function createDocument(vesselId, { pickedFile, ...input }) {
    const row = buildDocumentRow(dependencies, vesselId, input);
    return archive.runFileTransaction(
      { vesselId, pickedFile },
      async (transaction, fileColumns) => {
        const document = { ...row, ...fileColumns };
        await transaction.insertRow("documents", document);
        return document;
      },
    );
  }

  async function updateDocument(documentId, input) {
    const changes = buildDocumentColumns(input);
    const { vesselId } = await selectDocument(database, documentId);
    await runOwnerTransaction(database, vesselId, (transaction) =>
      transaction.updateRow("documents", documentId, changes),
    );
  }

  async function reattachFile(documentId, pickedFile) {
    const { vesselId, fileUri } = await selectDocument(database, documentId);
    await archive.runFileTransaction({ vesselId, pickedFile }, (transaction, fileColumns) =>
      transaction.updateRow("documents", documentId, fileColumns),
    );
    await archive.discardArchivedFile(fileUri);
  }

  async function deleteDocument(documentId) {
    const { vesselId, fileUri } = await selectDocument(database, documentId);
    await runOwnerTransaction(database, vesselId, (transaction) =>
      transaction.deleteRow("documents", documentId),
    );
    await archive.discardArchivedFile(fileUri);
  }

  async function shareDocument(documentId) {
    const document = await selectDocument(database, documentId);
    const copyUri = await archive.createNamedCopy(document);
    await sharing.shareFile(copyUri, { mimeType: document.mime, title: document.title });
  }

  /** Only for a platform whose fileViewer has `openInOtherApp`. */
  async function openInOtherApp(documentId) {
    const document = await selectDocument(database, documentId);
    try {
      await fileViewer.openInOtherApp(files.getDocumentUri(document.fileUri), document.mime);
    } catch (cause) {
      throw new UserFacingError(`No activity opened mime ${document.mime}`, {
        code: "viewerUnavailable",
        userMessage: "No app on this phone opens this file. Use Share to send it elsewhere.",
        cause,
      });
    }
  }

  return {
    listDocuments,
    hasDocuments,
    getDocument,
    inspectPickedFile,
    createDocument,
    updateDocument,
    reattachFile,
    deleteDocument,
    shareDocument,
    openInOtherApp,
    discardPickedFile: archive.discardPickedFile,
    deleteOrphanFiles: archive.deleteOrphanFiles,
  };
}

function buildDocumentColumns(input) {
  const { title, category } = parseInput(documentSchema, input);
  return { title, category, searchText: normalizeSearchText(title) };
}

async function selectDocument(reader, documentId) {
  const row = await reader.selectRow("SELECT * FROM documents WHERE id = ?", [documentId]);
  return requireRecord(row, "documents", documentId);
}
