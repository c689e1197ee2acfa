import { DENSITY_15_FIELD, VISCOSITY_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

const POOR_IGNITION_CCAI = 870;

export const ccai = defineCalculator({
  id: "ccai",
  title: "CCAI",
  description: "Ignition quality of residual fuel",
  icon: "flame-outline",
  keywords: "calculated carbon aromaticity index ISO 8217",
  fields: [
    { name: "viscosityCSt", label: "Viscosity", ...VISCOSITY_RANGE, min: 2 },
    {
      name: "temperatureC",
      label: "Measured at",
      term: "Temperature",
      unit: "°C",
      min: 15,
      max: 150,
      defaultValue: "50",
    },
    DENSITY_15_FIELD,
  ],
  calculateOutputs({ density15TPerM3, viscosityCSt, temperatureC }) {
    const viscosityTerm = 141 * Math.log10(Math.log10(viscosityCSt + 0.85));
    const temperatureTerm = 483 * Math.log10((temperatureC + 273) / 323);
    return { ccai: 1000 * density15TPerM3 - 81 - viscosityTerm - temperatureTerm };
  },
  outputs: [
    {
      name: "ccai",
      label: "CCAI",
      decimalCount: 0,
      formula:
        "1000 × {density15TPerM3} − 81 − 141 × log(log({viscosityCSt} + 0.85)) − 483 × log(({temperatureC} + 273) / 323)",
    },
  ],
  resultNames: ["ccai"],
  findWarning(figures) {
    if (Math.round(figures.ccai) <= POOR_IGNITION_CCAI) return null;
    return `Above ${POOR_IGNITION_CCAI} the fuel may ignite poorly, most of all at low load.`;
  },
  notes: [
    "The index of ISO 8217 applies to residual fuel only. A lower figure means easier ignition.",
  ],
});
