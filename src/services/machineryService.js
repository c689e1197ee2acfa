import { requireRecord } from "@/src/lib/errors";
import { buildLogSearchText } from "@/src/lib/logSearch";
import { getMachineryCategory } from "@/src/lib/machineryCategories";
import { machinerySchema, runningHoursSchema } from "@/src/lib/machinerySchema";
import { parseInput } from "@/src/lib/schemas";
import { compareNames } from "@/src/lib/text";

import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

export function createMachineryService({ database, createId }) {
  function runMachineTransaction(id, callback) {
    return runRecordTransaction(database, { tableName: "machinery", id }, callback);
  }

  /** Returns summaries, sorted by name. */
  async function listMachines(vesselId) {
    const machines = await database.selectRows(
      `SELECT id, category, name, make, model, runningHours, searchText FROM machinery
       WHERE vesselId = ?`,
      [vesselId],
    );
    return machines.sort((first, second) => compareNames(first.name, second.name));
  }

  async function getMachine(id) {
    const machine = await database.selectRow("SELECT * FROM machinery WHERE id = ?", [id]);
    return requireRecord(machine, "machinery", id);
  }

  async function createMachine(vesselId, input) {
    const machine = { id: createId(), vesselId, ...buildMachineColumns(input) };
    await runVesselTransaction(database, vesselId, (transaction) =>
      transaction.insertRow("machinery", machine),
    );
    return machine;
  }

  async function updateMachine(id, input) {
    await runMachineTransaction(id, (transaction) =>
      transaction.updateRow("machinery", id, buildMachineColumns(input)),
    );
  }

  async function setRunningHours(id, input) {
    const runningHours = parseInput(runningHoursSchema, input);
    await runMachineTransaction(id, (transaction) =>
      transaction.updateRow("machinery", id, { runningHours }),
    );
  }

  /** The machine's log entries remain, with a null `machineryId`. */
  async function deleteMachine(id) {
    await runMachineTransaction(id, (transaction) => transaction.deleteRow("machinery", id));
  }

  return { listMachines, getMachine, createMachine, updateMachine, setRunningHours, deleteMachine };
}

function buildMachineColumns(input) {
  const fields = parseInput(machinerySchema, input);
  const { label } = getMachineryCategory(fields.category);
  return { ...fields, searchText: buildLogSearchText(`${fields.name} ${label}`) };
}
