import { defineCalculator } from "../defineCalculator";

/** For an ISO metric thread, the stress diameter is the nominal diameter less this many pitches. */
const STRESS_DIAMETER_PITCH_FACTOR = 0.9382;

export const boltTorque = defineCalculator({
  id: "boltTorque",
  title: "Bolt torque",
  description: "Tightening torque for a preload",
  icon: "build-outline",
  keywords: "stud nut thread tension stress",
  isEstimate: true,
  fields: [
    {
      name: "diameterMm",
      label: "Thread diameter",
      term: "Diameter",
      unit: "mm",
      min: 2,
      max: 300,
    },
    { name: "pitchMm", label: "Thread pitch", term: "Pitch", unit: "mm", min: 0.2, max: 12 },
    {
      name: "preloadKn",
      label: "Preload",
      unit: "kN",
      min: 0,
      max: 50_000,
    },
    {
      name: "nutFactor",
      label: "Nut factor",
      unit: "ratio",
      min: 0.05,
      max: 0.5,
      defaultValue: "0.20",
      hint: "Nut factor: about 0.20 dry, 0.15 lubricated.",
    },
  ],
  findErrors({ diameterMm, pitchMm }) {
    if (pitchMm <= diameterMm / 3) return null;
    return { pitchMm: "The pitch cannot be more than a third of the diameter." };
  },
  calculateOutputs({ nutFactor, preloadKn, diameterMm, pitchMm }) {
    const stressAreaMm2 =
      (Math.PI / 4) * (diameterMm - STRESS_DIAMETER_PITCH_FACTOR * pitchMm) ** 2;
    return {
      torqueNM: nutFactor * preloadKn * diameterMm,
      stressAreaMm2,
      tensileStressMpa: (1000 * preloadKn) / stressAreaMm2,
    };
  },
  outputs: [
    {
      name: "torqueNM",
      label: "Torque",
      unit: "N·m",
      decimalCount: 1,
      formula: "{nutFactor} × {preloadKn} × {diameterMm}",
    },
    {
      name: "stressAreaMm2",
      label: "Stress area",
      unit: "mm²",
      decimalCount: 1,
      formula: "π / 4 × ({diameterMm} − 0.9382 × {pitchMm})²",
    },
    {
      name: "tensileStressMpa",
      label: "Tensile stress",
      unit: "MPa",
      decimalCount: 0,
      formula: "1000 × {preloadKn} / {stressAreaMm2}",
    },
  ],
  resultNames: ["torqueNM", "stressAreaMm2", "tensileStressMpa"],
  notes: [
    "The stress area is that of an ISO metric thread.",
    "Friction varies widely. Where the maker gives a tightening torque, use it.",
  ],
});
