import { DURATION_FIELD, SPEED_RANGE } from "../commonFields";
import { NAUTICAL_MILE_M } from "../constants";
import { defineCalculator } from "../defineCalculator";

export const propellerSlip = defineCalculator({
  id: "propellerSlip",
  title: "Propeller slip",
  description: "Engine distance against distance run",
  icon: "boat-outline",
  keywords: "noon report apparent pitch miles",
  fields: [
    { name: "pitchM", label: "Pitch", unit: "m", min: 0.1, max: 15 },
    { name: "speedRpm", label: "Propeller speed", ...SPEED_RANGE, max: 5000 },
    DURATION_FIELD,
    {
      name: "observedDistanceNmi",
      label: "Distance run",
      unit: "NM",
      min: 0,
      max: 30_000,
    },
  ],
  calculateOutputs({ pitchM, speedRpm, durationH, observedDistanceNmi }) {
    const engineDistanceNmi = (pitchM * speedRpm * 60 * durationH) / NAUTICAL_MILE_M;
    return {
      engineDistanceNmi,
      slipPercent: 100 * (1 - observedDistanceNmi / engineDistanceNmi),
      shipSpeedKnots: observedDistanceNmi / durationH,
    };
  },
  outputs: [
    {
      name: "engineDistanceNmi",
      label: "Engine distance",
      unit: "NM",
      decimalCount: 1,
      formula: "{pitchM} × {speedRpm} × 60 × {durationH} / 1852",
    },
    {
      name: "slipPercent",
      label: "Apparent slip",
      unit: "%",
      decimalCount: 2,
      formula: "100 × (1 − {observedDistanceNmi} / {engineDistanceNmi})",
    },
    {
      name: "shipSpeedKnots",
      label: "Ship's speed",
      unit: "kn",
      decimalCount: 2,
      formula: "{observedDistanceNmi} / {durationH}",
    },
  ],
  resultNames: ["slipPercent", "engineDistanceNmi", "shipSpeedKnots"],
  notes: [
    "Use the propeller's mean speed, after any gearbox. NM is the nautical mile of 1852 m.",
    "A following current can make the slip negative.",
  ],
});
