import { DENSITY_15_RANGE } from "@/src/lib/bunkerMass";

import { DURATION_FIELD, POWER_RANGE } from "../commonFields";
import { METRIC_HORSEPOWER_KW } from "../constants";
import { defineCalculator } from "../defineCalculator";

const REFERENCE_LCV_MJ_PER_KG = 42.7;
const MIN_PLAUSIBLE_SFOC_G_PER_KWH = 140;

export const sfoc = defineCalculator({
  id: "sfoc",
  title: "Specific fuel consumption",
  description: "SFOC and thermal efficiency",
  icon: "speedometer-outline",
  keywords: "oil flowmeter LCV g/kWh",
  fields: [
    { name: "volumeM3", label: "Fuel used", unit: "m³", min: 0.0001, max: 50_000 },
    {
      name: "densityAtMeterTPerM3",
      label: "Density at meter",
      ...DENSITY_15_RANGE,
      hint: "Use the density at the meter's temperature, not at 15\u00A0°C.",
    },
    {
      name: "powerUnit",
      label: "Power in",
      options: [
        { value: "kilowatt", label: "kW" },
        { value: "metricHorsepower", label: "Metric hp" },
      ],
    },
    {
      name: "powerKw",
      label: "Mean power",
      term: "Power in kW",
      ...POWER_RANGE,
      isVisible: (values) => !usesHorsepower(values),
    },
    {
      name: "powerMetricHp",
      label: "Mean power",
      ...POWER_RANGE,
      unit: "PS",
      isVisible: usesHorsepower,
    },
    DURATION_FIELD,
    {
      name: "lcvMjPerKg",
      label: "Lower calorific value",
      term: "LCV",
      unit: "MJ/kg",
      min: 15,
      max: 55,
      isOptional: true,
    },
  ],
  calculateOutputs({ volumeM3, densityAtMeterTPerM3, durationH, lcvMjPerKg, ...power }) {
    const powerKw = power.powerKw ?? power.powerMetricHp * METRIC_HORSEPOWER_KW;
    const fuelMassT = volumeM3 * densityAtMeterTPerM3;
    const sfocGPerKwh = (1e6 * fuelMassT) / (durationH * powerKw);
    return {
      powerKw,
      fuelMassT,
      sfocGPerKwh,
      sfocGPerMetricHpH: sfocGPerKwh * METRIC_HORSEPOWER_KW,
      dailyConsumptionT: (24 * fuelMassT) / durationH,
      correctedSfocGPerKwh: lcvMjPerKg
        ? (sfocGPerKwh * lcvMjPerKg) / REFERENCE_LCV_MJ_PER_KG
        : null,
      thermalEfficiencyPercent: lcvMjPerKg ? 360_000 / (sfocGPerKwh * lcvMjPerKg) : null,
    };
  },
  outputs: [
    {
      name: "powerKw",
      label: "Power in kW",
      unit: "kW",
      decimalCount: 1,
      formula: (figures) => (usesHorsepower(figures) ? "{powerMetricHp} × 0.73549875" : null),
    },
    {
      name: "fuelMassT",
      label: "Fuel mass",
      unit: "t",
      decimalCount: 3,
      formula: "{volumeM3} × {densityAtMeterTPerM3}",
    },
    {
      name: "sfocGPerKwh",
      label: "SFOC",
      unit: "g/kWh",
      decimalCount: 1,
      formula: "1000000 × {fuelMassT} / ({durationH} × {powerKw})",
    },
    {
      name: "sfocGPerMetricHpH",
      label: "Per metric hp",
      unit: "g/PSh",
      decimalCount: 1,
      formula: "{sfocGPerKwh} × 0.73549875",
    },
    {
      name: "dailyConsumptionT",
      label: "Per day",
      unit: "t",
      decimalCount: 2,
      formula: "24 × {fuelMassT} / {durationH}",
    },
    {
      name: "correctedSfocGPerKwh",
      label: "At 42.7 MJ/kg",
      unit: "g/kWh",
      decimalCount: 1,
      formula: "{sfocGPerKwh} × {lcvMjPerKg} / 42.7",
    },
    {
      name: "thermalEfficiencyPercent",
      label: "Efficiency",
      unit: "%",
      decimalCount: 1,
      formula: "360000 / ({sfocGPerKwh} × {lcvMjPerKg})",
    },
  ],
  resultNames: (values) => [
    "sfocGPerKwh",
    usesHorsepower(values) ? "sfocGPerMetricHpH" : "dailyConsumptionT",
    "correctedSfocGPerKwh",
    "thermalEfficiencyPercent",
  ],
  findWarning({ sfocGPerKwh }) {
    if (sfocGPerKwh >= MIN_PLAUSIBLE_SFOC_G_PER_KWH) return null;
    return "This is lower than an engine on fuel oil reaches. Check the fuel used, the power and the time.";
  },
  notes: [
    "Fuel used is the meter's supply less any return, over the running time.",
    "The corrected figure allows for calorific value only, not for ambient conditions.",
  ],
});

function usesHorsepower({ powerUnit }) {
  return powerUnit === "metricHorsepower";
}
