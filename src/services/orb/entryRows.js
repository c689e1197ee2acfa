import { AUTOMATIC_OPERATIONS, STATE_OPERATIONS } from "@/src/orb/checks/equipment";
import { orbSettingsSchema } from "@/src/orb/settingsSchema";

const JSON_COLUMNS = [
  "input",
  "items",
  "tankDeltas",
  "tankChanges",
  "tankIds",
  "inventoryTankIds",
  "currentBalances",
];

export function serializeEntry(entry) {
  return convertJsonColumns(entry, JSON.stringify);
}

/** Runs a query on orbEntries and parses the JSON columns that it selects. */
export async function selectEntries(reader, sql, parameters) {
  const rows = await reader.selectRows(sql, parameters);
  return rows.map((row) => convertJsonColumns(row, JSON.parse));
}

/** A vessel without stored settings gets the schema's defaults. */
export async function selectOrbSettings(reader, vesselId) {
  const row = await reader.selectRow("SELECT * FROM orbSettings WHERE vesselId = ?", [vesselId]);
  return orbSettingsSchema.parse(row ?? {});
}

/** What the checks need to know about the whole book. */
export async function selectBookState(reader, vesselId) {
  const { firstEntryDay } = await reader.selectRow(
    "SELECT min(date) AS firstEntryDay FROM orbEntries WHERE vesselId = ?",
    [vesselId],
  );
  const { restoredAt } = await reader.selectRow(
    `SELECT max(occurredAt) AS restoredAt FROM orbEntries
     WHERE vesselId = ? AND operation = 'manualModeRestoration'`,
    [vesselId],
  );
  const stateEntries = [
    ...(await selectStateEntries(reader, vesselId, { operations: STATE_OPERATIONS })),
    ...(await selectStateEntries(reader, vesselId, {
      operations: [...AUTOMATIC_OPERATIONS, "manualModeRestoration"],
      minOccurredAt: restoredAt,
    })),
  ];
  return { firstEntryDay, stateEntries, settings: await selectOrbSettings(reader, vesselId) };
}

function selectStateEntries(reader, vesselId, { operations, minOccurredAt }) {
  return selectEntries(
    reader,
    `SELECT operation, date, occurredAt, input FROM orbEntries
     WHERE vesselId = ? AND operation IN (SELECT value FROM json_each(?)) AND occurredAt >= ?
       AND (startedAt IS NULL OR stoppedAt IS NULL)
     ORDER BY occurredAt, rowid`,
    [vesselId, JSON.stringify(operations), minOccurredAt ?? ""],
  );
}

/** The draft that belongs in the book next, or null. */
export async function selectNextDraftId(reader, vesselId) {
  const row = await reader.selectRow(
    "SELECT id FROM orbEntries WHERE vesselId = ? AND status = 'Draft' ORDER BY bookedAt, rowid LIMIT 1",
    [vesselId],
  );
  return row?.id ?? null;
}

function convertJsonColumns(row, convertValue) {
  const columnNames = JSON_COLUMNS.filter((name) => name in row);
  return {
    ...row,
    ...Object.fromEntries(columnNames.map((name) => [name, convertValue(row[name])])),
  };
}
