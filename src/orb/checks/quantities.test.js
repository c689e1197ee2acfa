import { describe, expect, it } from "vitest";

import {
  addOfficer,
  buildDischarge,
  buildEvaporation,
  buildInventory,
  createOrbVessel,
  listCheckIds,
  MISSED_FIELDS,
  parseMarchTime,
  recordVolume,
  saveEntry,
} from "@/tests/support/orbWorkspace";

async function createRatedVessel() {
  const workspace = await createOrbVessel({ sludge: 5, wasteOil: 2, holding: 12 });
  await workspace.services.orbBook.saveSettings(workspace.vesselId, {
    separatorRateM3PerH: 2.5,
    incineratorRateLPerH: 50,
  });
  return workspace;
}

function buildBurning(source, quantityM3, operation = "sludgeIncineration") {
  return { ...buildEvaporation(source, quantityM3), operation, durationMinutes: 480 };
}

describe("rates", () => {
  it.each([
    [7.5, []],
    [7.501, ["separatorRateExceeded"]],
  ])("checks %s m³ in 3 hours against 2.5 m³/h", async (quantityM3, expectedIds) => {
    const workspace = await createRatedVessel();

    expect(
      await listCheckIds(workspace, buildDischarge(workspace.tanks.holding, { quantityM3 })),
    ).toEqual(expectedIds);
  });

  it.each([
    [0.4, []],
    [0.41, ["incineratorRateExceeded"]],
  ])("checks %s m³ in 8 hours against 50 L/h", async (quantityM3, expectedIds) => {
    const workspace = await createRatedVessel();

    expect(await listCheckIds(workspace, buildBurning(workspace.tanks.sludge, quantityM3))).toEqual(
      expectedIds,
    );
  });

  it("says that the rate was not checked when the rating is missing", async () => {
    const workspace = await createRatedVessel();

    expect(
      await listCheckIds(workspace, buildBurning(workspace.tanks.sludge, 1, "sludgeBoilerBurning")),
    ).toEqual(["rateNotChecked"]);
  });
});

describe("unexplainedDecrease", () => {
  it.each([
    ["accepts sludge that rose", 6.5, []],
    ["accepts a fall of 1 % of capacity", 4.876, []],
    ["warns of a larger fall", 4.875, ["unexplainedDecrease"]],
  ])("%s at an inventory", async (_title, sludgeM3, expectedIds) => {
    const workspace = await createRatedVessel();

    expect(
      await listCheckIds(workspace, buildInventory(workspace.tanks, "01 08:00", [sludgeM3, 2])),
    ).toEqual(expectedIds);
  });

  it("warns when a sounded retained quantity is below the calculated one", async () => {
    const workspace = await createRatedVessel();

    expect(
      await listCheckIds(
        workspace,
        buildEvaporation({ ...workspace.tanks.sludge, retainedM3: 3 }, 1),
      ),
    ).toEqual(["unexplainedDecrease"]);
  });

  it("compares with the previous entry although a sounding has lowered the balance", async () => {
    const { tanks, ...workspace } = await createRatedVessel();
    await saveEntry(workspace, buildInventory(tanks, "01 08:00", [5, 2]));
    await recordVolume(workspace, tanks.sludge, 3, parseMarchTime("08 07:00"));

    expect(await listCheckIds(workspace, buildInventory(tanks, "08 08:00", [3, 2]))).toEqual([
      "unexplainedDecrease",
    ]);
  });
});

describe("unexplainedDecrease after a missed evaporation of 1 m³ on 2 March", () => {
  function saveMissedEvaporation(workspace, source) {
    return saveEntry(workspace, { ...buildEvaporation(source, 1, "02 12:00"), ...MISSED_FIELDS });
  }

  it("accepts the next entry, although the previous one printed 1 m³ more", async () => {
    const { tanks, ...workspace } = await createRatedVessel();
    await saveEntry(workspace, buildEvaporation(tanks.sludge, 1, "03 12:00"));
    await saveMissedEvaporation(workspace, tanks.sludge);

    expect(await listCheckIds(workspace, buildEvaporation(tanks.sludge, 1, "04 12:00"))).toEqual(
      [],
    );
  });

  it("clears the warning of the inventory that showed the decrease", async () => {
    const { tanks, ...workspace } = await createRatedVessel();
    const { id } = await saveEntry(workspace, buildInventory(tanks, "03 08:00", [4, 2]));

    await saveMissedEvaporation(workspace, tanks.sludge);

    expect((await workspace.services.orbBook.getEntry(id)).warnings).toEqual([]);
  });
});

describe("transferImbalance, for a 12.4 m³ tank with 3 m³ sounded afterwards", () => {
  it.each([
    ["accepts the difference of the two soundings", 5, 2, []],
    ["warns of more than the difference of the two soundings", 5, 2.2, ["transferImbalance"]],
    ["accepts a quantity that could have accumulated", null, 9.4, []],
    ["warns of a quantity that the tank could not have held", null, 20, ["transferImbalance"]],
  ])("%s", async (_title, beforeM3, quantityM3, expectedIds) => {
    const { tanks, ...workspace } = await createRatedVessel();
    const source = { ...tanks.sludge, beforeM3, retainedM3: 3 };

    expect(await listCheckIds(workspace, buildEvaporation(source, quantityM3))).toEqual(
      expectedIds,
    );
  });
});

it.each([
  ["05 13:00", []],
  ["05 14:00", ["soundedDuringOperation"]],
])(
  "checks a sounding at %s against a discharge that started at 13:00",
  async (dayAndTime, expectedIds) => {
    const { tanks, ...workspace } = await createRatedVessel();
    await recordVolume(workspace, tanks.holding, 10, parseMarchTime(dayAndTime));

    expect(await listCheckIds(workspace, buildDischarge(tanks.holding))).toEqual(expectedIds);
  },
);

describe("weeklyInventoryOverdue", () => {
  it.each([
    ["08 23:59", []],
    ["09 00:00", ["weeklyInventoryOverdue"]],
  ])("checks an entry at %s after an inventory on 1 March", async (dayAndTime, expectedIds) => {
    const { tanks, ...workspace } = await createRatedVessel();
    await saveEntry(workspace, buildInventory(tanks, "01 08:00", [5, 2]));

    expect(await listCheckIds(workspace, buildEvaporation(tanks.sludge, 1, dayAndTime))).toEqual(
      expectedIds,
    );
  });

  it("needs confirmation", async () => {
    const { tanks, services, vesselId } = await createRatedVessel();
    await saveEntry({ services, vesselId }, buildInventory(tanks, "01 08:00", [5, 2]));
    const input = addOfficer(buildEvaporation(tanks.sludge, 1, "09 12:00"));

    await expect(services.orbEntries.createEntry(vesselId, input)).rejects.toMatchObject({
      code: "confirmationRequired",
    });
  });

  it("counts from the tank whose item 11.3 is oldest", async () => {
    const { tanks, ...workspace } = await createRatedVessel();
    await saveEntry(workspace, buildInventory(tanks, "01 08:00", [5, 2]));
    await saveEntry(workspace, {
      operation: "manualSludgeCollection",
      completedAt: parseMarchTime("07 08:00"),
      destination: tanks.sludge,
      quantityM3: 0.1,
      sourceDescription: "drip trays",
    });

    const { inventory } = await workspace.services.orbBook.getOverview(workspace.vesselId);

    expect(inventory).toEqual({ isRecorded: true, dueDay: "2027-03-08", remainingDayCount: -3 });
  });
});
