import fc from "fast-check";
import { expect, it } from "vitest";

import { formatFieldText } from "@/src/lib/numbers";
import { buildExampleValues } from "@/tests/support/calculatorExamples";

import { evaluateCalculator } from "./evaluateCalculator";
import { CALCULATORS } from "./index";
import { buildSketchLayout } from "./tankGeometry/sketchLayout";

const RUN_OPTIONS = { seed: 20270311, numRuns: 500 };
const MALFORMED_TEXT_PATTERN = /NaN|Infinity|undefined|\de[+-]\d/;

/** Mixes range limits, extreme doubles and the example's figures, so cross-field checks often pass. */
function createValuesArbitrary(calculator) {
  const exampleValues = buildExampleValues(calculator.id);
  const entries = calculator.fields.map(({ name, options, min, max }) => {
    if (options) return [name, fc.constantFrom(...options.map((option) => option.value))];
    const numberArbitrary = fc.oneof(
      fc.constantFrom(min, max),
      fc.double({ min, max, noNaN: true }),
      fc.nat(1000).map((step) => min + ((max - min) * step) / 1000),
    );
    return [
      name,
      fc.oneof(
        { arbitrary: numberArbitrary.map(formatFieldText), weight: 12 },
        { arbitrary: fc.constant(exampleValues[name]), weight: 6 },
        fc.constant(""),
      ),
    ];
  });
  return fc.record(Object.fromEntries(entries));
}

it.each(CALCULATORS)("$id gives finite results for every accepted input", (calculator) => {
  const property = fc.property(createValuesArbitrary(calculator), (values) => {
    const { panel, tableRows, result } = evaluateCalculator(calculator, values);
    fc.pre(result !== null);

    const { outputs, ...texts } = result;
    expect(
      Object.values(outputs).filter((value) => value !== null && !Number.isFinite(value)),
    ).toEqual([]);
    expect(JSON.stringify([panel, tableRows, texts])).not.toMatch(MALFORMED_TEXT_PATTERN);
  });

  fc.assert(property, RUN_OPTIONS);
});

it.each(CALCULATORS.filter(({ sketch }) => sketch))(
  "$id has a finite sketch for any input",
  (calculator) => {
    const property = fc.property(createValuesArbitrary(calculator), (values) => {
      const { result } = evaluateCalculator(calculator, values);

      const { tankFaces, liquidFaces, dimensions } = buildSketchLayout(
        calculator,
        values,
        result?.outputs,
      );

      const endPoints = dimensions.map(({ start, end }) => [start, end]);
      expect([tankFaces, liquidFaces, endPoints].flat(3).every(Number.isFinite)).toBe(true);
    });

    fc.assert(property, RUN_OPTIONS);
  },
);
