import { DENSITY_15_RANGE } from "@/src/lib/bunkerMass";

// Ranges and fields that several calculators share. A divisor has a positive minimum, which keeps
// every result finite.

export const SPEED_RANGE = { unit: "rpm", min: 1, max: 50_000 };
export const POWER_RANGE = { unit: "kW", min: 0.1, max: 150_000 };
export const VISCOSITY_RANGE = { unit: "cSt", min: 0.5, max: 50_000 };
export const SULPHUR_RANGE = { unit: "% m/m", min: 0, max: 6 };
export const FUEL_MASS_RANGE = { unit: "t", min: 0, max: 500_000 };
export const FLOW_RANGE = { unit: "m³/h", min: 0.001, max: 50_000 };

export const TORQUE_FIELD = {
  name: "torqueKnM",
  label: "Torque",
  unit: "kN·m",
  min: 0,
  max: 20_000,
};

export const DURATION_FIELD = {
  name: "durationH",
  label: "Running time",
  unit: "h",
  min: 0.01,
  max: 10_000,
};

export const DENSITY_15_FIELD = {
  name: "density15TPerM3",
  label: "Density at 15 °C",
  term: "Density",
  ...DENSITY_15_RANGE,
};

export const LIQUID_DENSITY_FIELD = {
  name: "densityKgPerM3",
  label: "Density",
  unit: "kg/m³",
  min: 400,
  max: 2500,
  hint: "Density: fresh water 1000, sea water 1025.",
};

export const SPECIFIC_HEAT_FIELD = {
  name: "specificHeatKjPerKgK",
  label: "Specific heat",
  unit: "kJ/(kg·K)",
  min: 0.1,
  max: 10,
  hint: "Typical specific heat: fresh water 4.19, sea water 4.0, oil 1.9.",
};
