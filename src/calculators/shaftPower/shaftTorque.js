import { POWER_RANGE, SPEED_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

export const shaftTorque = defineCalculator({
  id: "shaftTorque",
  title: "Torque from power",
  description: "Shaft torque from power and speed",
  icon: "sync-outline",
  fields: [
    { name: "powerKw", label: "Shaft power", ...POWER_RANGE, min: 0 },
    { name: "speedRpm", label: "Shaft speed", ...SPEED_RANGE },
  ],
  calculateOutputs({ powerKw, speedRpm }) {
    return { torqueKnM: (60 * powerKw) / (2 * Math.PI * speedRpm) };
  },
  outputs: [
    {
      name: "torqueKnM",
      label: "Torque",
      unit: "kN·m",
      decimalCount: 3,
      formula: "60 × {powerKw} / (2 × π × {speedRpm})",
    },
  ],
  resultNames: ["torqueKnM"],
  notes: ["This is the mean torque. Torsional vibration adds to it."],
});
