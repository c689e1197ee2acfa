import { MIGRATIONS } from "@/src/database/migrations";
import { migrateDatabase } from "@/src/database/openDatabase";
import { countTotalRows, replaceRows } from "@/src/database/tables";
import { requireRecord } from "@/src/lib/errors";
import { createTaskQueue } from "@/src/lib/taskQueue";

import { writeSetting } from "../settingService";
import { writeLastBackup } from "./backupService";
import { HAS_CHUNKS, partitionDocuments, selectDocuments } from "./documentChunks";
import { extractDocuments } from "./extractDocuments";
import { createFileError } from "./fileErrors";
import { runWithFileDatabase } from "./fileFormat";
import { importVessel } from "./importVessel";
import { inspectFile } from "./inspectFile";
import { createProgressTracker } from "./progressTracker";
import { listBackupTables, UNDO_SETTING } from "./tableSelection";
import { createUndoStore } from "./undoStore";

const INPUT_DIRECTORY = "imports";

/**
 * Reads backups and vessel files. `file` is the result of inspectPickedFile, and `job` is
 * `{ onProgress, signal }` (see createProgressTracker).
 */
export function createRestoreService(dependencies, { documents, reminders }) {
  const { database, sqlite, files, createId } = dependencies;
  const undoStore = createUndoStore(dependencies);
  const enqueueTask = createTaskQueue();

  /** Takes over `pickedFile`, checks all of it and describes it (see inspectFile). Changes no record. */
  async function inspectPickedFile(pickedFile, job) {
    const directoryName = createId();
    const file = {
      name: pickedFile.name,
      directoryUri: files.getCacheUri(INPUT_DIRECTORY, directoryName),
      uri: files.getCacheUri(INPUT_DIRECTORY, directoryName, "picked.db"),
    };
    try {
      return await enqueueTask(async () => {
        await files.moveFile(pickedFile.uri, file.uri);
        const tracker = createProgressTracker(job);
        return { ...file, ...(await inspectFile(dependencies, { uri: file.uri, tracker })) };
      });
    } catch (error) {
      await Promise.allSettled([files.deleteFile(pickedFile.uri), discardFile(file)]);
      throw error;
    }
  }

  /** Never rejects: deleteTemporaryFiles removes a file that remains. */
  async function discardFile({ directoryUri }) {
    await Promise.allSettled([enqueueTask(() => files.deleteDirectory(directoryUri))]);
  }

  async function restoreBackup(file, job) {
    assertFileKind(file, "backup");
    await applyFile(file.uri, job, async (context) => {
      await replaceRecords(context);
      await writeLastBackup(context.transaction, file);
    });
    await requestReminderPermission();
  }

  /** Returns the new vessel's id. */
  async function importVesselFile(file, job) {
    assertFileKind(file, "vessel");
    const vesselId = await applyFile(file.uri, job, (context) =>
      importVessel(dependencies, context),
    );
    await requestReminderPermission();
    return vesselId;
  }

  /** A new install schedules nothing until it asks. Never rejects, because it follows the commit. */
  async function requestReminderPermission() {
    const problem = await reminders.getReminderProblem().catch(() => null);
    if (problem === "permissionNeeded") await reminders.requestPermission();
  }

  /** Is itself a restore, so the records that it replaces become the next undo file. */
  async function undoRestore(job) {
    const { fileName } = requireRecord(await undoStore.getUndoFile(), "settings", UNDO_SETTING);
    await applyFile(undoStore.getUndoUri(fileName), job, replaceRecords);
  }

  /** Runs `callback({ source, transaction, tracker })` as one transaction. Its commit is the only change. */
  function applyFile(uri, job, callback) {
    const tracker = createProgressTracker(job);
    return enqueueTask(async () => {
      // Opening a missing file would create an empty database, and restore that.
      if (!(await files.getFileSize(uri)))
        throw createFileError("fileMissing", `${uri} is missing`);
      try {
        return await runWithFileDatabase(sqlite, uri, async (source) => {
          // An undo file can be older than the app.
          await migrateDatabase(source, MIGRATIONS);
          return database.runTransaction(async (transaction) => {
            const result = await callback({ source, transaction, tracker });
            await writeSetting(transaction, "hasSeenWelcome", true);
            return result;
          });
        });
      } finally {
        // Correct after a commit and after a rollback. The next launch repeats each step.
        await Promise.allSettled([
          documents.deleteOrphanFiles(),
          undoStore.deleteObsoleteFiles(),
          reminders.reconcileReminders(),
        ]);
      }
    });
  }

  async function replaceRecords({ source, transaction, tracker }) {
    const tables = await listBackupTables(transaction);
    await undoStore.saveUndoFile(transaction, tracker);
    // An archived file is written once, so one with the same name and size is the same document.
    const { missing } = await partitionDocuments(files, await selectDocuments(source, HAS_CHUNKS));
    await extractDocuments(dependencies, { source, documents: missing, tracker });
    await replaceRows(source, transaction, {
      tables,
      onRowsCopied: tracker.startStage("inserting", await countTotalRows(source, tables)),
    });
  }

  /** Deletes what an interrupted restore left. Call it at launch. */
  function deleteTemporaryFiles() {
    return enqueueTask(async () => {
      await undoStore.deleteObsoleteFiles();
      await files.deleteDirectory(files.getCacheUri(INPUT_DIRECTORY));
    });
  }

  return {
    inspectPickedFile,
    discardFile,
    restoreBackup,
    importVesselFile,
    undoRestore,
    getUndoFile: undoStore.getUndoFile,
    deleteUndoFile: undoStore.deleteUndoFile,
    deleteTemporaryFiles,
  };
}

function assertFileKind({ kind }, expectedKind) {
  if (kind !== expectedKind) throw new Error(`file.kind is ${kind}, expected ${expectedKind}`);
}
