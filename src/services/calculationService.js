import { getTool } from "@/src/calculators/tools";
import { buildSearchCondition } from "@/src/database/search";
import { calculationSchema } from "@/src/lib/calculationSchema";
import { requireRecord } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { normalizeSearchText } from "@/src/lib/text";

import { selectTanksBeforeTransfer, writeTransferEvents } from "./transferEvents";
import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

const RECORDED_AT_COLUMN =
  "(SELECT occurredAt FROM tankEvents WHERE calculationId = calculations.id) AS recordedAt";

/**
 * A calculation's `recordedAt` is null unless it is a recorded transfer. Saving with
 * `recordsTransfer` records one; from then on each update replaces its tank events at that time.
 */
export function createCalculationService({ database, clock, createId }) {
  /** Returns a page of the summaries that match `query`, latest first. */
  function listCalculations(vesselId, query, { limit, offset }) {
    const search = buildSearchCondition("searchText", query);
    return database.selectRows(
      `SELECT id, kind, title, resultText, updatedAt, ${RECORDED_AT_COLUMN} FROM calculations
       WHERE vesselId = ? AND ${search.sql}
       ORDER BY updatedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [vesselId, ...search.parameters, limit, offset],
    );
  }

  async function countCalculations(vesselId) {
    const { rowCount } = await database.selectRow(
      "SELECT count(*) AS rowCount FROM calculations WHERE vesselId = ?",
      [vesselId],
    );
    return rowCount;
  }

  function listTransferTanks(vesselId, calculationId) {
    return database.runExclusive((reader) =>
      selectTanksBeforeTransfer(reader, { vesselId, calculationId }),
    );
  }

  async function createCalculation(vesselId, input, { recordsTransfer = false } = {}) {
    const row = { id: createId(), vesselId, ...buildCalculationColumns(input, clock) };
    return runVesselTransaction(database, vesselId, async (transaction) => {
      await transaction.insertRow("calculations", row);
      return syncTankEvents(transaction, { id: row.id, recordsTransfer });
    });
  }

  async function updateCalculation(id, input, { recordsTransfer = false } = {}) {
    const changes = buildCalculationColumns(input, clock);
    return runRecordTransaction(
      database,
      { tableName: "calculations", id },
      async (transaction) => {
        await transaction.updateRow("calculations", id, changes);
        return syncTankEvents(transaction, { id, recordsTransfer });
      },
    );
  }

  /** Makes a recorded transfer's tank events match its saved inputs, and returns the calculation. */
  async function syncTankEvents(transaction, { id, recordsTransfer }) {
    const calculation = await selectCalculation(transaction, id);
    if (!calculation.recordedAt && !recordsTransfer) return calculation;

    const occurredAt = calculation.recordedAt ?? calculation.updatedAt;
    await writeTransferEvents(transaction, { createId, calculation, occurredAt });
    return { ...calculation, recordedAt: occurredAt };
  }

  /** The foreign key deletes a recorded transfer's tank events. */
  async function deleteCalculation(id) {
    await runRecordTransaction(database, { tableName: "calculations", id }, (transaction) =>
      transaction.deleteRow("calculations", id),
    );
  }

  return {
    listCalculations,
    countCalculations,
    getCalculation: (calculationId) => selectCalculation(database, calculationId),
    listTransferTanks,
    createCalculation,
    updateCalculation,
    deleteCalculation,
  };
}

async function selectCalculation(reader, calculationId) {
  const row = await reader.selectRow(
    `SELECT *, ${RECORDED_AT_COLUMN} FROM calculations WHERE id = ?`,
    [calculationId],
  );
  requireRecord(row, "calculations", calculationId);
  return { ...row, inputs: JSON.parse(row.inputs), outputs: JSON.parse(row.outputs) };
}

/** Validates `input` and returns the columns that a save or an update writes. */
function buildCalculationColumns(input, clock) {
  const { kind, title, resultText, inputs, outputs } = parseInput(calculationSchema, input);
  return {
    kind,
    title,
    resultText,
    inputs: JSON.stringify(inputs),
    outputs: JSON.stringify(outputs),
    searchText: normalizeSearchText([title, getTool(kind)?.title, resultText].join(" ")),
    updatedAt: clock.getNow().toISOString(),
  };
}
