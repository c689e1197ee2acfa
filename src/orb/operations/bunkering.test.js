import { expect, it } from "vitest";

import {
  buildBunkering,
  buildInterval,
  buildSignatureLine,
  createOrbVessel,
  getBalanceM3,
  parseMarchTime,
  printEntry,
  recordVolume,
  saveEntry,
} from "@/tests/support/orbWorkspace";

it("dates a bunkering that crosses midnight by its stop", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = buildBunkering(tanks);

  expect(await printEntry(workspace, input)).toEqual([
    "08-MAR-2027 H 26.1 Las Palmas",
    "26.2 Start: 07-MAR-2027 22:15 UTC, stop: 08-MAR-2027 02:05 UTC",
    "26.3 520.00 MT of ISO 8217 RMG 380, 0.47% S, bunkered in tanks:",
    "300.00 MT added to No.1 FO Tank P, now containing 362.50 MT",
    "220.00 MT added to No.1 FO Tank S, now containing 305.00 MT",
    buildSignatureLine("08"),
  ]);
});

it("prints lube oil under item 26.4", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = {
    operation: "lubricatingOilBunkering",
    ...buildInterval("07 16:00", "07 16:50"),
    location: "Las Palmas",
    oilType: "SAE 30 system oil",
    density15TPerM3: 0.89,
    temperatureC: 25,
    quantityT: 7.4,
    tanks: [{ ...tanks.lubeOil, quantityT: 7.4, totalT: 15.1 }],
  };

  expect(await printEntry(workspace, input)).toEqual([
    "07-MAR-2027 H 26.1 Las Palmas",
    "26.2 Start: 07-MAR-2027 16:00 UTC, stop: 07-MAR-2027 16:50 UTC",
    "26.4 7.40 MT of SAE 30 system oil bunkered in tanks:",
    "7.40 MT added to LO Storage Tank 12S, now containing 15.10 MT",
    buildSignatureLine("07"),
  ]);
});

it("prints de-bunkering under code I", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = {
    operation: "fuelDebunkering",
    ...buildInterval("07 13:00", "07 15:30"),
    port: "Las Palmas",
    receiverName: "barge No.3",
    fuelGrade: "ISO 8217 RMG 380",
    sulphurPercent: 0.49,
    density15TPerM3: 0.97,
    temperatureC: 40,
    quantityT: 40,
    tanks: [{ ...tanks.fuel2S, quantityT: 40, totalT: 1.5 }],
  };

  expect(await printEntry(workspace, input)).toEqual([
    "07-MAR-2027 I 40.00 MT of ISO 8217 RMG 380, 0.49% S, de-bunkered from tanks:",
    "40.00 MT removed from No.2 FO Tank S, now containing 1.50 MT",
    "De-bunkered to barge No.3 in Las Palmas",
    "Start: 07-MAR-2027 13:00 UTC, stop: 07-MAR-2027 15:30 UTC",
    buildSignatureLine("07"),
  ]);
});

it("sets the balance to the total, so fuel that was already sounded is not counted twice", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ fuel1P: 63 });
  await recordVolume(workspace, tanks.fuel1P, 366, parseMarchTime("08 02:05"));

  await saveEntry(workspace, buildBunkering(tanks));

  // 362.5 t / 0.99 t/m³
  expect(await getBalanceM3(workspace, tanks.fuel1P)).toBe(366.162);
});

it.each([
  ["uses a gauged volume while its total is unchanged", 362.5, 371.25],
  ["ignores a gauged volume once its total is edited", 360, 366.162],
])("%s", async (_title, gaugedTotalT, expectedM3) => {
  const { tanks, ...workspace } = await createOrbVessel();
  const gauging = { totalT: gaugedTotalT, volumeM3: 371.25 };
  const rows = [{ ...tanks.fuel1P, quantityT: 300, totalT: 362.5, gauging }];

  await saveEntry(workspace, buildBunkering(tanks, { quantityT: 300, tanks: rows }));

  expect(await getBalanceM3(workspace, tanks.fuel1P)).toBe(expectedM3);
});
