import { beforeEach, expect, it } from "vitest";

import { createTestMachine } from "@/tests/support/logbookRecords";
import {
  createTestWorkList,
  PARTLY_DONE_TASKS,
  selectLogEntries,
} from "@/tests/support/testWorkLists";
import {
  createTestVessel,
  failStatements,
  makeVesselReadOnly,
  setEntitlement,
} from "@/tests/support/testWorkspace";

let workspace;
let tasks;
let listId;
let doneTask;
let pendingTask;

beforeEach(async () => {
  workspace = await createTestVessel();
  tasks = workspace.services.tasks;
  const workList = await createTestWorkList(workspace, PARTLY_DONE_TASKS);
  listId = workList.id;
  doneTask = workList.tasks[0];
  pendingTask = workList.tasks[2];
});

async function listTasks() {
  return (await workspace.services.workLists.getWorkList(listId)).tasks;
}

async function reloadTask({ id }) {
  return (await listTasks()).find((task) => task.id === id);
}

it("appends new tasks as Pending, in order", async () => {
  await tasks.addTasks(listId, [
    { text: "Zinc anodes", libraryJobId: "cooling-12" },
    { text: "Air" },
  ]);

  expect((await listTasks()).slice(3)).toMatchObject([
    { text: "Zinc anodes", libraryJobId: "cooling-12", status: "Pending" },
    { text: "Air", libraryJobId: null, status: "Pending" },
  ]);
});

it("adds no task when one of them is blank", async () => {
  await expect(tasks.addTasks(listId, [{ text: "Valid" }, { text: " " }])).rejects.toMatchObject({
    userMessage: "Describe the task.",
  });

  expect(await listTasks()).toHaveLength(3);
});

it("sets doneOn to the phone's date", async () => {
  workspace.adapters.clock.setNow("2027-03-11T11:30:00Z");
  workspace.adapters.clock.setTimeZone("Pacific/Tongatapu");

  await tasks.setTaskStatus(pendingTask.id, "Done");

  expect(await reloadTask(pendingTask)).toMatchObject({ status: "Done", doneOn: "2027-03-12" });
});

it("keeps doneOn when a Done task is set to Done again", async () => {
  workspace.adapters.clock.setNow("2027-03-14T10:00:00Z");

  await tasks.setTaskStatus(doneTask.id, "Done");

  expect(await reloadTask(doneTask)).toMatchObject({ doneOn: "2027-03-11" });
});

it("clears doneOn when a task is reopened", async () => {
  await tasks.setTaskStatus(doneTask.id, "InProgress");

  expect(await reloadTask(doneTask)).toMatchObject({ status: "InProgress", doneOn: null });
});

it("refuses to edit a task that is not Pending", async () => {
  await expect(tasks.updateTaskText(doneTask.id, "Other")).rejects.toMatchObject({
    code: "taskNotPending",
  });
});

it("logs Done tasks as maintenance on the day of logging", async () => {
  workspace.adapters.clock.setNow("2027-03-12T08:00:00Z");

  await tasks.logDoneTasks(listId);

  expect(await selectLogEntries(workspace)).toMatchObject([
    { date: "2027-03-12", kind: "maintenance", text: "Clean strainer", sourceTaskId: doneTask.id },
    { date: "2027-03-12", kind: "maintenance", text: "Test steering" },
  ]);
});

it("gives a log entry the machine of its task", async () => {
  const machine = await createTestMachine(workspace);
  await tasks.setTaskMachine(doneTask.id, machine.id);

  await tasks.logDoneTasks(listId);

  expect(await selectLogEntries(workspace)).toMatchObject([
    { machineryId: machine.id },
    { machineryId: null },
  ]);
});

it("refuses a machine of another vessel", async () => {
  await setEntitlement(workspace, { vesselLimit: 3 });
  const otherVessel = await workspace.services.vessels.createVessel({ name: "MV Other" });
  const machine = await createTestMachine({ ...workspace, vesselId: otherVessel.id });

  await expect(tasks.setTaskMachine(doneTask.id, machine.id)).rejects.toMatchObject({
    code: "recordNotFound",
  });
});

it("keeps a task when its machine is deleted", async () => {
  const machine = await createTestMachine(workspace);
  await tasks.setTaskMachine(pendingTask.id, machine.id);

  await workspace.services.machinery.deleteMachine(machine.id);

  expect(await reloadTask(pendingTask)).toMatchObject({ machineryId: null });
});

it("logs each task once when two calls overlap", async () => {
  const entryCounts = await Promise.all([tasks.logDoneTasks(listId), tasks.logDoneTasks(listId)]);

  expect(entryCounts).toEqual([2, 0]);
});

it("writes no entry when a task cannot be marked as logged", async () => {
  failStatements(workspace, /UPDATE tasks/);

  await expect(tasks.logDoneTasks(listId)).rejects.toThrow("disk is full");

  expect(await selectLogEntries(workspace)).toEqual([]);
});

it("refuses to reopen a logged task", async () => {
  await tasks.logDoneTasks(listId);

  await expect(tasks.setTaskStatus(doneTask.id, "Pending")).rejects.toMatchObject({
    code: "taskLogged",
  });
});

it("leaves a task Done and unlogged when its entry is deleted", async () => {
  await tasks.logDoneTasks(listId);

  await workspace.services.logbook.deleteEntry((await reloadTask(doneTask)).loggedEntryId);

  expect(await reloadTask(doneTask)).toMatchObject({
    status: "Done",
    doneOn: "2027-03-11",
    loggedEntryId: null,
  });
});

it("keeps the entry of a deleted task", async () => {
  await tasks.logDoneTasks(listId);

  await tasks.deleteTask(doneTask.id);

  expect(await selectLogEntries(workspace)).toHaveLength(2);
});

it.each([
  ["addTasks", () => tasks.addTasks(listId, [{ text: "New" }])],
  ["setTaskStatus", () => tasks.setTaskStatus(pendingTask.id, "Done")],
  ["updateTaskText", () => tasks.updateTaskText(pendingTask.id, "New")],
  ["setTaskMachine", () => tasks.setTaskMachine(pendingTask.id, null)],
  ["deleteTask", () => tasks.deleteTask(pendingTask.id)],
  ["logDoneTasks", () => tasks.logDoneTasks(listId)],
])("refuses %s on a read-only vessel", async (_methodName, runWrite) => {
  await makeVesselReadOnly(workspace);

  await expect(runWrite()).rejects.toMatchObject({ code: "vesselReadOnly" });
});
