import { beforeEach, expect, it } from "vitest";

import { FIRST_PAGE } from "@/tests/support/logbookRecords";
import {
  createTestWorkList,
  PARTLY_DONE_TASKS,
  selectLogEntries,
} from "@/tests/support/testWorkLists";
import {
  createTestVessel,
  makeVesselReadOnly,
  setEntitlement,
} from "@/tests/support/testWorkspace";

let workspace;
let workLists;

beforeEach(async () => {
  workspace = await createTestVessel();
  workLists = workspace.services.workLists;
});

async function listNames(page = FIRST_PAGE) {
  const rows = await workLists.listWorkLists(workspace.vesselId, page);
  return rows.map((row) => row.name);
}

it("counts a list's tasks by status", async () => {
  await createTestWorkList(workspace, { ...PARTLY_DONE_TASKS, "Renew seal": "InProgress" });

  expect(await workLists.listWorkLists(workspace.vesselId, FIRST_PAGE)).toMatchObject([
    { taskCount: 4, pendingCount: 1, inProgressCount: 1, doneCount: 2, loggedCount: 0 },
  ]);
});

it("sorts lists newest first, with fully logged lists last", async () => {
  await createTestWorkList(workspace, { "Renew seal": "Done" }, "Unlogged");
  await createTestWorkList(workspace, {}, "Empty");
  const { id } = await createTestWorkList(workspace, { "Test alarm": "Done" }, "Logged");
  await workspace.services.tasks.logDoneTasks(id);

  expect(await listNames()).toEqual(["Empty", "Unlogged", "Logged"]);
});

it("returns the requested page", async () => {
  for (const name of ["A", "B", "C", "D"]) await workLists.createWorkList(workspace.vesselId, name);

  expect(await listNames({ limit: 2, offset: 1 })).toEqual(["C", "B"]);
});

it("omits the lists of other vessels", async () => {
  await setEntitlement(workspace, { vesselLimit: 3 });
  const otherVessel = await workspace.services.vessels.createVessel({ name: "MV Other" });
  await workLists.createWorkList(otherVessel.id, "Dry dock");

  expect(await listNames()).toEqual([]);
});

it.each([
  ["a blank name", "  ", "Give the list a name."],
  ["a name past the limit", "x".repeat(201), "Use at most 200 characters. This has 201."],
])("refuses %s", async (_title, name, userMessage) => {
  await expect(workLists.createWorkList(workspace.vesselId, name)).rejects.toMatchObject({
    userMessage,
  });
});

it("duplicates every task as Pending and unlogged, in order", async () => {
  const { id } = await createTestWorkList(workspace, PARTLY_DONE_TASKS);
  await workspace.services.tasks.logDoneTasks(id);

  const copy = await workLists.duplicateWorkList(id, "Arrival Santos");

  const resetFields = { status: "Pending", doneOn: null, loggedEntryId: null };
  expect((await workLists.getWorkList(copy.id)).tasks).toMatchObject([
    { text: "Clean strainer", ...resetFields },
    { text: "Test steering", ...resetFields },
    { text: "Drain air bottles", ...resetFields },
  ]);
});

it("keeps log entries, without their sourceTaskId, when their list is deleted", async () => {
  const { id } = await createTestWorkList(workspace, PARTLY_DONE_TASKS);
  await workspace.services.tasks.logDoneTasks(id);

  await workLists.deleteWorkList(id);

  expect(await selectLogEntries(workspace)).toMatchObject([
    { text: "Clean strainer", sourceTaskId: null },
    { text: "Test steering", sourceTaskId: null },
  ]);
});

it.each([
  ["createWorkList", ({ vesselId }) => workLists.createWorkList(vesselId, "New")],
  ["renameWorkList", ({ id }) => workLists.renameWorkList(id, "New")],
  ["duplicateWorkList", ({ id }) => workLists.duplicateWorkList(id, "New")],
  ["deleteWorkList", ({ id }) => workLists.deleteWorkList(id)],
])("refuses %s on a read-only vessel", async (_methodName, runWrite) => {
  const workList = await createTestWorkList(workspace);
  await makeVesselReadOnly(workspace);

  await expect(runWrite(workList)).rejects.toMatchObject({ code: "vesselReadOnly" });
});
