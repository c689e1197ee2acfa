import { expect, it } from "vitest";

import {
  describeContentTotal,
  formatCapacity,
  getBalanceStatus,
  summarizeTanksByContent,
} from "./tankBalance";

it.each([
  ["HFO", null, "notSounded"],
  ["HFO", -1, "belowZero"],
  ["HFO", 10.1, "aboveCapacity"],
  ["HFO", 10, "normal"],
  ["sludge", 8.7, "high"],
])("gives a 10 m³ %s tank holding %s the status %s", (content, balanceM3, expected) => {
  expect(getBalanceStatus({ content, balanceM3, capacityM3: 10 })).toBe(expected);
});

it("says how many tanks a total omits", () => {
  const [summary] = summarizeTanksByContent([
    { content: "MGO", balanceM3: 4, capacityM3: 10 },
    { content: "MGO", balanceM3: null, capacityM3: 10 },
  ]);

  expect(describeContentTotal(summary)).toBe("4.000\u00A0m³, 1 not sounded");
});

it.each([
  [640, "640.0\u00A0m³"],
  [0.25, "0.25\u00A0m³"],
])("formats a capacity of %s as %s", (capacityM3, expectedText) => {
  expect(formatCapacity(capacityM3)).toBe(expectedText);
});
