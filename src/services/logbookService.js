import { formatDay } from "@/src/lib/dates";
import { UserFacingError } from "@/src/lib/errors";
import { getToday } from "@/src/lib/timeZones";

import { createLogbookQueries } from "./logbookQueries";
import { buildLogEntryColumns, insertLogEntry } from "./logEntryRows";
import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

export function createLogbookService({ database, clock, createId }) {
  function runEntryTransaction(id, callback) {
    return runRecordTransaction(database, { tableName: "logEntries", id }, callback);
  }

  /** `input.date` defaults to today in the phone's time zone. */
  function createEntry(vesselId, input) {
    const datedInput = { date: getToday(clock), ...input };
    return runVesselTransaction(database, vesselId, (transaction) =>
      insertLogEntry(transaction, { clock, createId, vesselId, input: datedInput }),
    );
  }

  function updateEntry(id, input) {
    return runEntryTransaction(id, async (transaction, entry) => {
      const columns = await buildLogEntryColumns(transaction, { vesselId: entry.vesselId, input });
      const resolvedOn = columns.kind === "outstanding" ? entry.resolvedOn : null;
      if (resolvedOn && columns.date > resolvedOn) {
        throw new UserFacingError(`date ${columns.date} is after resolvedOn ${resolvedOn}`, {
          code: "invalidInput",
          userMessage: `This entry was resolved on ${formatDay(resolvedOn)}. Choose that date or an earlier one.`,
        });
      }
      await transaction.updateRow("logEntries", id, { ...columns, resolvedOn });
    });
  }

  function resolveEntry(id) {
    return runEntryTransaction(id, async (transaction, { kind, date }) => {
      if (kind !== "outstanding") {
        throw new Error(`Log entry ${id} has kind "${kind}", expected "outstanding"`);
      }
      // After an eastward date line crossing, today can precede the entry's date.
      const today = getToday(clock);
      await transaction.updateRow("logEntries", id, { resolvedOn: today < date ? date : today });
    });
  }

  async function reopenEntry(id) {
    await runEntryTransaction(id, (transaction) =>
      transaction.updateRow("logEntries", id, { resolvedOn: null }),
    );
  }

  async function deleteEntry(id) {
    await runEntryTransaction(id, (transaction) => transaction.deleteRow("logEntries", id));
  }

  return {
    ...createLogbookQueries(database),
    createEntry,
    updateEntry,
    resolveEntry,
    reopenEntry,
    deleteEntry,
  };
}
