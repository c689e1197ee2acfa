import { FLOW_RANGE, LIQUID_DENSITY_FIELD, VISCOSITY_RANGE } from "../commonFields";
import { GRAVITY_M_PER_S2 } from "../constants";
import { defineCalculator } from "../defineCalculator";

const LAMINAR_REYNOLDS_LIMIT = 2300;
const TURBULENT_REYNOLDS_LIMIT = 4000;
const COLEBROOK_ITERATION_COUNT = 30;

export const pipeFlow = defineCalculator({
  id: "pipeFlow",
  title: "Pipe flow",
  description: "Velocity and pressure drop",
  icon: "git-commit-outline",
  keywords: "friction head loss Reynolds Darcy Colebrook",
  isEstimate: true,
  fields: [
    { name: "flowM3PerH", label: "Flow", ...FLOW_RANGE },
    { name: "innerDiameterMm", label: "Pipe bore", term: "Bore", unit: "mm", min: 4, max: 3000 },
    { name: "lengthM", label: "Pipe length", term: "Length", unit: "m", min: 0, max: 10_000 },
    {
      name: "roughnessMm",
      label: "Roughness",
      unit: "mm",
      min: 0,
      max: 10,
      defaultValue: "0.045",
      hint: "The roughness of new steel is about 0.045 mm.",
    },
    LIQUID_DENSITY_FIELD,
    { name: "viscosityCSt", label: "Viscosity", ...VISCOSITY_RANGE, min: 0.1 },
    {
      name: "fittingLossCoefficient",
      label: "Fitting losses",
      term: "ΣK",
      unit: "ΣK",
      min: 0,
      max: 1000,
      defaultValue: "0",
      hint: "The sum of the loss coefficients of bends, valves and strainers.",
    },
  ],
  findErrors({ roughnessMm, innerDiameterMm }) {
    if (roughnessMm <= innerDiameterMm / 20) return null;
    return { roughnessMm: "The method covers a roughness of up to 5 % of the bore." };
  },
  calculateOutputs(inputs) {
    const { flowM3PerH, innerDiameterMm, lengthM, roughnessMm, viscosityCSt } = inputs;
    const diameterM = innerDiameterMm / 1000;
    const velocityMPerS = flowM3PerH / (900 * Math.PI * diameterM ** 2);
    const reynoldsNumber = (1e6 * velocityMPerS * diameterM) / viscosityCSt;
    const darcyFrictionFactor = calculateFrictionFactor(
      reynoldsNumber,
      roughnessMm / innerDiameterMm,
    );
    const lossCoefficient =
      (darcyFrictionFactor * lengthM) / diameterM + inputs.fittingLossCoefficient;
    const headLossM = (lossCoefficient * velocityMPerS ** 2) / (2 * GRAVITY_M_PER_S2);
    const pressureDropBar = (inputs.densityKgPerM3 * GRAVITY_M_PER_S2 * headLossM) / 1e5;
    return { velocityMPerS, reynoldsNumber, darcyFrictionFactor, headLossM, pressureDropBar };
  },
  outputs: [
    {
      name: "velocityMPerS",
      label: "Velocity",
      unit: "m/s",
      decimalCount: 2,
      formula: "{flowM3PerH} / (900 × π × ({innerDiameterMm} / 1000)²)",
    },
    {
      name: "reynoldsNumber",
      label: "Reynolds",
      term: "Re",
      decimalCount: 0,
      formula: "1000 × {velocityMPerS} × {innerDiameterMm} / {viscosityCSt}",
    },
    {
      name: "darcyFrictionFactor",
      label: "Darcy friction factor",
      term: "f",
      decimalCount: 4,
      formula: ({ reynoldsNumber }) =>
        reynoldsNumber < LAMINAR_REYNOLDS_LIMIT
          ? "64 / {reynoldsNumber}"
          : "1 / (2 × log({roughnessMm} / (3.7 × {innerDiameterMm}) + 2.51 / ({reynoldsNumber} × √({darcyFrictionFactor}))))²",
    },
    {
      name: "headLossM",
      label: "Head loss",
      unit: "m",
      decimalCount: 2,
      formula:
        "({darcyFrictionFactor} × 1000 × {lengthM} / {innerDiameterMm} + {fittingLossCoefficient}) × {velocityMPerS}² / (2 × 9.80665)",
    },
    {
      name: "pressureDropBar",
      label: "Pressure drop",
      unit: "bar",
      decimalCount: 3,
      formula: "{densityKgPerM3} × 9.80665 × {headLossM} / 100000",
    },
  ],
  resultNames: ["pressureDropBar", "velocityMPerS", "headLossM", "reynoldsNumber"],
  findWarning({ reynoldsNumber }) {
    if (reynoldsNumber < LAMINAR_REYNOLDS_LIMIT || reynoldsNumber > TURBULENT_REYNOLDS_LIMIT)
      return null;
    return "The flow is between laminar and turbulent, so the pressure drop is uncertain.";
  },
  notes: [
    "The pipe is round and full. A rise or fall in height is not included.",
    "Below a Reynolds number of 2300 the flow is laminar. From there, Colebrook's equation is solved for f by iteration.",
    "Use the density and viscosity at the liquid's own temperature.",
  ],
});

function calculateFrictionFactor(reynoldsNumber, relativeRoughness) {
  if (reynoldsNumber < LAMINAR_REYNOLDS_LIMIT) return 64 / reynoldsNumber;
  // Fixed-point iteration of Colebrook's equation on 1/√f.
  let inverseRoot = 7;
  for (let iteration = 0; iteration < COLEBROOK_ITERATION_COUNT; iteration += 1) {
    inverseRoot = -2 * Math.log10(relativeRoughness / 3.7 + (2.51 * inverseRoot) / reynoldsNumber);
  }
  return 1 / inverseRoot ** 2;
}
