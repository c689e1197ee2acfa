import { describeIoppRefusal, evaluateTransfer } from "@/src/calculators/fuelQuantity/transfer";
import { UserFacingError } from "@/src/lib/errors";

import { BALANCE_BEFORE } from "./balanceBefore";
import { writeTankEvents } from "./tankEvents";
import { selectTanks } from "./tankRows";

/** Writes the two deltas of the transfer `calculation`, replacing any that it already has. */
export async function writeTransferEvents(transaction, { createId, calculation, occurredAt }) {
  const tanks = await selectTanks(transaction, calculation.vesselId);
  const { quantityM3, source, destination } = parseRecordableTransfer(tanks, calculation.inputs);
  const sharedFields = { kind: "transfer", isMeasurement: false, occurredAt };
  await writeTankEvents(transaction, {
    createId,
    source: { columnName: "calculationId", id: calculation.id },
    events: [
      {
        ...sharedFields,
        tankId: source.tank.id,
        volumeM3: -quantityM3,
        description: `To ${destination.tank.name}`,
      },
      {
        ...sharedFields,
        tankId: destination.tank.id,
        volumeM3: quantityM3,
        description: `From ${source.tank.name}`,
      },
    ],
  });
}

/**
 * Returns the vessel's tanks with `balanceM3` as it stood just before the recorded transfer
 * `calculationId`. For any other `calculationId`, or null, the balances are the current ones.
 */
export async function selectTanksBeforeTransfer(reader, { vesselId, calculationId }) {
  const tanks = await selectTanks(reader, vesselId);
  const event = await reader.selectRow(
    "SELECT sortMinute, batchIndex FROM tankEvents WHERE calculationId = ?",
    [calculationId],
  );
  if (!event) return tanks;

  const rows = await reader.selectRows(
    `WITH position AS (
       SELECT id AS tankId, ? AS sortMinute, ? AS batchIndex, '' AS orbEntryId
       FROM tanks WHERE vesselId = ?
     )
     SELECT tankId, ${BALANCE_BEFORE} AS balanceM3 FROM position`,
    [event.sortMinute, event.batchIndex, vesselId],
  );
  const balancesById = new Map(rows.map((row) => [row.tankId, row.balanceM3]));
  return tanks.map((tank) => ({ ...tank, balanceM3: balancesById.get(tank.id) }));
}

function parseRecordableTransfer(tanks, inputs) {
  const { errors, transfer } = evaluateTransfer(tanks, inputs);
  if (!transfer) {
    const [[fieldName, userMessage]] = Object.entries(errors);
    throw new UserFacingError(`Invalid ${fieldName} ${inputs[fieldName]} for a transfer`, {
      code: "invalidInput",
      userMessage,
    });
  }
  const userMessage = describeIoppRefusal(transfer);
  if (userMessage) {
    throw new UserFacingError(
      `sourceTankId ${inputs.sourceTankId} or destinationTankId ${inputs.destinationTankId} has an ioppSection`,
      { code: "ioppTank", userMessage },
    );
  }
  return transfer;
}
