import { beforeEach, describe, expect, it } from "vitest";

import { BLANK_ROUND, evaluateRound, summarizeRound } from "@/src/surveys/soundingRound";
import { buildRoundDraft, createSurveyVessel, saveTestRound } from "@/tests/support/surveyFixtures";
import { failStatements, makeVesselReadOnly } from "@/tests/support/testWorkspace";
import { listBalancesM3 } from "@/tests/support/transferFixtures";

let workspace, services, vesselId, tanks;

beforeEach(async () => {
  workspace = await createSurveyVessel();
  ({ services, vesselId, tanks } = workspace);
});

function getRound() {
  return services.soundingRounds.getRound(vesselId);
}

async function storeDraft(soundingTexts) {
  const draft = buildRoundDraft(workspace, soundingTexts);
  await services.soundingRounds.saveDraft(vesselId, draft);
  return draft;
}

describe("saveRound", () => {
  it("skips a blank reading", async () => {
    await saveTestRound(workspace, ["100", " "]);

    expect(await listBalancesM3(workspace)).toEqual([20, 5]);
  });

  it("records a reading of 0", async () => {
    await saveTestRound(workspace, ["0", "12,5"]);

    expect(await listBalancesM3(workspace)).toEqual([0, 2.5]);
  });

  it("names an invalid reading and saves no other", async () => {
    await expect(saveTestRound(workspace, ["100", "250"])).rejects.toMatchObject({
      userMessage: expect.stringMatching(/^Starboard: 250\scm is outside/),
    });
    expect(await listBalancesM3(workspace)).toEqual([5, 5]);
  });

  it("records yesterday's draft at yesterday's time", async () => {
    const draft = await storeDraft(["100"]);
    workspace.adapters.clock.setNow("2027-03-12T09:00:00Z");

    await services.soundingRounds.saveRound(vesselId, draft);

    expect((await getRound()).tanks[0].measuredAt).toBe("2027-03-11T10:00:00.000Z");
  });

  it("ignores the reading of a deleted tank", async () => {
    await services.tanks.deleteTank(tanks[0].id);

    await saveTestRound(workspace, ["100", "50"]);

    expect(await listBalancesM3(workspace)).toEqual([10]);
  });

  it("keeps a reading's mode when the tank's default changes", async () => {
    const draft = await storeDraft(["50"]);
    const changes = { mode: "ullage", referenceHeightCm: 200 };
    await services.tanks.updateTank(tanks[0].id, { ...tanks[0], ...changes });

    await services.soundingRounds.saveRound(vesselId, draft);

    expect(await listBalancesM3(workspace)).toEqual([10, 5]);
  });

  it("clears the draft", async () => {
    await services.soundingRounds.saveRound(vesselId, await storeDraft(["100"]));

    expect((await getRound()).draft).toEqual(BLANK_ROUND);
  });

  it("keeps the draft when the write fails", async () => {
    const draft = await storeDraft(["100"]);
    failStatements(workspace, /INSERT INTO tankEvents/);

    await expect(services.soundingRounds.saveRound(vesselId, draft)).rejects.toThrow("full");

    expect((await getRound()).draft).toEqual(draft);
  });

  it("refuses a read-only vessel", async () => {
    await makeVesselReadOnly(workspace);

    await expect(saveTestRound(workspace, ["100"])).rejects.toThrow("read-only");
  });
});

describe("saveDraft", () => {
  it("changes no balance", async () => {
    await storeDraft(["100"]);

    expect(await listBalancesM3(workspace)).toEqual([5, 5]);
  });

  it("does not keep a trim without readings", async () => {
    await services.soundingRounds.saveDraft(vesselId, { ...BLANK_ROUND, trimM: "2" });

    expect((await getRound()).draft.trimM).toBe("");
  });
});

describe("summarizeRound", () => {
  async function summarizeDraft(soundingTexts) {
    await storeDraft(soundingTexts);
    const now = workspace.adapters.clock.getNow();
    return summarizeRound(evaluateRound({ ...(await getRound()), now }))[0];
  }

  it("counts an unread tank in the total but not in the change", async () => {
    await saveTestRound(workspace, ["100", "100"]);

    expect(await summarizeDraft(["90"])).toMatchObject({ totalM3: 38, changeM3: -2, readCount: 1 });
  });

  it("compares with the last round, not with a later single sounding", async () => {
    await saveTestRound(workspace, ["100"]);
    await services.soundings.recordSounding(tanks[0].id, { mode: "sounding", readingCm: 95 });

    expect((await summarizeDraft(["90"])).changeM3).toBe(-2);
  });

  it("has no change before the first round", async () => {
    expect((await summarizeDraft(["90"])).changeM3).toBeNull();
  });
});
