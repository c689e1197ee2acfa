import { SULPHUR_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

const MIN_SULPHUR_MARGIN_PERCENT = 1e-6;

export const fuelChangeover = defineCalculator({
  id: "fuelChangeover",
  title: "Fuel changeover",
  description: "Time to reach a sulphur limit",
  icon: "timer-outline",
  keywords: "ECA SECA sulfur flushing change over",
  isEstimate: true,
  fields: [
    {
      name: "systemMassT",
      label: "Fuel in the system",
      unit: "t",
      min: 0.001,
      max: 1000,
      hint: "Count the mixing tank, pipes, heaters and any tank in which the two fuels mix.",
    },
    { name: "consumptionTPerH", label: "Consumption", unit: "t/h", min: 0.001, max: 20 },
    { name: "initialSulphurPercent", label: "Old fuel sulphur", term: "Old", ...SULPHUR_RANGE },
    { name: "newSulphurPercent", label: "New fuel sulphur", term: "New", ...SULPHUR_RANGE },
    {
      name: "targetSulphurPercent",
      label: "Sulphur limit",
      term: "Limit",
      ...SULPHUR_RANGE,
      defaultValue: "0.10",
    },
  ],
  findErrors(inputs) {
    const marginPercent = inputs.targetSulphurPercent - inputs.newSulphurPercent;
    if (isWithinLimit(inputs) || marginPercent >= MIN_SULPHUR_MARGIN_PERCENT) return null;
    return {
      newSulphurPercent: "The new fuel must be below the limit, or the system never reaches it.",
    };
  },
  calculateOutputs(inputs) {
    if (isWithinLimit(inputs)) return { fuelUsedT: 0, durationH: 0, durationMin: 0 };
    const { initialSulphurPercent, newSulphurPercent, targetSulphurPercent } = inputs;
    const dilutionRatio =
      (initialSulphurPercent - newSulphurPercent) / (targetSulphurPercent - newSulphurPercent);
    const fuelUsedT = inputs.systemMassT * Math.log(dilutionRatio);
    const durationH = fuelUsedT / inputs.consumptionTPerH;
    return { fuelUsedT, durationH, durationMin: 60 * durationH };
  },
  outputs: [
    {
      name: "fuelUsedT",
      label: "New fuel used",
      unit: "t",
      decimalCount: 2,
      formula: (figures) =>
        isWithinLimit(figures)
          ? null
          : "{systemMassT} × ln(({initialSulphurPercent} − {newSulphurPercent}) / ({targetSulphurPercent} − {newSulphurPercent}))",
      method: "The old fuel is already within the limit",
    },
    {
      name: "durationH",
      label: "Flushing time",
      unit: "h",
      decimalCount: 2,
      formula: "{fuelUsedT} / {consumptionTPerH}",
    },
    { name: "durationMin", label: "In minutes", unit: "min", decimalCount: 0 },
  ],
  resultNames: ["durationH", "durationMin", "fuelUsedT"],
  findWarning({ newSulphurPercent, targetSulphurPercent }) {
    if (newSulphurPercent <= targetSulphurPercent) return null;
    return "The new fuel is above the limit, so changing over will take the system past it.";
  },
  notes: [
    "The system is treated as one evenly mixed volume, at steady consumption.",
    "Add time for dead legs, and for changing the temperature by no more than about 2 °C a minute.",
  ],
});

function isWithinLimit({ initialSulphurPercent, targetSulphurPercent }) {
  return initialSulphurPercent <= targetSulphurPercent;
}
