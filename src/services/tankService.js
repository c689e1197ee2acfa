import { formatDay } from "@/src/lib/dates";
import { UserFacingError } from "@/src/lib/errors";

import { insertTank, selectTanks, selectTankWithTable, updateTankRow } from "./tankRows";
import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

export function createTankService({ database, clock, createId }) {
  function createTank(vesselId, input) {
    return runVesselTransaction(database, vesselId, (transaction) =>
      insertTank(transaction, { clock, createId, vesselId, input }),
    );
  }

  function updateTank(tankId, input) {
    return runRecordTransaction(database, { tableName: "tanks", id: tankId }, (transaction, tank) =>
      updateTankRow(transaction, { vesselId: tank.vesselId, tankId, input }),
    );
  }

  function deleteTank(tankId) {
    return runRecordTransaction(
      database,
      { tableName: "tanks", id: tankId },
      async (transaction, tank) => {
        const recordName = await findDependentRecordName(transaction, tank);
        if (recordName) {
          throw new UserFacingError(`tankId ${tankId} is referenced by ${recordName}`, {
            code: "tankInUse",
            userMessage: `${tank.name} cannot be deleted, because ${recordName} uses it.`,
          });
        }
        await transaction.deleteRow("tanks", tankId);
      },
    );
  }

  return {
    listTanks: (vesselId) => selectTanks(database, vesselId),
    getTank: (tankId) => selectTankWithTable(database, tankId),
    createTank,
    updateTank,
    deleteTank,
  };
}

async function findDependentRecordName(transaction, tank) {
  const orbEntry = await transaction.selectRow(
    `SELECT date, code FROM orbEntries, json_each(orbEntries.tankIds) AS tankId
     WHERE vesselId = ? AND tankId.value = ? ORDER BY date DESC LIMIT 1`,
    [tank.vesselId, tank.id],
  );
  if (orbEntry) return `the code ${orbEntry.code} ORB entry of ${formatDay(orbEntry.date)}`;

  const transfer = await transaction.selectRow(
    `SELECT title FROM tankEvents JOIN calculations ON calculations.id = calculationId
     WHERE tankId = ? LIMIT 1`,
    [tank.id],
  );
  return transfer ? `the recorded transfer "${transfer.title}"` : null;
}
