import { expect, it } from "vitest";

import VECTORS from "@/tests/fixtures/vectors/bunkerMass.json";
import { expectVectorOutputs } from "@/tests/support/vectors";

import { evaluateBunker } from "./evaluateBunker";

const VALUES = {
  mode: "volume",
  observedVolumeM3: "100",
  density15TPerM3: "0.95",
  temperatureC: "40",
  vcfMethod: "54B-1980",
};

it.each(VECTORS)("matches $id", (vector) => {
  const { vcfTable, ...inputs } = vector.inputs;
  const vcfMethod = vcfTable ? `${vcfTable}-1980` : "manual";

  expectVectorOutputs(
    evaluateBunker(null, { ...inputs, mode: "volume", vcfMethod }).outputs,
    vector,
  );
});

it("offers a manual VCF for a density outside the table", () => {
  expect(evaluateBunker(null, { ...VALUES, density15TPerM3: "1.09" }).errors).toEqual({
    density15TPerM3:
      "Table 54B (1980) covers 0.6530 to 1.0750\u00A0t/m³. Check the figure, or use a manual VCF.",
  });
});

it("gives no outputs while the temperature is blank", () => {
  expect(evaluateBunker(null, { ...VALUES, temperatureC: "" }).outputs).toBeNull();
});

it("refuses a petroleum table for water", () => {
  expect(evaluateBunker({ content: "fresh water" }, VALUES).errors).toEqual({
    vcfMethod: "The petroleum tables do not apply to water. Use a manual VCF.",
  });
});

it("reports an observed volume of 1,250 as ambiguous", () => {
  const { errors } = evaluateBunker(null, { ...VALUES, observedVolumeM3: "1,250" });

  expect(errors.observedVolumeM3).toMatch(/could mean 1250 or 1.25/);
});
