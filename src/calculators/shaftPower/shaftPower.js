import { SPEED_RANGE, TORQUE_FIELD } from "../commonFields";
import { defineCalculator } from "../defineCalculator";
import { convertToHorsepowers, HORSEPOWER_OUTPUTS } from "./horsepower";

export const shaftPower = defineCalculator({
  id: "shaftPower",
  title: "Power from torque",
  description: "Shaft power from torque and speed",
  icon: "flash-outline",
  keywords: "torsion meter horsepower shp bhp kW",
  fields: [{ name: "speedRpm", label: "Shaft speed", ...SPEED_RANGE, min: 0 }, TORQUE_FIELD],
  calculateOutputs({ speedRpm, torqueKnM }) {
    const powerKw = ((2 * Math.PI * speedRpm) / 60) * torqueKnM;
    return { powerKw, ...convertToHorsepowers(powerKw) };
  },
  outputs: [
    {
      name: "powerKw",
      label: "Shaft power",
      unit: "kW",
      decimalCount: 1,
      formula: "2 × π × {speedRpm} / 60 × {torqueKnM}",
    },
    ...HORSEPOWER_OUTPUTS,
  ],
  resultNames: ["powerKw", "powerMetricHp", "powerMechanicalHp"],
  notes: ["Torque and speed are measured on the same shaft, at steady load."],
});
