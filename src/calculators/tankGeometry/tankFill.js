import { formatQuantity } from "@/src/lib/numbers";

export const DIMENSION_RANGE = { unit: "m", min: 0.01, max: 100 };
export const DIAMETER_FIELD = {
  name: "diameterM",
  label: "Diameter D",
  term: "D",
  ...DIMENSION_RANGE,
};
export const LEVEL_FIELD = {
  name: "levelM",
  label: "Liquid level h",
  term: "h",
  ...DIMENSION_RANGE,
  min: 0,
};

export const RADIUS_OUTPUT = {
  name: "radiusM",
  label: "Radius",
  term: "R",
  unit: "m",
  formula: "{diameterM} / 2",
};
export const FILL_RESULT_NAMES = ["volumeM3", "capacityM3", "fillPercent", "freeVolumeM3"];

export const TANK_GEOMETRY_NOTES = [
  "Use inside dimensions, and measure the level from the lowest point.",
  "The tank is upright, with no trim or heel. Frames, coils and pipes inside it are not deducted.",
];

/** Returns the outputs that every shape ends with, given that shape's two formulas. */
export function buildFillOutputs({ volumeFormula, capacityFormula }) {
  return [
    {
      name: "volumeM3",
      label: "Liquid volume",
      unit: "m³",
      decimalCount: 3,
      formula: volumeFormula,
    },
    {
      name: "capacityM3",
      label: "Capacity",
      unit: "m³",
      decimalCount: 3,
      formula: capacityFormula,
    },
    {
      name: "fillPercent",
      label: "Filled",
      unit: "%",
      decimalCount: 1,
      formula: "100 × {volumeM3} / {capacityM3}",
    },
    {
      name: "freeVolumeM3",
      label: "Room left",
      unit: "m³",
      decimalCount: 3,
      formula: "{capacityM3} − {volumeM3}",
    },
  ];
}

/** `capacityM3` is null when the tank's height is unknown. */
export function calculateFill({ volumeM3, capacityM3 }) {
  if (capacityM3 === null) return { volumeM3, capacityM3, fillPercent: null, freeVolumeM3: null };
  return {
    volumeM3,
    capacityM3,
    fillPercent: (100 * volumeM3) / capacityM3,
    freeVolumeM3: capacityM3 - volumeM3,
  };
}

export function findLevelError(levelM, topM) {
  if (levelM <= topM) return null;
  return {
    levelM: `The level cannot be above the top of the tank (${formatQuantity(topM, "m")}).`,
  };
}
