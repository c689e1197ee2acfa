import { expect, it } from "vitest";

import { evaluateTransfer, listTransferWarnings } from "./transfer";

const TANKS = [
  { id: "storage", name: "Storage", content: "HFO", capacityM3: 100, balanceM3: 30 },
  { id: "settling", name: "Settling", content: "HFO", capacityM3: 50, balanceM3: 10 },
  { id: "drain", name: "Drain", content: "HFO", capacityM3: 0.3, balanceM3: 0.1 },
  { id: "gasOil", name: "Gas oil", content: "MGO", capacityM3: 40, balanceM3: null },
];

function evaluateValues(overrides) {
  return evaluateTransfer(TANKS, {
    sourceTankId: "storage",
    destinationTankId: "settling",
    quantityM3: "5",
    ...overrides,
  });
}

function listWarnings(overrides) {
  return listTransferWarnings(evaluateValues(overrides).transfer);
}

it("gives both balances before and after", () => {
  expect(evaluateValues().transfer).toMatchObject({
    source: { beforeM3: 30, afterM3: 25 },
    destination: { beforeM3: 10, afterM3: 15 },
  });
});

it("leaves the balance of a tank that is not sounded unknown", () => {
  expect(evaluateValues({ destinationTankId: "gasOil" }).transfer.destination.afterM3).toBeNull();
});

it("rejects a transfer within one tank", () => {
  expect(evaluateValues({ destinationTankId: "storage" }).errors).toEqual({
    destinationTankId: "Choose two different tanks.",
  });
});

it("rejects a quantity of 0", () => {
  expect(evaluateValues({ quantityM3: "0" }).errors).toHaveProperty("quantityM3");
});

it("warns when the source goes below 0", () => {
  expect(listWarnings({ quantityM3: "31" })).toEqual([
    expect.stringMatching(/^Storage goes below 0, to -1.000/),
  ]);
});

it("warns when the destination goes above its capacity", () => {
  expect(listWarnings({ destinationTankId: "drain" })).toEqual([
    expect.stringMatching(/^Drain goes above its capacity/),
  ]);
});

it("does not warn when the destination is filled exactly", () => {
  expect(listWarnings({ destinationTankId: "drain", quantityM3: "0.2" })).toEqual([]);
});

it("warns when the contents differ", () => {
  expect(listWarnings({ destinationTankId: "gasOil" })).toEqual([
    "The tanks have different contents: HFO and MGO.",
  ]);
});
