import { DENSITY_15_FIELD, SULPHUR_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

/** ISO 8217: the energy of the pure hydrocarbon, in MJ/kg, as a quadratic in density. */
const ENERGY_COEFFICIENTS = {
  residual: { constant: 46.704, quadratic: 8.802, linear: 3.167 },
  distillate: { constant: 46.423, quadratic: 8.792, linear: 3.17 },
};

export const netSpecificEnergy = defineCalculator({
  id: "netSpecificEnergy",
  title: "Net specific energy",
  description: "Calorific value from the analysis",
  icon: "flash-outline",
  keywords: "LCV NCV lower heating ISO 8217",
  isEstimate: true,
  fields: [
    {
      name: "fuelClass",
      label: "Fuel",
      options: [
        { value: "residual", label: "Residual" },
        { value: "distillate", label: "Distillate" },
      ],
    },
    DENSITY_15_FIELD,
    { name: "sulphurPercent", label: "Sulphur", ...SULPHUR_RANGE },
    { name: "waterPercent", label: "Water", unit: "% m/m", min: 0, max: 10 },
    { name: "ashPercent", label: "Ash", unit: "% m/m", min: 0, max: 1 },
  ],
  calculateOutputs({ fuelClass, density15TPerM3, waterPercent, ashPercent, sulphurPercent }) {
    const { constant, quadratic, linear } = ENERGY_COEFFICIENTS[fuelClass];
    const hydrocarbonEnergyMjPerKg =
      constant - quadratic * density15TPerM3 ** 2 + linear * density15TPerM3;
    const hydrocarbonFraction = 1 - 0.01 * (waterPercent + ashPercent + sulphurPercent);
    return {
      hydrocarbonEnergyMjPerKg,
      netSpecificEnergyMjPerKg:
        hydrocarbonEnergyMjPerKg * hydrocarbonFraction +
        0.0942 * sulphurPercent -
        0.02449 * waterPercent,
    };
  },
  outputs: [
    {
      name: "hydrocarbonEnergyMjPerKg",
      label: "Hydrocarbon energy",
      unit: "MJ/kg",
      decimalCount: 3,
      formula: buildHydrocarbonFormula,
    },
    {
      name: "netSpecificEnergyMjPerKg",
      label: "Net energy",
      unit: "MJ/kg",
      decimalCount: 2,
      formula:
        "{hydrocarbonEnergyMjPerKg} × (1 − 0.01 × ({waterPercent} + {ashPercent} + {sulphurPercent})) + 0.0942 × {sulphurPercent} − 0.02449 × {waterPercent}",
    },
  ],
  resultNames: ["netSpecificEnergyMjPerKg"],
  notes: [
    "This is the correlation of ISO 8217. It does not hold for fuel with more than 10 % FAME.",
  ],
});

function buildHydrocarbonFormula({ fuelClass }) {
  const { constant, quadratic, linear } = ENERGY_COEFFICIENTS[fuelClass];
  return `${constant} − ${quadratic} × {density15TPerM3}² + ${linear} × {density15TPerM3}`;
}
