import { describe, expect, it } from "vitest";

import { createSurveyVessel, finishTestSurvey } from "@/tests/support/surveyFixtures";
import { createTestTank } from "@/tests/support/testWorkspace";

import { buildOrbDraft, describeOrbDraftChecks } from "./orbDraft";

describe("buildOrbDraft", () => {
  it("leaves a deleted tank for the user to choose", async () => {
    const workspace = await createSurveyVessel();
    const { result, tanks } = await finishTestSurvey(workspace);

    const { input } = buildOrbDraft(result, [tanks[0]]);

    expect(input.tanks.map((tank) => tank.tankId)).toEqual([tanks[0].id, ""]);
  });

  it("drafts a lube oil entry for lube oil tanks", async () => {
    const workspace = await createSurveyVessel();
    const tanks = [await createTestTank(workspace, { content: "LO" })];
    const { result } = await finishTestSurvey({ ...workspace, tanks });

    expect(buildOrbDraft(result, tanks).operation).toBe("lubricatingOilBunkering");
  });
});

describe("describeOrbDraftChecks", () => {
  it("names consumed fuel that no tank's gain includes", async () => {
    const workspace = await createSurveyVessel();
    const { result, tanks } = await finishTestSurvey(workspace, {
      delivery: { consumedMassT: "1" },
    });

    expect(describeOrbDraftChecks(buildOrbDraft(result, tanks))).toMatch(
      /gained 38\.000\st, but 39\.000\st was received/,
    );
  });
});
