import { AIR_BUOYANCY_T_PER_M3 } from "@/src/lib/bunkerMass";
import { calculateCtl2004 } from "@/src/lib/thermalCorrection";

import { BARREL_M3 } from "../constants";
import { defineCalculator } from "../defineCalculator";

/** The density of water at 60 °F, by edition of the petroleum tables. */
const WATER_DENSITIES_T_PER_M3 = { 1980: 0.999012, 2004: 0.999016 };

export const apiGravity = defineCalculator({
  id: "apiGravity",
  title: "API gravity",
  description: "To density and tonnes per barrel",
  icon: "scale-outline",
  keywords: "specific relative SG bbl",
  fields: [
    {
      name: "apiGravity",
      label: "API gravity at 60 °F",
      term: "API",
      unit: "°API",
      min: 0,
      max: 85,
    },
  ],
  calculateOutputs(inputs) {
    const relativeDensity = 141.5 / (131.5 + inputs.apiGravity);
    const density60TPerM3 = relativeDensity * WATER_DENSITIES_T_PER_M3[2004];
    const temperatureFactor = calculateCtl2004({
      vcfTable: "54B",
      density60KgPerM3: 1000 * density60TPerM3,
      temperatureC: 15,
    });
    const densityInAirTPerM3 =
      relativeDensity * WATER_DENSITIES_T_PER_M3[1980] - AIR_BUOYANCY_T_PER_M3;
    return {
      relativeDensity,
      temperatureFactor,
      density15TPerM3: density60TPerM3 * temperatureFactor,
      massInAirTPerBbl: densityInAirTPerM3 * BARREL_M3,
    };
  },
  outputs: [
    {
      name: "relativeDensity",
      label: "Relative density",
      decimalCount: 4,
      formula: "141.5 / (131.5 + {apiGravity})",
    },
    {
      name: "temperatureFactor",
      label: "Factor from 60 °F to 15 °C",
      term: "CTL",
      decimalCount: 5,
      method: "API MPMS 11.1 (2004) for a fuel of relative density {relativeDensity}",
    },
    {
      name: "density15TPerM3",
      label: "Density at 15 °C",
      unit: "t/m³",
      decimalCount: 4,
      formula: "{relativeDensity} × 0.999016 × {temperatureFactor}",
    },
    {
      name: "massInAirTPerBbl",
      label: "Mass in air",
      unit: "t/bbl",
      decimalCount: 5,
      formula: "({relativeDensity} × 0.999012 − 0.0011) × 0.1589873",
    },
  ],
  resultNames: ["density15TPerM3", "relativeDensity", "massInAirTPerBbl"],
  notes: [
    "Relative density compares the fuel with water, both at 60 °F. The density at 15 °C is in vacuum.",
    "A barrel is 42 US gallons at 60 °F.",
  ],
});
