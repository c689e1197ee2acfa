import { defineCalculator } from "../defineCalculator";

const TEMPERATURE_RANGE = { unit: "°C", min: -170, max: 1000 };
/** Smaller differences are binary error, and would divide 0 by 0. */
const TOLERANCE_K = 1e-6;

export const lmtd = defineCalculator({
  id: "lmtd",
  title: "Log mean temperature difference",
  description: "LMTD of a heat exchanger",
  icon: "shuffle-outline",
  keywords: "cooler heater condenser counterflow parallel",
  fields: [
    {
      name: "isCounterflow",
      label: "Flow direction",
      options: [
        { value: true, label: "Counterflow" },
        { value: false, label: "Parallel flow" },
      ],
    },
    { name: "hotInletC", label: "Hot inlet", ...TEMPERATURE_RANGE },
    { name: "hotOutletC", label: "Hot outlet", ...TEMPERATURE_RANGE },
    { name: "coldInletC", label: "Cold inlet", ...TEMPERATURE_RANGE },
    { name: "coldOutletC", label: "Cold outlet", ...TEMPERATURE_RANGE },
  ],
  findErrors(inputs) {
    if (inputs.hotOutletC > inputs.hotInletC) {
      return { hotOutletC: "The hot side cannot leave warmer than it enters." };
    }
    if (inputs.coldOutletC < inputs.coldInletC) {
      return { coldOutletC: "The cold side cannot leave colder than it enters." };
    }
    if (hasTemperatureCross(calculateEndDifferences(inputs))) {
      return {
        coldOutletC:
          "The temperatures cross: the hot side must be warmer at both ends. Check the readings and the flow direction.",
      };
    }
    return null;
  },
  calculateOutputs(inputs) {
    const differences = calculateEndDifferences(inputs);
    const { inletDifferenceK, outletDifferenceK } = differences;
    if (hasTemperatureCross(differences)) {
      throw new RangeError(
        `inletDifferenceK ${inletDifferenceK} and outletDifferenceK ${outletDifferenceK} must be positive`,
      );
    }
    const lmtdK = hasEqualEnds(differences)
      ? inletDifferenceK
      : (inletDifferenceK - outletDifferenceK) / Math.log(inletDifferenceK / outletDifferenceK);
    return { ...differences, lmtdK };
  },
  outputs: [
    {
      name: "inletDifferenceK",
      label: "At the hot inlet",
      term: "ΔT1",
      unit: "K",
      decimalCount: 1,
      formula: ({ isCounterflow }) =>
        isCounterflow ? "{hotInletC} − {coldOutletC}" : "{hotInletC} − {coldInletC}",
    },
    {
      name: "outletDifferenceK",
      label: "At the hot outlet",
      term: "ΔT2",
      unit: "K",
      decimalCount: 1,
      formula: ({ isCounterflow }) =>
        isCounterflow ? "{hotOutletC} − {coldInletC}" : "{hotOutletC} − {coldOutletC}",
    },
    {
      name: "lmtdK",
      label: "LMTD",
      unit: "K",
      decimalCount: 2,
      formula: (figures) =>
        hasEqualEnds(figures)
          ? "{inletDifferenceK}"
          : "({inletDifferenceK} − {outletDifferenceK}) / ln({inletDifferenceK} / {outletDifferenceK})",
    },
  ],
  resultNames: ["lmtdK", "inletDifferenceK", "outletDifferenceK"],
  notes: [
    "The exchanger has one pass. Several passes or cross flow need the maker's correction factor.",
  ],
});

/** Returns hot minus cold temperature at the hot side's inlet and outlet. */
function calculateEndDifferences({
  hotInletC,
  hotOutletC,
  coldInletC,
  coldOutletC,
  isCounterflow,
}) {
  return {
    inletDifferenceK: hotInletC - (isCounterflow ? coldOutletC : coldInletC),
    outletDifferenceK: hotOutletC - (isCounterflow ? coldInletC : coldOutletC),
  };
}

function hasTemperatureCross({ inletDifferenceK, outletDifferenceK }) {
  return Math.min(inletDifferenceK, outletDifferenceK) < TOLERANCE_K;
}

function hasEqualEnds({ inletDifferenceK, outletDifferenceK }) {
  return Math.abs(inletDifferenceK - outletDifferenceK) < TOLERANCE_K;
}
