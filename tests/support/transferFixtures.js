import {
  buildTransferResult,
  evaluateTransfer,
  TRANSFER_KIND,
} from "@/src/calculators/fuelQuantity/transfer";

import { createTestTank, createTestVessel } from "./testWorkspace";

/** A vessel with two 40 m³ tanks: "Storage" holds 30 m³ and "Settling" holds 10 m³. */
export async function createTransferVessel() {
  const workspace = await createTestVessel();
  const storageTank = await createTestTank(workspace, { name: "Storage", openingQuantityM3: 30 });
  const settlingTank = await createTestTank(workspace, { name: "Settling", openingQuantityM3: 10 });
  return { ...workspace, storageTank, settlingTank };
}

/** Returns the input of createCalculation: by default 5 m³ from "Storage" to "Settling". */
export async function buildTransferRecord(
  { services, vesselId, storageTank, settlingTank },
  overrides,
) {
  const inputs = {
    sourceTankId: storageTank.id,
    destinationTankId: settlingTank.id,
    quantityM3: "5",
    title: "Top-up",
    ...overrides,
  };
  const { transfer } = evaluateTransfer(await services.tanks.listTanks(vesselId), inputs);
  return { kind: TRANSFER_KIND, title: inputs.title, inputs, ...buildTransferResult(transfer) };
}

export async function recordTestTransfer(workspace, overrides) {
  const record = await buildTransferRecord(workspace, overrides);
  return workspace.services.calculations.createCalculation(workspace.vesselId, record, {
    recordsTransfer: true,
  });
}

export async function listBalancesM3({ services, vesselId }) {
  const tanks = await services.tanks.listTanks(vesselId);
  return tanks.map((tank) => tank.balanceM3);
}
