import fc from "fast-check";
import { expect, it } from "vitest";

import { LOG_KINDS } from "@/src/lib/logKinds";
import { sumValues } from "@/src/lib/numbers";
import { insertEntryRow, insertTaskRow } from "@/tests/support/reportRecords";
import { createTestVessel, setEntitlement } from "@/tests/support/testWorkspace";

import { countSectionRows, selectSectionRows } from "./handoverRows";

const WORK_SECTION_IDS = ["openItems", "completedWork", "logEntries", "recommendations"];
const PERIOD = { startDay: "2027-03-01", endDay: "2027-03-08", timeZone: "UTC" };

/** Returns a section's id once for each row that it lists. */
async function listRowSections({ database, vesselId }) {
  const sectionIds = [];
  for (const sectionId of WORK_SECTION_IDS) {
    const rows = await selectSectionRows(database, { ...PERIOD, vesselId }, sectionId);
    sectionIds.push(...rows.map(() => sectionId));
  }
  return sectionIds;
}

it.each([
  ["activity", "2027-03-01", null, ["logEntries"]],
  ["watchNote", "2027-03-08", null, ["logEntries"]],
  ["activity", "2027-02-28", null, []],
  ["activity", "2027-03-09", null, []],
  ["maintenance", "2027-03-05", null, ["completedWork"]],
  ["maintenance", "2027-02-28", null, []],
  ["recommendation", "2027-03-05", null, ["recommendations"]],
  ["outstanding", "2027-03-05", null, ["openItems"]],
  ["outstanding", "2025-01-01", null, ["openItems"]],
  ["outstanding", "2027-03-10", null, ["openItems"]],
  ["outstanding", "2027-03-02", "2027-03-05", ["completedWork"]],
  ["outstanding", "2025-01-01", "2027-03-05", ["completedWork"]],
  ["outstanding", "2027-03-05", "2027-03-10", ["logEntries"]],
  ["outstanding", "2025-01-01", "2025-02-01", []],
])("lists a %s entry of %s, resolved on %s, in %j", async (kind, date, resolvedOn, expected) => {
  const workspace = await createTestVessel();
  await insertEntryRow(workspace, { kind, date, resolvedOn, text: "Seal leaking" });

  expect(await listRowSections(workspace)).toEqual(expected);
});

it.each([
  ["Pending", null, ["openItems"]],
  ["InProgress", null, ["openItems"]],
  ["Done", "2027-03-08", ["completedWork"]],
  ["Done", "2027-02-28", []],
])("lists a %s task done on %s in %j", async (status, doneOn, expected) => {
  const workspace = await createTestVessel();
  await insertTaskRow(workspace, { status, doneOn, text: "Clean strainer" });

  expect(await listRowSections(workspace)).toEqual(expected);
});

it("lists a logged task and its log entry as one row", async () => {
  const workspace = await createTestVessel();
  workspace.adapters.clock.setNow("2027-03-06T10:00:00Z");
  const listId = await insertTaskRow(workspace, {
    status: "Done",
    doneOn: "2027-03-05",
    text: "Clean strainer",
  });

  await workspace.services.tasks.logDoneTasks(listId);

  expect(await listRowSections(workspace)).toEqual(["completedWork"]);
});

it("lists no work of another vessel", async () => {
  const workspace = await createTestVessel();
  await insertEntryRow(workspace, { kind: "outstanding", text: "Seal leaking" });
  await insertTaskRow(workspace, { status: "Done", doneOn: "2027-03-05", text: "Clean strainer" });
  await setEntitlement(workspace, { vesselLimit: 3 });
  const otherVessel = await workspace.services.vessels.createVessel({ name: "MV Other" });

  expect(await listRowSections({ ...workspace, vesselId: otherVessel.id })).toEqual([]);
});

it("counts every log entry exactly once, as listed or as omitted", async () => {
  const workspace = await createTestVessel();
  const day = fc.constantFrom("2027-02-28", "2027-03-01", "2027-03-08", "2027-03-09");
  const kind = fc.constantFrom(...LOG_KINDS.map(({ value }) => value));
  const entries = fc.sample(fc.record({ kind, date: day, resolvedOn: fc.option(day) }), 400);
  for (const entry of entries) {
    const resolvedOn = entry.kind === "outstanding" ? entry.resolvedOn : null;
    await insertEntryRow(workspace, { ...entry, resolvedOn, text: "Entry" });
  }

  const counts = await countSectionRows(workspace.database, {
    ...PERIOD,
    vesselId: workspace.vesselId,
  });

  expect(sumValues(Object.values(counts).flatMap(Object.values))).toBe(400);
});

it.each([
  ["UTC", 1],
  ["Asia/Singapore", 0],
])("dates a calculation in the time zone %s", async (timeZone, expectedCount) => {
  const { adapters, database, services, vesselId } = await createTestVessel();
  adapters.clock.setNow("2027-03-08T20:00:00Z");
  const calculation = {
    kind: "bunker",
    title: "Bunker",
    inputs: {},
    outputs: {},
    resultText: "1 t",
  };
  await services.calculations.createCalculation(vesselId, calculation);

  const rows = await selectSectionRows(database, { ...PERIOD, vesselId, timeZone }, "calculations");

  expect(rows).toHaveLength(expectedCount);
});
