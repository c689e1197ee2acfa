import { describe, expect, it } from "vitest";

import {
  addOfficer,
  buildEvaporation,
  createOrbVessel,
  getBalanceM3,
  getPrintedLines,
  parseMarchTime,
  printEntry,
  recordVolume,
  saveEntry,
} from "@/tests/support/orbWorkspace";
import { failStatements, makeVesselReadOnly, setEntitlement } from "@/tests/support/testWorkspace";

const PAGE = { limit: 40, offset: 0 };

/** A sludge tank that opened with 5 m³, and a draft that takes 2 m³ from it at noon on 3 March. */
async function createDraft() {
  const workspace = await createOrbVessel({ sludge: 5 });
  const tank = workspace.tanks.sludge;
  const entry = await saveEntry(workspace, buildEvaporation(tank, 2));
  return { workspace, tank, entry, ...workspace.services };
}

describe("refusals", () => {
  it("refuses an entry with a subscription but without the ORB purchase", async () => {
    const { workspace, tank } = await createDraft();
    await setEntitlement(workspace, { vesselLimit: -1, orbUnlocked: false });

    await expect(saveEntry(workspace, buildEvaporation(tank, 1))).rejects.toMatchObject({
      code: "orbLocked",
    });
  });

  it("refuses an entry on a read-only vessel", async () => {
    const { workspace, tank } = await createDraft();
    await makeVesselReadOnly(workspace);

    await expect(saveEntry(workspace, buildEvaporation(tank, 1))).rejects.toMatchObject({
      code: "vesselReadOnly",
    });
  });

  it.each([
    ["its own retained quantity", "04 12:00"],
    ["only today's balance", "02 12:00"],
  ])("stores nothing without confirmation when %s goes below 0", async (_title, dayAndTime) => {
    const { workspace, tank, orbEntries } = await createDraft();
    const input = addOfficer(buildEvaporation(tank, 4, dayAndTime));

    await expect(orbEntries.createEntry(workspace.vesselId, input)).rejects.toMatchObject({
      warnings: [{ checkId: "retainedOutOfRange" }],
    });
    expect(await getBalanceM3(workspace, tank)).toBe(3);
  });

  it("refuses to transcribe a negative retained quantity", async () => {
    const { workspace, tank, orbEntries } = await createDraft();
    const { id } = await saveEntry(workspace, buildEvaporation(tank, 4, "04 12:00"));

    await expect(orbEntries.markTranscribed(id)).rejects.toMatchObject({
      code: "retainedOutOfRange",
    });
  });

  it.each(["updateEntry", "deleteEntry"])(
    "refuses %s on a transcribed entry",
    async (methodName) => {
      const { entry, orbEntries } = await createDraft();
      await orbEntries.markTranscribed(entry.id);

      await expect(orbEntries[methodName](entry.id, entry.input)).rejects.toMatchObject({
        code: "entryTranscribed",
      });
    },
  );

  it("blocks the deletion of a tank that an entry names without a quantity", async () => {
    const { workspace, tanks } = await createDraft();
    const { holding } = workspace.tanks;
    await saveEntry(workspace, {
      operation: "automaticBilgeTransfer",
      startedAt: parseMarchTime("08 09:00"),
      destination: holding,
    });

    await expect(tanks.deleteTank(holding.tankId)).rejects.toMatchObject({ code: "tankInUse" });
  });

  it("keeps the entry and its events when an edit fails part-way", async () => {
    const { workspace, tank, entry, orbEntries, orbBook } = await createDraft();
    failStatements(workspace, /INSERT INTO tankEvents/);

    await expect(
      orbEntries.updateEntry(entry.id, { ...entry.input, quantityM3: 1 }),
    ).rejects.toThrow("disk is full");

    expect((await orbBook.getEntry(entry.id)).tankDeltas).toEqual([{ ...tank, deltaM3: -2 }]);
    expect(await getBalanceM3(workspace, tank)).toBe(3);
  });
});

describe("position in the event order", () => {
  it("prints a backdated entry from the balance at its own time", async () => {
    const { workspace, tank } = await createDraft();
    await recordVolume(workspace, tank, 9, parseMarchTime("05 08:00"));

    const [line] = await printEntry(workspace, buildEvaporation(tank, 0.5, "04 12:00"));

    expect(line).toContain("2.500 m³ retained");
  });

  it("prints an entry that moved to a later time without its own earlier events", async () => {
    const { tank, entry, orbEntries } = await createDraft();

    const updatedEntry = await orbEntries.updateEntry(
      entry.id,
      addOfficer(buildEvaporation(tank, 1, "04 12:00")),
    );

    expect(getPrintedLines(updatedEntry)[0]).toContain("4.000 m³ retained");
  });

  it("keeps an edited entry before a later sounding of the same minute", async () => {
    const { workspace, tank, entry, orbEntries } = await createDraft();
    await recordVolume(workspace, tank, 3.1, entry.occurredAt);

    await orbEntries.updateEntry(entry.id, { ...entry.input, quantityM3: 1.9 });

    expect(await getBalanceM3(workspace, tank)).toBe(3.1);
  });
});

describe("rechecking", () => {
  it("reports the difference in a later entry after a deletion, and keeps its text", async () => {
    const { workspace, tank, entry, orbEntries, orbBook } = await createDraft();
    const laterEntry = await saveEntry(workspace, buildEvaporation(tank, 1, "04 12:00"));

    await orbEntries.deleteEntry(entry.id);

    expect(await orbBook.getEntry(laterEntry.id)).toMatchObject({
      items: laterEntry.items,
      differences: [expect.stringMatching(/says 2\.000\sm³ retained.*now gives 4\.000\sm³/)],
    });
  });

  it("reports no difference in a later entry whose retained quantity was sounded", async () => {
    const { workspace, tank, entry, orbEntries, orbBook } = await createDraft();
    await saveEntry(workspace, buildEvaporation({ ...tank, retainedM3: 2 }, 1, "04 12:00"));

    await orbEntries.deleteEntry(entry.id);

    expect(await orbBook.listEntries(workspace.vesselId, PAGE)).toMatchObject([
      { differences: [] },
    ]);
  });

  it.each([
    [{ name: "Renamed" }, /is now registered as Renamed/],
    [{ ioppSection: "3.3" }, /may be the wrong code/],
  ])("marks a listed draft when its tank changes to %o", async (changes, expectedPattern) => {
    const { workspace, tank, tanks, orbBook } = await createDraft();

    await tanks.updateTank(tank.tankId, { ...(await tanks.getTank(tank.tankId)), ...changes });

    expect(await orbBook.listEntries(workspace.vesselId, PAGE)).toMatchObject([
      { differences: [expect.stringMatching(expectedPattern)] },
    ]);
  });

  it("keeps the printed tank name of a transcribed entry when the tank is renamed", async () => {
    const { tank, entry, tanks, orbEntries, orbBook } = await createDraft();
    await orbEntries.markTranscribed(entry.id);

    await tanks.updateTank(tank.tankId, { ...(await tanks.getTank(tank.tankId)), name: "Renamed" });

    expect(await orbBook.getEntry(entry.id)).toMatchObject({ items: entry.items, differences: [] });
  });
});
