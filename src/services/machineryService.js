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

  /** The machine's log entries and tasks lose their `machineryId`, so their text is prefixed with its name. */
  async function deleteMachine(id) {
    await runMachineTransaction(id, async (transaction, { name, searchText }) => {
      await transaction.runStatement(
        `UPDATE logEntries SET text = ? || text, searchText = ? || searchText
         WHERE machineryId = ? AND instr(text, ?) = 0`,
        [`${name}: `, searchText, id, name],
      );
      await transaction.runStatement(
        "UPDATE tasks SET text = ? || text WHERE machineryId = ? AND instr(text, ?) = 0",
        [`${name}: `, id, name],
      );
      await transaction.deleteRow("machinery", id);
    });
  }

  return { listMachines, getMachine, createMachine, updateMachine, setRunningHours, deleteMachine };
}

function buildMachineColumns(input) {
  const fields = parseInput(machinerySchema, input);
  const { label } = getMachineryCategory(fields.category);
  return { ...fields, searchText: buildLogSearchText(`${fields.name} ${label}`) };
}
