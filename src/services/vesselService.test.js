import { expect, it } from "vitest";

import {
  createTestTank,
  createTestVessel,
  createTestWorkspace,
  setEntitlement,
} from "@/tests/support/testWorkspace";

it("refuses a vessel without a name", async () => {
  const { services } = await createTestWorkspace();

  await expect(services.vessels.createVessel({ name: " " })).rejects.toMatchObject({
    code: "invalidInput",
  });
});

it("stores SQL in a name as text", async () => {
  const { services } = await createTestWorkspace();

  const { id } = await services.vessels.createVessel({ name: "'); DROP TABLE vessels; --" });

  expect((await services.vessels.getVessel(id)).name).toBe("'); DROP TABLE vessels; --");
});

it("deletes a vessel's tanks, tables and events with it", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { openingQuantityM3: 5 });

  await workspace.services.vessels.deleteVessel(workspace.vesselId);

  const remainingRows = await workspace.database.selectRows(
    "SELECT id FROM tanks UNION SELECT tankId FROM soundingTables UNION SELECT id FROM tankEvents",
  );
  expect(remainingRows).toEqual([]);
});

it("activates the oldest vessel when the active one is deleted", async () => {
  const workspace = await createTestVessel();
  const { vessels } = workspace.services;
  await setEntitlement(workspace, { vesselLimit: 3 });
  const secondVessel = await vessels.createVessel({ name: "MV Second" });

  await vessels.deleteVessel(secondVessel.id);

  expect((await vessels.getActiveVessel()).name).toBe("MV Test");
});
