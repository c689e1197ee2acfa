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

  it("warns of a decrease once another entry has followed the discharge", async () => {
    await saveEntry(workspace, buildAutomaticDischarge("05 12:00"));
    await saveEntry(workspace, buildWellPumping("06", { beforeM3: 2 }));
    await recordVolume(workspace, holding, 1, parseMarchTime("07 08:00"));

    expect(await listCheckIds(workspace, buildWellPumping("07"))).toEqual(["unexplainedDecrease"]);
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
