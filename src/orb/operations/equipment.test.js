import { expect, it } from "vitest";

import {
  buildInterval,
  buildPosition,
  buildSignatureLine,
  createOrbVessel,
  parseMarchTime,
  printEntry,
} from "@/tests/support/orbWorkspace";

it("prints an equipment test with its time", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "equipmentTest",
    completedAt: parseMarchTime("05 12:45"),
    equipmentName: "15 ppm alarm and automatic stopping device",
    testResult: "satisfactory",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "05-MAR-2027 I 15 ppm alarm and automatic stopping device tested at 12:45 UTC: satisfactory",
    buildSignatureLine("05"),
  ]);
});

it("prints an automatic transfer", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = {
    operation: "automaticBilgeTransfer",
    ...buildInterval("08 09:00", "08 15:00"),
    destination: tanks.holding,
  };

  expect(await printEntry(workspace, input)).toEqual([
    "08-MAR-2027 E 17 Transfer start 09:00 UTC to Bilge Holding Tank 30C",
    "18 Stop 15:00 UTC, system set to manual",
    buildSignatureLine("08"),
  ]);
});

it("prints an automatic discharge", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = {
    operation: "automaticBilgeDischarge",
    ...buildInterval("08 16:00", "08 17:00"),
    source: tanks.holding,
    startPosition: buildPosition(26, 40, 15, 50),
  };

  expect(await printEntry(workspace, input)).toEqual([
    "08-MAR-2027 E 16 Pump start 16:00 UTC at 26°40.0'N, 015°50.0'W from Bilge Holding Tank 30C",
    "18 Stop 17:00 UTC, system set to manual",
    buildSignatureLine("08"),
  ]);
});

it("prints item 18 on its own", async () => {
  const workspace = await createOrbVessel();
  const input = { operation: "manualModeRestoration", stoppedAt: parseMarchTime("09 06:30") };

  expect(await printEntry(workspace, input)).toEqual([
    "09-MAR-2027 E 18 Stop 06:30 UTC, system set to manual",
    buildSignatureLine("09"),
  ]);
});

it("prints a failure whose repair time is unknown", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "filteringEquipmentFailure",
    failedAt: parseMarchTime("08 17:20"),
    repairNote: "spare part ordered",
    reason: "Oil content meter measuring cell defective",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "08-MAR-2027 F 19 17:20 UTC",
    "20 Not known, spare part ordered",
    "21 Oil content meter measuring cell defective",
    buildSignatureLine("08"),
  ]);
});

it("prints the sealing of a valve", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "valveSealing",
    completedAt: parseMarchTime("08 17:30"),
    valveName: "BV-17",
    sealNumber: "004512",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "08-MAR-2027 I Overboard valve BV-17 from 15 ppm unit sealed, seal no. 004512",
    buildSignatureLine("08"),
  ]);
});

it("prints a repair with the date of its failure", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "filteringEquipmentRestoration",
    failedAt: parseMarchTime("08 17:20"),
    restoredAt: parseMarchTime("10 14:30"),
    reason: "Oil content meter measuring cell defective",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "10-MAR-2027 F 19 08-MAR-2027 17:20 UTC",
    "20 14:30 UTC",
    "21 Oil content meter measuring cell defective",
    buildSignatureLine("10"),
  ]);
});

it("prints the unsealing of a valve", async () => {
  const workspace = await createOrbVessel();
  const input = {
    operation: "valveUnsealing",
    completedAt: parseMarchTime("10 14:40"),
    valveName: "BV-17",
    sealNumber: "004512",
    reason: "normal operation",
  };

  expect(await printEntry(workspace, input)).toEqual([
    "10-MAR-2027 I Overboard valve BV-17 from 15 ppm unit unsealed for normal operation, seal no. 004512",
    buildSignatureLine("10"),
  ]);
});
