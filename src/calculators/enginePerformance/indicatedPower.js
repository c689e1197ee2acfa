import { defineCalculator } from "../defineCalculator";
import { convertToHorsepowers, HORSEPOWER_OUTPUTS } from "../shaftPower/horsepower";
import {
  calculateDisplacement,
  DISPLACEMENT_OUTPUTS,
  ENGINE_FIELDS,
  findCylinderCountError,
} from "./engineGeometry";

export const indicatedPower = defineCalculator({
  id: "indicatedPower",
  title: "Indicated power",
  description: "From mean indicated pressure",
  icon: "pulse-outline",
  keywords: "MIP IHP indicator card diagram",
  fields: [
    ...ENGINE_FIELDS,
    {
      name: "meanIndicatedPressureBar",
      label: "Mean indicated pressure",
      term: "MIP",
      unit: "bar",
      min: 0,
      max: 50,
      hint: "A mean pressure is a difference, so it is neither gauge nor absolute.",
    },
  ],
  findErrors: findCylinderCountError,
  calculateOutputs(inputs) {
    const { sweptVolumeM3, firingRatePerS } = calculateDisplacement(inputs);
    const powerKw = 100 * inputs.meanIndicatedPressureBar * sweptVolumeM3 * firingRatePerS;
    return {
      sweptVolumeM3,
      firingRatePerS,
      powerKw,
      cylinderPowerKw: powerKw / inputs.cylinderCount,
      ...convertToHorsepowers(powerKw),
    };
  },
  outputs: [
    ...DISPLACEMENT_OUTPUTS,
    {
      name: "powerKw",
      label: "Indicated power",
      unit: "kW",
      decimalCount: 1,
      formula: "100 × {meanIndicatedPressureBar} × {sweptVolumeM3} × {firingRatePerS}",
    },
    {
      name: "cylinderPowerKw",
      label: "Per cylinder",
      unit: "kW",
      decimalCount: 1,
      formula: "{powerKw} / {cylinderCount}",
    },
    ...HORSEPOWER_OUTPUTS,
  ],
  resultNames: ["powerKw", "cylinderPowerKw", "powerMetricHp"],
  notes: [
    "Enter the average pressure of all cylinders. Brake power is lower by the engine's friction.",
  ],
});
