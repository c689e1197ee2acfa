import { requireRecord } from "@/src/lib/errors";

/** Throws unless `machineryId` is null or identifies a machine of the vessel `vesselId`. */
export async function assertVesselMachine(transaction, { vesselId, machineryId }) {
  if (!machineryId) return;
  const machine = await transaction.selectRow(
    "SELECT id FROM machinery WHERE id = ? AND vesselId = ?",
    [machineryId, vesselId],
  );
  requireRecord(machine, "machinery", machineryId);
}
