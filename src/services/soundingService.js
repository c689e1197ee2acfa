import { describeReading, evaluateTankReading } from "@/src/calibration/tankReading";
import { requireRecord, UserFacingError } from "@/src/lib/errors";

import { writeTankEvents } from "./tankEvents";
import { selectTankWithTable } from "./tankRows";
import { runRecordTransaction } from "./vesselTransaction";

/** Builds the tank event for a reading (see evaluateTankReading), or throws its first error. */
export function buildSoundingEvent({ tank, input, occurredAt }) {
  const { errors, reading, levelCm, volumeM3 } = evaluateTankReading(tank, input);
  if (errors) {
    const [[fieldName, userMessage]] = Object.entries(errors);
    throw new UserFacingError(`Invalid ${fieldName} ${input[fieldName]} for tankId ${tank.id}`, {
      code: "invalidInput",
      userMessage,
    });
  }
  return {
    tankId: tank.id,
    kind: "sounding",
    isMeasurement: true,
    volumeM3,
    description: describeReading(reading),
    reading: { ...reading, levelCm },
    occurredAt,
  };
}

export function createSoundingService({ database, clock, createId }) {
  /** Returns a page of the tank's history, latest first. */
  async function listTankEvents(tankId, { limit, offset }) {
    const rows = await database.selectRows(
      `SELECT * FROM tankEvents WHERE tankId = ?
       ORDER BY sortMinute DESC, batchIndex DESC, eventIndex DESC LIMIT ? OFFSET ?`,
      [tankId, limit, offset],
    );
    return rows.map((row) => ({
      ...row,
      isMeasurement: row.isMeasurement === 1,
      reading: JSON.parse(row.reading),
    }));
  }

  function recordSounding(tankId, input) {
    return runRecordTransaction(
      database,
      { tableName: "tanks", id: tankId },
      async (transaction) => {
        const tank = await selectTankWithTable(transaction, tankId);
        const event = buildSoundingEvent({ tank, input, occurredAt: clock.getNow().toISOString() });
        await writeTankEvents(transaction, { createId, events: [event] });
        return event;
      },
    );
  }

  /** Deletes a sounding or an opening quantity. Other events belong to the record that made them. */
  async function deleteSounding(eventId) {
    const event = await database.selectRow(
      "SELECT tankId FROM tankEvents WHERE id = ? AND kind IN ('opening', 'sounding')",
      [eventId],
    );
    const { tankId } = requireRecord(event, "tankEvents", eventId);
    await runRecordTransaction(database, { tableName: "tanks", id: tankId }, (transaction) =>
      transaction.deleteRow("tankEvents", eventId),
    );
  }

  return { listTankEvents, recordSounding, deleteSounding };
}
