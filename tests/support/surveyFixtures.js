import { BLANK_ROUND } from "@/src/surveys/soundingRound";
import { BLANK_SURVEY, buildBlankReading } from "@/src/surveys/surveyInputs";

import { TODAY } from "./testDevice";
import { createTestTank, createTestVessel } from "./testWorkspace";

/** A vessel with `tanks` "Port" and "Starboard": HFO, 0.2 m³ per cm, each holding 5 m³. */
export async function createSurveyVessel() {
  const workspace = await createTestVessel();
  const tanks = [];
  for (const name of ["Port", "Starboard"]) {
    tanks.push(await createTestTank(workspace, { name, openingQuantityM3: 5 }));
  }
  return { ...workspace, tanks };
}

/** A draft with one of `soundingTexts` per tank, entered at the clock's current time. */
export function buildRoundDraft({ adapters, tanks }, soundingTexts) {
  const enteredAt = adapters.clock.getNow().toISOString();
  const entries = soundingTexts.map((text, index) => [
    tanks[index].id,
    { mode: "sounding", text, enteredAt },
  ]);
  return { ...BLANK_ROUND, readings: Object.fromEntries(entries) };
}

export function saveTestRound(workspace, soundingTexts) {
  const draft = buildRoundDraft(workspace, soundingTexts);
  return workspace.services.soundingRounds.saveRound(workspace.vesselId, draft);
}

/**
 * Complete inputs: each tank goes from 50 cm (9.5 t in air) at 04:00 to 150 cm (28.5 t) at 08:00.
 * Two tanks receive 38 t, against 40 t on the delivery note.
 */
export function buildSurveyInputs({ tanks }, overrides = {}) {
  return {
    setup: {
      ...BLANK_SURVEY.setup,
      tanks: tanks.map(({ id, name }) => ({ id, name })),
      port: "Fujairah",
      ...overrides.setup,
    },
    opening: { ...buildStage(tanks, { time: "04:00", readingCm: "50" }), ...overrides.opening },
    closing: { ...buildStage(tanks, { time: "08:00", readingCm: "150" }), ...overrides.closing },
    delivery: { ...BLANK_SURVEY.delivery, bdnMassT: "40", massBasis: "air", ...overrides.delivery },
  };
}

/** Returns the open survey. `overrides` go to buildSurveyInputs. */
export async function startTestSurvey(workspace, overrides) {
  const { bunkerSurveys } = workspace.services;
  const { id } = await bunkerSurveys.createSurvey(workspace.vesselId);
  await bunkerSurveys.saveDraft(id, buildSurveyInputs(workspace, overrides));
  return bunkerSurveys.getSurvey(id);
}

export async function finishTestSurvey(workspace, overrides) {
  const { bunkerSurveys } = workspace.services;
  const { id, inputs } = await startTestSurvey(workspace, overrides);
  await bunkerSurveys.finishSurvey(id, inputs);
  return bunkerSurveys.getSurvey(id);
}

function buildStage(tanks, { time, readingCm }) {
  const fields = { mode: "sounding", readingCm, temperatureC: "15", density15TPerM3: "0.9511" };
  const entries = tanks.map((tank) => [tank.id, { ...buildBlankReading(tank), ...fields }]);
  return {
    takenAt: { day: TODAY, time },
    timeZone: "UTC",
    trimM: "0",
    heelDeg: "0",
    readings: Object.fromEntries(entries),
  };
}
