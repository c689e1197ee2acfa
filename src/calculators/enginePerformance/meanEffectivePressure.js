import { POWER_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";
import {
  calculateDisplacement,
  DISPLACEMENT_OUTPUTS,
  ENGINE_FIELDS,
  findCylinderCountError,
} from "./engineGeometry";

export const meanEffectivePressure = defineCalculator({
  id: "meanEffectivePressure",
  title: "Mean effective pressure",
  description: "BMEP from brake power",
  icon: "analytics-outline",
  fields: [...ENGINE_FIELDS, { name: "powerKw", label: "Brake power", ...POWER_RANGE }],
  findErrors: findCylinderCountError,
  calculateOutputs(inputs) {
    const { sweptVolumeM3, firingRatePerS } = calculateDisplacement(inputs);
    const meanEffectivePressureBar = inputs.powerKw / (100 * sweptVolumeM3 * firingRatePerS);
    return { sweptVolumeM3, firingRatePerS, meanEffectivePressureBar };
  },
  outputs: [
    ...DISPLACEMENT_OUTPUTS,
    {
      name: "meanEffectivePressureBar",
      label: "BMEP",
      unit: "bar",
      decimalCount: 2,
      formula: "{powerKw} / (100 × {sweptVolumeM3} × {firingRatePerS})",
    },
  ],
  resultNames: ["meanEffectivePressureBar"],
  notes: [
    "Brake power is the total of the cylinders entered.",
    "A mean pressure is a difference, so it is neither gauge nor absolute.",
  ],
});
