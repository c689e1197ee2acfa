import { describe, expect, it } from "vitest";

import { buildSurveyInputs } from "@/tests/support/surveyFixtures";

import { evaluateSurvey } from "./evaluateSurvey";
import { buildBlankReading } from "./surveyInputs";

const TANK = {
  id: "port",
  name: "Port",
  content: "HFO",
  calibration: [
    { levelCm: 0, volumeM3: 0 },
    { levelCm: 200, volumeM3: 40 },
  ],
};

function evaluateInputs(overrides) {
  const tanks = [TANK];
  const inputs = buildSurveyInputs({ tanks }, overrides);
  return evaluateSurvey({ inputs, tanks, now: new Date("2027-03-11T10:00:00Z") });
}

describe("evaluateSurvey", () => {
  it.each(["bdnMassT", "consumedMassT"])('rejects a %s of "1,250" as ambiguous', (fieldName) => {
    const { delivery } = evaluateInputs({ delivery: { [fieldName]: "1,250" } });

    expect(delivery.errors[fieldName]).toMatch("could mean 1250 or 1.25");
  });

  it.each([
    ["565.250", 565.25],
    ["38,044", 38.044],
    ["1250.000", 1250],
    ["1,2500", 1.25],
  ])('parses a delivery note of "%s" t', (bdnMassT, expectedMassT) => {
    expect(evaluateInputs({ delivery: { bdnMassT } }).comparison.bdnMassT).toBe(expectedMassT);
  });

  it("gives no difference until the delivery note's mass basis is chosen", () => {
    const { comparison } = evaluateInputs({ delivery: { massBasis: null } });

    expect(comparison).toMatchObject({ receivedMassT: 19, differenceT: null });
  });

  it("starts a closing reading with the VCF method of its opening reading", () => {
    const { closing } = evaluateInputs({
      opening: { readings: { port: buildBlankReading(TANK, "manual") } },
      closing: { readings: {} },
    });

    expect(closing.rows[0].values.vcfMethod).toBe("manual");
  });
});
