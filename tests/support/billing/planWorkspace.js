import { findTierProductId } from "@/src/lib/storeProducts";

import { createTestVessel } from "../testWorkspace";

/** A workspace with "MV Test" on the free plan, whose fake store is in `mode`. */
export async function createStoreWorkspace(mode) {
  const workspace = await createTestVessel();
  workspace.adapters.billing.setMode(mode);
  return workspace;
}

/** A workspace with three vessels on the 5-vessel plan, whose fake store then enters `mode`. */
export async function createSubscribedFleet(mode) {
  const workspace = await createStoreWorkspace("grants");
  const { entitlement, vessels } = workspace.services;
  await entitlement.purchaseProduct(findTierProductId(5));
  await vessels.createVessel({ name: "MV Second" });
  await vessels.createVessel({ name: "MV Third" });
  workspace.adapters.billing.setMode(mode);
  return workspace;
}

export async function listWritableNames({ services }) {
  const vessels = await services.vessels.listVessels();
  return vessels.filter((vessel) => !vessel.isReadOnly).map((vessel) => vessel.name);
}
