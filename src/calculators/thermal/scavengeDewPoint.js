import { ATMOSPHERE_BAR } from "../constants";
import { defineCalculator } from "../defineCalculator";
import {
  calculateSaturationPressureBarAbs,
  calculateSaturationTemperatureC,
} from "./steamProperties";

export const scavengeDewPoint = defineCalculator({
  id: "scavengeDewPoint",
  title: "Scavenge air dew point",
  description: "When water forms after the air cooler",
  icon: "rainy-outline",
  keywords: "charge condensation humidity drain",
  fields: [
    { name: "ambientTemperatureC", label: "Intake air temperature", unit: "°C", min: 0, max: 60 },
    { name: "relativeHumidityPercent", label: "Relative humidity", unit: "%", min: 1, max: 100 },
    {
      name: "scavengePressureBarGauge",
      label: "Scavenge pressure",
      unit: "bar g",
      min: 0,
      max: 12,
      hint: "Scavenge pressure is gauge; the barometer is absolute.",
    },
    {
      name: "ambientPressureBarAbs",
      label: "Barometer",
      unit: "bar abs",
      min: 0.8,
      max: 1.1,
      defaultValue: String(ATMOSPHERE_BAR),
    },
  ],
  findErrors(inputs) {
    const { vapourPressureBarAbs } = calculateVapourPressures(inputs);
    if (vapourPressureBarAbs >= calculateSaturationPressureBarAbs(0)) return null;
    return {
      relativeHumidityPercent:
        "In air this dry the dew point is below 0 °C, which the method does not cover.",
    };
  },
  calculateOutputs(inputs) {
    const pressures = calculateVapourPressures(inputs);
    return {
      ...pressures,
      dewPointC: calculateSaturationTemperatureC(pressures.vapourPressureBarAbs),
    };
  },
  outputs: [
    {
      name: "saturationPressureBarAbs",
      label: "Saturation pressure",
      unit: "bar abs",
      decimalCount: 4,
      method: "IAPWS-IF97 at {ambientTemperatureC} °C",
    },
    {
      name: "vapourPressureBarAbs",
      label: "Vapour pressure after compression",
      unit: "bar abs",
      decimalCount: 4,
      formula:
        "{relativeHumidityPercent} / 100 × {saturationPressureBarAbs} × ({ambientPressureBarAbs} + {scavengePressureBarGauge}) / {ambientPressureBarAbs}",
    },
    {
      name: "dewPointC",
      label: "Dew point",
      unit: "°C",
      decimalCount: 1,
      method: "IAPWS-IF97 at {vapourPressureBarAbs} bar abs",
    },
  ],
  resultNames: ["dewPointC"],
  notes: [
    "Water condenses when the scavenge air is cooled below the dew point.",
    "Measure temperature and humidity at the turbocharger intake. The air is treated as an ideal gas.",
  ],
});

function calculateVapourPressures(inputs) {
  const { ambientPressureBarAbs, scavengePressureBarGauge } = inputs;
  const pressureRatio = (ambientPressureBarAbs + scavengePressureBarGauge) / ambientPressureBarAbs;
  const saturationPressureBarAbs = calculateSaturationPressureBarAbs(inputs.ambientTemperatureC);
  return {
    saturationPressureBarAbs,
    vapourPressureBarAbs:
      (inputs.relativeHumidityPercent / 100) * saturationPressureBarAbs * pressureRatio,
  };
}
