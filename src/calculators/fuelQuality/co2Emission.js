import { FUEL_MASS_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

/** `carbonFactor` is tonnes of CO₂ per tonne of fuel, from IMO resolution MEPC.364(79). */
const FUEL_TYPES = [
  { value: "heavyFuelOil", label: "Heavy fuel oil", detail: "RME to RMK", carbonFactor: 3.114 },
  { value: "lightFuelOil", label: "Light fuel oil", detail: "RMA to RMD", carbonFactor: 3.151 },
  { value: "dieselGasOil", label: "Diesel or gas oil", detail: "DMX to DMB", carbonFactor: 3.206 },
  { value: "lng", label: "LNG", carbonFactor: 2.75 },
  { value: "propane", label: "Propane", carbonFactor: 3 },
  { value: "butane", label: "Butane", carbonFactor: 3.03 },
  { value: "ethane", label: "Ethane", carbonFactor: 2.927 },
  { value: "methanol", label: "Methanol", carbonFactor: 1.375 },
  { value: "ethanol", label: "Ethanol", carbonFactor: 1.913 },
];

export const co2Emission = defineCalculator({
  id: "co2Emission",
  title: "CO₂ emission",
  description: "From the mass of fuel burned",
  icon: "cloud-outline",
  keywords: "carbon dioxide CII DCS MRV",
  fields: [
    {
      name: "fuelType",
      label: "Fuel",
      options: FUEL_TYPES,
      hint: "For VLSFO, choose by the ISO 8217 grade on the delivery note.",
    },
    { name: "fuelMassT", label: "Fuel burned", ...FUEL_MASS_RANGE },
  ],
  calculateOutputs({ fuelType, fuelMassT }) {
    const { carbonFactor } = FUEL_TYPES.find((fuel) => fuel.value === fuelType);
    return { carbonFactor, co2MassT: fuelMassT * carbonFactor };
  },
  outputs: [
    {
      name: "carbonFactor",
      label: "Carbon factor",
      unit: "t/t",
      decimalCount: 3,
      method: "IMO resolution MEPC.364(79)",
    },
    {
      name: "co2MassT",
      label: "CO₂ emitted",
      unit: "t",
      decimalCount: 2,
      formula: "{fuelMassT} × {carbonFactor}",
    },
  ],
  resultNames: ["co2MassT", "carbonFactor"],
  notes: [
    "Only CO₂ from burning the fuel on board is counted, not methane, nitrous oxide or the fuel's production.",
  ],
});
