import { GRAVITY_M_PER_S2 } from "../constants";
import { defineCalculator } from "../defineCalculator";
import { BORE_FIELD, findBoreError, OUTER_DIAMETER_FIELD } from "./annulus";

export const hydraulicJackForce = defineCalculator({
  id: "hydraulicJackForce",
  title: "Hydraulic jack force",
  description: "Plain or annular piston",
  icon: "push-outline",
  keywords: "ram stud tensioner pressure",
  fields: [
    { ...OUTER_DIAMETER_FIELD, label: "Piston diameter" },
    {
      ...BORE_FIELD,
      hint: "The bore is the inner diameter of an annular piston; 0 for a plain one.",
    },
    {
      name: "pressureBar",
      label: "Oil pressure, gauge",
      term: "Pressure",
      unit: "bar g",
      min: 0,
      max: 4000,
    },
  ],
  findErrors: findBoreError,
  calculateOutputs({ pressureBar, outerDiameterMm, innerDiameterMm }) {
    const pistonAreaMm2 = (Math.PI / 4) * (outerDiameterMm ** 2 - innerDiameterMm ** 2);
    const forceKn = (pressureBar * pistonAreaMm2) / 10_000;
    return { pistonAreaMm2, forceKn, forceTf: forceKn / GRAVITY_M_PER_S2 };
  },
  outputs: [
    {
      name: "pistonAreaMm2",
      label: "Piston area",
      unit: "mm²",
      decimalCount: 0,
      formula: "π / 4 × ({outerDiameterMm}² − {innerDiameterMm}²)",
    },
    {
      name: "forceKn",
      label: "Force",
      unit: "kN",
      decimalCount: 1,
      formula: "{pressureBar} × {pistonAreaMm2} / 10000",
    },
    {
      name: "forceTf",
      label: "Tonnes-force",
      unit: "tf",
      decimalCount: 2,
      formula: "{forceKn} / 9.80665",
    },
  ],
  resultNames: ["forceKn", "pistonAreaMm2", "forceTf"],
  notes: ["Seal friction and any return spring are left out."],
});
