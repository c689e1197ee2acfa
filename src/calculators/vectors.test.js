import { describe, expect, it } from "vitest";

import { expectVectorOutputs, readVectors } from "@/tests/support/vectors";

import { CALCULATORS } from "./index";
import {
  calculateSaturationPressureBarAbs,
  calculateSaturationTemperatureC,
} from "./thermal/steamProperties";
import { UNIT_CONVERSIONS } from "./unitConversion/unitConversions";

const CASES = CALCULATORS.filter((calculator) => !UNIT_CONVERSIONS.includes(calculator)).flatMap(
  (calculator) => readVectors(calculator.id).map((vector) => ({ ...vector, calculator })),
);

describe("calculateOutputs", () => {
  it.each(CASES.filter(({ expected }) => !expected.error))(
    "matches $id",
    ({ calculator, ...vector }) => {
      expectVectorOutputs(calculator.calculateOutputs(vector.inputs), vector);
    },
  );

  it.each(CASES.filter(({ expected }) => expected.error))(
    "throws a RangeError for $id",
    ({ calculator, inputs }) => {
      expect(() => calculator.calculateOutputs(inputs)).toThrow(RangeError);
    },
  );

  it.each(readVectors("unitConversion"))(
    "converts $inputs.fromUnit to $inputs.toUnit",
    (vector) => {
      const converter = UNIT_CONVERSIONS.find(({ tableNames }) =>
        tableNames.includes(vector.inputs.fromUnit),
      );

      expectVectorOutputs(converter.calculateOutputs(vector.inputs), vector);
    },
  );
});

describe("the saturation line", () => {
  it.each(readVectors("saturationPressure"))("matches $id", (vector) => {
    expectVectorOutputs(
      { pressureBarAbs: calculateSaturationPressureBarAbs(vector.inputs.temperatureC) },
      vector,
    );
  });

  it.each(readVectors("saturationTemperature"))("matches $id", (vector) => {
    expectVectorOutputs(
      { temperatureC: calculateSaturationTemperatureC(vector.inputs.pressureBarAbs) },
      vector,
    );
  });
});
