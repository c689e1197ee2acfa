import { defineCalculator } from "../defineCalculator";
import {
  calculateLogTemperatureRatio,
  calculateViscosityLine,
  findViscosityLineErrors,
  hasAssumedSlope,
  OIL_HEATING_RANGE,
  VISCOSITY_LINE_FIELDS,
  VISCOSITY_LINE_NOTES,
  VISCOSITY_LINE_OUTPUTS,
} from "./viscosityLine";

const RESULT_RANGE_CST = { min: 0.21, max: 1_000_000 };

export const viscosityAtTemperature = defineCalculator({
  id: "viscosityAtTemperature",
  title: "Viscosity at temperature",
  description: "How thick the oil is, hot or cold",
  icon: "trending-down-outline",
  keywords: "ASTM D341 Walther cSt pumping",
  isEstimate: hasAssumedSlope,
  fields: [
    ...VISCOSITY_LINE_FIELDS,
    { name: "temperatureC", label: "Oil temperature", ...OIL_HEATING_RANGE },
  ],
  findErrors: (inputs) => findViscosityLineErrors(inputs) ?? findResultRangeError(inputs),
  calculateOutputs: calculateViscosity,
  outputs: [
    ...VISCOSITY_LINE_OUTPUTS,
    {
      name: "walther",
      label: "At the oil temperature",
      term: "W",
      formula:
        "{walther1} − {viscositySlope} × log(({temperatureC} + 273.15) / ({temperature1C} + 273.15))",
    },
    {
      name: "uncorrectedCSt",
      label: "Before the thin-oil correction",
      term: "y",
      unit: "cSt",
      formula: "10^(10^{walther}) − 0.7",
    },
    {
      name: "viscosityCSt",
      label: "Viscosity",
      unit: "cSt",
      decimalCount: 2,
      formula:
        "{uncorrectedCSt} − exp(−0.7487 − 3.295 × {uncorrectedCSt} + 0.6119 × {uncorrectedCSt}² − 0.3193 × {uncorrectedCSt}³)",
    },
  ],
  resultNames: ["viscosityCSt"],
  notes: VISCOSITY_LINE_NOTES,
});

function calculateViscosity(inputs) {
  const line = calculateViscosityLine(inputs);
  const logRatio = calculateLogTemperatureRatio(inputs.temperatureC, inputs.temperature1C);
  const walther = line.walther1 - line.viscositySlope * logRatio;
  const uncorrectedCSt = 10 ** (10 ** walther) - 0.7;
  const correctionCSt = Math.exp(
    -0.7487 - 3.295 * uncorrectedCSt + 0.6119 * uncorrectedCSt ** 2 - 0.3193 * uncorrectedCSt ** 3,
  );
  return { ...line, walther, uncorrectedCSt, viscosityCSt: uncorrectedCSt - correctionCSt };
}

function findResultRangeError(inputs) {
  const { viscosityCSt } = calculateViscosity(inputs);
  const { min, max } = RESULT_RANGE_CST;
  if (viscosityCSt >= min && viscosityCSt <= max) return null;
  return {
    temperatureC: `At this temperature the oil is outside the method's ${min} to ${max} cSt.`,
  };
}
