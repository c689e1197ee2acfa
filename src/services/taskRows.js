/** Appends `tasks` (`{ text, libraryJobId, machineryId? }`) to the list `listId` as Pending. */
export async function insertTasks(transaction, { createId, listId, tasks }) {
  const { nextSortIndex } = await transaction.selectRow(
    "SELECT coalesce(max(sortIndex) + 1, 0) AS nextSortIndex FROM tasks WHERE listId = ?",
    [listId],
  );
  for (const [index, { text, libraryJobId, machineryId = null }] of tasks.entries()) {
    await transaction.insertRow("tasks", {
      id: createId(),
      listId,
      libraryJobId,
      machineryId,
      text,
      status: "Pending",
      sortIndex: nextSortIndex + index,
    });
  }
}

/** Returns a list's tasks in order. `loggedOn` is the date of a task's log entry, or null. */
export function selectTasks(reader, listId) {
  return reader.selectRows(
    `SELECT tasks.*, logEntries.date AS loggedOn, machinery.name AS machineName FROM tasks
     LEFT JOIN logEntries ON logEntries.id = tasks.loggedEntryId
     LEFT JOIN machinery ON machinery.id = tasks.machineryId
     WHERE listId = ? ORDER BY sortIndex`,
    [listId],
  );
}
