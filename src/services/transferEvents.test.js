import { beforeEach, describe, expect, it } from "vitest";

import {
  createTestTank,
  failStatements,
  makeVesselReadOnly,
  setEntitlement,
} from "@/tests/support/testWorkspace";
import {
  buildTransferRecord,
  createTransferVessel,
  listBalancesM3,
  recordTestTransfer,
} from "@/tests/support/transferFixtures";

let workspace;
let calculations;

beforeEach(async () => {
  workspace = await createTransferVessel();
  calculations = workspace.services.calculations;
});

function soundStorageTank(observedVolumeM3) {
  return workspace.services.soundings.recordSounding(workspace.storageTank.id, {
    mode: "volume",
    observedVolumeM3,
  });
}

async function saveTransfer() {
  return calculations.createCalculation(workspace.vesselId, await buildTransferRecord(workspace));
}

async function updateTransfer(id, overrides, options) {
  return calculations.updateCalculation(
    id,
    await buildTransferRecord(workspace, overrides),
    options,
  );
}

async function listBalancesBeforeM3(calculationId) {
  const tanks = await calculations.listTransferTanks(workspace.vesselId, calculationId);
  return tanks.map((tank) => tank.balanceM3);
}

function createSludgeTank() {
  return createTestTank(workspace, {
    name: "Sludge",
    content: "sludge",
    ioppSection: "3.1",
    openingQuantityM3: 2,
  });
}

describe("recording a transfer", () => {
  it("changes both balances", async () => {
    await recordTestTransfer(workspace);

    expect(await listBalancesM3(workspace)).toEqual([25, 15]);
  });

  it("does not happen on a plain save or update", async () => {
    const { id } = await saveTransfer();
    await updateTransfer(id, { quantityM3: "8" });

    expect(await listBalancesM3(workspace)).toEqual([30, 10]);
  });

  it("applies once when a saved transfer is recorded twice", async () => {
    const { id } = await saveTransfer();

    await updateTransfer(id, {}, { recordsTransfer: true });
    await updateTransfer(id, {}, { recordsTransfer: true });

    expect(await listBalancesM3(workspace)).toEqual([25, 15]);
  });

  it.each(["sourceTankId", "destinationTankId"])(
    "refuses an IOPP tank as %s",
    async (fieldName) => {
      const sludgeTank = await createSludgeTank();

      await expect(
        recordTestTransfer(workspace, { [fieldName]: sludgeTank.id }),
      ).rejects.toMatchObject({ code: "ioppTank" });
    },
  );

  it("refuses the tanks of another vessel", async () => {
    await setEntitlement(workspace, { vesselLimit: 3 });
    const otherVessel = await workspace.services.vessels.createVessel({ name: "MV Other" });
    const record = await buildTransferRecord(workspace);

    await expect(
      calculations.createCalculation(otherVessel.id, record, { recordsTransfer: true }),
    ).rejects.toMatchObject({ code: "invalidInput" });
  });

  it("refuses a read-only vessel", async () => {
    await makeVesselReadOnly(workspace);

    await expect(recordTestTransfer(workspace)).rejects.toMatchObject({ code: "vesselReadOnly" });
  });

  it("saves no calculation when a tank event cannot be written", async () => {
    failStatements(workspace, /INSERT INTO tankEvents/);

    await expect(recordTestTransfer(workspace)).rejects.toThrow(/disk is full/);

    expect(await calculations.countCalculations(workspace.vesselId)).toBe(0);
  });
});

describe("a recorded transfer", () => {
  it("is not counted in its own balances before", async () => {
    const { id } = await recordTestTransfer(workspace);

    expect(await listBalancesBeforeM3(id)).toEqual([30, 10]);
  });

  it("counts earlier events and no later ones in its balances before", async () => {
    await recordTestTransfer(workspace, { quantityM3: "1" });
    const { id } = await recordTestTransfer(workspace);
    await recordTestTransfer(workspace, { quantityM3: "2" });
    await soundStorageTank(12);

    expect(await listBalancesBeforeM3(id)).toEqual([29, 11]);
  });

  it("replaces its quantity when edited", async () => {
    const { id } = await recordTestTransfer(workspace);

    await updateTransfer(id, { quantityM3: "8" });

    expect(await listBalancesM3(workspace)).toEqual([22, 18]);
  });

  it("restores the first destination when another is chosen", async () => {
    const serviceTank = await createTestTank(workspace, { name: "Service", openingQuantityM3: 1 });
    const { id } = await recordTestTransfer(workspace);

    await updateTransfer(id, { destinationTankId: serviceTank.id });

    expect(await listBalancesM3(workspace)).toEqual([25, 10, 6]);
  });

  it("keeps its time when edited", async () => {
    const { id } = await recordTestTransfer(workspace);
    workspace.adapters.clock.setNow("2027-03-12T08:00:00Z");

    await updateTransfer(id, { quantityM3: "8" });

    expect(await calculations.getCalculation(id)).toMatchObject({
      recordedAt: "2027-03-11T10:00:00.000Z",
    });
  });

  it("stays before a sounding of the same minute when edited", async () => {
    const { id } = await recordTestTransfer(workspace);
    await soundStorageTank(24);

    await updateTransfer(id, { quantityM3: "8" });

    expect(await listBalancesM3(workspace)).toEqual([24, 18]);
  });

  it("is unchanged by a refused edit to an IOPP tank", async () => {
    const sludgeTank = await createSludgeTank();
    const { id } = await recordTestTransfer(workspace);

    await expect(updateTransfer(id, { destinationTankId: sludgeTank.id })).rejects.toThrow(
      /ioppSection/,
    );

    expect(await listBalancesM3(workspace)).toEqual([25, 15, 2]);
  });

  it("is undone by its deletion", async () => {
    const { id } = await recordTestTransfer(workspace);

    await calculations.deleteCalculation(id);

    expect(await listBalancesM3(workspace)).toEqual([30, 10]);
  });

  it("prevents the deletion of its tanks", async () => {
    await recordTestTransfer(workspace);

    await expect(workspace.services.tanks.deleteTank(workspace.storageTank.id)).rejects.toThrow(
      /recorded transfer "Top-up"/,
    );
  });
});
