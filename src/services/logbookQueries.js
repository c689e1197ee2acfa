import { requireRecord } from "@/src/lib/errors";

import { buildLogSearchCondition } from "./logSearchCondition";

const SELECT_ENTRIES = `
  SELECT entry.id, entry.date, entry.kind, entry.text, entry.machineryId, entry.sourceTaskId,
    entry.resolvedOn, machinery.name AS machineName,
    (SELECT name FROM tasks JOIN workLists ON workLists.id = tasks.listId
     WHERE tasks.id = entry.sourceTaskId) AS workListName
  FROM logEntries AS entry LEFT JOIN machinery ON machinery.id = entry.machineryId`;
const OLDEST_FIRST = "ORDER BY entry.date, entry.createdAt, entry.rowid";
const LATEST_FIRST = "ORDER BY entry.date DESC, entry.createdAt DESC, entry.rowid DESC";
const IS_OPEN = "kind = 'outstanding' AND resolvedOn IS NULL";

/** The read methods of the logbook service. Entries include `machineName` and `workListName`. */
export function createLogbookQueries(database) {
  function selectPage(clauses, parameters, { limit, offset }) {
    return database.selectRows(`${SELECT_ENTRIES} ${clauses} LIMIT ? OFFSET ?`, [
      ...parameters,
      limit,
      offset,
    ]);
  }

  async function getEntry(id) {
    const entry = await database.selectRow(`${SELECT_ENTRIES} WHERE entry.id = ?`, [id]);
    return requireRecord(entry, "logEntries", id);
  }

  function listEntries({ vesselId, date }) {
    return database.selectRows(
      `${SELECT_ENTRIES} WHERE entry.vesselId = ? AND date = ? ${OLDEST_FIRST}`,
      [vesselId, date],
    );
  }

  /** Returns the days from `firstDay` to `lastDay`, inclusive, that have an entry. */
  async function listLoggedDays({ vesselId, firstDay, lastDay }) {
    const rows = await database.selectRows(
      `SELECT DISTINCT date FROM logEntries
       WHERE vesselId = ? AND date BETWEEN ? AND ? ORDER BY date`,
      [vesselId, firstDay, lastDay],
    );
    return rows.map((row) => row.date);
  }

  /** A blank `query` matches every entry, and a null `kind` matches every kind. */
  function searchEntries({ vesselId, query, kind = null }, page) {
    const search = buildLogSearchCondition(query);
    return selectPage(
      `WHERE entry.vesselId = ? AND kind = coalesce(?, kind) AND ${search.sql} ${LATEST_FIRST}`,
      [vesselId, kind, ...search.parameters],
      page,
    );
  }

  /** Returns the latest maintenance entry up to `today` that matches `query`, or null. */
  function findLastMaintenance({ vesselId, query, today }) {
    const search = buildLogSearchCondition(query);
    return database.selectRow(
      `${SELECT_ENTRIES} WHERE entry.vesselId = ? AND date <= ? AND kind = 'maintenance'
       AND ${search.sql} ${LATEST_FIRST} LIMIT 1`,
      [vesselId, today, ...search.parameters],
    );
  }

  function listMachineEntries(machineryId, page) {
    return selectPage(`WHERE machineryId = ? ${LATEST_FIRST}`, [machineryId], page);
  }

  /** Open entries sort oldest first, and resolved entries by the latest `resolvedOn`. */
  function listOutstandingEntries({ vesselId, isResolved }, page) {
    const clauses = isResolved
      ? "resolvedOn IS NOT NULL ORDER BY resolvedOn DESC, entry.rowid DESC"
      : `${IS_OPEN} ${OLDEST_FIRST}`;
    return selectPage(`WHERE entry.vesselId = ? AND ${clauses}`, [vesselId], page);
  }

  async function countOpenEntries(vesselId) {
    const { openCount } = await database.selectRow(
      `SELECT count(*) AS openCount FROM logEntries WHERE vesselId = ? AND ${IS_OPEN}`,
      [vesselId],
    );
    return openCount;
  }

  return {
    getEntry,
    listEntries,
    listLoggedDays,
    searchEntries,
    findLastMaintenance,
    listMachineEntries,
    listOutstandingEntries,
    countOpenEntries,
  };
}
