import { LIQUID_DENSITY_FIELD } from "../commonFields";
import { ATMOSPHERE_BAR, GRAVITY_M_PER_S2 } from "../constants";
import { defineCalculator } from "../defineCalculator";

const PRESSURE_RANGE = { unit: "bar abs", min: 0, max: 100 };

export const npshAvailable = defineCalculator({
  id: "npshAvailable",
  title: "NPSH available",
  description: "Suction head against cavitation",
  icon: "water-outline",
  keywords: "net positive pump lift",
  fields: [
    {
      name: "surfacePressureBarAbs",
      label: "Surface pressure",
      ...PRESSURE_RANGE,
      defaultValue: String(ATMOSPHERE_BAR),
      hint: "Both pressures are absolute. A vented tank is at 1.01325 bar.",
    },
    { name: "vapourPressureBarAbs", label: "Vapour pressure", ...PRESSURE_RANGE },
    {
      name: "staticHeadM",
      label: "Static head",
      unit: "m",
      min: -50,
      max: 100,
      hint: "Static head is negative when the liquid is below the pump.",
    },
    { name: "suctionLossM", label: "Suction line loss", unit: "m", min: 0, max: 100 },
    LIQUID_DENSITY_FIELD,
  ],
  findErrors({ surfacePressureBarAbs, vapourPressureBarAbs }) {
    if (vapourPressureBarAbs <= surfacePressureBarAbs) return null;
    return {
      vapourPressureBarAbs:
        "The vapour pressure cannot be above the surface pressure. Check that both are absolute.",
    };
  },
  calculateOutputs(inputs) {
    const pressureMarginPa = 1e5 * (inputs.surfacePressureBarAbs - inputs.vapourPressureBarAbs);
    const pressureHeadM = pressureMarginPa / (inputs.densityKgPerM3 * GRAVITY_M_PER_S2);
    return {
      pressureHeadM,
      npshAvailableM: pressureHeadM + inputs.staticHeadM - inputs.suctionLossM,
    };
  },
  outputs: [
    {
      name: "pressureHeadM",
      label: "Pressure head",
      unit: "m",
      decimalCount: 2,
      formula:
        "100000 × ({surfacePressureBarAbs} − {vapourPressureBarAbs}) / ({densityKgPerM3} × 9.80665)",
    },
    {
      name: "npshAvailableM",
      label: "NPSH available",
      unit: "m",
      decimalCount: 2,
      formula: "{pressureHeadM} + {staticHeadM} − {suctionLossM}",
    },
  ],
  resultNames: ["npshAvailableM"],
  findWarning({ npshAvailableM }) {
    return npshAvailableM > 0 ? null : "The liquid will boil before it reaches the pump.";
  },
  notes: ["The result must exceed the NPSH that the pump's curve requires at this flow."],
});
