import { DOCUMENT_CATEGORIES } from "@/src/lib/documentSchema";
import { requireRecord } from "@/src/lib/errors";
import { buildFileName } from "@/src/lib/fileNames";
import { createTaskQueue } from "@/src/lib/taskQueue";
import { getToday, getWallTime } from "@/src/lib/timeZones";

import { readSetting, writeSetting } from "../settingService";
import { selectDocuments, sumSizeBytes } from "./documentChunks";
import { appendChecksum } from "./fileEnvelope";
import { FILE_EXTENSION } from "./fileFormat";
import { createProgressTracker } from "./progressTracker";
import { hasAnyRecord, measureDatabaseBytes, summarizeRecords } from "./recordSummary";
import { filterDocuments, findTable, listBackupTables, listVesselTables } from "./tableSelection";
import { writeFile } from "./writeFile";

const OUTPUT_DIRECTORY = "exports";
const LAST_BACKUP_SETTING = "lastBackup";

export function writeLastBackup(transaction, { createdAt, includesDocuments }) {
  return writeSetting(transaction, LAST_BACKUP_SETTING, { createdAt, includesDocuments });
}

/** Makes backups and vessel files. `job` is `{ onProgress, signal }` (see createProgressTracker). */
export function createBackupService(dependencies) {
  const { database, clock, files, sharing } = dependencies;
  const enqueueTask = createTaskQueue();

  /** `lastBackup` is `{ createdAt, includesDocuments }` or null. */
  async function getBackupStatus() {
    const row = await database.selectRow("SELECT min(createdAt) AS firstVesselAt FROM vessels");
    return { ...row, lastBackup: await readSetting(database, LAST_BACKUP_SETTING) };
  }

  function summarizePhone() {
    return database.runExclusive(async (reader) => ({
      ...(await summarizeRecords(reader, await listBackupTables(reader))),
      hasRecords: await hasAnyRecord(reader),
      recordBytes: await measureDatabaseBytes(reader),
    }));
  }

  /** `categories` holds the document categories in use, each with `documentCount` and `sizeBytes`. */
  function summarizeVessel(vesselId) {
    return database.runExclusive(async (reader) => {
      const tables = await listVesselTables(reader, vesselId);
      const summary = await summarizeRecords(reader, tables);
      requireRecord(summary.vessels[0], "vessels", vesselId);
      const documents = await selectDocuments(reader, findTable(tables, "documents").condition);
      return { ...summary, categories: summarizeCategories(documents) };
    });
  }

  function createBackup({ includesDocuments = true } = {}, job) {
    const { day, time } = getWallTime(clock.getNow(), clock.getTimeZone());
    const title = `Bedplate backup ${day} ${time.replace(":", "h")}`;
    return createFile(
      { kind: "backup", title, includesDocuments, selectTables: listBackupTables },
      job,
    );
  }

  async function createVesselFile({ vesselId, documentCategories }, job) {
    const [vessel] = (await summarizeVessel(vesselId)).vessels;

    async function selectTables(reader) {
      return filterDocuments(reader, await listVesselTables(reader, vesselId), documentCategories);
    }

    const title = `${vessel.name} ${getToday(clock)}`;
    return createFile({ kind: "vessel", title, includesDocuments: true, selectTables }, job);
  }

  /** Returns the file's manifest with `uri`, `name`, `sizeBytes` and `missingFileCount`. */
  function createFile(options, job) {
    return enqueueTask(async () => {
      await deleteOutputDirectory();
      try {
        return await buildFile(options, createProgressTracker(job));
      } catch (error) {
        await Promise.allSettled([deleteOutputDirectory()]);
        throw error;
      }
    });
  }

  async function buildFile({ kind, title, includesDocuments, selectTables }, tracker) {
    const manifest = { kind, includesDocuments, createdAt: clock.getNow().toISOString() };
    const draftUri = files.getCacheUri(OUTPUT_DIRECTORY, "draft.db");
    const { missingFileCount } = await database.runExclusive(async (source) => {
      const tables = await selectTables(source);
      return writeFile(dependencies, { source, tables, uri: draftUri, manifest, tracker });
    });
    await appendChecksum(dependencies, { uri: draftUri, tracker });

    const name = buildFileName(title, FILE_EXTENSION);
    const uri = files.getCacheUri(OUTPUT_DIRECTORY, name);
    await files.moveFile(draftUri, uri);
    return { ...manifest, uri, name, missingFileCount, sizeBytes: await files.getFileSize(uri) };
  }

  /** The file stays until the next export or launch, because the receiving app can read it later. */
  function shareFile({ uri, name }) {
    return sharing.shareFile(uri, { mimeType: "application/octet-stream", title: name });
  }

  /** The share sheet also resolves on cancellation, so a backup counts once the user confirms it. */
  function confirmBackupSaved(file) {
    return database.runTransaction((transaction) => writeLastBackup(transaction, file));
  }

  function deleteOutputDirectory() {
    return files.deleteDirectory(files.getCacheUri(OUTPUT_DIRECTORY));
  }

  return {
    getBackupStatus,
    summarizePhone,
    summarizeVessel,
    createBackup,
    createVesselFile,
    shareFile,
    confirmBackupSaved,
    deleteTemporaryFiles: () => enqueueTask(deleteOutputDirectory),
  };
}

function summarizeCategories(documents) {
  return DOCUMENT_CATEGORIES.map((category) => {
    const matches = documents.filter((document) => document.category === category.value);
    return { ...category, documentCount: matches.length, sizeBytes: sumSizeBytes(matches) };
  }).filter((category) => category.documentCount > 0);
}
