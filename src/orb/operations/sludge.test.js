import { expect, it } from "vitest";

import {
  buildEvaporation,
  buildSignatureLine,
  createOrbVessel,
  parseMarchTime,
  printEntry,
} from "@/tests/support/orbWorkspace";

it("includes the collected quantity in item 11.3", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 4.6 });
  const input = {
    operation: "manualSludgeCollection",
    completedAt: parseMarchTime("02 09:00"),
    destination: tanks.sludge,
    quantityM3: 0.35,
    sourceDescription: "No.2 generator sump",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "02-MAR-2027 C 11.1 Sludge Tank 21P",
    "11.2 12.400 m³",
    "11.3 4.950 m³",
    "11.4 0.350 m³ collected from No.2 generator sump",
    buildSignatureLine("02"),
  ]);
});

it("prints a sludge transfer", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 4.95, wasteOil: 0.4 });
  const input = {
    operation: "sludgeTankTransfer",
    completedAt: parseMarchTime("02 10:00"),
    source: tanks.sludge,
    destination: tanks.wasteOil,
    quantityM3: 1.5,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "02-MAR-2027 C 12.2 1.500 m³ sludge transferred from Sludge Tank 21P, 3.450 m³ retained,",
    "to Waste Oil Tank 22S, retained in tank 1.900 m³",
    buildSignatureLine("02"),
  ]);
});

it("prints water drained to a bilge tank", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ wasteOil: 1.9, holding: 9.5 });
  const input = {
    operation: "sludgeWaterDrain",
    completedAt: parseMarchTime("03 08:00"),
    source: tanks.wasteOil,
    destination: tanks.holding,
    quantityM3: 0.3,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "03-MAR-2027 C 12.2 0.300 m³ water drained from Waste Oil Tank 22S, 1.600 m³ retained,",
    "to Bilge Holding Tank 30C, retained in tank 9.800 m³",
    buildSignatureLine("03"),
  ]);
});

it("prints evaporation on one line", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ wasteOil: 1.6 });
  const input = buildEvaporation(tanks.wasteOil, 0.2);

  expect(await printEntry(workspace, input)).toEqual([
    "03-MAR-2027 C 12.4 0.200 m³ water evaporated from Waste Oil Tank 22S, 1.400 m³ retained",
    buildSignatureLine("03"),
  ]);
});

it("prints incineration with its running time", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ wasteOil: 1.4 });
  const input = {
    operation: "sludgeIncineration",
    completedAt: parseMarchTime("03 20:00"),
    source: tanks.wasteOil,
    quantityM3: 0.36,
    durationMinutes: 480,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "03-MAR-2027 C 12.3 0.360 m³ sludge from Waste Oil Tank 22S, 1.040 m³ retained,",
    "burned in incinerator for 8 hours",
    buildSignatureLine("03"),
  ]);
});

it("prints boiler burning under item 12.4", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ wasteOil: 1.04 });
  const input = {
    operation: "sludgeBoilerBurning",
    completedAt: parseMarchTime("04 08:00"),
    source: tanks.wasteOil,
    quantityM3: 0.24,
    durationMinutes: 240,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "04-MAR-2027 C 12.4 0.240 m³ sludge from Waste Oil Tank 22S, 0.800 m³ retained,",
    "burned in boiler for 4 hours",
    buildSignatureLine("04"),
  ]);
});

it("prints fuel regeneration with both products", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 3.45 });
  const input = {
    operation: "sludgeFuelRegeneration",
    completedAt: parseMarchTime("04 10:00"),
    source: tanks.sludge,
    quantityM3: 0.6,
    fuelTank: tanks.fuel1P,
    fuelM3: 0.4,
    waterTank: tanks.holding,
    waterM3: 0.2,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "04-MAR-2027 C 12.4 0.600 m³ sludge from Sludge Tank 21P, 2.850 m³ retained,",
    "disposed by regeneration of 0.400 m³ fuel in No.1 FO Tank P",
    "and 0.200 m³ water in Bilge Holding Tank 30C",
    buildSignatureLine("04"),
  ]);
});

it("prints sludge sent to a slop tank", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 3.3 });
  const input = {
    operation: "sludgeToSlopTank",
    completedAt: parseMarchTime("06 10:00"),
    source: tanks.sludge,
    quantityM3: 0.7,
    slopTankName: "Deck Slop Tank P",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "06-MAR-2027 C 12.4 0.700 m³ sludge from Sludge Tank 21P, 2.600 m³ retained,",
    "transferred to Deck Slop Tank P",
    buildSignatureLine("06"),
  ]);
});

it("prints sludge landed ashore", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 2.6 });
  const input = {
    operation: "sludgeDisposalAshore",
    completedAt: parseMarchTime("07 10:00"),
    source: tanks.sludge,
    quantityM3: 2.4,
    receiverName: "tank truck No.14",
    port: "Las Palmas",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "07-MAR-2027 C 12.1 2.400 m³ sludge from Sludge Tank 21P, 0.200 m³ retained,",
    "to tank truck No.14 during port stay (Las Palmas)",
    buildSignatureLine("07"),
  ]);
});
