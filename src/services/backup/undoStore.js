import { readSetting, writeSetting } from "../settingService";
import { hasAnyRecord, summarizeRecords } from "./recordSummary";
import { listBackupTables, UNDO_SETTING } from "./tableSelection";
import { writeFile } from "./writeFile";

/** In the document directory, because the operating system can empty the cache. */
const UNDO_DIRECTORY = "undo";

/**
 * Keeps the records and documents that the last restore replaced. A setting names the current
 * file, so the restore's commit switches the records and the undo file together.
 */
export function createUndoStore(dependencies) {
  const { database, files, clock, createId } = dependencies;

  /** Returns `{ fileName, createdAt, summary }`, or null when there is nothing to bring back. */
  function getUndoFile() {
    return readSetting(database, UNDO_SETTING);
  }

  function getUndoUri(fileName) {
    return files.getDocumentUri(UNDO_DIRECTORY, fileName);
  }

  /**
   * Call it in the restore's `transaction`, before any record changes. A phone without records
   * keeps its current undo file.
   */
  async function saveUndoFile(transaction, tracker) {
    if (!(await hasAnyRecord(transaction))) return;
    await writeSetting(transaction, UNDO_SETTING, await writeUndoFile(transaction, tracker));
  }

  async function writeUndoFile(source, tracker) {
    const fileName = `${createId()}.db`;
    const createdAt = clock.getNow().toISOString();
    const manifest = { kind: "backup", includesDocuments: true, createdAt };
    const tables = await listBackupTables(source);
    await writeFile(dependencies, { source, tables, uri: getUndoUri(fileName), manifest, tracker });
    return { fileName, createdAt, summary: await summarizeRecords(source, tables) };
  }

  async function deleteUndoFile() {
    await database.runTransaction((transaction) => writeSetting(transaction, UNDO_SETTING, null));
    await deleteObsoleteFiles();
  }

  function deleteObsoleteFiles() {
    return database.runExclusive(async (reader) => {
      const undoFile = await readSetting(reader, UNDO_SETTING);
      for (const fileName of await files.listFileNames(files.getDocumentUri(UNDO_DIRECTORY))) {
        // The prefix also matches the journal of an interrupted migration, which SQLite needs.
        const isCurrent = undoFile && fileName.startsWith(undoFile.fileName);
        if (!isCurrent) await files.deleteFile(getUndoUri(fileName));
      }
    });
  }

  return { getUndoFile, getUndoUri, saveUndoFile, deleteUndoFile, deleteObsoleteFiles };
}
