import { expect, it } from "vitest";

import {
  buildDischarge,
  buildInterval,
  buildSignatureLine,
  createOrbVessel,
  getBalanceM3,
  printEntry,
  saveEntry,
} from "@/tests/support/orbWorkspace";

it("prints bilge wells without a capacity", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 10 });
  const input = {
    operation: "bilgeWellsToHoldingTank",
    ...buildInterval("04 16:10", "04 16:40"),
    destination: tanks.holding,
    quantityM3: 1.2,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "04-MAR-2027 D 13 1.200 m³ bilge water from engine-room bilge wells",
    "14 Start: 16:10 UTC, stop: 16:40 UTC",
    "15.3 To Bilge Holding Tank 30C, retained in tank 11.200 m³",
    buildSignatureLine("04"),
  ]);
});

it("prints a transfer between bilge tanks", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ primary: 3.1, holding: 11.2 });
  const input = {
    operation: "bilgeTankTransfer",
    ...buildInterval("05 08:00", "05 08:35"),
    source: tanks.primary,
    destination: tanks.holding,
    quantityM3: 2,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "05-MAR-2027 D 13 2.000 m³ bilge water from Bilge Primary Tank 31P,",
    "capacity 6.000 m³, 1.100 m³ retained",
    "14 Start: 08:00 UTC, stop: 08:35 UTC",
    "15.3 To Bilge Holding Tank 30C, retained in tank 13.200 m³",
    buildSignatureLine("05"),
  ]);
});

it("prints bilge water to a sludge tank as two signed blocks", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 13.2, sludge: 2.85 });
  const input = {
    operation: "bilgeToSludgeTank",
    ...buildInterval("05 10:00", "05 10:15"),
    source: tanks.holding,
    destination: tanks.sludge,
    quantityM3: 0.45,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "05-MAR-2027 D 13 0.450 m³ bilge water from Bilge Holding Tank 30C,",
    "capacity 26.000 m³, 12.750 m³ retained",
    "14 Start: 10:00 UTC, stop: 10:15 UTC",
    "15.3 To Sludge Tank 21P, retained in tank 3.300 m³",
    buildSignatureLine("05"),
    "05-MAR-2027 C 11.1 Sludge Tank 21P",
    "11.2 12.400 m³",
    "11.3 3.300 m³",
    "11.4 0.450 m³ collected from Bilge Holding Tank 30C",
    buildSignatureLine("05"),
  ]);
});

it("prints an overboard discharge with both positions", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 12.75 });
  const input = buildDischarge(tanks.holding);

  expect(await printEntry(workspace, input)).toEqual([
    "05-MAR-2027 D 13 6.000 m³ bilge water from Bilge Holding Tank 30C,",
    "capacity 26.000 m³, 6.750 m³ retained",
    "14 Start: 13:00 UTC, stop: 16:00 UTC",
    "15.1 Through 15 ppm equipment overboard",
    "Position start: 36°12.4'N, 014°05.8'W",
    "Position stop: 35°35.0'N, 014°11.5'W",
    buildSignatureLine("05"),
  ]);
});

it("prints bilge water sent to a slop tank", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 6.75 });
  const input = {
    operation: "bilgeToSlopTank",
    ...buildInterval("06 11:00", "06 11:20"),
    source: tanks.holding,
    quantityM3: 1,
    slopTankName: "Deck Slop Tank P",
    slopRetainedM3: 1.7,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "06-MAR-2027 D 13 1.000 m³ bilge water from Bilge Holding Tank 30C,",
    "capacity 26.000 m³, 5.750 m³ retained",
    "14 Start: 11:00 UTC, stop: 11:20 UTC",
    "15.3 Transferred to Deck Slop Tank P, retained in tank 1.700 m³",
    buildSignatureLine("06"),
  ]);
});

it("prints bilge water landed ashore", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 5.75 });
  const input = {
    operation: "bilgeDisposalAshore",
    ...buildInterval("07 10:30", "07 11:45"),
    source: tanks.holding,
    quantityM3: 5,
    receiverName: "tank truck No.14",
    port: "Las Palmas",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "07-MAR-2027 D 13 5.000 m³ bilge water from Bilge Holding Tank 30C,",
    "capacity 26.000 m³, 0.750 m³ retained",
    "14 Start: 10:30 UTC, stop: 11:45 UTC",
    "15.2 To tank truck No.14 during port stay (Las Palmas)",
    buildSignatureLine("07"),
  ]);
});

it("applies the quantity of a two-block entry once", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 13.2, sludge: 2.85 });

  await saveEntry(workspace, {
    operation: "bilgeToSludgeTank",
    ...buildInterval("05 10:00", "05 10:15"),
    source: tanks.holding,
    destination: tanks.sludge,
    quantityM3: 0.45,
  });

  expect(await getBalanceM3(workspace, tanks.sludge)).toBe(3.3);
});

it("prints both local dates when pumping crosses local midnight", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ holding: 12.75 });
  const input = buildDischarge(tanks.holding, { timeBasis: "LT", timeZone: "Asia/Tokyo" });

  expect(await printEntry(workspace, input)).toContain(
    "14 Start: 05-MAR-2027 22:00 LT, stop: 06-MAR-2027 01:00 LT",
  );
});

it("changes no tank when the discharge comes from the bilge wells", async () => {
  const entry = await saveEntry(await createOrbVessel(), buildDischarge({ tankId: "" }));

  expect(entry).toMatchObject({ tankDeltas: [], tankIds: [] });
});
