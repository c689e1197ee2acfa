import { expect, it } from "vitest";

import { evaluateTransfer, listTransferWarnings } from "./transfer";

const TANKS = [
  { id: "storage", name: "Storage", content: "HFO", capacityM3: 100, balanceM3: 30 },
  { id: "settling", name: "Settling", content: "HFO", capacityM3: 50, balanceM3: 10 },
  { id: "drain", name: "Drain", content: "HFO", capacityM3: 0.3, balanceM3: 0.1 },
  { id: "gasOil", name: "Gas oil", content: "MGO", capacityM3: 40, balanceM3: null },
  { id: "deep", name: "Deep tank", content: "HFO", capacityM3: 1800, balanceM3: 1500 },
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

it("warns when the quantity exceeds the capacity of a tank that is not sounded", () => {
  expect(listWarnings({ destinationTankId: "gasOil", quantityM3: "41" })).toContain(
    "Gas oil holds only 40\u00A0m³ when full.",
  );
});

it("reports 1,250 as ambiguous when the source tank can hold 1250 m³", () => {
  const { errors } = evaluateValues({ sourceTankId: "deep", quantityM3: "1,250" });

  expect(errors.quantityM3).toMatch(/could mean 1250 or 1.25/);
});

it("parses 1,250 as a decimal when the source tank cannot hold 1250 m³", () => {
  expect(evaluateValues({ quantityM3: "1,250" }).transfer.quantityM3).toBe(1.25);
});
