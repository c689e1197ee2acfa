import { UserFacingError } from "@/src/lib/errors";
import {
  BLANK_ROUND,
  describeRoundError,
  evaluateRound,
  isReadingEntered,
} from "@/src/surveys/soundingRound";

import { LATEST_ONLY } from "./balanceBefore";
import { buildSoundingEvent } from "./soundingService";
import { writeTankEvents } from "./tankEvents";
import { selectTanksWithTables } from "./tankRows";
import { runVesselTransaction } from "./vesselTransaction";

export function createSoundingRoundService({ database, clock, createId }) {
  /** Returns the unsaved `draft` (see BLANK_ROUND) and the `tanks` in the user's order. */
  function getRound(vesselId) {
    return database.runExclusive(async (reader) => {
      const row = await reader.selectRow(
        "SELECT draft FROM soundingRounds WHERE vesselId = ? AND savedAt IS NULL",
        [vesselId],
      );
      const tanks = await selectRoundTanks(reader, vesselId);
      return { draft: row ? JSON.parse(row.draft) : BLANK_ROUND, tanks };
    });
  }

  /** A draft without readings is not stored, so its trim cannot carry over to a later round. */
  function saveDraft(vesselId, draft) {
    return runVesselTransaction(database, vesselId, async (transaction) => {
      await deleteDraft(transaction, vesselId);
      if (!Object.values(draft.readings).some(isReadingEntered)) return;
      const row = { id: createId(), vesselId, draft: JSON.stringify(draft) };
      await transaction.insertRow("soundingRounds", row);
    });
  }

  /** Records each reading at the time it was entered. Blank readings are skipped. */
  function saveRound(vesselId, draft) {
    return runVesselTransaction(database, vesselId, async (transaction) => {
      const now = clock.getNow();
      const tanks = await selectRoundTanks(transaction, vesselId);
      const rows = evaluateRound({ tanks, draft, now }).filter((row) => row.input);
      const userMessage = describeRoundError(rows);
      if (userMessage) {
        throw new UserFacingError(`Invalid draft for vesselId ${vesselId}: ${userMessage}`, {
          code: "invalidInput",
          userMessage,
        });
      }

      const round = { id: createId(), vesselId, draft: "null", savedAt: now.toISOString() };
      await deleteDraft(transaction, vesselId);
      await transaction.insertRow("soundingRounds", round);
      await writeTankEvents(transaction, {
        createId,
        source: { columnName: "soundingRoundId", id: round.id },
        events: rows.map(({ tank, input, reading }) =>
          buildSoundingEvent({ tank, input, occurredAt: reading.enteredAt }),
        ),
      });
    });
  }

  function setTankOrder(vesselId, tankIds) {
    return runVesselTransaction(database, vesselId, async (transaction) => {
      for (const [sortIndex, tankId] of tankIds.entries()) {
        await transaction.runStatement(
          "UPDATE tanks SET sortIndex = ? WHERE id = ? AND vesselId = ?",
          [sortIndex, tankId, vesselId],
        );
      }
    });
  }

  return { getRound, saveDraft, saveRound, setTankOrder };
}

async function selectRoundTanks(reader, vesselId) {
  const tanks = await selectTanksWithTables(reader, vesselId);
  return Promise.all(tanks.map((tank) => selectRoundTank(reader, tank)));
}

/** Adds `previousSounding`, from any source, and `lastRoundVolumeM3`. Either can be null. */
async function selectRoundTank(reader, tank) {
  const sounding = await reader.selectRow(
    `SELECT volumeM3, reading, occurredAt FROM tankEvents
     WHERE tankId = ? AND kind IN ('sounding', 'survey') ${LATEST_ONLY}`,
    [tank.id],
  );
  const roundEvent = await reader.selectRow(
    `SELECT volumeM3 FROM tankEvents WHERE tankId = ? AND soundingRoundId IS NOT NULL ${LATEST_ONLY}`,
    [tank.id],
  );
  return {
    ...tank,
    previousSounding: sounding && { ...sounding, reading: JSON.parse(sounding.reading) },
    lastRoundVolumeM3: roundEvent?.volumeM3 ?? null,
  };
}

function deleteDraft(transaction, vesselId) {
  return transaction.runStatement(
    "DELETE FROM soundingRounds WHERE vesselId = ? AND savedAt IS NULL",
    [vesselId],
  );
}
