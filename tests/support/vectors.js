import { expect } from "vitest";

/** Asserts that each expected value of `vector` matches `outputs` within its absolute tolerance. */
export function expectVectorOutputs(outputs, { expected, tolerance }) {
  for (const [name, expectedValue] of Object.entries(expected)) {
    expect(
      Math.abs(outputs[name] - expectedValue),
      `${name} is ${outputs[name]}, expected ${expectedValue}`,
    ).toBeLessThanOrEqual(tolerance[name]);
  }
}
