import { copyRows, countTotalRows } from "@/src/database/tables";

import { writeSetting } from "../settingService";
import { assertVesselSlot } from "../vesselTransaction";
import { HAS_CHUNKS, selectDocuments } from "./documentChunks";
import { extractDocuments } from "./extractDocuments";
import { selectRowIds, UUID_SOURCE } from "./recordIds";
import { listVesselTables } from "./tableSelection";

const UUID_PATTERN = new RegExp(UUID_SOURCE, "g");

/** Adds the vessel of the file `source` under new ids, makes it active and returns its id. */
export async function importVessel(dependencies, { source, transaction, tracker }) {
  const { clock, createId } = dependencies;
  await assertVesselSlot(transaction);
  const sourceVessel = await source.selectRow("SELECT id FROM vessels");
  const tables = await listVesselTables(transaction, sourceVessel.id);
  const newIds = new Map((await selectIds(source, tables)).map((id) => [id, createId()]));

  const documents = (await selectDocuments(source, HAS_CHUNKS)).map((document) => ({
    ...document,
    fileUri: replaceIds(document.fileUri, newIds),
  }));
  await extractDocuments(dependencies, { source, documents, tracker });
  await copyRows(source, transaction, {
    tables: tables.map((table) => ({ ...table, mapRow: (row) => replaceRowIds(row, newIds) })),
    onRowsCopied: tracker.startStage("inserting", await countTotalRows(source, tables)),
  });

  const vesselId = newIds.get(sourceVessel.id);
  // The sender's values could take a writable slot from one of this phone's vessels.
  await transaction.updateRow("vessels", vesselId, {
    isPreferredWritable: false,
    createdAt: clock.getNow().toISOString(),
  });
  await writeSetting(transaction, "activeVesselId", vesselId);
  return vesselId;
}

/** Returns the id of every row, and the id in every archive file name. */
async function selectIds(source, tables) {
  const documents = await selectDocuments(source);
  const fileIds = documents.flatMap((document) => document.fileUri.match(UUID_PATTERN));
  return [...fileIds, ...(await selectRowIds(source, tables))];
}

/** Covers every text column, because ids also occur inside JSON and in file names. */
function replaceRowIds(row, newIds) {
  const entries = Object.entries(row).map(([columnName, value]) => [
    columnName,
    typeof value === "string" ? replaceIds(value, newIds) : value,
  ]);
  return Object.fromEntries(entries);
}

function replaceIds(text, newIds) {
  return text.replace(UUID_PATTERN, (id) => newIds.get(id) ?? id);
}
