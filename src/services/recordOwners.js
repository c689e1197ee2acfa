import { runVesselTransaction } from "./vesselTransaction";

// Documents and certificates belong to a vessel, or to the user when their vesselId is null.

export function runOwnerTransaction(database, vesselId, callback) {
  if (vesselId === null) return database.runTransaction(callback);
  return runVesselTransaction(database, vesselId, callback);
}

/** Returns `{ id, name, isReadOnly }`, or null for a personal record. */
export async function selectOwnerVessel(reader, vesselId) {
  const row = await reader.selectRow(
    "SELECT id, name, id NOT IN writableVessels AS isReadOnly FROM vessels WHERE id = ?",
    [vesselId],
  );
  return row && { ...row, isReadOnly: row.isReadOnly === 1 };
}
