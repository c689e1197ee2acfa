import { VISCOSITY_RANGE } from "../commonFields";
import { ZERO_CELSIUS_K } from "../constants";

// ASTM D341: the Walther value W of an oil's viscosity falls linearly with log(absolute temperature).

const SLOPE_RANGE = { min: 1.5, max: 6 };
export const OIL_HEATING_RANGE = { unit: "°C", min: -20, max: 200 };

/** A delivery note gives one point, so the slope is assumed unless there is a second. */
export const VISCOSITY_LINE_FIELDS = [
  {
    name: "pointCount",
    label: "Known viscosities",
    options: [
      { value: 1, label: "One" },
      { value: 2, label: "Two" },
    ],
  },
  { name: "viscosity1CSt", label: "Known viscosity", term: "Viscosity", ...VISCOSITY_RANGE },
  {
    name: "temperature1C",
    label: "Measured at",
    term: "t1",
    ...OIL_HEATING_RANGE,
    defaultValue: "50",
    hint: "Residual fuel is quoted at 50\u00A0°C, distillate at 40\u00A0°C.",
  },
  {
    name: "viscosity2CSt",
    label: "Second viscosity",
    term: "Viscosity",
    ...VISCOSITY_RANGE,
    isVisible: hasSecondPoint,
  },
  {
    name: "temperature2C",
    label: "Second measured at",
    term: "t2",
    ...OIL_HEATING_RANGE,
    defaultValue: "100",
    isVisible: hasSecondPoint,
  },
  {
    name: "viscositySlope",
    label: "Assumed slope",
    term: "Slope",
    unit: "ratio",
    ...SLOPE_RANGE,
    defaultValue: "3.5",
    hint: "The slope of fuel oil is usually 3.3 to 3.8.",
    isVisible: hasAssumedSlope,
  },
];

export const VISCOSITY_LINE_OUTPUTS = [
  {
    name: "walther1",
    label: "Known point",
    term: "W1",
    formula: buildWaltherFormula("viscosity1CSt"),
  },
  {
    name: "walther2",
    label: "Second point",
    term: "W2",
    formula: buildWaltherFormula("viscosity2CSt"),
  },
  {
    name: "viscositySlope",
    label: "Slope",
    decimalCount: 3,
    formula: (figures) =>
      hasSecondPoint(figures)
        ? "({walther1} − {walther2}) / log(({temperature2C} + 273.15) / ({temperature1C} + 273.15))"
        : null,
  },
];

export const VISCOSITY_LINE_NOTES = [
  "The method is ASTM D341, which holds above the oil's cloud point. t1 and t2 are the temperatures of the known viscosities.",
  "With one known viscosity the slope is assumed, so the result is an estimate.",
];

export function hasAssumedSlope({ pointCount }) {
  return pointCount === 1;
}

export function convertToWalther(viscosityCSt) {
  const correction = Math.exp(-1.47 - 1.84 * viscosityCSt - 0.51 * viscosityCSt ** 2);
  return Math.log10(Math.log10(viscosityCSt + 0.7 + correction));
}

/** Returns the template of convertToWalther for the input `name`. */
export function buildWaltherFormula(name) {
  return `log(log({${name}} + 0.7 + exp(−1.47 − 1.84 × {${name}} − 0.51 × {${name}}²)))`;
}

export function calculateLogTemperatureRatio(temperatureC, referenceTemperatureC) {
  return Math.log10((temperatureC + ZERO_CELSIUS_K) / (referenceTemperatureC + ZERO_CELSIUS_K));
}

/** `inputs` holds either `viscositySlope` or the second point. */
export function calculateViscosityLine(inputs) {
  const walther1 = convertToWalther(inputs.viscosity1CSt);
  if (inputs.viscositySlope)
    return { walther1, walther2: null, viscositySlope: inputs.viscositySlope };

  const walther2 = convertToWalther(inputs.viscosity2CSt);
  const logRatio = calculateLogTemperatureRatio(inputs.temperature2C, inputs.temperature1C);
  return { walther1, walther2, viscositySlope: (walther1 - walther2) / logRatio };
}

export function findViscosityLineErrors(inputs) {
  if (inputs.temperature2C === inputs.temperature1C) {
    return { temperature2C: "The two viscosities must be measured at different temperatures." };
  }
  const { viscositySlope } = calculateViscosityLine(inputs);
  if (viscositySlope >= SLOPE_RANGE.min && viscositySlope <= SLOPE_RANGE.max) return null;
  if (viscositySlope <= 0)
    return { viscosity2CSt: "The viscosity must be lower at the higher temperature." };
  return {
    viscosity2CSt: "These two points do not fit one oil. Check both viscosities and temperatures.",
  };
}

function hasSecondPoint({ pointCount }) {
  return pointCount === 2;
}
