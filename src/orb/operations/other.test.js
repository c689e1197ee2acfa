import { expect, it } from "vitest";

import {
  buildEvaporation,
  buildSignatureLine,
  createOrbVessel,
  parseMarchTime,
  printEntry,
} from "@/tests/support/orbWorkspace";

it("prints an accidental discharge", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "accidentalDischarge",
    occurredAt: parseMarchTime("08 02:25"),
    location: "Las Palmas, berth 6",
    quantityM3: 0.02,
    oilType: "fuel oil RMG 380",
    circumstances: "Hose residue ran overboard during disconnection. Port authority informed.",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "08-MAR-2027 G 22 02:25 UTC",
    "23 Las Palmas, berth 6",
    "24 About 0.020 m³ of fuel oil RMG 380",
    "25 Hose residue ran overboard during disconnection. Port authority informed.",
    buildSignatureLine("08"),
  ]);
});

it("prints a general remark", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "generalRemark",
    completedAt: parseMarchTime("10 16:00"),
    text: "Separator coalescer elements renewed",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "10-MAR-2027 I Separator coalescer elements renewed",
    buildSignatureLine("10"),
  ]);
});

it("omits the blank items of code A", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "fuelTankBallasting",
    completedAt: parseMarchTime("09 12:00"),
    tankNames: "No.2 FO Tank S",
    previousOil: "Not cleaned, RMG 380",
    ballastingTimes: "At anchor off Dakar, 10:00 to 12:00 UTC",
    ballastQuantity: "200 m³",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "09-MAR-2027 A 1 No.2 FO Tank S",
    "2 Not cleaned, RMG 380",
    "4.1 At anchor off Dakar, 10:00 to 12:00 UTC",
    "4.2 200 m³",
    buildSignatureLine("09"),
  ]);
});

it("prints the items of code B in their numbered order", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "fuelTankWaterDischarge",
    completedAt: parseMarchTime("10 12:00"),
    tankNames: "No.2 FO Tank S",
    startPositionText: "Dakar, berth 2",
    endPositionText: "Dakar, berth 2",
    speedText: "Alongside",
    facilityText: "To the port's slop barge",
    quantityText: "200 m³",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "10-MAR-2027 B 5 No.2 FO Tank S",
    "6 Dakar, berth 2",
    "7 Dakar, berth 2",
    "8 Alongside",
    "9.2 To the port's slop barge",
    "10 200 m³",
    buildSignatureLine("10"),
  ]);
});

it("prints a missed entry after a code I line, with both signatures", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ wasteOil: 0.8 });
  const input = {
    ...buildEvaporation(tanks.wasteOil, 0.15, "09 12:00"),
    isMissed: true,
    missedReason: "omitted at watch handover",
    recordedAt: parseMarchTime("11 09:00"),
    recorderName: "Chief Engineer",
    recorderRank: "C/E",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "09-MAR-2027 I Entry pertaining to an earlier missed operational entry",
    "Operation 09-MAR-2027, recorded 11-MAR-2027: omitted at watch handover",
    "11-MAR-2027 C 12.4 0.150 m³ water evaporated from Waste Oil Tank 22S, 0.650 m³ retained",
    "Signed: ________ Chief Engineer, C/E, 11-MAR-2027",
    buildSignatureLine("11"),
  ]);
});
