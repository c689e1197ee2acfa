import { describe, expect, it } from "vitest";

import {
  buildDischarge,
  buildEvaporation,
  buildInterval,
  createOrbVessel,
  listCheckIds,
  MISSED_FIELDS,
  parseMarchTime,
  saveEntry,
} from "@/tests/support/orbWorkspace";

const WELLS = { tankId: null };
const AUTOMATIC_START = {
  operation: "automaticBilgeTransfer",
  startedAt: parseMarchTime("05 08:00"),
};

function buildFailure(dayAndTime) {
  return {
    operation: "filteringEquipmentFailure",
    failedAt: parseMarchTime(dayAndTime),
    reason: "Cell defective",
  };
}

function buildRepair(dayAndTime) {
  return {
    ...buildFailure("04 08:00"),
    operation: "filteringEquipmentRestoration",
    restoredAt: parseMarchTime(dayAndTime),
  };
}

function buildValveEntry(operation, dayAndTime) {
  return {
    operation,
    completedAt: parseMarchTime(dayAndTime),
    valveName: "BV-17",
    sealNumber: "1",
    reason: "normal operation",
  };
}

async function createBook(inputs) {
  const workspace = await createOrbVessel({ sludge: 5, holding: 20 });
  await workspace.services.orbBook.saveSettings(workspace.vesselId, { separatorRateM3PerH: 10 });
  for (const input of inputs)
    await saveEntry(workspace, { destination: workspace.tanks.holding, ...input });
  return workspace;
}

describe("dischargeDuringFailure, for a discharge from 13:00 to 16:00 on 5 March", () => {
  it.each([
    ["an open failure", [buildFailure("04 08:00")]],
    ["a repair after the start", [buildFailure("04 08:00"), buildRepair("05 14:00")]],
    ["a later repair whose failure has no entry", [buildRepair("06 14:00")]],
    ["a sealed valve", [buildValveEntry("valveSealing", "04 08:00")]],
  ])("warns of %s", async (_title, inputs) => {
    expect(await listCheckIds(await createBook(inputs), buildDischarge(WELLS))).toEqual([
      "dischargeDuringFailure",
    ]);
  });

  it.each([
    ["a repaired failure", [buildFailure("04 08:00"), buildRepair("05 13:00")]],
    ["a failure that ended the discharge", [buildFailure("05 16:00")]],
    [
      "a later failure whose repair repeats an earlier time",
      [buildFailure("05 16:00"), buildRepair("06 14:00")],
    ],
    [
      "an unsealed valve",
      [buildValveEntry("valveSealing", "04 08:00"), buildValveEntry("valveUnsealing", "05 12:00")],
    ],
  ])("accepts %s", async (_title, inputs) => {
    expect(await listCheckIds(await createBook(inputs), buildDischarge(WELLS))).toEqual([]);
  });
});

describe("pairedEntryMissing", () => {
  const sealedFailure = [buildFailure("04 08:00"), buildValveEntry("valveSealing", "04 08:10")];

  it.each([
    ["a failure", [buildFailure("04 08:00")], ["valveSealing"]],
    ["a failure and its sealing", sealedFailure, []],
    [
      "a repair with the valve sealed",
      [...sealedFailure, buildRepair("05 09:00")],
      ["valveUnsealing"],
    ],
    ["an automatic start", [AUTOMATIC_START], ["manualModeRestoration"]],
    [
      "an automatic start and its item 18",
      [
        AUTOMATIC_START,
        { operation: "manualModeRestoration", stoppedAt: parseMarchTime("05 15:00") },
      ],
      [],
    ],
  ])("lists the entries that must follow %s", async (_title, inputs, expectedOperations) => {
    const { services, vesselId } = await createBook(inputs);

    const { followUps } = await services.orbBook.getOverview(vesselId);

    expect(followUps.map((followUp) => followUp.nextOperation)).toEqual(expectedOperations);
  });
});

describe("intervalOverlap", () => {
  it.each([
    ["05 15:59", ["intervalOverlap"]],
    ["05 16:00", []],
  ])("checks a discharge from %s after one that stopped at 16:00", async (start, expectedIds) => {
    const workspace = await createBook([buildDischarge(WELLS)]);

    expect(
      await listCheckIds(workspace, buildDischarge(WELLS, buildInterval(start, "05 19:00"))),
    ).toEqual(expectedIds);
  });

  it("warns when two operations use one tank at the same time", async () => {
    const workspace = await createBook([
      {
        operation: "bilgeWellsToHoldingTank",
        ...buildInterval("05 14:00", "05 14:30"),
        quantityM3: 1,
      },
    ]);

    expect(await listCheckIds(workspace, buildDischarge(workspace.tanks.holding))).toEqual([
      "intervalOverlap",
    ]);
  });

  it("does not compare an edited entry with itself", async () => {
    const workspace = await createBook([]);
    const entry = await saveEntry(workspace, buildDischarge(WELLS));

    expect(await listCheckIds(workspace, entry.input, entry.id)).toEqual([]);
  });
});

describe("entryOutOfOrder", () => {
  it.each([
    ["warns of an operation", {}, ["entryOutOfOrder"]],
    ["accepts a missed entry", MISSED_FIELDS, []],
  ])("%s that precedes a transcribed entry", async (_title, fields, expectedIds) => {
    const { tanks, ...workspace } = await createBook([]);
    const laterEntry = await saveEntry(workspace, buildEvaporation(tanks.sludge, 1, "06 12:00"));
    await workspace.services.orbEntries.markTranscribed(laterEntry.id);

    expect(
      await listCheckIds(workspace, {
        ...buildEvaporation(tanks.sludge, 1, "05 12:00"),
        ...fields,
      }),
    ).toEqual(expectedIds);
  });
});
