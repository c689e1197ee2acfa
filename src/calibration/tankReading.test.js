import { expect, it } from "vitest";

import { evaluateTankReading } from "./tankReading";

const TANK = {
  referenceHeightCm: 320.1,
  calibration: [
    { levelCm: 0, volumeM3: 0 },
    { levelCm: 200, volumeM3: 40 },
  ],
};
const TRIM_TANK = {
  ...TANK,
  trimTable: {
    trimsM: [-1, 0, 2],
    volumesM3: [
      [1, 0, 0],
      [40, 40, 36],
    ],
  },
};

it("accepts the ullage of the top row despite binary rounding", () => {
  expect(evaluateTankReading(TANK, { mode: "ullage", readingCm: "120.1" }).volumeM3).toBe(40);
});

it("asks for the reference height before it converts an ullage", () => {
  const { errors } = evaluateTankReading(
    { ...TANK, referenceHeightCm: null },
    { mode: "ullage", readingCm: "0" },
  );

  expect(errors.readingCm).toMatch(/reference height/);
});

it("does not assume even keel for a blank trim", () => {
  const { errors } = evaluateTankReading(TRIM_TANK, {
    mode: "sounding",
    readingCm: "50",
    trimM: "",
  });

  expect(errors).toEqual({ trimM: "Enter the trim, or 0 for even keel." });
});

it("states the table's trims for a trim outside them", () => {
  const { errors } = evaluateTankReading(TRIM_TANK, {
    mode: "sounding",
    readingCm: "50",
    trimM: "3",
  });

  expect(errors.trimM).toBe(
    "This trim is outside the tank's table (1\u00A0m by head to 2\u00A0m by stern).",
  );
});

it('rejects a sounding of "1,180" cm as ambiguous', () => {
  const { errors } = evaluateTankReading(TANK, { mode: "sounding", readingCm: "1,180" });

  expect(errors.readingCm).toMatch("could mean 1180 or 1.18");
});

it('rejects a volume of "1,180" m³ in a tank that holds 1180 m³', () => {
  const input = { mode: "volume", observedVolumeM3: "1,180" };

  const { errors } = evaluateTankReading({ capacityM3: 1500 }, input);

  expect(errors.observedVolumeM3).toMatch("could mean 1180 or 1.18");
});

it('parses a volume of "1,180" m³ as a decimal in a smaller tank', () => {
  const input = { mode: "volume", observedVolumeM3: "1,180" };

  expect(evaluateTankReading({ capacityM3: 40 }, input).volumeM3).toBe(1.18);
});
