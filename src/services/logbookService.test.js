import { describe, expect, it } from "vitest";

import { createTestLogEntry, createTestMachine } from "@/tests/support/logbookRecords";
import {
  createTestVessel,
  makeVesselReadOnly,
  setEntitlement,
} from "@/tests/support/testWorkspace";

const UTC_OFFSETS = [
  ["Pacific/Pago_Pago", "-11:00"],
  ["America/Los_Angeles", "-08:00"],
  ["America/St_Johns", "-03:30"],
  ["UTC", "+00:00"],
  ["Europe/Athens", "+02:00"],
  ["Asia/Kathmandu", "+05:45"],
  ["Asia/Singapore", "+08:00"],
  ["Pacific/Tongatapu", "+13:00"],
];

async function createResolvedEntry(date) {
  const workspace = await createTestVessel();
  const { logbook } = workspace.services;
  const entry = await createTestLogEntry(workspace, { kind: "outstanding", date });
  await logbook.resolveEntry(entry.id);
  return { logbook, entry: await logbook.getEntry(entry.id) };
}

describe.each(UTC_OFFSETS)("in %s (UTC%s)", (timeZone, offset) => {
  it.each(["00:30", "23:30"])("gives an entry made at %s the phone's date", async (time) => {
    const workspace = await createTestVessel();
    workspace.adapters.clock.setTimeZone(timeZone);
    workspace.adapters.clock.setNow(`2027-03-11T${time}:00${offset}`);

    const entry = await createTestLogEntry(workspace);

    expect(entry.date).toBe("2027-03-11");
  });
});

it.each([
  ["Pacific/Pago_Pago", "Pacific/Tongatapu", "2027-03-11T23:30:00-11:00"],
  ["Pacific/Tongatapu", "Pacific/Pago_Pago", "2027-03-11T00:30:00+13:00"],
])(
  "keeps the date of an entry made in %s and edited in %s",
  async (firstZone, secondZone, instant) => {
    const workspace = await createTestVessel();
    const { clock } = workspace.adapters;
    const { logbook } = workspace.services;
    clock.setTimeZone(firstZone);
    clock.setNow(instant);
    const { id } = await createTestLogEntry(workspace);

    clock.setTimeZone(secondZone);
    await logbook.updateEntry(id, { ...(await logbook.getEntry(id)), text: "Edited" });

    expect(await logbook.getEntry(id)).toMatchObject({ date: "2027-03-11", text: "Edited" });
  },
);

it.each([
  ["blank text", { text: " \n" }, "Write what you want to log."],
  [
    "text past the limit",
    { text: "x".repeat(20_001) },
    "Use at most 20000 characters. This has 20001.",
  ],
  ["an impossible date", { date: "2027-02-30" }, "Choose a valid date."],
  ["an unknown kind", { kind: "other" }, "Choose the kind of entry."],
])("refuses %s", async (_title, input, userMessage) => {
  await expect(createTestLogEntry(await createTestVessel(), input)).rejects.toMatchObject({
    userMessage,
  });
});

it("refuses a machine of another vessel", async () => {
  const workspace = await createTestVessel();
  await setEntitlement(workspace, { vesselLimit: 3 });
  const otherVessel = await workspace.services.vessels.createVessel({ name: "MV Other" });
  const machine = await createTestMachine({ ...workspace, vesselId: otherVessel.id });

  await expect(createTestLogEntry(workspace, { machineryId: machine.id })).rejects.toMatchObject({
    code: "recordNotFound",
  });
});

it.each(["updateEntry", "resolveEntry", "reopenEntry", "deleteEntry"])(
  "refuses %s on a read-only vessel",
  async (methodName) => {
    const workspace = await createTestVessel();
    const entry = await createTestLogEntry(workspace, { kind: "outstanding" });
    await makeVesselReadOnly(workspace);

    await expect(workspace.services.logbook[methodName](entry.id, entry)).rejects.toMatchObject({
      code: "vesselReadOnly",
    });
  },
);

it("resolves an entry on today's date", async () => {
  const { entry } = await createResolvedEntry("2027-03-01");

  expect(entry).toMatchObject({ date: "2027-03-01", resolvedOn: "2027-03-11" });
});

it("never resolves an entry before its own date", async () => {
  const { entry } = await createResolvedEntry("2027-03-12");

  expect(entry.resolvedOn).toBe("2027-03-12");
});

it.each([
  [{ text: "Reworded" }, "2027-03-11"],
  [{ kind: "activity" }, null],
])("after the edit %j, resolvedOn is %s", async (changes, resolvedOn) => {
  const { logbook, entry } = await createResolvedEntry("2027-03-01");

  await logbook.updateEntry(entry.id, { ...entry, ...changes });

  expect(await logbook.getEntry(entry.id)).toMatchObject({ resolvedOn });
});

it("refuses to move an entry past its resolution date", async () => {
  const { logbook, entry } = await createResolvedEntry("2027-03-01");

  await expect(logbook.updateEntry(entry.id, { ...entry, date: "2027-03-12" })).rejects.toThrow(
    "date 2027-03-12 is after resolvedOn 2027-03-11",
  );
});

it("reopens a resolved entry", async () => {
  const { logbook, entry } = await createResolvedEntry("2027-03-01");

  await logbook.reopenEntry(entry.id);

  expect((await logbook.getEntry(entry.id)).resolvedOn).toBeNull();
});
