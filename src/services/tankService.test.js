import { expect, it } from "vitest";

import { evaluateTankReading } from "@/src/calibration/tankReading";
import { createTestTank, createTestVessel, failStatements } from "@/tests/support/testWorkspace";

it("refuses ullage mode without a reference height", async () => {
  await expect(createTestTank(await createTestVessel(), { mode: "ullage" })).rejects.toMatchObject({
    userMessage: "Ullage needs the reference height.",
  });
});

it.each(["referenceHeightCm", "capacityM3", "openingQuantityM3"])(
  "refuses %s that could have a thousands separator",
  async (fieldName) => {
    const result = createTestTank(await createTestVessel(), { [fieldName]: "1,246" });

    await expect(result).rejects.toThrow(/could mean 1246 or 1.246/);
  },
);

it("refuses a new tank with the name of another", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { name: "Settling" });

  await expect(createTestTank(workspace, { name: "SETTLING" })).rejects.toMatchObject({
    userMessage: "This vessel already has a tank with this name.",
  });
});

it("refuses to rename a tank to the name of another", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { name: "Settling" });
  const tank = await createTestTank(workspace, { name: "Service" });

  const result = workspace.services.tanks.updateTank(tank.id, { ...tank, name: "Settling" });

  await expect(result).rejects.toThrow(/already has a tank with this name/);
});

it("updates a stored tank that shares its name with another", async () => {
  const workspace = await createTestVessel();
  const { database, services } = workspace;
  await createTestTank(workspace, { name: "Service" });
  const tank = await createTestTank(workspace, { name: "Settling" });
  await database.runExclusive(({ runScript }) => runScript("UPDATE tanks SET name = 'Settling'"));

  await services.tanks.updateTank(tank.id, { ...tank, capacityM3: 42 });

  expect(await services.tanks.getTank(tank.id)).toMatchObject({ capacityM3: 42 });
});

it("refuses a table with one row", async () => {
  const result = createTestTank(await createTestVessel(), {
    calibration: [{ levelCm: 0, volumeM3: 0 }],
  });

  await expect(result).rejects.toMatchObject({
    userMessage: "A sounding table needs at least 2 rows.",
  });
});

it("keeps the stored table when an update has no calibration", async () => {
  const workspace = await createTestVessel();
  const tank = await createTestTank(workspace);

  await workspace.services.tanks.updateTank(tank.id, { ...tank, name: "Renamed" });

  expect(await workspace.services.tanks.getTank(tank.id)).toMatchObject({
    name: "Renamed",
    calibrationRowCount: 2,
  });
});

it("keeps the stored table when its replacement has a decreasing volume", async () => {
  const workspace = await createTestVessel();
  const tank = await createTestTank(workspace);
  const calibration = [
    { levelCm: 0, volumeM3: 9 },
    { levelCm: 10, volumeM3: 8 },
  ];

  await expect(
    workspace.services.tanks.updateTank(tank.id, { ...tank, calibration }),
  ).rejects.toThrow(/volume falls/);

  expect((await workspace.services.tanks.getTank(tank.id)).calibration.at(-1)).toEqual({
    levelCm: 200,
    volumeM3: 40,
  });
});

it("creates no tank when its opening quantity cannot be written", async () => {
  const workspace = await createTestVessel();
  failStatements(workspace, /INSERT INTO tankEvents/);

  await expect(createTestTank(workspace, { openingQuantityM3: 5 })).rejects.toThrow(/disk is full/);

  expect(await workspace.services.tanks.listTanks(workspace.vesselId)).toEqual([]);
});

it.each([
  ["ullage", true, 10],
  ["sounding", false, 16],
])(
  "follows a table printed by %s after the reference height changes",
  async (_mode, isByUllage, expectedM3) => {
    const workspace = await createTestVessel();
    const tank = await createTestTank(workspace, { referenceHeightCm: 200, isByUllage });

    await workspace.services.tanks.updateTank(tank.id, { ...tank, referenceHeightCm: 230 });

    const savedTank = await workspace.services.tanks.getTank(tank.id);
    expect(evaluateTankReading(savedTank, { mode: "ullage", readingCm: 150 }).volumeM3).toBe(
      expectedM3,
    );
  },
);

it.each([199, null])(
  "refuses the reference height %s for ullages up to 200 cm",
  async (referenceHeightCm) => {
    const workspace = await createTestVessel();
    const tank = await createTestTank(workspace, { referenceHeightCm: 200, isByUllage: true });

    const result = workspace.services.tanks.updateTank(tank.id, { ...tank, referenceHeightCm });

    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringMatching(/at least 200\scm/),
    });
  },
);
