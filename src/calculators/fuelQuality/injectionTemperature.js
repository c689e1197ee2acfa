import { ZERO_CELSIUS_K } from "../constants";
import { defineCalculator } from "../defineCalculator";
import {
  buildWaltherFormula,
  calculateViscosityLine,
  convertToWalther,
  findViscosityLineErrors,
  hasAssumedSlope,
  OIL_HEATING_RANGE,
  VISCOSITY_LINE_FIELDS,
  VISCOSITY_LINE_NOTES,
  VISCOSITY_LINE_OUTPUTS,
} from "./viscosityLine";

const USUAL_PREHEAT_LIMIT_C = 150;

export const injectionTemperature = defineCalculator({
  id: "injectionTemperature",
  title: "Injection temperature",
  description: "Preheat for a target viscosity",
  icon: "thermometer-outline",
  keywords: "heater viscotherm ASTM D341",
  isEstimate: hasAssumedSlope,
  fields: [
    ...VISCOSITY_LINE_FIELDS,
    {
      name: "targetViscosityCSt",
      label: "Target viscosity",
      term: "Target",
      unit: "cSt",
      min: 1.5,
      max: 2000,
      hint: "Engines usually take 10 to 20 cSt.",
    },
  ],
  findErrors: (inputs) => findViscosityLineErrors(inputs) ?? findResultRangeError(inputs),
  calculateOutputs: calculateTemperature,
  outputs: [
    ...VISCOSITY_LINE_OUTPUTS,
    {
      name: "targetWalther",
      label: "Target point",
      term: "W",
      formula: buildWaltherFormula("targetViscosityCSt"),
    },
    {
      name: "temperatureC",
      label: "Temperature",
      unit: "°C",
      decimalCount: 1,
      formula:
        "({temperature1C} + 273.15) × 10^(({walther1} − {targetWalther}) / {viscositySlope}) − 273.15",
    },
  ],
  resultNames: ["temperatureC"],
  findWarning({ temperatureC }) {
    if (temperatureC <= USUAL_PREHEAT_LIMIT_C) return null;
    return `This is above ${USUAL_PREHEAT_LIMIT_C} °C. Check the engine maker's limit for fuel temperature.`;
  },
  notes: VISCOSITY_LINE_NOTES,
});

function calculateTemperature(inputs) {
  const line = calculateViscosityLine(inputs);
  const targetWalther = convertToWalther(inputs.targetViscosityCSt);
  const temperatureRatio = 10 ** ((line.walther1 - targetWalther) / line.viscositySlope);
  const temperatureC = (inputs.temperature1C + ZERO_CELSIUS_K) * temperatureRatio - ZERO_CELSIUS_K;
  return { ...line, targetWalther, temperatureC };
}

function findResultRangeError(inputs) {
  const { temperatureC } = calculateTemperature(inputs);
  const { min, max } = OIL_HEATING_RANGE;
  if (temperatureC >= min && temperatureC <= max) return null;
  return { targetViscosityCSt: `This oil does not reach the target between ${min} and ${max} °C.` };
}
