import { defineCalculator } from "../defineCalculator";
import { ENGINE_SPEED_FIELD, STROKE_FIELD } from "./engineGeometry";

export const meanPistonSpeed = defineCalculator({
  id: "meanPistonSpeed",
  title: "Mean piston speed",
  description: "From stroke and engine speed",
  icon: "swap-vertical-outline",
  fields: [STROKE_FIELD, ENGINE_SPEED_FIELD],
  calculateOutputs({ strokeMm, speedRpm }) {
    return { meanPistonSpeedMPerS: 2 * (strokeMm / 1000) * (speedRpm / 60) };
  },
  outputs: [
    {
      name: "meanPistonSpeedMPerS",
      label: "Mean piston speed",
      unit: "m/s",
      decimalCount: 2,
      formula: "2 × {strokeMm} / 1000 × {speedRpm} / 60",
    },
  ],
  resultNames: ["meanPistonSpeedMPerS"],
  notes: [
    "The piston travels two strokes per revolution, in two-stroke and four-stroke engines alike.",
  ],
});
