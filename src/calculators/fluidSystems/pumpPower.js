import { FLOW_RANGE, LIQUID_DENSITY_FIELD } from "../commonFields";
import { GRAVITY_M_PER_S2 } from "../constants";
import { defineCalculator } from "../defineCalculator";

export const pumpPower = defineCalculator({
  id: "pumpPower",
  title: "Pump power",
  description: "From flow, head and efficiency",
  icon: "flash-outline",
  keywords: "hydraulic motor",
  fields: [
    { name: "flowM3PerH", label: "Flow", ...FLOW_RANGE },
    { name: "headM", label: "Total head", unit: "m", min: 0, max: 3000 },
    LIQUID_DENSITY_FIELD,
    { name: "efficiencyPercent", label: "Pump efficiency", unit: "%", min: 5, max: 100 },
  ],
  calculateOutputs({ flowM3PerH, headM, densityKgPerM3, efficiencyPercent }) {
    const hydraulicPowerKw = (densityKgPerM3 * GRAVITY_M_PER_S2 * flowM3PerH * headM) / 3.6e6;
    return { hydraulicPowerKw, shaftPowerKw: (100 * hydraulicPowerKw) / efficiencyPercent };
  },
  outputs: [
    {
      name: "hydraulicPowerKw",
      label: "Hydraulic power",
      unit: "kW",
      decimalCount: 2,
      formula: "{densityKgPerM3} × 9.80665 × {flowM3PerH} × {headM} / 3600000",
    },
    {
      name: "shaftPowerKw",
      label: "Pump shaft power",
      unit: "kW",
      decimalCount: 2,
      formula: "100 × {hydraulicPowerKw} / {efficiencyPercent}",
    },
  ],
  resultNames: ["shaftPowerKw", "hydraulicPowerKw"],
  notes: [
    "Head is in metres of the pumped liquid. The motor draws more than the shaft power, by its own losses.",
  ],
});
