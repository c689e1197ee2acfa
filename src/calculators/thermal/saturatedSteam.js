import { ATMOSPHERE_BAR } from "../constants";
import { defineCalculator } from "../defineCalculator";
import {
  calculateSaturationPressureBarAbs,
  calculateSaturationProperties,
  calculateSaturationTemperatureC,
} from "./steamProperties";

const PROPERTY_METHOD = "IAPWS saturation properties at {temperatureC} °C";

export const saturatedSteam = defineCalculator({
  id: "saturatedSteam",
  title: "Saturated steam",
  description: "Temperature, pressure and enthalpy",
  icon: "cloud-outline",
  keywords: "table boiler latent heat boiling vapour vacuum evaporator",
  fields: [
    {
      name: "knownValue",
      label: "Known value",
      options: [
        { value: "gauge", label: "Gauge pressure" },
        { value: "absolute", label: "Absolute pressure" },
        { value: "temperature", label: "Temperature" },
      ],
    },
    {
      name: "pressureBarGauge",
      label: "Gauge pressure",
      unit: "bar g",
      min: -1,
      max: 99,
      hint: "A vacuum is negative.",
      isVisible: ({ knownValue }) => knownValue === "gauge",
    },
    {
      name: "pressureBarAbs",
      label: "Absolute pressure",
      unit: "bar abs",
      min: 0.01,
      max: 100,
      isVisible: ({ knownValue }) => knownValue === "absolute",
    },
    {
      name: "temperatureC",
      label: "Temperature",
      unit: "°C",
      min: 1,
      max: 310,
      isVisible: isTemperatureKnown,
    },
  ],
  calculateOutputs(inputs) {
    const pressureBarAbs = getPressureBarAbs(inputs);
    const temperatureC = inputs.temperatureC ?? calculateSaturationTemperatureC(pressureBarAbs);
    const properties = calculateSaturationProperties(temperatureC);
    return {
      pressureBarAbs,
      pressureBarGauge: pressureBarAbs - ATMOSPHERE_BAR,
      temperatureC,
      ...properties,
      latentHeatKjPerKg: properties.vapourEnthalpyKjPerKg - properties.liquidEnthalpyKjPerKg,
    };
  },
  outputs: [
    {
      name: "pressureBarAbs",
      label: "Absolute pressure",
      unit: "bar abs",
      decimalCount: 4,
      formula: ({ knownValue }) => (knownValue === "gauge" ? "{pressureBarGauge} + 1.01325" : null),
      method: (figures) => (isTemperatureKnown(figures) ? "IAPWS-IF97 at {temperatureC} °C" : null),
    },
    {
      name: "pressureBarGauge",
      label: "Gauge pressure",
      unit: "bar g",
      decimalCount: 3,
      formula: ({ knownValue }) => (knownValue === "gauge" ? null : "{pressureBarAbs} − 1.01325"),
    },
    {
      name: "temperatureC",
      label: "Saturation temperature",
      unit: "°C",
      decimalCount: 2,
      method: (figures) =>
        isTemperatureKnown(figures) ? null : "IAPWS-IF97 at {pressureBarAbs} bar abs",
    },
    {
      name: "liquidEnthalpyKjPerKg",
      label: "Water enthalpy",
      unit: "kJ/kg",
      decimalCount: 0,
      method: PROPERTY_METHOD,
    },
    {
      name: "vapourEnthalpyKjPerKg",
      label: "Steam enthalpy",
      unit: "kJ/kg",
      decimalCount: 0,
      method: PROPERTY_METHOD,
    },
    {
      name: "latentHeatKjPerKg",
      label: "Latent heat",
      unit: "kJ/kg",
      decimalCount: 0,
      formula: "{vapourEnthalpyKjPerKg} − {liquidEnthalpyKjPerKg}",
    },
    {
      name: "vapourDensityKgPerM3",
      label: "Steam density",
      unit: "kg/m³",
      decimalCount: 3,
      method: PROPERTY_METHOD,
    },
  ],
  resultNames: (values) =>
    isTemperatureKnown(values)
      ? ["pressureBarAbs", "pressureBarGauge"]
      : ["temperatureC", "pressureBarAbs", "pressureBarGauge"],
  tableNames: [
    "liquidEnthalpyKjPerKg",
    "latentHeatKjPerKg",
    "vapourEnthalpyKjPerKg",
    "vapourDensityKgPerM3",
  ],
  notes: [
    "The steam is dry and saturated. Gauge pressure is measured from an atmosphere of 1.01325 bar.",
    "Enthalpies can differ from a printed steam table by about 1 kJ/kg.",
  ],
});

function isTemperatureKnown({ knownValue }) {
  return knownValue === "temperature";
}

function getPressureBarAbs({ pressureBarAbs, pressureBarGauge, temperatureC }) {
  if (temperatureC !== undefined) return calculateSaturationPressureBarAbs(temperatureC);
  return pressureBarAbs ?? pressureBarGauge + ATMOSPHERE_BAR;
}
