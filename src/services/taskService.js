import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { getToday } from "@/src/lib/timeZones";
import { newTasksSchema, taskStatusSchema, taskTextSchema } from "@/src/lib/workLists";

import { insertLogEntry } from "./logEntryRows";
import { assertVesselMachine } from "./machineryRows";
import { insertTasks } from "./taskRows";
import { runRecordTransaction } from "./vesselTransaction";

export function createTaskService({ database, clock, createId }) {
  function runListTransaction(listId, callback) {
    return runRecordTransaction(database, { tableName: "workLists", id: listId }, callback);
  }

  /** A task has no vesselId column, so its list determines whether it is writable. */
  async function runTaskTransaction(id, callback) {
    const { listId } = await selectTask(database, id);
    await runListTransaction(listId, async (transaction, { vesselId }) =>
      callback(transaction, { ...(await selectTask(transaction, id)), vesselId }),
    );
  }

  /** `input` is a list of `{ text, libraryJobId? }`. */
  async function addTasks(listId, input) {
    const tasks = parseInput(newTasksSchema, input);
    await runListTransaction(listId, (transaction) =>
      insertTasks(transaction, { createId, listId, tasks }),
    );
  }

  async function setTaskStatus(id, input) {
    const status = parseInput(taskStatusSchema, input);
    await runTaskTransaction(id, async (transaction, task) => {
      if (task.status === status) return;
      assertTaskUnlogged(task);
      const doneOn = status === "Done" ? getToday(clock) : null;
      await transaction.updateRow("tasks", id, { status, doneOn });
    });
  }

  async function updateTaskText(id, input) {
    const text = parseInput(taskTextSchema, input);
    await runTaskTransaction(id, async (transaction, task) => {
      if (task.status !== "Pending") {
        throw new UserFacingError(`Task ${id} has status ${task.status}, expected Pending`, {
          code: "taskNotPending",
          userMessage: "Only pending tasks can be edited. Set this one to Pending first.",
        });
      }
      await transaction.updateRow("tasks", id, { text });
    });
  }

  /** The task's log entry inherits `machineryId`, which can be null. */
  function setTaskMachine(id, machineryId) {
    return runTaskTransaction(id, async (transaction, task) => {
      assertTaskUnlogged(task);
      await assertVesselMachine(transaction, { vesselId: task.vesselId, machineryId });
      await transaction.updateRow("tasks", id, { machineryId });
    });
  }

  function deleteTask(id) {
    return runTaskTransaction(id, (transaction) => transaction.deleteRow("tasks", id));
  }

  /** Writes an entry dated today for each Done task that has none, and returns the entry count. */
  function logDoneTasks(listId) {
    return runListTransaction(listId, async (transaction, { vesselId }) => {
      const date = getToday(clock);
      const tasks = await transaction.selectRows(
        `SELECT id, text, machineryId FROM tasks
         WHERE listId = ? AND status = 'Done' AND loggedEntryId IS NULL ORDER BY sortIndex`,
        [listId],
      );
      for (const task of tasks) {
        const entry = await insertLogEntry(transaction, {
          clock,
          createId,
          vesselId,
          input: { date, kind: "maintenance", text: task.text, machineryId: task.machineryId },
          sourceTaskId: task.id,
        });
        await transaction.updateRow("tasks", task.id, { loggedEntryId: entry.id });
      }
      return tasks.length;
    });
  }

  return { addTasks, setTaskStatus, updateTaskText, setTaskMachine, deleteTask, logDoneTasks };
}

function assertTaskUnlogged({ id, loggedEntryId }) {
  if (!loggedEntryId) return;
  throw new UserFacingError(`Task ${id} has loggedEntryId ${loggedEntryId}`, {
    code: "taskLogged",
    userMessage: "This task is in the logbook. Delete its entry there to reopen it.",
  });
}

async function selectTask(reader, id) {
  const row = await reader.selectRow("SELECT * FROM tasks WHERE id = ?", [id]);
  return requireRecord(row, "tasks", id);
}
