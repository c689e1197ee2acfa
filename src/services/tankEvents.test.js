import { expect, it } from "vitest";

import { createTestTank, createTestVessel } from "@/tests/support/testWorkspace";

import { writeTankEvents } from "./tankEvents";

/** A tank, and a calculation that owns the deltas of `writeDeltas`. The clock stands at 10:00. */
async function createTankHistory(openingQuantityM3) {
  const workspace = await createTestVessel();
  const { services, database, adapters, vesselId } = workspace;
  const { id: tankId } = await createTestTank(workspace, { openingQuantityM3 });
  const record = {
    kind: "transfer",
    title: "To settling",
    inputs: {},
    outputs: {},
    resultText: "2 m³",
  };
  const { id } = await services.calculations.createCalculation(vesselId, record);

  function writeDeltas(deltasM3, time) {
    const occurredAt = `2027-03-11T${time}:00.000Z`;
    const events = deltasM3.map((volumeM3) => ({
      tankId,
      kind: "transfer",
      isMeasurement: false,
      volumeM3,
      description: "Transfer",
      occurredAt,
    }));
    return database.runTransaction((transaction) =>
      writeTankEvents(transaction, {
        createId: adapters.createId,
        events,
        source: { columnName: "calculationId", id },
      }),
    );
  }

  return {
    writeDeltas,
    deleteDeltas: () => services.calculations.deleteCalculation(id),
    deleteTank: () => services.tanks.deleteTank(tankId),
    recordVolume: (observedVolumeM3) =>
      services.soundings.recordSounding(tankId, { mode: "volume", observedVolumeM3 }),
    getBalanceM3: async () => (await services.tanks.getTank(tankId)).balanceM3,
  };
}

it("has no balance without a measurement", async () => {
  const history = await createTankHistory(null);

  await history.writeDeltas([2], "09:00");

  expect(await history.getBalanceM3()).toBeNull();
});

it("applies a backdated delta after the opening quantity", async () => {
  const history = await createTankHistory(5);

  await history.writeDeltas([-2], "09:00");

  expect(await history.getBalanceM3()).toBe(3);
});

it("returns to the opening quantity when the only delta is deleted", async () => {
  const history = await createTankHistory(5);
  await history.writeDeltas([-2], "09:00");

  await history.deleteDeltas();

  expect(await history.getBalanceM3()).toBe(5);
});

it("keeps a sounded balance when an earlier delta is deleted", async () => {
  const history = await createTankHistory(5);
  await history.writeDeltas([-2], "09:00");
  await history.recordVolume(4);

  await history.deleteDeltas();

  expect(await history.getBalanceM3()).toBe(4);
});

it("keeps an edited delta before a sounding of the same minute", async () => {
  const history = await createTankHistory(5);
  await history.writeDeltas([-2], "10:00");
  await history.recordVolume(4);

  await history.writeDeltas([-1], "10:00");

  expect(await history.getBalanceM3()).toBe(4);
});

it("gives exactly 0 when deltas empty the tank", async () => {
  const history = await createTankHistory(0.3);

  await history.writeDeltas([-0.1, -0.2], "11:00");

  expect(await history.getBalanceM3()).toBe(0);
});

it("names the recorded transfer that prevents deleting a tank", async () => {
  const history = await createTankHistory(5);
  await history.writeDeltas([-2], "09:00");

  await expect(history.deleteTank()).rejects.toMatchObject({
    userMessage:
      'No.1 FO Tank cannot be deleted, because the recorded transfer "To settling" uses it.',
  });
});
