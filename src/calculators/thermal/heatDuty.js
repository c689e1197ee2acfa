import { FLOW_RANGE, LIQUID_DENSITY_FIELD, SPECIFIC_HEAT_FIELD } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

export const heatDuty = defineCalculator({
  id: "heatDuty",
  title: "Heat duty",
  description: "Heat carried by a cooler or heater",
  icon: "flame-outline",
  keywords: "exchanger load jacket water",
  fields: [
    { name: "flowM3PerH", label: "Flow", ...FLOW_RANGE },
    { name: "temperatureChangeK", label: "Temperature change", unit: "K", min: 0, max: 500 },
    LIQUID_DENSITY_FIELD,
    SPECIFIC_HEAT_FIELD,
  ],
  calculateOutputs({ flowM3PerH, densityKgPerM3, specificHeatKjPerKgK, temperatureChangeK }) {
    const massFlowKgPerS = (flowM3PerH * densityKgPerM3) / 3600;
    return {
      massFlowKgPerS,
      heatDutyKw: massFlowKgPerS * specificHeatKjPerKgK * temperatureChangeK,
    };
  },
  outputs: [
    {
      name: "massFlowKgPerS",
      label: "Mass flow",
      unit: "kg/s",
      decimalCount: 3,
      formula: "{flowM3PerH} × {densityKgPerM3} / 3600",
    },
    {
      name: "heatDutyKw",
      label: "Heat duty",
      unit: "kW",
      decimalCount: 1,
      formula: "{massFlowKgPerS} × {specificHeatKjPerKgK} × {temperatureChangeK}",
    },
  ],
  resultNames: ["heatDutyKw", "massFlowKgPerS"],
  notes: ["The liquid neither boils nor condenses. A change of 1 K is a change of 1 °C."],
});
