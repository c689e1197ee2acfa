import { expect, it } from "vitest";

import {
  buildInventory,
  buildSignatureLine,
  createOrbVessel,
  parseMarchTime,
  printEntry,
} from "@/tests/support/orbWorkspace";

it("prints one signed block per sludge tank", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = buildInventory(tanks, "01 08:00", [4.6, 0.4]);

  expect(await printEntry(workspace, input)).toEqual([
    "01-MAR-2027 C 11.1 Sludge Tank 21P",
    "11.2 12.400 m³",
    "11.3 4.600 m³",
    buildSignatureLine("01"),
    "01-MAR-2027 C 11.1 Waste Oil Tank 22S",
    "11.2 2.200 m³",
    "11.3 0.400 m³",
    buildSignatureLine("01"),
  ]);
});

it("prints a bilge tank inventory under code I", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  const input = {
    operation: "bilgeTankInventory",
    completedAt: parseMarchTime("01 08:00"),
    tanks: [
      { ...tanks.holding, retainedM3: 9.5 },
      { ...tanks.primary, retainedM3: 3.1 },
    ],
  };

  expect(await printEntry(workspace, input)).toEqual([
    "01-MAR-2027 I Weekly inventory of bilge water tanks (listed under item 3.3)",
    "Bilge Holding Tank 30C, capacity 26.000 m³, 9.500 m³ retained",
    "Bilge Primary Tank 31P, capacity 6.000 m³, 3.100 m³ retained",
    buildSignatureLine("01"),
  ]);
});
