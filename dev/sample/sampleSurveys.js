import { getWallTime } from "@/src/lib/timeZones";
import { BLANK_SURVEY, buildBlankReading } from "@/src/surveys/surveyInputs";

// By tank name: [sounding in cm, temperature in °C, density in t/m³, free water dip in cm]
const OPENING_READINGS = {
  "No.1 FO Tank P": ["212", "38", "0.9482"],
  "No.1 FO Tank S": ["164", "37.5", "0.9482", "3"],
  "No.2 FO Tank P": ["96", "34", "0.9482"],
  "No.2 FO Tank S": ["72", "34", "0.9482"],
};
const CLOSING_READINGS = {
  "No.1 FO Tank P": ["1012", "43", "0.9561"],
  "No.1 FO Tank S": ["884", "43.5", "0.9563", "3"],
  "No.2 FO Tank P": ["214", "39", "0.9534"],
  "No.2 FO Tank S": ["188", "39.5", "0.9541"],
};

/** A finished survey with a short delivery 12 days ago, and yesterday's sounding round. */
export async function seedSurveys(context) {
  await seedBunkerSurvey(context);
  await seedSoundingRound(context);
}

async function seedBunkerSurvey(context) {
  const { services, clock, vessel, tanksByName } = context;
  clock.setHoursAgo(12 * 24 + 6);
  const survey = await services.bunkerSurveys.createSurvey(vessel.id);
  const opening = buildStage(context, { trimM: "2.1", heelDeg: "0" }, OPENING_READINGS);
  clock.setHoursAgo(12 * 24);
  await services.bunkerSurveys.finishSurvey(survey.id, {
    setup: {
      tanks: Object.keys(OPENING_READINGS).map((name) => ({ id: tanksByName[name].id, name })),
      port: "Singapore",
      supplierName: "Sample Marine Fuels",
      bargeName: "Bunker barge No.7",
    },
    opening,
    closing: buildStage(context, { trimM: "1.4", heelDeg: "-0.5" }, CLOSING_READINGS),
    delivery: {
      ...BLANK_SURVEY.delivery,
      bdnMassT: "870",
      massBasis: "air",
      bdnNumber: "SG-48213",
      fuelGrade: "RMG 380",
      sulphurPercent: "0.47",
    },
  });
}

function buildStage({ clock, tanksByName }, trimAndHeel, readingsByName) {
  const timeZone = clock.getTimeZone();
  const readings = {};
  for (const [name, texts] of Object.entries(readingsByName)) {
    const [readingCm, temperatureC, density15TPerM3, freeWaterCm = ""] = texts;
    const tank = tanksByName[name];
    const fields = { mode: "sounding", readingCm, temperatureC, density15TPerM3, freeWaterCm };
    readings[tank.id] = { ...buildBlankReading(tank), ...fields };
  }
  return { ...trimAndHeel, takenAt: getWallTime(clock.getNow(), timeZone), timeZone, readings };
}

/** Replaces each tank's sounding of yesterday with the same reading in one round. */
async function seedSoundingRound({ services, clock, vessel, tanksByName }) {
  const readings = {};
  for (const { id } of Object.values(tanksByName)) {
    const events = await services.soundings.listTankEvents(id, { limit: 40, offset: 0 });
    const [, sounding] = events.filter((event) => event.kind === "sounding");
    await services.soundings.deleteSounding(sounding.id);
    const { mode, readingCm } = sounding.reading;
    readings[id] = { mode, text: String(readingCm), enteredAt: sounding.occurredAt };
  }
  clock.setHoursAgo(24);
  await services.soundingRounds.saveRound(vessel.id, { trimM: "1.2", heelDeg: "0", readings });
}
