import { logEntrySchema } from "@/src/lib/logEntrySchema";
import { buildLogSearchText } from "@/src/lib/logSearch";
import { parseInput } from "@/src/lib/schemas";

import { assertVesselMachine } from "./machineryRows";

/** Validates `input` and returns the columns that an insert or an update writes. */
export async function buildLogEntryColumns(transaction, { vesselId, input }) {
  const fields = parseInput(logEntrySchema, input);
  await assertVesselMachine(transaction, { vesselId, machineryId: fields.machineryId });
  return { ...fields, searchText: buildLogSearchText(fields.text) };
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
