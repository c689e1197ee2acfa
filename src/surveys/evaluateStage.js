import { createTimeSchema } from "@/src/orb/entrySchema";

import { evaluateSurveyTank } from "./evaluateSurveyTank";
import { buildBlankReading, getGaugeText } from "./surveyInputs";
import { sumSheetFigures } from "./surveyMass";

const timeSchemasByZone = new Map();

/**
 * Evaluates the opening or the closing `stage` over `tanks`. Each of `rows` is `{ tank, values,
 * isEntered, errors, figures? }`. `massT` is null until every row has figures. The closing stage
 * takes the evaluated opening as `previousStage`, and each tank starts with its VCF method there.
 */
export function evaluateStage(stage, { tanks, massBasis, now, previousStage }) {
  const { trimM, heelDeg, readings } = stage;
  const rows = tanks.map((tank, index) => {
    const vcfMethod = previousStage?.rows[index].values.vcfMethod;
    const values = readings[tank.id];
    if (!values) {
      return { tank, values: buildBlankReading(tank, vcfMethod), isEntered: false, errors: {} };
    }
    const evaluation = evaluateSurveyTank(tank, { ...values, trimM, heelDeg }, massBasis);
    return { tank, values, isEntered: getGaugeText(values) !== "", ...evaluation };
  });
  const massesT = rows.filter((row) => row.figures).map((row) => row.figures.massT);
  const subtotalT = massesT.length > 0 ? sumSheetFigures(massesT) : null;
  return {
    ...evaluateTime(stage, { now, earliestInstant: previousStage?.takenAt }),
    rows,
    completeCount: massesT.length,
    subtotalT,
    massT: massesT.length === rows.length ? subtotalT : null,
  };
}

/** Returns what the evaluated stage still needs, or null when it is complete. */
export function describeStageError({ rows, timeError }) {
  const invalidRow = rows.find((row) => row.isEntered && !row.figures);
  if (invalidRow) return `${invalidRow.tank.name}: ${Object.values(invalidRow.errors)[0]}`;
  const unreadNames = rows.filter((row) => !row.isEntered).map((row) => row.tank.name);
  return unreadNames.length > 0 ? `No reading for ${unreadNames.join(", ")}.` : timeError;
}

function getTimeSchema(timeZone) {
  if (!timeSchemasByZone.has(timeZone)) {
    timeSchemasByZone.set(timeZone, createTimeSchema({}, { timeZone }));
  }
  return timeSchemasByZone.get(timeZone);
}

function evaluateTime({ takenAt, timeZone }, { now, earliestInstant }) {
  const { data: instant, error } = getTimeSchema(timeZone).safeParse(takenAt);
  if (error) return { timeError: error.issues[0].message };
  if (Date.parse(instant) > now) return { timeError: "The time of the readings is in the future." };
  if (earliestInstant && instant < earliestInstant) {
    return { timeError: "The closing time is before the opening time." };
  }
  return { takenAt: instant, timeError: null };
}
