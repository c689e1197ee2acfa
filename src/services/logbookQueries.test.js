import { beforeEach, expect, it } from "vitest";

import { createTestLogEntry, createTestMachine, FIRST_PAGE } from "@/tests/support/logbookRecords";
import { TODAY } from "@/tests/support/testDevice";
import { createTestVessel, setEntitlement } from "@/tests/support/testWorkspace";

let workspace;
let logbook;
let vesselId;

beforeEach(async () => {
  workspace = await createTestVessel();
  logbook = workspace.services.logbook;
  vesselId = workspace.vesselId;
});

async function createEntries(inputs) {
  for (const input of inputs) await createTestLogEntry(workspace, input);
}

async function searchTexts(query, { kind, page = FIRST_PAGE } = {}) {
  const entries = await logbook.searchEntries({ vesselId, query, kind }, page);
  return entries.map((entry) => entry.text);
}

it("matches an abbreviation with the machine's category", async () => {
  const machine = await createTestMachine(workspace);
  await createEntries([{ text: "Linked", machineryId: machine.id }, { text: "Other" }]);

  expect(await searchTexts("DG")).toEqual(["Linked"]);
});

it("matches words across the text and the machine's current name", async () => {
  const machine = await createTestMachine(workspace);
  await createEntries([
    { text: "Renewed injectors", machineryId: machine.id },
    { text: "Ordered injectors" },
  ]);

  await workspace.services.machinery.updateMachine(machine.id, { ...machine, name: "Générateur" });

  expect(await searchTexts("generateur injectors")).toEqual(["Renewed injectors"]);
});

it("searches the edited text of an entry", async () => {
  const entry = await createTestLogEntry(workspace);

  await logbook.updateEntry(entry.id, { ...entry, text: "Tested alarms" });

  expect(await searchTexts("alarms")).toEqual(["Tested alarms"]);
});

it("pages search results by date, latest first", async () => {
  await createEntries(
    ["2027-03-02", "2027-03-03", "2027-03-01"].map((date) => ({ date, text: date })),
  );

  expect(await searchTexts("", { page: { limit: 2, offset: 1 } })).toEqual([
    "2027-03-02",
    "2027-03-01",
  ]);
});

it("filters a search by kind", async () => {
  await createEntries([{ text: "Seal renewed" }, { kind: "outstanding", text: "Seal leaks" }]);

  expect(await searchTexts("seal", { kind: "outstanding" })).toEqual(["Seal leaks"]);
});

it("excludes the entries of other vessels from a search", async () => {
  await setEntitlement(workspace, { vesselLimit: 3 });
  const { id } = await workspace.services.vessels.createVessel({ name: "MV Other" });
  await createTestLogEntry({ ...workspace, vesselId: id });

  expect(await searchTexts("purifier")).toEqual([]);
});

it.each([
  ["an earlier entry", { date: "2027-02-01" }],
  ["a later entry of another kind", { kind: "outstanding" }],
  ["a future entry", { date: "2027-03-12" }],
])("ignores %s when it finds the last maintenance", async (_title, input) => {
  await createEntries([{ date: "2027-02-27" }, input]);

  const entry = await logbook.findLastMaintenance({ vesselId, query: "bowl", today: TODAY });

  expect(entry.date).toBe("2027-02-27");
});

it("finds the last maintenance of the machine with the queried unit number", async () => {
  for (const name of ["No.1 Generator", "No.2 Generator", "No.10 Generator"]) {
    const { id: machineryId } = await createTestMachine(workspace, { name });
    await createTestLogEntry(workspace, { text: "Renewed injectors, units 1 to 3", machineryId });
  }

  const query = "No. 1 injectors";
  const entry = await logbook.findLastMaintenance({ vesselId, query, today: TODAY });

  expect(entry.machineName).toBe("No.1 Generator");
});

it("lists each logged day of an inclusive range once", async () => {
  await createEntries(["07", "08", "08", "14", "15"].map((day) => ({ date: `2027-03-${day}` })));

  const days = await logbook.listLoggedDays({
    vesselId,
    firstDay: "2027-03-08",
    lastDay: "2027-03-14",
  });

  expect(days).toEqual(["2027-03-08", "2027-03-14"]);
});

it.each([
  [false, ["Older", "Newer"]],
  [true, ["Fixed"]],
])("lists outstanding entries with isResolved %s", async (isResolved, expected) => {
  const { id } = await createTestLogEntry(workspace, { kind: "outstanding", text: "Fixed" });
  await logbook.resolveEntry(id);
  await createEntries([
    { kind: "outstanding", text: "Newer" },
    { kind: "outstanding", text: "Older", date: "2026-01-01" },
    { kind: "activity" },
  ]);

  const entries = await logbook.listOutstandingEntries({ vesselId, isResolved }, FIRST_PAGE);

  expect(entries.map((entry) => entry.text)).toEqual(expected);
});
