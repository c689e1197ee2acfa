import { listTables } from "@/src/database/tables";

import { selectDocuments } from "./documentChunks";

/** Never copied out of or into a phone: a purchase, and what its operating system has scheduled. */
export const DEVICE_TABLE_NAMES = ["entitlement", "deviceReminders"];
/** The setting that names this phone's undo file. It is never copied either. */
export const UNDO_SETTING = "undoFile";

const FILE_TABLE_NAMES = ["fileManifest", "documentChunks"];
const BACKUP_CONDITIONS = { settings: { sql: "name <> ?", parameters: [UNDO_SETTING] } };

/** Returns the tables of a backup. A table that a migration adds is included without a change here. */
export async function listBackupTables(reader) {
  const excludedNames = [...DEVICE_TABLE_NAMES, ...FILE_TABLE_NAMES];
  return (await listTables(reader))
    .filter((table) => !excludedNames.includes(table.name))
    .map((table) => ({ ...table, condition: BACKUP_CONDITIONS[table.name] }));
}

/** Returns the tables of a vessel file. Each `condition` selects the rows that deleting the vessel would delete. */
export async function listVesselTables(reader, vesselId) {
  const tables = await listBackupTables(reader);
  return tables
    .map((table) => ({ ...table, condition: buildOwnerCondition(table, { tables, vesselId }) }))
    .filter((table) => table.condition);
}

/** Limits `tables` to the documents of `categories`, and clears each reference to any other document. */
export async function filterDocuments(reader, tables, categories) {
  const { sql, parameters } = findTable(tables, "documents").condition;
  const condition = {
    sql: `(${sql}) AND category IN (SELECT value FROM json_each(?))`,
    parameters: [...parameters, JSON.stringify(categories)],
  };
  const documentIds = new Set((await selectDocuments(reader, condition)).map(({ id }) => id));

  function clearReferences({ foreignKeys }, row) {
    const clearedEntries = foreignKeys
      .filter((key) => key.parentName === "documents" && !documentIds.has(row[key.columnName]))
      .map((key) => [key.columnName, null]);
    return { ...row, ...Object.fromEntries(clearedEntries) };
  }

  return tables.map((table) =>
    table.name === "documents"
      ? { ...table, condition }
      : { ...table, mapRow: (row) => clearReferences(table, row) },
  );
}

export function findTable(tables, name) {
  return tables.find((table) => table.name === name);
}

/** Follows the cascading foreign keys of `table` to vessels. Returns null when none leads there. */
function buildOwnerCondition(table, { tables, vesselId }) {
  if (table.name === "vessels") return { sql: "id = ?", parameters: [vesselId] };
  const conditions = table.foreignKeys
    .filter(({ onDelete, parentName }) => onDelete === "CASCADE" && parentName !== table.name)
    .flatMap(({ columnName, parentName }) => {
      const parent = buildOwnerCondition(findTable(tables, parentName), { tables, vesselId });
      if (!parent) return [];
      return {
        ...parent,
        sql: `${columnName} IN (SELECT id FROM ${parentName} WHERE ${parent.sql})`,
      };
    });
  if (conditions.length === 0) return null;
  return {
    sql: conditions.map((condition) => condition.sql).join(" OR "),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}
