import { POWER_RANGE, SPEED_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

export const propellerLaw = defineCalculator({
  id: "propellerLaw",
  title: "Propeller law",
  description: "Power at another shaft speed",
  icon: "trending-up-outline",
  keywords: "cube curve slow steaming load rpm",
  isEstimate: true,
  fields: [
    { name: "referencePowerKw", label: "Known power", ...POWER_RANGE },
    { name: "referenceSpeedRpm", label: "Known speed", ...SPEED_RANGE, max: 5000 },
    { name: "speedRpm", label: "New speed", ...SPEED_RANGE, max: 5000 },
  ],
  calculateOutputs({ referencePowerKw, referenceSpeedRpm, speedRpm }) {
    const powerRatio = (speedRpm / referenceSpeedRpm) ** 3;
    return { powerKw: referencePowerKw * powerRatio, powerPercent: 100 * powerRatio };
  },
  outputs: [
    {
      name: "powerKw",
      label: "New power",
      unit: "kW",
      decimalCount: 1,
      formula: "{referencePowerKw} × ({speedRpm} / {referenceSpeedRpm})³",
    },
    {
      name: "powerPercent",
      label: "Share of known power",
      unit: "%",
      decimalCount: 1,
      formula: "100 × {powerKw} / {referencePowerKw}",
    },
  ],
  resultNames: ["powerKw", "powerPercent"],
  notes: ["It holds for a fixed-pitch propeller at the same draught, weather and hull condition."],
});
