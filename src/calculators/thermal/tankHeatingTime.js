import { FUEL_MASS_RANGE, POWER_RANGE, SPECIFIC_HEAT_FIELD } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

const TEMPERATURE_RANGE = { unit: "°C", min: -30, max: 250 };
const MIN_STEAM_MARGIN_K = 0.01;

export const tankHeatingTime = defineCalculator({
  id: "tankHeatingTime",
  title: "Tank heating time",
  description: "By heater power or steam coil",
  icon: "timer-outline",
  keywords: "warm settling bunker",
  isEstimate: true,
  fields: [
    { name: "massT", label: "Mass", ...FUEL_MASS_RANGE },
    SPECIFIC_HEAT_FIELD,
    {
      name: "initialTemperatureC",
      label: "Start temperature",
      term: "Start",
      ...TEMPERATURE_RANGE,
    },
    {
      name: "finalTemperatureC",
      label: "Target temperature",
      term: "Target",
      ...TEMPERATURE_RANGE,
    },
    {
      name: "heatSource",
      label: "Heated by",
      options: [
        { value: "constantPower", label: "Known power" },
        { value: "steamCoil", label: "Steam coil" },
      ],
    },
    {
      name: "netHeatingPowerKw",
      label: "Net heating power",
      ...POWER_RANGE,
      isVisible: (values) => !usesSteamCoil(values),
    },
    {
      name: "steamTemperatureC",
      label: "Steam temperature",
      term: "Steam",
      unit: "°C",
      min: 40,
      max: 350,
      isVisible: usesSteamCoil,
    },
    {
      name: "coilAreaM2",
      label: "Coil area",
      unit: "m²",
      min: 0.01,
      max: 5000,
      isVisible: usesSteamCoil,
    },
    {
      name: "heatTransferCoefficientWPerM2K",
      label: "Heat transfer coefficient",
      term: "Coefficient",
      unit: "W/(m²·K)",
      min: 10,
      max: 10_000,
      isVisible: usesSteamCoil,
    },
  ],
  findErrors(inputs) {
    if (inputs.finalTemperatureC < inputs.initialTemperatureC) {
      return { finalTemperatureC: "The target cannot be below the start temperature." };
    }
    if (
      usesSteamCoil(inputs) &&
      inputs.steamTemperatureC - inputs.finalTemperatureC < MIN_STEAM_MARGIN_K
    ) {
      return { steamTemperatureC: "The steam must be hotter than the target temperature." };
    }
    return null;
  },
  calculateOutputs(inputs) {
    const heatCapacityKjPerK = 1000 * inputs.massT * inputs.specificHeatKjPerKgK;
    const heatKwh =
      (heatCapacityKjPerK * (inputs.finalTemperatureC - inputs.initialTemperatureC)) / 3600;
    const durationH = inputs.netHeatingPowerKw
      ? heatKwh / inputs.netHeatingPowerKw
      : calculateCoilDurationH(heatCapacityKjPerK, inputs);
    return { heatKwh, durationH };
  },
  outputs: [
    {
      name: "heatKwh",
      label: "Heat needed",
      unit: "kWh",
      decimalCount: 1,
      formula:
        "1000 × {massT} × {specificHeatKjPerKgK} × ({finalTemperatureC} − {initialTemperatureC}) / 3600",
    },
    {
      name: "durationH",
      label: "Heating time",
      unit: "h",
      decimalCount: 2,
      formula: (figures) =>
        usesSteamCoil(figures)
          ? "1000000 × {massT} × {specificHeatKjPerKgK} / ({heatTransferCoefficientWPerM2K} × {coilAreaM2}) × ln(({steamTemperatureC} − {initialTemperatureC}) / ({steamTemperatureC} − {finalTemperatureC})) / 3600"
          : "{heatKwh} / {netHeatingPowerKw}",
    },
  ],
  resultNames: ["durationH", "heatKwh"],
  notes: [
    "The contents are evenly mixed. Heat lost to the sea and air is left out, so the real time is longer.",
  ],
});

function usesSteamCoil({ heatSource }) {
  return heatSource === "steamCoil";
}

/** The contents approach the steam temperature exponentially. */
function calculateCoilDurationH(heatCapacityKjPerK, inputs) {
  const { steamTemperatureC, initialTemperatureC, finalTemperatureC } = inputs;
  const conductanceKwPerK = (inputs.heatTransferCoefficientWPerM2K * inputs.coilAreaM2) / 1000;
  const timeConstantH = heatCapacityKjPerK / conductanceKwPerK / 3600;
  return (
    timeConstantH *
    Math.log((steamTemperatureC - initialTemperatureC) / (steamTemperatureC - finalTemperatureC))
  );
}
