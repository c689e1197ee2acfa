import { requireRecord } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { workListNameSchema } from "@/src/lib/workLists";

import { insertTasks, selectTasks } from "./taskRows";
import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

/** `doneCount` includes the logged tasks. */
const COUNT_COLUMNS = `
  count(tasks.id) AS taskCount,
  count(*) FILTER (WHERE status = 'Pending') AS pendingCount,
  count(*) FILTER (WHERE status = 'InProgress') AS inProgressCount,
  count(*) FILTER (WHERE status = 'Done') AS doneCount,
  count(loggedEntryId) AS loggedCount`;

export function createWorkListService({ database, clock, createId }) {
  function runListTransaction(id, callback) {
    return runRecordTransaction(database, { tableName: "workLists", id }, callback);
  }

  async function insertWorkList(transaction, { vesselId, name }) {
    const row = {
      id: createId(),
      vesselId,
      name: parseInput(workListNameSchema, name),
      createdAt: clock.getNow().toISOString(),
    };
    await transaction.insertRow("workLists", row);
    return row;
  }

  /** Returns a page of lists with their counts, newest first. Fully logged lists sort last. */
  function listWorkLists(vesselId, { limit, offset }) {
    return database.selectRows(
      `WITH page AS (
         SELECT *, rowid AS insertionIndex,
           EXISTS (SELECT 1 FROM tasks WHERE listId = workLists.id) AND NOT EXISTS (
             SELECT 1 FROM tasks WHERE listId = workLists.id AND loggedEntryId IS NULL
           ) AS isFullyLogged
         FROM workLists WHERE vesselId = ?
         ORDER BY isFullyLogged, createdAt DESC, insertionIndex DESC LIMIT ? OFFSET ?
       )
       SELECT page.id, name, createdAt, isFullyLogged, ${COUNT_COLUMNS}
       FROM page LEFT JOIN tasks ON tasks.listId = page.id
       GROUP BY page.id ORDER BY isFullyLogged, createdAt DESC, insertionIndex DESC`,
      [vesselId, limit, offset],
    );
  }

  /** Returns a list with its counts and its `tasks`. */
  function getWorkList(id) {
    return database.runExclusive(async (reader) => {
      const row = await reader.selectRow(
        `SELECT workLists.*, ${COUNT_COLUMNS}
         FROM workLists LEFT JOIN tasks ON tasks.listId = workLists.id
         WHERE workLists.id = ? GROUP BY workLists.id`,
        [id],
      );
      return { ...requireRecord(row, "workLists", id), tasks: await selectTasks(reader, id) };
    });
  }

  function createWorkList(vesselId, name) {
    return runVesselTransaction(database, vesselId, (transaction) =>
      insertWorkList(transaction, { vesselId, name }),
    );
  }

  async function renameWorkList(id, name) {
    const changes = { name: parseInput(workListNameSchema, name) };
    await runListTransaction(id, (transaction) => transaction.updateRow("workLists", id, changes));
  }

  /** Returns a new list called `name`, which has every task of the list `id` as Pending. */
  function duplicateWorkList(id, name) {
    return runListTransaction(id, async (transaction, { vesselId }) => {
      const copy = await insertWorkList(transaction, { vesselId, name });
      const tasks = await selectTasks(transaction, id);
      await insertTasks(transaction, { createId, listId: copy.id, tasks });
      return copy;
    });
  }

  /** Foreign keys delete the list's tasks and clear `sourceTaskId` on their log entries. */
  async function deleteWorkList(id) {
    await runListTransaction(id, (transaction) => transaction.deleteRow("workLists", id));
  }

  return {
    listWorkLists,
    getWorkList,
    createWorkList,
    renameWorkList,
    duplicateWorkList,
    deleteWorkList,
  };
}
