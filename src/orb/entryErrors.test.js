import { expect, it } from "vitest";

import {
  buildBunkering,
  buildDischarge,
  buildEvaporation,
  buildInterval,
  buildInventory,
  buildPosition,
  createOrbVessel,
  getBalanceM3,
  saveEntry,
} from "@/tests/support/orbWorkspace";

// Each case: the title, a function from the tanks to the input, and part of the expected message.
const INVALID_INPUTS = [
  [
    "a missing officer",
    ({ sludge }) => ({ ...buildEvaporation(sludge, 1), officerName: " " }),
    "officerName: Enter the name of the officer who signs.",
  ],
  ["a blank quantity", ({ sludge }) => buildEvaporation(sludge, ""), "Enter the quantity."],
  [
    "a volume that could have a thousands separator",
    ({ sludge }) => buildEvaporation(sludge, "1,250"),
    "could mean 1250 or 1.25",
  ],
  ["a quantity of 0", ({ sludge }) => buildEvaporation(sludge, 0), "Enter 0.001 to"],
  [
    "a transfer to the source tank",
    ({ sludge }) => ({
      ...buildEvaporation(sludge, 1),
      operation: "sludgeTankTransfer",
      destination: sludge,
    }),
    "Sludge Tank 21P is already in this entry.",
  ],
  [
    "a time in the future",
    ({ sludge }) => buildEvaporation(sludge, 1, "11 10:01"),
    "This is in the future.",
  ],
  [
    "the time 2460",
    ({ sludge }) => ({
      ...buildEvaporation(sludge, 1),
      completedAt: { day: "2027-03-03", time: "2460" },
    }),
    "four digits",
  ],
  [
    "a stop at the start time",
    ({ holding }) => buildDischarge(holding, buildInterval("05 13:00", "05 13:00")),
    "Stop must be after start.",
  ],
  [
    "60 minutes of latitude",
    ({ holding }) => buildDischarge(holding, { startPosition: buildPosition(36, 60, 14, 0) }),
    "startPosition.latitude.minutes",
  ],
  [
    "a latitude beyond 90°",
    ({ holding }) => buildDischarge(holding, { startPosition: buildPosition(90, 0.1, 14, 0) }),
    "beyond 90°",
  ],
  [
    "a longitude of 181°",
    ({ holding }) => buildDischarge(holding, { stopPosition: buildPosition(36, 0, 181, 0) }),
    "stopPosition.longitude.degrees",
  ],
  [
    "decimal degrees",
    ({ holding }) => buildDischarge(holding, { stopPosition: buildPosition(36.5, 0, 14, 0) }),
    "whole degrees",
  ],
  [
    "a bilge tank in a sludge operation",
    ({ holding }) => buildEvaporation(holding, 1),
    "use a bilge water operation (code D)",
  ],
  ["a tank of no vessel", () => buildEvaporation({ tankId: "unknown" }, 1), "this vessel's tanks"],
  [
    "a retained quantity of a tank that was never sounded",
    ({ wasteOil }) => buildEvaporation(wasteOil, 1),
    "Waste Oil Tank 22S has no sounding",
  ],
  [
    "an inventory that omits a tank",
    (tanks) => ({
      ...buildInventory(tanks, "01 08:00", []),
      tanks: [{ ...tanks.sludge, retainedM3: 1 }],
    }),
    "must include Waste Oil Tank 22S",
  ],
  [
    "tank quantities that do not sum to the total",
    (tanks) => buildBunkering(tanks, { quantityT: 521 }),
    "add up to 520.00",
  ],
  [
    "tonnes that could have a thousands separator",
    (tanks) => buildBunkering(tanks, { quantityT: "1,250" }),
    "could mean 1250 or 1.25",
  ],
  [
    "a tank total below its added tonnes",
    (tanks) => buildBunkering(tanks, { tanks: [{ ...tanks.fuel1P, quantityT: 520, totalT: 500 }] }),
    "less than was added",
  ],
  [
    "more regenerated fuel and water than sludge",
    ({ sludge, fuel1P, holding }) => ({
      ...buildEvaporation(sludge, 0.5),
      operation: "sludgeFuelRegeneration",
      fuelTank: fuel1P,
      fuelM3: 0.4,
      waterTank: holding,
      waterM3: 0.2,
    }),
    "add up to more",
  ],
];

it.each(INVALID_INPUTS)(
  "refuses %s, even with confirmation",
  async (_title, buildInput, expectedMessage) => {
    const workspace = await createOrbVessel({ sludge: 5, holding: 12 });

    await expect(saveEntry(workspace, buildInput(workspace.tanks))).rejects.toThrow(
      expectedMessage,
    );
  },
);

it("accepts a tank that was never sounded when the entry gives its retained quantity", async () => {
  const { tanks, ...workspace } = await createOrbVessel();

  await saveEntry(workspace, buildEvaporation({ ...tanks.sludge, retainedM3: "3,25" }, 1));

  expect(await getBalanceM3(workspace, tanks.sludge)).toBe(3.25);
});
