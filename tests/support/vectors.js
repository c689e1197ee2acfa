import { readFileSync } from "node:fs";

import { expect } from "vitest";

/** Returns the vectors of tests/fixtures/vectors/`name`.json. */
export function readVectors(name) {
  return JSON.parse(readFileSync(`tests/fixtures/vectors/${name}.json`, "utf8"));
}

/** Asserts that each expected value of `vector` matches `outputs` within its absolute tolerance. */
export function expectVectorOutputs(outputs, { expected, tolerance }) {
  for (const [name, expectedValue] of Object.entries(expected)) {
    expect(
      Math.abs(outputs[name] - expectedValue),
      `${name} is ${outputs[name]}, expected ${expectedValue}`,
    ).toBeLessThanOrEqual(tolerance[name]);
  }
}
