import { DURATION_FIELD, POWER_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

export const cylinderOilFeedRate = defineCalculator({
  id: "cylinderOilFeedRate",
  title: "Cylinder oil feed rate",
  description: "Litres used to g/kWh",
  icon: "water-outline",
  keywords: "lubricator lube SCOC consumption",
  fields: [
    { name: "volumeL", label: "Oil used", unit: "L", min: 0, max: 100_000 },
    { name: "densityKgPerL", label: "Oil density", unit: "kg/L", min: 0.8, max: 1.1 },
    { name: "powerKw", label: "Mean power", ...POWER_RANGE },
    DURATION_FIELD,
  ],
  calculateOutputs({ volumeL, densityKgPerL, durationH, powerKw }) {
    return {
      feedRateGPerKwh: (1000 * volumeL * densityKgPerL) / (durationH * powerKw),
      dailyConsumptionL: (24 * volumeL) / durationH,
    };
  },
  outputs: [
    {
      name: "feedRateGPerKwh",
      label: "Feed rate",
      unit: "g/kWh",
      decimalCount: 2,
      formula: "1000 × {volumeL} × {densityKgPerL} / ({durationH} × {powerKw})",
    },
    {
      name: "dailyConsumptionL",
      label: "Per day",
      unit: "L",
      decimalCount: 1,
      formula: "24 × {volumeL} / {durationH}",
    },
  ],
  resultNames: ["feedRateGPerKwh", "dailyConsumptionL"],
  notes: [
    "Use the oil's density at the temperature of the measuring tank.",
    "Take the target feed rate from the engine maker's current guidance.",
  ],
});
