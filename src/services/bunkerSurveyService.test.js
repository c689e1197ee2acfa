import { beforeEach, describe, expect, it } from "vitest";

import { buildSurveyReport } from "@/src/reports/survey/buildSurveyReport";
import { evaluateSurvey } from "@/src/surveys/evaluateSurvey";
import {
  createSurveyVessel,
  finishTestSurvey,
  startTestSurvey,
} from "@/tests/support/surveyFixtures";
import { TODAY } from "@/tests/support/testDevice";
import { failStatements, makeVesselReadOnly } from "@/tests/support/testWorkspace";
import {
  createTransferVessel,
  listBalancesM3,
  recordTestTransfer,
} from "@/tests/support/transferFixtures";

const DOUBLED_CALIBRATION = [
  { levelCm: 0, volumeM3: 0 },
  { levelCm: 200, volumeM3: 80 },
];

let workspace, services, surveys, tanks;

beforeEach(async () => {
  workspace = await createSurveyVessel();
  ({ services, tanks } = workspace);
  surveys = services.bunkerSurveys;
});

function doubleFirstTankTable() {
  return services.tanks.updateTank(tanks[0].id, { ...tanks[0], calibration: DOUBLED_CALIBRATION });
}

describe("finishSurvey", () => {
  it("sets the balances to the closing volumes", async () => {
    await finishTestSurvey(workspace);

    expect(await listBalancesM3(workspace)).toEqual([30, 30]);
  });

  it.each(["finishSurvey", "saveDraft"])("makes a later %s fail", async (methodName) => {
    const { id, inputs } = await finishTestSurvey(workspace);

    await expect(surveys[methodName](id, inputs)).rejects.toMatchObject({ code: "surveyFinished" });
  });

  it("keeps a sounding taken after the closing readings", async () => {
    await services.soundings.recordSounding(tanks[0].id, { mode: "sounding", readingCm: 140 });

    await finishTestSurvey(workspace);

    expect(await listBalancesM3(workspace)).toEqual([28, 30]);
  });

  it("keeps a transfer recorded after the closing readings", async () => {
    const vessel = await createTransferVessel();
    await recordTestTransfer(vessel);
    const transferTanks = await vessel.services.tanks.listTanks(vessel.vesselId);

    await finishTestSurvey({ ...vessel, tanks: transferTanks });

    expect(await listBalancesM3(vessel)).toEqual([25, 35]);
  });

  it("keeps the closing instant when the phone's time zone has changed", async () => {
    workspace.adapters.clock.setTimeZone("Asia/Dubai");

    const { result } = await finishTestSurvey(workspace);

    expect(result.closing.takenAt).toBe("2027-03-11T08:00:00.000Z");
  });

  it("compares in vacuum when the delivery note is in vacuum", async () => {
    const { result } = await finishTestSurvey(workspace, { delivery: { massBasis: "vacuum" } });

    expect(result.comparison).toMatchObject({ receivedMassT: 38.044, differenceT: -1.956 });
  });

  it("applies a table changed during the survey to both stages", async () => {
    const { id, inputs } = await startTestSurvey(workspace);
    await doubleFirstTankTable();

    await surveys.finishSurvey(id, inputs);

    expect((await surveys.getSurvey(id)).result.tanks[0].changeT).toBe(38);
  });

  it("refuses a survey with a deleted tank", async () => {
    await services.tanks.deleteTank(tanks[1].id);

    await expect(finishTestSurvey(workspace)).rejects.toThrow("Starboard has been deleted");
  });

  it.each([
    ["Choose at least one tank", { setup: { tanks: [] } }],
    ["No reading for Port, Starboard", { opening: { readings: {} } }],
    ["before the opening time", { closing: { takenAt: { day: TODAY, time: "0359" } } }],
    ["in the future", { closing: { takenAt: { day: TODAY, time: "1001" } } }],
    ["in air or vacuum", { delivery: { massBasis: null } }],
    ["consumed meanwhile, or 0", { delivery: { consumedMassT: "" } }],
  ])('refuses with "%s"', async (expectedMessage, overrides) => {
    await expect(finishTestSurvey(workspace, overrides)).rejects.toThrow(expectedMessage);
  });

  it("leaves the survey open when the write fails", async () => {
    const { id, inputs } = await startTestSurvey(workspace);
    failStatements(workspace, /INSERT INTO tankEvents/);

    await expect(surveys.finishSurvey(id, inputs)).rejects.toThrow("full");

    expect(await surveys.getSurvey(id)).toMatchObject({ inputs, result: null });
  });

  it("refuses a read-only vessel", async () => {
    const { id, inputs } = await startTestSurvey(workspace);
    await makeVesselReadOnly(workspace);

    await expect(surveys.finishSurvey(id, inputs)).rejects.toThrow("read-only");
  });
});

describe("a closing time of 08:00 and a sounding at 10:00", () => {
  async function startSurveyTypedAt(time) {
    await services.soundings.recordSounding(tanks[0].id, { mode: "sounding", readingCm: 100 });
    const survey = await startTestSurvey(workspace);
    survey.inputs.closing.readings[tanks[0].id].enteredAt = `${TODAY}T${time}:00.000Z`;
    workspace.adapters.clock.setNow(`${TODAY}T15:00:00Z`);
    return survey;
  }

  function listAmbiguousReadings(survey) {
    const { closing } = evaluateSurvey({ ...survey, now: workspace.adapters.clock.getNow() });
    return surveys.listAmbiguousReadings(closing);
  }

  it("make a reading typed at 14:00 ambiguous", async () => {
    const survey = await startSurveyTypedAt("14:00");

    expect(await listAmbiguousReadings(survey)).toMatchObject([
      { tank: { name: "Port" }, eventAt: "2027-03-11T10:00:00.000Z" },
    ]);
  });

  it("leave a reading typed at 09:00 unambiguous", async () => {
    const survey = await startSurveyTypedAt("09:00");

    expect(await listAmbiguousReadings(survey)).toEqual([]);
  });

  it("let the later reading of a tank in lateTankIds set the balance", async () => {
    const { id, inputs } = await startSurveyTypedAt("14:00");

    await surveys.finishSurvey(id, inputs, { lateTankIds: [tanks[0].id] });

    expect(await listBalancesM3(workspace)).toEqual([30, 30]);
  });
});

describe("a finished survey", () => {
  it("keeps its report when a table changes, a tank is deleted and the vessel is renamed", async () => {
    const { id, result } = await finishTestSurvey(workspace);

    await doubleFirstTankTable();
    await services.tanks.deleteTank(tanks[1].id);
    await services.vessels.updateVessel(workspace.vesselId, { name: "MV Renamed" });

    const reloadedSurvey = await surveys.getSurvey(id);
    expect(buildSurveyReport(reloadedSurvey.result)).toEqual(buildSurveyReport(result));
  });

  it.each(["reopenSurvey", "deleteSurvey"])("sets no balance after %s", async (methodName) => {
    const { id } = await finishTestSurvey(workspace);

    await surveys[methodName](id);

    expect(await listBalancesM3(workspace)).toEqual([5, 5]);
  });

  it("cannot be reopened once a tank is deleted", async () => {
    const { id } = await finishTestSurvey(workspace);
    await services.tanks.deleteTank(tanks[1].id);

    await expect(surveys.reopenSurvey(id)).rejects.toMatchObject({
      userMessage: "This survey cannot be reopened, because Starboard has been deleted.",
    });
  });
});

describe("listSurveys", () => {
  async function listSurveyIds() {
    const rows = await surveys.listSurveys(workspace.vesselId, { limit: 40, offset: 0 });
    return rows.map((row) => row.id);
  }

  it("lists open surveys first", async () => {
    const openSurvey = await startTestSurvey(workspace);
    const finishedSurvey = await finishTestSurvey(workspace);

    expect(await listSurveyIds()).toEqual([openSurvey.id, finishedSurvey.id]);
  });

  it("omits a survey that was never edited", async () => {
    await surveys.createSurvey(workspace.vesselId);

    expect(await listSurveyIds()).toEqual([]);
  });
});
