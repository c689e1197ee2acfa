import { expect, it } from "vitest";

import { createTestLogEntry, createTestMachine, FIRST_PAGE } from "@/tests/support/logbookRecords";
import { createTestWorkList } from "@/tests/support/testWorkLists";
import { createTestVessel, makeVesselReadOnly } from "@/tests/support/testWorkspace";

it.each([
  ["212,5", 212.5],
  ["0", 0],
  ["", null],
])("stores running hours '%s' as %s", async (runningHours, expected) => {
  const workspace = await createTestVessel();

  const { id } = await createTestMachine(workspace, { runningHours });

  expect((await workspace.services.machinery.getMachine(id)).runningHours).toBe(expected);
});

it.each([
  [{ name: "" }, "Enter a name"],
  [{ category: null }, "Choose a category."],
  [{ powerKw: "8,200" }, "8,200 could mean 8200 or 8.2."],
  [{ rpm: "0" }, "Enter more than 0"],
  [{ runningHours: "-1" }, "Enter 0 to 1000000"],
])("refuses %j", async (input, message) => {
  await expect(createTestMachine(await createTestVessel(), input)).rejects.toThrow(message);
});

it("sorts numbered names by their number", async () => {
  const workspace = await createTestVessel();
  await createTestMachine(workspace, { name: "No.10 Fan" });
  await createTestMachine(workspace, { name: "No.2 Fan" });

  const machines = await workspace.services.machinery.listMachines(workspace.vesselId);

  expect(machines.map((machine) => machine.name)).toEqual(["No.2 Fan", "No.10 Fan"]);
});

it("lists only the machine's own entries as its history", async () => {
  const workspace = await createTestVessel();
  const { id } = await createTestMachine(workspace);
  await createTestLogEntry(workspace, { text: "Linked", machineryId: id });
  await createTestLogEntry(workspace);

  expect(await workspace.services.logbook.listMachineEntries(id, FIRST_PAGE)).toMatchObject([
    { text: "Linked" },
  ]);
});

it.each([
  ["Renewed injectors", "No.2 Generator: Renewed injectors"],
  ["Ran No.2 Generator on load", "Ran No.2 Generator on load"],
])("keeps a deleted machine's name in its entry %j", async (text, expectedText) => {
  const workspace = await createTestVessel();
  const machine = await createTestMachine(workspace);
  const entry = await createTestLogEntry(workspace, { text, machineryId: machine.id });

  await workspace.services.machinery.deleteMachine(machine.id);

  expect((await workspace.services.logbook.getEntry(entry.id)).text).toBe(expectedText);
});

it("keeps a deleted machine's name in its task", async () => {
  const workspace = await createTestVessel();
  const { services } = workspace;
  const machine = await createTestMachine(workspace);
  const { id, tasks } = await createTestWorkList(workspace, { "Renew injectors": "Done" });
  await services.tasks.setTaskMachine(tasks[0].id, machine.id);

  await services.machinery.deleteMachine(machine.id);

  expect((await services.workLists.getWorkList(id)).tasks).toMatchObject([
    { text: "No.2 Generator: Renew injectors" },
  ]);
});

it("finds a deleted machine's entries by its name", async () => {
  const workspace = await createTestVessel();
  const { services, vesselId } = workspace;
  const machine = await createTestMachine(workspace);
  const entry = await createTestLogEntry(workspace, { machineryId: machine.id });
  await createTestLogEntry(workspace);

  await services.machinery.deleteMachine(machine.id);

  expect(
    await services.logbook.searchEntries({ vesselId, query: "No.2 Generator" }, FIRST_PAGE),
  ).toMatchObject([{ id: entry.id }]);
});

it("refuses to set running hours on a read-only vessel", async () => {
  const workspace = await createTestVessel();
  const { id } = await createTestMachine(workspace);
  await makeVesselReadOnly(workspace);

  await expect(workspace.services.machinery.setRunningHours(id, 5)).rejects.toThrow("is read-only");
});
