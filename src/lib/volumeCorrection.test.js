import { describe, expect, it } from "vitest";

import VECTORS_1980 from "@/tests/fixtures/vectors/vcf1980.json";
import VECTORS_2004 from "@/tests/fixtures/vectors/vcf2004.json";
import { expectVectorOutputs } from "@/tests/support/vectors";

import { solveDensity60 } from "./thermalCorrection";
import { calculateUnroundedVcf, calculateVcf } from "./volumeCorrection";

describe.each([
  [1980, VECTORS_1980],
  [2004, VECTORS_2004],
])("the %i edition", (edition, vectors) => {
  it.each(vectors.filter((vector) => !vector.expected.error))("matches $id", (vector) => {
    const parameters = { ...vector.inputs, edition };
    const { vcfTable, density15TPerM3 } = parameters;

    expectVectorOutputs(
      {
        vcf: calculateVcf(parameters),
        vcfUnrounded: calculateUnroundedVcf(parameters),
        density60KgPerM3: solveDensity60({
          vcfTable,
          densityKgPerM3: density15TPerM3 * 1000,
          temperatureC: 15,
        }),
      },
      vector,
    );
  });

  it.each(vectors.filter((vector) => vector.expected.error))(
    "throws a RangeError for $id",
    ({ inputs }) => {
      expect(() => calculateVcf({ ...inputs, edition })).toThrow(RangeError);
    },
  );

  it("gives exactly 1 at 15 °C", () => {
    expect(
      calculateVcf({ vcfTable: "54B", edition, density15TPerM3: 0.95, temperatureC: 15 }),
    ).toBe(1);
  });

  it("throws a RangeError for a missing temperature", () => {
    expect(() =>
      calculateVcf({ vcfTable: "54B", edition, density15TPerM3: 0.95, temperatureC: null }),
    ).toThrow(RangeError);
  });
});
