import { runInNewContext } from "node:vm";

import { expect, it } from "vitest";

import { evaluateExample } from "@/tests/support/calculatorExamples";

import { CALCULATORS } from "./index";

const OPERATORS = {
  "×": "*",
  "−": "-",
  "^": "**",
  "²": "**2",
  "³": "**3",
  "⁴": "**4",
  "√": "sqrt",
};
const FUNCTIONS = {
  π: Math.PI,
  sqrt: Math.sqrt,
  ln: Math.log,
  log: Math.log10,
  exp: Math.exp,
  acos: Math.acos,
};

/** Each alternative formula, as overrides of a calculator's example. */
const VARIANTS = [
  ["fuelBlend", { sulphurAPercent: "2.5", sulphurBPercent: "0.1" }],
  ["sfoc", { powerUnit: "metricHorsepower", powerMetricHp: "10600" }],
  ["indicatedPower", { strokesPerCycle: 4 }],
  ["density15", { isGlassHydrometer: false, edition: 2004 }],
  ["viscosityAtTemperature", { pointCount: 2, viscosity2CSt: "35" }],
  ["viscosityAtTemperature", { viscosity1CSt: "1.5" }],
  ["fuelChangeover", { initialSulphurPercent: "0.09" }],
  ["netSpecificEnergy", { fuelClass: "distillate" }],
  ["horizontalCylinderVolume", { headShape: "ellipsoidal", headDepthM: "0.5" }],
  ["horizontalCylinderVolume", { headShape: "conical", headDepthM: "0.6" }],
  ["horizontalCylinderVolume", { headShape: "torispherical" }],
  ["verticalCylinderVolume", { bottomShape: "conical", bottomDepthM: "0.6", levelM: "0.3" }],
  ["verticalCylinderVolume", { bottomShape: "ellipsoidal", bottomDepthM: "0.6", levelM: "0.3" }],
  ["pipeFlow", { viscosityCSt: "380" }],
  ["lmtd", { isCounterflow: false }],
  ["lmtd", { coldOutletC: "70" }],
  [
    "tankHeatingTime",
    {
      heatSource: "steamCoil",
      steamTemperatureC: "165",
      coilAreaM2: "15",
      heatTransferCoefficientWPerM2K: "100",
    },
  ],
  [
    "thermalExpansion",
    { material: "other", expansionCoefficientPerK: "0.00001", temperatureChangeK: "-40" },
  ],
  ["saturatedSteam", { knownValue: "temperature", temperatureC: "45" }],
  ["temperatureConversion", { fromUnit: "fahrenheit", toUnit: "kelvin" }],
  ["viscosityConversion", { fromUnit: "poise", toUnit: "stokes" }],
];

function evaluateArithmetic(text) {
  return runInNewContext(
    text.replace(/[×−^²³⁴√]/g, (symbol) => OPERATORS[symbol]),
    { ...FUNCTIONS },
  );
}

it.each([...CALCULATORS.map(({ id }) => [id, {}]), ...VARIANTS])(
  "the printed arithmetic of %s %j gives each printed result",
  (calculatorId, overrides) => {
    const { steps } = evaluateExample(calculatorId, overrides).result;
    const formulaSteps = steps.filter((step) => step.expression.includes("\n= "));

    expect(formulaSteps).not.toEqual([]);
    for (const { expression, result } of formulaSteps) {
      const [numberText] = result.split(/\s/);
      const lastDigitValue = 10 ** -(numberText.split(".")[1]?.length ?? 0);
      const value = evaluateArithmetic(expression.split("\n= ")[1]);
      expect(Math.abs(value - Number(numberText)), expression).toBeLessThanOrEqual(
        lastDigitValue / 2 + 1e-5 * Math.abs(value),
      );
    }
  },
);

it("shows a formula in words and then with the entered figures", () => {
  const [step] = evaluateExample("shaftPower", { torqueKnM: "38,2" }).result.steps;

  expect(step.expression).toBe("2 × π × Shaft speed / 60 × Torque\n= 2 × π × 100 / 60 × 38.2");
});

it("omits a step whose optional input is blank", () => {
  const { steps } = evaluateExample("sfoc", { lcvMjPerKg: "" }).result;

  expect(steps.map((step) => step.label)).toEqual([
    "Fuel mass",
    "SFOC",
    "Per metric hp",
    "Per day",
  ]);
});
