import { describe, expect, it } from "vitest";

import { evaluateExample, getExample } from "@/tests/support/calculatorExamples";

import { getDefaultValues } from "./defineCalculator";
import { evaluateCalculator } from "./evaluateCalculator";
import { CALCULATORS } from "./index";

function getResultText(calculatorId, overrides) {
  return evaluateExample(calculatorId, overrides).result.resultText.replace(/\s/g, " ");
}

describe.each(CALCULATORS)("$id", (calculator) => {
  it("gives its example's result", () => {
    expect(getResultText(calculator.id)).toBe(getExample(calculator.id).resultText);
  });

  it("has no result before anything is entered", () => {
    expect(evaluateCalculator(calculator, getDefaultValues(calculator)).result).toBeNull();
  });

  it("has a unit on every number field", () => {
    expect(
      calculator.fields.filter((field) => !field.options && !field.unit && !field.getUnit),
    ).toEqual([]);
  });
});

describe("field errors", () => {
  it.each([
    ["shaftPower", "speedRpm", "100x", /Use digits/],
    ["shaftPower", "torqueKnM", "-1", /Enter 0 to 20000/],
    ["co2Emission", "fuelType", "coal", /Choose one/],
    ["indicatedPower", "cylinderCount", "6.5", /whole number/],
    ["rectangularTankVolume", "levelM", "3.01", /above the top/],
    ["horizontalCylinderVolume", "levelM", "2.01", /above the top/],
    ["verticalCylinderVolume", "levelM", "3.01", /above the top/],
    ["sphereVolume", "levelM", "3.01", /above the top/],
    ["shaftShearStress", "innerDiameterMm", "500", /smaller than the diameter/],
    ["hydraulicJackForce", "innerDiameterMm", "151", /smaller than the diameter/],
    ["boltTorque", "pitchMm", "11", /third of the diameter/],
    ["pipeFlow", "roughnessMm", "8", /5 % of the bore/],
    ["npshAvailable", "vapourPressureBarAbs", "1.2", /above the surface pressure/],
    ["lmtd", "coldOutletC", "100", /temperatures cross/],
    ["lmtd", "hotOutletC", "101", /cannot leave warmer/],
    ["lmtd", "coldOutletC", "29", /cannot leave colder/],
    ["tankHeatingTime", "finalTemperatureC", "19", /below the start/],
    ["scavengeDewPoint", "relativeHumidityPercent", "2", /below 0 °C/],
    ["fuelChangeover", "newSulphurPercent", "0.1", /never reaches/],
    ["density15", "observedDensityTPerM3", "1.07", /covers 0.6530 to 1.0750/],
    ["injectionTemperature", "targetViscosityCSt", "2", /does not reach/],
    ["viscosityAtTemperature", "temperatureC", "-20", /outside the method/],
    ["temperatureConversion", "value", "-273.16", /absolute zero/],
  ])("%s rejects %s = %s", (calculatorId, fieldName, text, messagePattern) => {
    const { errors } = evaluateExample(calculatorId, { [fieldName]: text });

    expect(errors).toEqual({ [fieldName]: expect.stringMatching(messagePattern) });
  });

  it("rejects a blend with no mass", () => {
    expect(evaluateExample("fuelBlend", { massAT: "0", massBT: "0" }).errors).toHaveProperty(
      "massBT",
    );
  });

  it("rejects a viscosity that rises with temperature", () => {
    const { errors } = evaluateExample("injectionTemperature", {
      pointCount: 2,
      viscosity2CSt: "400",
    });

    expect(errors.viscosity2CSt).toMatch(/lower at the higher temperature/);
  });

  it("rejects steam that is no hotter than the target", () => {
    const { errors } = evaluateExample("tankHeatingTime", {
      heatSource: "steamCoil",
      steamTemperatureC: "60",
      coilAreaM2: "15",
      heatTransferCoefficientWPerM2K: "100",
    });

    expect(errors.steamTemperatureC).toMatch(/hotter than the target/);
  });

  it("ignores the text of a hidden field", () => {
    expect(evaluateExample("sfoc", { powerMetricHp: "x" }).errors).toEqual({});
  });
});

describe("results", () => {
  it("does not use the figure of a hidden field", () => {
    expect(getResultText("sfoc", { powerUnit: "metricHorsepower", powerMetricHp: "7800" })).toBe(
      "236.6 g/kWh",
    );
  });

  it("labels an assumed viscosity slope as an estimate", () => {
    expect(evaluateExample("injectionTemperature").panel.label).toBe("Temperature (estimate)");
  });

  it("does not label a measured viscosity slope as an estimate", () => {
    expect(getResultText("injectionTemperature", { pointCount: 2, viscosity2CSt: "35" })).toBe(
      "134.4 °C",
    );
  });

  it("gives the common difference as the LMTD of equal ends", () => {
    expect(getResultText("lmtd", { coldOutletC: "70" })).toBe("30.00 K");
  });

  it("gives a full tank at a level equal to the diameter", () => {
    const { outputs } = evaluateExample("horizontalCylinderVolume", {
      headShape: "torispherical",
      levelM: "2",
    }).result;

    expect(outputs.fillPercent).toBeCloseTo(100, 9);
  });

  it("converts absolute zero in °F to exactly 0 K", () => {
    expect(
      getResultText("temperatureConversion", {
        value: "-459.67",
        fromUnit: "fahrenheit",
        toUnit: "kelvin",
      }),
    ).toBe("0 K");
  });

  it("keeps every integer digit of a large conversion", () => {
    expect(getResultText("volumeConversion", { value: "123456.789", toUnit: "litre" })).toBe(
      "123456789 L",
    );
  });
});

describe("warnings", () => {
  it.each([
    ["ccai", { viscosityCSt: "30" }, /ignite poorly/],
    ["pipeFlow", { viscosityCSt: "80" }, /between laminar and turbulent/],
    ["npshAvailable", { staticHeadM: "-10" }, /will boil/],
    ["injectionTemperature", { viscosity1CSt: "700", targetViscosityCSt: "10" }, /above 150/],
    ["sfoc", { volumeM3: "0.45" }, /lower than an engine/],
    [
      "fuelChangeover",
      { initialSulphurPercent: "0.08", newSulphurPercent: "0.5" },
      /above the limit/,
    ],
  ])("%s warns for %j", (calculatorId, overrides, messagePattern) => {
    expect(evaluateExample(calculatorId, overrides).result.warning).toMatch(messagePattern);
  });

  it("gives none for the examples", () => {
    expect(CALCULATORS.filter(({ id }) => evaluateExample(id).result.warning)).toEqual([]);
  });
});
