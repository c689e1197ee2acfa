import { expect, it } from "vitest";

import { evaluateExample } from "@/tests/support/calculatorExamples";

it.each([
  ["meanPistonSpeed", "strokeMm", "2,500"],
  ["meanPistonSpeed", "strokeMm", "2.500"],
  ["meanPistonSpeed", "speedRpm", "25,000"],
  ["shaftShearStress", "innerDiameterMm", "1,200"],
  ["cylinderOilFeedRate", "volumeL", "2.500"],
  ["shaftTorque", "powerKw", "8,200"],
  ["shaftPower", "torqueKnM", "1,250"],
  ["hydraulicJackForce", "pressureBar", "1.500"],
  ["pumpPower", "densityKgPerM3", "1,025"],
  ["pumpPower", "flowM3PerH", "2,500"],
  ["fuelBlend", "massAT", "1,250"],
  ["pressureConversion", "value", "-2,500"],
])("%s reports %s = %s as ambiguous", (calculatorId, fieldName, text) => {
  expect(evaluateExample(calculatorId, { [fieldName]: text }).errors).toEqual({
    [fieldName]: expect.stringContaining("could mean"),
  });
});

it.each([
  ["fuelBlend", "massAT", "498.750"],
  ["fuelBlend", "massAT", "1,2500"],
  ["sfoc", "volumeM3", "161,680"],
  ["sphereVolume", "levelM", "1,355"],
  ["cylinderOilFeedRate", "volumeL", "0,125"],
])("%s accepts %s = %s as a decimal", (calculatorId, fieldName, text) => {
  expect(evaluateExample(calculatorId, { [fieldName]: text }).errors).toEqual({});
});

it("names both readings of an ambiguous figure", () => {
  const { errors } = evaluateExample("volumeConversion", { value: "2.500", fromUnit: "litre" });

  expect(errors.value).toMatch(/^2.500 could mean 2500 or 2.5\./);
});

it("converts an inch size that has three decimals", () => {
  const { result } = evaluateExample("lengthConversion", { value: "1.375", fromUnit: "inch" });

  expect(result.outputs.millimetre).toBeCloseTo(34.925, 9);
});
