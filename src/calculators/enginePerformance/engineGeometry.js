import { SPEED_RANGE } from "../commonFields";

export const STROKE_FIELD = { name: "strokeMm", label: "Stroke", unit: "mm", min: 20, max: 5000 };
export const ENGINE_SPEED_FIELD = {
  name: "speedRpm",
  label: "Engine speed",
  ...SPEED_RANGE,
  max: 10_000,
};

export const ENGINE_FIELDS = [
  {
    name: "strokesPerCycle",
    label: "Cycle",
    options: [
      { value: 2, label: "Two-stroke" },
      { value: 4, label: "Four-stroke" },
    ],
  },
  { name: "boreMm", label: "Bore", unit: "mm", min: 20, max: 1200 },
  STROKE_FIELD,
  { name: "cylinderCount", label: "Cylinders", unit: "cyl.", min: 1, max: 24 },
  ENGINE_SPEED_FIELD,
];

export const DISPLACEMENT_OUTPUTS = [
  {
    name: "sweptVolumeM3",
    label: "Swept volume",
    unit: "m³",
    formula: "π / 4 × ({boreMm} / 1000)² × {strokeMm} / 1000",
  },
  {
    name: "firingRatePerS",
    label: "Firing rate",
    unit: "per s",
    formula: ({ strokesPerCycle }) =>
      strokesPerCycle === 2
        ? "{cylinderCount} × {speedRpm} / 60"
        : "{cylinderCount} × {speedRpm} / (2 × 60)",
  },
];

/** Returns one cylinder's swept volume, and the whole engine's power strokes per second. */
export function calculateDisplacement({
  boreMm,
  strokeMm,
  cylinderCount,
  speedRpm,
  strokesPerCycle,
}) {
  const revolutionsPerCycle = strokesPerCycle / 2;
  return {
    sweptVolumeM3: (Math.PI / 4) * (boreMm / 1000) ** 2 * (strokeMm / 1000),
    firingRatePerS: (cylinderCount * speedRpm) / (revolutionsPerCycle * 60),
  };
}

export function findCylinderCountError({ cylinderCount }) {
  return Number.isInteger(cylinderCount)
    ? null
    : { cylinderCount: "Enter a whole number of cylinders." };
}
