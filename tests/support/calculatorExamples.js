import { getCalculator } from "@/src/calculators";
import { getDefaultValues } from "@/src/calculators/defineCalculator";
import { evaluateCalculator } from "@/src/calculators/evaluateCalculator";

import EXAMPLES from "../fixtures/calculatorExamples.json";

/** Returns the `values` to type over a calculator's defaults, and the expected `resultText`. */
export function getExample(calculatorId) {
  return EXAMPLES[calculatorId];
}

export function buildExampleValues(calculatorId, overrides) {
  return {
    ...getDefaultValues(getCalculator(calculatorId)),
    ...getExample(calculatorId).values,
    ...overrides,
  };
}

export function evaluateExample(calculatorId, overrides) {
  return evaluateCalculator(
    getCalculator(calculatorId),
    buildExampleValues(calculatorId, overrides),
  );
}

/** Returns the input of createCalculation for a calculator's example. */
export function buildExampleRecord(calculatorId, title) {
  const { outputs, resultText } = evaluateExample(calculatorId).result;
  return {
    kind: calculatorId,
    title,
    inputs: buildExampleValues(calculatorId, { title }),
    outputs,
    resultText,
  };
}
