import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { hasVesselSlot } from "@/src/lib/vesselLimit";

/** The transaction for every write to a vessel's records. It refuses a read-only vessel. */
export function runVesselTransaction(database, vesselId, callback) {
  return database.runTransaction(async (transaction) => {
    const vessel = await transaction.selectRow(
      "SELECT name, id IN writableVessels AS isWritable FROM vessels WHERE id = ?",
      [vesselId],
    );
    if (!requireRecord(vessel, "vessels", vesselId).isWritable) {
      throw new UserFacingError(`vesselId ${vesselId} is read-only`, {
        code: "vesselReadOnly",
        userMessage: `${vessel.name} is read-only on your current plan. Nothing was changed.`,
      });
    }
    return callback(transaction);
  });
}

/** Runs `callback(transaction, row)` as a vessel transaction, for a row with a vesselId column. */
export async function runRecordTransaction(database, { tableName, id }, callback) {
  const { vesselId } = await selectRecord(database, tableName, id);
  return runVesselTransaction(database, vesselId, async (transaction) =>
    // Another write can change the row between the first read and the transaction.
    callback(transaction, await selectRecord(transaction, tableName, id)),
  );
}

export function selectVesselUsage(reader) {
  return reader.selectRow(
    "SELECT vesselLimit, (SELECT count(*) FROM vessels) AS vesselCount FROM entitlement",
  );
}

export async function assertVesselSlot(transaction) {
  const { vesselCount, vesselLimit } = await selectVesselUsage(transaction);
  if (hasVesselSlot({ vesselCount, vesselLimit })) return;
  throw new UserFacingError(`vesselCount ${vesselCount} has reached vesselLimit ${vesselLimit}`, {
    code: "vesselLimitReached",
    userMessage: "Your plan has no room for another vessel.",
  });
}

async function selectRecord(reader, tableName, id) {
  const row = await reader.selectRow(`SELECT * FROM ${tableName} WHERE id = ?`, [id]);
  return requireRecord(row, tableName, id);
}
