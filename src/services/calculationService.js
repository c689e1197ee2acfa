import { calculationSchema } from "@/src/lib/calculationSchema";
import { requireRecord } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";

import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

/** Validates `input` and returns the columns that a save or an update writes. */
export function buildCalculationColumns(input, clock) {
  const { inputs, outputs, ...fields } = parseInput(calculationSchema, input);
  return {
    ...fields,
    inputs: JSON.stringify(inputs),
    outputs: JSON.stringify(outputs),
    updatedAt: clock.getNow().toISOString(),
  };
}

export function parseCalculationRow(row) {
  return { ...row, inputs: JSON.parse(row.inputs), outputs: JSON.parse(row.outputs) };
}

export function createCalculationService({ database, clock, createId }) {
  /** Returns a page of summaries, latest first. */
  function listCalculations(vesselId, { limit, offset }) {
    return database.selectRows(
      `SELECT id, kind, title, resultText, updatedAt FROM calculations WHERE vesselId = ?
       ORDER BY updatedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [vesselId, limit, offset],
    );
  }

  async function countCalculations(vesselId) {
    const { rowCount } = await database.selectRow(
      "SELECT count(*) AS rowCount FROM calculations WHERE vesselId = ?",
      [vesselId],
    );
    return rowCount;
  }

  async function getCalculation(calculationId) {
    const row = await database.selectRow("SELECT * FROM calculations WHERE id = ?", [
      calculationId,
    ]);
    return parseCalculationRow(requireRecord(row, "calculations", calculationId));
  }

  async function createCalculation(vesselId, input) {
    const row = { id: createId(), vesselId, ...buildCalculationColumns(input, clock) };
    await runVesselTransaction(database, vesselId, (transaction) =>
      transaction.insertRow("calculations", row),
    );
    return parseCalculationRow(row);
  }

  async function updateCalculation(id, input) {
    const changes = buildCalculationColumns(input, clock);
    await runRecordTransaction(database, { tableName: "calculations", id }, (transaction) =>
      transaction.updateRow("calculations", id, changes),
    );
  }

  async function deleteCalculation(id) {
    await runRecordTransaction(database, { tableName: "calculations", id }, (transaction) =>
      transaction.deleteRow("calculations", id),
    );
  }

  return {
    listCalculations,
    countCalculations,
    getCalculation,
    createCalculation,
    updateCalculation,
    deleteCalculation,
  };
}
