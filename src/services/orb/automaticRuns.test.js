import { beforeEach, describe, expect, it } from "vitest";

import {
  buildDischarge,
  buildInterval,
  buildPosition,
  createOrbVessel,
  listCheckIds,
  parseMarchTime,
  printEntry,
  recordVolume,
  saveEntry,
} from "@/tests/support/orbWorkspace";

const WELLS = { tankId: null };

let workspace;
let holding;

beforeEach(async () => {
  workspace = await createOrbVessel({ holding: 12 });
  holding = workspace.tanks.holding;
  await workspace.services.orbBook.saveSettings(workspace.vesselId, { separatorRateM3PerH: 10 });
});

/** It starts at 08:00 on 5 March. */
function buildAutomaticDischarge(stop) {
  return {
    operation: "automaticBilgeDischarge",
    startedAt: parseMarchTime("05 08:00"),
    stoppedAt: stop && parseMarchTime(stop),
    source: holding,
    startPosition: buildPosition(26, 40, 15, 50),
  };
}

/** It starts at 06:00 on 5 March and has no stop time. */
function buildAutomaticTransfer() {
  return {
    operation: "automaticBilgeTransfer",
    startedAt: parseMarchTime("05 06:00"),
    destination: holding,
  };
}

function buildManualMode(dayAndTime) {
  return { operation: "manualModeRestoration", stoppedAt: parseMarchTime(dayAndTime) };
}

function buildWellPumping(dayOfMonth, contents) {
  return {
    operation: "bilgeWellsToHoldingTank",
    ...buildInterval(`${dayOfMonth} 18:00`, `${dayOfMonth} 18:30`),
    destination: { ...holding, ...contents },
    quantityM3: 1,
  };
}

describe("an entry after an automatic operation", () => {
  it.each([
    ["has stopped", "05 12:00"],
    ["is still running", undefined],
  ])("refuses to calculate from the old balance when it %s", async (_title, stop) => {
    await saveEntry(workspace, buildAutomaticDischarge(stop));

    await expect(saveEntry(workspace, buildWellPumping("06"))).rejects.toThrow(
      "Bilge Holding Tank 30C has been in automatic operation since its last sounding.",
    );
  });

  it("still suggests the tank as the fullest source", async () => {
    await recordVolume(workspace, workspace.tanks.primary, 3, parseMarchTime("05 07:00"));
    await saveEntry(workspace, buildAutomaticDischarge());

    const { input } = await workspace.services.orbForm.getInitialInput(workspace.vesselId, {
      operation: "bilgeDisposalAshore",
    });

    expect(input.source).toEqual(holding);
  });

  it("calculates from a sounding at the stop time", async () => {
    await saveEntry(workspace, buildAutomaticDischarge());
    await saveEntry(workspace, buildManualMode("05 12:00"));
    await recordVolume(workspace, holding, 2, parseMarchTime("05 12:00"));

    expect(await printEntry(workspace, buildWellPumping("06"))).toContain(
      "15.3 To Bilge Holding Tank 30C, retained in tank 3.000 m³",
    );
  });

  it.each([
    ["accepts a decrease after a discharge", "automaticBilgeDischarge", []],
    ["warns of a decrease after a transfer", "automaticBilgeTransfer", ["unexplainedDecrease"]],
  ])("%s", async (_title, operation, expectedIds) => {
    await saveEntry(workspace, buildWellPumping("04"));
    await saveEntry(workspace, {
      ...buildAutomaticDischarge("05 12:00"),
      operation,
      destination: holding,
    });

    expect(await listCheckIds(workspace, buildWellPumping("06", { beforeM3: 2 }))).toEqual(
      expectedIds,
    );
  });

  it.each([
    [3, ["unexplainedDecrease"]],
    [14, []],
  ])(
    "compares %d m³ retained after a transfer with the book's 13 + 1 m³",
    async (retainedM3, expectedIds) => {
      await saveEntry(workspace, buildWellPumping("04"));
      await saveEntry(workspace, buildAutomaticTransfer());
      await saveEntry(workspace, buildManualMode("05 12:00"));

      expect(await listCheckIds(workspace, buildWellPumping("06", { retainedM3 }))).toEqual(
        expectedIds,
      );
    },
  );

  it("warns of a decrease once another entry has followed the discharge", async () => {
    await saveEntry(workspace, buildAutomaticDischarge("05 12:00"));
    await saveEntry(workspace, buildWellPumping("06", { beforeM3: 2 }));
    await recordVolume(workspace, holding, 1, parseMarchTime("07 08:00"));

    expect(await listCheckIds(workspace, buildWellPumping("07"))).toEqual(["unexplainedDecrease"]);
  });
});

it.each([
  ["a calculated", {}, [expect.stringContaining("has been in automatic operation")]],
  ["a sounded", { retainedM3: 3 }, []],
])(
  "rechecks %s draft when an earlier automatic operation is added",
  async (_title, contents, expectedDifferences) => {
    const { id } = await saveEntry(workspace, buildWellPumping("06", contents));

    await saveEntry(workspace, buildAutomaticDischarge("05 12:00"));

    expect((await workspace.services.orbBook.getEntry(id)).differences).toEqual(
      expectedDifferences,
    );
  },
);

it.each([
  ["offers an inventory a sounding taken during", "05 07:00", 13],
  ["withholds a sounding taken before", "05 05:00", null],
])("%s an automatic transfer that is still running", async (_title, dayAndTime, soundedM3) => {
  await saveEntry(workspace, buildAutomaticTransfer());
  await recordVolume(workspace, holding, 13, parseMarchTime(dayAndTime));

  const tanks = await workspace.services.orbForm.listTanksBefore(workspace.vesselId, {
    occurredAt: parseMarchTime("05 09:00"),
  });

  expect(tanks.find(({ id }) => id === holding.tankId)).toMatchObject({ soundedM3 });
});

describe("intervalOverlap on a tank in automatic operation", () => {
  it("accepts a manual discharge during an automatic transfer", async () => {
    await saveEntry(workspace, buildAutomaticTransfer());

    expect(await listCheckIds(workspace, buildDischarge({ ...holding, retainedM3: 7 }))).toEqual(
      [],
    );
  });

  it("accepts an automatic discharge during an automatic transfer", async () => {
    await saveEntry(workspace, buildAutomaticTransfer());

    expect(await listCheckIds(workspace, buildAutomaticDischarge("05 12:00"))).toEqual([]);
  });

  it("accepts pumping the wells during an automatic discharge", async () => {
    await saveEntry(workspace, buildAutomaticDischarge("05 20:00"));

    expect(await listCheckIds(workspace, buildWellPumping("05", { retainedM3: 4 }))).toEqual([]);
  });

  it("warns of an automatic transfer that is drafted twice", async () => {
    await saveEntry(workspace, buildAutomaticTransfer());

    expect(await listCheckIds(workspace, buildAutomaticTransfer())).toContain("intervalOverlap");
  });
});

describe("intervalOverlap of a discharge from 13:00 and an automatic start without a stop time", () => {
  it("warns while the system is in automatic", async () => {
    await saveEntry(workspace, buildAutomaticDischarge());

    expect(await listCheckIds(workspace, buildDischarge(WELLS))).toEqual(["intervalOverlap"]);
  });

  it.each([
    ["05 13:00", []],
    ["05 13:01", ["intervalOverlap"]],
  ])("ends the automatic operation at an item 18 entry of %s", async (dayAndTime, expectedIds) => {
    await saveEntry(workspace, buildAutomaticDischarge());
    await saveEntry(workspace, buildManualMode(dayAndTime));

    expect(await listCheckIds(workspace, buildDischarge(WELLS))).toEqual(expectedIds);
  });

  it("warns when the automatic start is drafted last", async () => {
    await saveEntry(workspace, buildDischarge(WELLS));

    expect(await listCheckIds(workspace, buildAutomaticDischarge())).toContain("intervalOverlap");
  });
});
