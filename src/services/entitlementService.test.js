import { expect, it } from "vitest";

import { findTierProductId, ORB_PRODUCT_ID } from "@/src/lib/storeProducts";
import {
  createStoreWorkspace,
  createSubscribedFleet,
  listWritableNames,
} from "@/tests/support/billing/planWorkspace";

async function createLapsedFleet() {
  const workspace = await createSubscribedFleet("lapsed");
  await workspace.services.entitlement.restorePurchases();
  const vesselIds = (await workspace.services.vessels.listVessels()).map((vessel) => vessel.id);
  return { ...workspace, vesselIds };
}

it.each([3, 5, 10, 15, -1])(
  "caches vesselLimit %i with checkedAt after its purchase",
  async (vesselLimit) => {
    const { services } = await createStoreWorkspace("grants");

    await services.entitlement.purchaseProduct(findTierProductId(vesselLimit));

    expect(await services.entitlement.getEntitlement()).toMatchObject({
      vesselLimit,
      orbUnlocked: false,
      checkedAt: "2027-03-11T10:00:00.000Z",
    });
  },
);

it("unlocks the ORB module without raising vesselLimit", async () => {
  const { services } = await createStoreWorkspace("grants");

  await services.entitlement.purchaseProduct(ORB_PRODUCT_ID);

  expect(await services.entitlement.getEntitlement()).toMatchObject({
    vesselLimit: 1,
    orbUnlocked: true,
  });
});

it.each([
  ["offline", "storeUnreachable"],
  ["refuses", "storeRefused"],
])("keeps the entitlement when a restore fails in mode %s", async (mode, code) => {
  const { services } = await createSubscribedFleet(mode);

  await expect(services.entitlement.restorePurchases()).rejects.toMatchObject({ code });

  expect((await services.entitlement.getEntitlement()).vesselLimit).toBe(5);
});

it("starts no grace period from a response that predates a purchase", async () => {
  const { adapters, services } = await createStoreWorkspace("grants");
  const freePlanResponse = await adapters.billing.getEntitlement();
  adapters.billing.getEntitlement = async () => {
    await services.entitlement.purchaseProduct(findTierProductId(5));
    return freePlanResponse;
  };

  await services.entitlement.refreshEntitlement();

  expect(await services.entitlement.getEntitlement()).toMatchObject({
    vesselLimit: 5,
    missingSince: null,
  });
});

it("applies a smaller plan that is bought during the grace period", async () => {
  const { services } = await createSubscribedFleet("lapsed");
  await services.entitlement.refreshEntitlement();

  await services.entitlement.purchaseProduct(findTierProductId(3));

  expect(await services.entitlement.getEntitlement()).toMatchObject({
    vesselLimit: 3,
    missingSince: null,
  });
});

it.each([
  ["a cancelled subscription purchase", "cancels", findTierProductId(3)],
  ["the ORB purchase", "grants", ORB_PRODUCT_ID],
])("continues the grace period after %s", async (_title, mode, productId) => {
  const { adapters, services } = await createSubscribedFleet("lapsed");
  await services.entitlement.refreshEntitlement();
  adapters.billing.setMode(mode);

  await services.entitlement.purchaseProduct(productId);

  expect((await services.entitlement.getEntitlement()).vesselLimit).toBe(5);
});

it("deletes no vessel on a lapse", async () => {
  expect((await createLapsedFleet()).vesselIds).toHaveLength(3);
});

it("keeps the oldest vessel writable after a lapse", async () => {
  expect(await listWritableNames(await createLapsedFleet())).toEqual(["MV Test"]);
});

it("makes every vessel writable again after a new subscription", async () => {
  const workspace = await createLapsedFleet();

  await workspace.services.entitlement.purchaseProduct(findTierProductId(3));

  expect(await listWritableNames(workspace)).toEqual(["MV Test", "MV Second", "MV Third"]);
});

it("replaces the previous choice of writable vessels", async () => {
  const workspace = await createLapsedFleet();
  const { services, vesselIds } = workspace;
  await services.entitlement.setWritableVessels([vesselIds[1]]);

  await services.entitlement.setWritableVessels([vesselIds[2]]);

  expect(await listWritableNames(workspace)).toEqual(["MV Third"]);
});

it("refuses more writable vessels than vesselLimit", async () => {
  const { services, vesselIds } = await createLapsedFleet();

  await expect(services.entitlement.setWritableVessels(vesselIds)).rejects.toThrow(
    "3 vesselIds exceed vesselLimit 1",
  );
});

it("gives the slot to the oldest vessel when the chosen one is deleted", async () => {
  const workspace = await createLapsedFleet();
  const { services, vesselIds } = workspace;
  await services.entitlement.setWritableVessels([vesselIds[2]]);

  await services.vessels.deleteVessel(vesselIds[2]);

  expect(await listWritableNames(workspace)).toEqual(["MV Test"]);
});
