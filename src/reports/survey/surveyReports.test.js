import { describe, expect, it } from "vitest";

import { extractBodyText } from "@/tests/support/reportText";
import {
  buildSurveyInputs,
  createSurveyVessel,
  finishTestSurvey,
} from "@/tests/support/surveyFixtures";

import { buildProtestLetter } from "./buildProtestLetter";
import { buildSurveyReport } from "./buildSurveyReport";

async function buildResult(overrides) {
  return (await finishTestSurvey(await createSurveyVessel(), overrides)).result;
}

/** Returns the report's text after `fields` replace those of the first tank's closing reading. */
async function printClosingReading(fields) {
  const workspace = await createSurveyVessel();
  const { closing } = buildSurveyInputs(workspace);
  Object.assign(closing.readings[workspace.tanks[0].id], fields);
  const { result } = await finishTestSurvey(workspace, { closing });
  return extractBodyText(buildSurveyReport(result).html);
}

describe("buildSurveyReport", () => {
  it("prints a line whose figures follow from the printed ones", async () => {
    const text = await printClosingReading({
      readingCm: "150.0024",
      freeWaterCm: "1.0026",
      vcfMethod: "manual",
      manualVcf: "0.9809",
      density15TPerM3: "0.97125",
    });

    // 30.000 − 0.201 = 29.799; × 0.9809 = 29.230; × 0.97015 = 28.357. Unrounded, it is 28.358.
    expect(text).toContain("30.000 0.201 29.799 – 0.97125 0.9809 29.230 0.97015 28.357");
  });

  it("names the reading that uses a manual VCF", async () => {
    const text = await printClosingReading({ vcfMethod: "manual", manualVcf: "0.98" });

    expect(text).toContain("Manual VCF for Port closing");
  });
});

describe("buildProtestLetter", () => {
  it("states the shortage in tonnes and percent", async () => {
    expect(extractBodyText(buildProtestLetter(await buildResult()).html)).toContain(
      "38.000 t in air was received. The quantity received is 2.000 t (5.00 %) less",
    );
  });

  it("escapes the supplier's name", async () => {
    const result = await buildResult({ setup: { supplierName: "<b>Oil & Co" } });

    expect(buildProtestLetter(result).html).toContain("To &lt;b&gt;Oil &amp; Co");
  });
});
