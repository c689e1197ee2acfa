import { defineConversion, MAX_CONVERSION_VALUE } from "./defineConversion";

export const UNIT_CONVERSIONS = [
  { quantity: "length", icon: "resize-outline" },
  { quantity: "area", icon: "square-outline" },
  {
    quantity: "volume",
    icon: "cube-outline",
    notes: ["No temperature correction is made between barrels and cubic metres."],
  },
  { quantity: "mass", icon: "barbell-outline" },
  { quantity: "density", icon: "beaker-outline" },
  {
    quantity: "pressure",
    icon: "speedometer-outline",
    valueField: {
      min: -MAX_CONVERSION_VALUE,
      hint: "A gauge pressure stays gauge, and an absolute one stays absolute.",
    },
  },
  {
    quantity: "temperature",
    icon: "thermometer-outline",
    valueField: { min: -500, max: 10_000 },
    findOutputErrors: ({ kelvin }) =>
      kelvin < 0 ? { value: "This is below absolute zero." } : null,
    notes: ["These are temperatures, not differences. A difference of 1 °C is 1 K or 1.8 °F."],
  },
  {
    quantity: "power",
    icon: "flash-outline",
    notes: [
      "Metric and mechanical horsepower differ by 1.4 %. Check which one the manual means by BHP.",
    ],
  },
  { quantity: "energy", icon: "battery-half-outline" },
  { quantity: "force", icon: "push-outline" },
  { quantity: "torque", icon: "build-outline" },
  { quantity: "flow", icon: "git-commit-outline" },
  { quantity: "speed", icon: "navigate-outline" },
  {
    quantity: "viscosity",
    icon: "water-outline",
    extraFields: [
      {
        name: "densityTPerM3",
        label: "Density",
        unit: "t/m³",
        min: 0.4,
        max: 2.5,
        hint: "Use the density at the viscosity's temperature.",
      },
    ],
    notes: ["Dynamic viscosity in cP is kinematic viscosity in cSt times density in t/m³."],
  },
].map(defineConversion);
