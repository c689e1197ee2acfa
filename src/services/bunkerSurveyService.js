import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { evaluateSurvey } from "@/src/surveys/evaluateSurvey";
import {
  BLANK_SURVEY,
  getStepLabel,
  isBunkerTank,
  listDeletedTanks,
} from "@/src/surveys/surveyInputs";
import { buildSurveyResult } from "@/src/surveys/surveyResult";

import { LATEST_ONLY } from "./balanceBefore";
import { selectProfile } from "./profileService";
import { buildSoundingEvent } from "./soundingService";
import { writeTankEvents } from "./tankEvents";
import { selectTanks, selectTankWithTable } from "./tankRows";
import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

export function createBunkerSurveyService({ database, clock, createId }) {
  /** Returns a page of summaries: open surveys first, then the latest first. */
  async function listSurveys(vesselId, { limit, offset }) {
    const rows = await database.selectRows(
      `SELECT id, finishedAt, inputs -> 'setup' AS setup, result -> 'comparison' AS comparison,
         coalesce(result ->> '$.closing.takenAt', createdAt) AS occurredAt
       FROM bunkerSurveys WHERE vesselId = ? AND inputs <> 'null'
       ORDER BY finishedAt IS NULL DESC, createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [vesselId, limit, offset],
    );
    return rows.map((row) => ({
      ...row,
      setup: JSON.parse(row.setup),
      comparison: JSON.parse(row.comparison),
    }));
  }

  /** `result` is null until the survey is finished. `tanks` are those that it can cover today. */
  function getSurvey(surveyId) {
    return database.runExclusive(async (reader) => {
      const row = await reader.selectRow("SELECT * FROM bunkerSurveys WHERE id = ?", [surveyId]);
      requireRecord(row, "bunkerSurveys", surveyId);
      const inputs = JSON.parse(row.inputs) ?? BLANK_SURVEY;
      const tanks = await selectSurveyTanks(reader, row.vesselId, inputs);
      const result = JSON.parse(row.result);
      const orbEntryId = result && (await findOrbEntryId(reader, result));
      return { ...row, inputs, result, tanks, orbEntryId };
    });
  }

  /** The survey is listed from its first edit. It replaces any survey that was never edited. */
  function createSurvey(vesselId) {
    return runVesselTransaction(database, vesselId, async (transaction) => {
      await transaction.runStatement(
        "DELETE FROM bunkerSurveys WHERE vesselId = ? AND inputs = 'null'",
        [vesselId],
      );
      const survey = { id: createId(), vesselId, createdAt: clock.getNow().toISOString() };
      await transaction.insertRow("bunkerSurveys", survey);
      return survey;
    });
  }

  function saveDraft(surveyId, inputs) {
    return runSurveyTransaction(surveyId, async (transaction, survey) => {
      assertSurveyOpen(survey);
      await transaction.updateRow("bunkerSurveys", surveyId, { inputs: JSON.stringify(inputs) });
    });
  }

  /**
   * Returns `{ tank, enteredAt, eventAt }` for each reading of the evaluated `closing` stage that was
   * typed after a tank event later than the closing time. Only the user knows which came first.
   */
  async function listAmbiguousReadings({ rows, takenAt }) {
    const readings = [];
    for (const { tank, values } of rows.filter((row) => row.values.enteredAt)) {
      const event = await database.selectRow(
        `SELECT occurredAt FROM tankEvents
         WHERE tankId = ? AND sortMinute > substr(?, 1, 16) AND occurredAt < ? ${LATEST_ONLY}`,
        [tank.id, takenAt, values.enteredAt],
      );
      if (event) readings.push({ tank, enteredAt: values.enteredAt, eventAt: event.occurredAt });
    }
    return readings;
  }

  /**
   * Stores the result, and sets the balances at the closing time. A tank in `lateTankIds` gets its
   * balance at the `enteredAt` of its closing reading instead.
   */
  function finishSurvey(surveyId, inputs, { lateTankIds = [] } = {}) {
    return runSurveyTransaction(surveyId, async (transaction, survey) => {
      assertSurveyOpen(survey);
      const now = clock.getNow();
      const tanks = await selectSurveyTanks(transaction, survey.vesselId, inputs);
      const evaluation = evaluateSurvey({ inputs, tanks, now });
      assertSurveyComplete(surveyId, evaluation);

      const vessel = await transaction.selectRow(
        "SELECT name, imo, flag FROM vessels WHERE id = ?",
        [survey.vesselId],
      );
      const { name, rank } = await selectProfile(transaction);
      const result = buildSurveyResult({ inputs, evaluation, vessel, officer: { name, rank } });
      await transaction.updateRow("bunkerSurveys", surveyId, {
        inputs: JSON.stringify(inputs),
        result: JSON.stringify(result),
        finishedAt: now.toISOString(),
      });
      const events = buildClosingEvents(evaluation.closing, lateTankIds);
      await replaceEvents(transaction, surveyId, events);
    });
  }

  /** Removes the result and the tank events, and keeps the inputs. */
  function reopenSurvey(surveyId) {
    return runSurveyTransaction(surveyId, async (transaction, survey) => {
      assertTanksExist(survey, await selectTanks(transaction, survey.vesselId));
      await transaction.updateRow("bunkerSurveys", surveyId, { result: "null", finishedAt: null });
      await replaceEvents(transaction, surveyId, []);
    });
  }

  function deleteSurvey(surveyId) {
    return runSurveyTransaction(surveyId, (transaction) =>
      transaction.deleteRow("bunkerSurveys", surveyId),
    );
  }

  function runSurveyTransaction(id, callback) {
    return runRecordTransaction(database, { tableName: "bunkerSurveys", id }, callback);
  }

  function replaceEvents(transaction, id, events) {
    const source = { columnName: "bunkerSurveyId", id };
    return writeTankEvents(transaction, { createId, events, source });
  }

  return {
    listSurveys,
    getSurvey,
    createSurvey,
    saveDraft,
    listAmbiguousReadings,
    finishSurvey,
    reopenSurvey,
    deleteSurvey,
  };
}

/** A selected tank stays in the survey when its content is changed to something other than oil. */
async function selectSurveyTanks(reader, vesselId, inputs) {
  const selectedIds = inputs.setup.tanks.map((tank) => tank.id);
  const tanks = await selectTanks(reader, vesselId);
  return Promise.all(
    tanks
      .filter((tank) => isBunkerTank(tank) || selectedIds.includes(tank.id))
      .map((tank) => selectTankWithTable(reader, tank.id)),
  );
}

/** Returns the id of a bunkering entry that stops within the survey in one of its tanks, or null. */
async function findOrbEntryId(reader, { tanks, opening, closing }) {
  const entry = await reader.selectRow(
    `SELECT orbEntries.id FROM tankEvents JOIN orbEntries ON orbEntries.id = orbEntryId
     WHERE code = 'H' AND tankId IN (SELECT value FROM json_each(?))
       AND sortMinute BETWEEN substr(?, 1, 16) AND substr(?, 1, 16)`,
    [JSON.stringify(tanks.map((tank) => tank.id)), opening.takenAt, closing.takenAt],
  );
  return entry?.id ?? null;
}

function buildClosingEvents({ rows, takenAt }, lateTankIds) {
  return rows.map(({ tank, values, figures }) => {
    const occurredAt = lateTankIds.includes(tank.id) ? values.enteredAt : takenAt;
    return {
      ...buildSoundingEvent({ tank, input: figures.reading, occurredAt }),
      kind: "survey",
      description: "Bunker survey",
    };
  });
}

function assertSurveyOpen({ id, finishedAt }) {
  if (finishedAt === null) return;
  throw new UserFacingError(`surveyId ${id} has finishedAt ${finishedAt}`, {
    code: "surveyFinished",
    userMessage: "This survey is already finished.",
  });
}

function assertSurveyComplete(surveyId, { problems: [problem] }) {
  if (!problem) return;
  throw new UserFacingError(`Invalid ${problem.step} of surveyId ${surveyId}: ${problem.message}`, {
    code: "invalidInput",
    userMessage: `${getStepLabel(problem.step)}. ${problem.message}`,
  });
}

/** Without all of its tanks, a reopened survey could not reach its result again. */
function assertTanksExist(survey, tanks) {
  const [deletedTank] = listDeletedTanks(JSON.parse(survey.inputs), tanks);
  if (!deletedTank) return;
  throw new UserFacingError(`surveyId ${survey.id} references deleted tankId ${deletedTank.id}`, {
    code: "recordNotFound",
    userMessage: `This survey cannot be reopened, because ${deletedTank.name} has been deleted.`,
  });
}
