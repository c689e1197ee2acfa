import { defineCalculator } from "../defineCalculator";

const TYPICAL_COEFFICIENTS_PER_K = {
  steel: 12e-6,
  stainlessSteel: 17e-6,
  copper: 17e-6,
  aluminium: 23e-6,
};

export const thermalExpansion = defineCalculator({
  id: "thermalExpansion",
  title: "Thermal expansion",
  description: "Growth of a pipe, shaft or shrink fit",
  icon: "resize-outline",
  keywords: "length contraction",
  isEstimate: ({ material }) => material !== "other",
  fields: [
    {
      name: "material",
      label: "Material",
      options: [
        { value: "steel", label: "Steel" },
        { value: "stainlessSteel", label: "Stainless steel" },
        { value: "copper", label: "Copper" },
        { value: "aluminium", label: "Aluminium" },
        { value: "other", label: "Other" },
      ],
    },
    { name: "lengthM", label: "Length", unit: "m", min: 0.001, max: 1000 },
    {
      name: "temperatureChangeK",
      label: "Temperature change",
      unit: "K",
      min: -500,
      max: 1000,
      hint: "The change is negative for cooling.",
    },
    {
      name: "expansionCoefficientPerK",
      label: "Expansion coefficient",
      term: "Coefficient",
      unit: "per K",
      min: 0,
      max: 0.0005,
      hint: "For comparison, steel is 0.000012.",
      isVisible: ({ material }) => !(material in TYPICAL_COEFFICIENTS_PER_K),
    },
  ],
  calculateOutputs({
    material,
    lengthM,
    temperatureChangeK,
    expansionCoefficientPerK = TYPICAL_COEFFICIENTS_PER_K[material],
  }) {
    return {
      expansionCoefficientPerK,
      expansionMm: 1000 * expansionCoefficientPerK * lengthM * temperatureChangeK,
    };
  },
  outputs: [
    { name: "expansionCoefficientPerK", label: "Coefficient", unit: "per K" },
    {
      name: "expansionMm",
      label: "Expansion",
      unit: "mm",
      decimalCount: 3,
      formula: "1000 × {expansionCoefficientPerK} × {lengthM} × {temperatureChangeK}",
    },
  ],
  resultNames: ["expansionMm", "expansionCoefficientPerK"],
  notes: [
    "The part is evenly heated and free to move. For a shrink fit, enter the diameter as the length.",
    "The listed materials use typical coefficients. Choose Other to enter the alloy's own.",
  ],
});
