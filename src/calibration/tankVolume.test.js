import fc from "fast-check";
import { expect, it } from "vitest";

import { calculateTankVolumeM3 } from "@/tests/support/soundingTables";

const LINEAR_CALIBRATION = [
  { levelCm: 0, volumeM3: 0 },
  { levelCm: 200, volumeM3: 40 },
];
const HEEL_TABLE = {
  heelsDeg: [-1, 0, 1],
  correctionsM3: [
    [-1, 0, 1],
    [-3, 0, 3],
  ],
};

const calibrations = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 50 }), fc.nat(5000)), { minLength: 2, maxLength: 60 })
  .map((increments) => {
    let levelCm = 0;
    let volumeM3 = 0;
    return increments.map(([levelStepCm, volumeStepLitres]) => {
      levelCm += levelStepCm;
      volumeM3 += volumeStepLitres / 1000;
      return { levelCm, volumeM3 };
    });
  });

it("gives each row's exact volume at its level", () => {
  fc.assert(
    fc.property(calibrations, (calibration) => {
      for (const { levelCm, volumeM3 } of calibration) {
        expect(calculateTankVolumeM3({ calibration }, { levelCm })).toBe(volumeM3);
      }
    }),
  );
});

it("gives the mean volume halfway between any two adjacent rows", () => {
  fc.assert(
    fc.property(calibrations, fc.nat(), (calibration, randomIndex) => {
      const [lowerRow, upperRow] = calibration.slice(randomIndex % (calibration.length - 1));
      const levelCm = (lowerRow.levelCm + upperRow.levelCm) / 2;

      expect(calculateTankVolumeM3({ calibration }, { levelCm })).toBeCloseTo(
        (lowerRow.volumeM3 + upperRow.volumeM3) / 2,
        9,
      );
    }),
  );
});

it("never extrapolates past either end of a table", () => {
  fc.assert(
    fc.property(calibrations, (calibration) => {
      for (const levelCm of [calibration[0].levelCm - 0.01, calibration.at(-1).levelCm + 0.01]) {
        expect(() => calculateTankVolumeM3({ calibration }, { levelCm })).toThrow(RangeError);
      }
    }),
  );
});

it("matches a published survey sheet that interpolates in level and trim", () => {
  const table = {
    calibration: [{ levelCm: 1420 }, { levelCm: 1500 }],
    trimTable: {
      trimsM: [2, 3],
      volumesM3: [
        [86.1, 77.2],
        [90.4, 81.4],
      ],
    },
  };

  expect(calculateTankVolumeM3(table, { levelCm: 1424, trimM: 2.1 })).toBeCloseTo(85.425, 2);
});

it("adds the interpolated heel correction", () => {
  const table = { calibration: LINEAR_CALIBRATION, heelTable: HEEL_TABLE };

  expect(calculateTankVolumeM3(table, { levelCm: 100, heelDeg: -0.5 })).toBe(19);
});

it("gives 0 when the heel correction exceeds the volume", () => {
  const table = { calibration: LINEAR_CALIBRATION, heelTable: HEEL_TABLE };

  expect(calculateTankVolumeM3(table, { levelCm: 0, heelDeg: -1 })).toBe(0);
});
