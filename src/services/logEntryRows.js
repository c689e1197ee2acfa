import { requireRecord } from "@/src/lib/errors";
import { logEntrySchema } from "@/src/lib/logEntrySchema";
import { parseInput } from "@/src/lib/schemas";
import { normalizeSearchText } from "@/src/lib/text";

/** Validates `input` and returns the columns that an insert or an update writes. */
export async function buildLogEntryColumns(transaction, { vesselId, input }) {
  const fields = parseInput(logEntrySchema, input);
  if (fields.machineryId) {
    const machine = await transaction.selectRow(
      "SELECT id FROM machinery WHERE id = ? AND vesselId = ?",
      [fields.machineryId, vesselId],
    );
    requireRecord(machine, "machinery", fields.machineryId);
  }
  return { ...fields, searchText: normalizeSearchText(fields.text) };
}

/** Inserts and returns a log entry. `input` is `{ date, kind, text, machineryId? }`. */
export async function insertLogEntry(
  transaction,
  { clock, createId, vesselId, input, sourceTaskId = null },
) {
  const row = {
    id: createId(),
    vesselId,
    ...(await buildLogEntryColumns(transaction, { vesselId, input })),
    sourceTaskId,
    createdAt: clock.getNow().toISOString(),
  };
  await transaction.insertRow("logEntries", row);
  return row;
}
