import { describeRowCountError, findRowErrors } from "@/src/calibration/tableRules";
import { convertLevelToUllageCm, convertUllageToLevelCm } from "@/src/calibration/tankVolume";
import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { formatQuantity } from "@/src/lib/numbers";
import { parseInput } from "@/src/lib/schemas";
import { createUniqueTankSchema } from "@/src/lib/tankSchema";

import { writeTankEvents } from "./tankEvents";

const TANKS_WITH_TABLES = `SELECT tank.*, calibration, trimTable, heelTable, isByUllage
  FROM tanksWithBalance AS tank LEFT JOIN soundingTables ON soundingTables.tankId = tank.id`;

// Statements on tanks that other services compose. `reader` is the database or a transaction.

/** Returns the vessel's tanks in the user's order, with balances and without sounding tables. */
export function selectTanks(reader, vesselId) {
  return reader.selectRows("SELECT * FROM tanksWithBalance WHERE vesselId = ? ORDER BY sortIndex", [
    vesselId,
  ]);
}

/** Returns one tank with `calibration` (empty without a table), `trimTable` and `heelTable`. */
export async function selectTankWithTable(reader, tankId) {
  const row = await reader.selectRow(`${TANKS_WITH_TABLES} WHERE tank.id = ?`, [tankId]);
  return parseTankRow(requireRecord(row, "tanks", tankId));
}

export async function selectTanksWithTables(reader, vesselId) {
  const rows = await reader.selectRows(
    `${TANKS_WITH_TABLES} WHERE vesselId = ? ORDER BY sortIndex`,
    [vesselId],
  );
  return rows.map(parseTankRow);
}

function parseTankRow(row) {
  return {
    ...row,
    calibration: JSON.parse(row.calibration) ?? [],
    trimTable: JSON.parse(row.trimTable),
    heelTable: JSON.parse(row.heelTable),
    isByUllage: row.isByUllage === 1,
  };
}

async function parseTankInput(reader, { vesselId, tankId, input }) {
  const tanks = await reader.selectRows("SELECT id, name FROM tanks WHERE vesselId = ?", [
    vesselId,
  ]);
  return parseInput(createUniqueTankSchema(tanks, tankId), input);
}

/** `input` holds the fields of tankSchema and, optionally, the result of getStoredParts. */
export async function insertTank(transaction, { clock, createId, vesselId, input }) {
  const { openingQuantityM3, ...fields } = await parseTankInput(transaction, { vesselId, input });
  const { sortIndex } = await transaction.selectRow(
    "SELECT coalesce(max(sortIndex) + 1, 0) AS sortIndex FROM tanks WHERE vesselId = ?",
    [vesselId],
  );
  const tank = { id: createId(), vesselId, ...fields, sortIndex };
  await transaction.insertRow("tanks", tank);
  await replaceSoundingTable(transaction, tank.id, input);
  if (openingQuantityM3 !== null) {
    const openingEvent = {
      tankId: tank.id,
      kind: "opening",
      isMeasurement: true,
      volumeM3: openingQuantityM3,
      description: "Opening quantity",
      occurredAt: clock.getNow().toISOString(),
    };
    await writeTankEvents(transaction, { createId, events: [openingEvent] });
  }
  return tank;
}

/** The tank keeps its sounding table when `input.calibration` is undefined. */
export async function updateTankRow(transaction, { vesselId, tankId, input }) {
  const { openingQuantityM3, ...changes } = await parseTankInput(transaction, {
    vesselId,
    tankId,
    input,
  });
  const table = input.calibration
    ? input
    : rebaseUllageTable(await selectTankWithTable(transaction, tankId), changes.referenceHeightCm);
  await transaction.updateRow("tanks", tankId, changes);
  if (table) await replaceSoundingTable(transaction, tankId, table);
}

/** Returns the table in which each printed ullage keeps its volume, or null when no level changes. */
function rebaseUllageTable(tank, referenceHeightCm) {
  if (!tank.isByUllage || referenceHeightCm === tank.referenceHeightCm) return null;
  const maxUllageCm = convertLevelToUllageCm(tank, tank.calibration[0].levelCm);
  if (referenceHeightCm === null || referenceHeightCm < maxUllageCm) {
    throw new UserFacingError(`referenceHeightCm ${referenceHeightCm} is below ${maxUllageCm}`, {
      code: "invalidInput",
      userMessage: `This tank's table is by ullage, so it needs a reference height of at least ${formatQuantity(maxUllageCm, "cm")}.`,
    });
  }
  const calibration = tank.calibration.map(({ levelCm, volumeM3 }) => {
    const ullageCm = convertLevelToUllageCm(tank, levelCm);
    return { levelCm: convertUllageToLevelCm({ referenceHeightCm, ullageCm }), volumeM3 };
  });
  return { ...tank, calibration };
}

/** An empty `calibration` leaves the tank without a sounding table. */
async function replaceSoundingTable(
  transaction,
  tankId,
  { calibration = [], trimTable = null, heelTable = null, isByUllage = false },
) {
  await transaction.runStatement("DELETE FROM soundingTables WHERE tankId = ?", [tankId]);
  if (calibration.length === 0) return;

  const userMessage =
    describeRowCountError(calibration.length) ?? findRowErrors(calibration)[0]?.message;
  if (userMessage) {
    throw new UserFacingError(`Invalid calibration for tankId ${tankId}: ${userMessage}`, {
      code: "invalidInput",
      userMessage,
    });
  }
  await transaction.insertRow("soundingTables", {
    tankId,
    rowCount: calibration.length,
    isByUllage: Number(isByUllage),
    calibration: JSON.stringify(calibration),
    trimTable: JSON.stringify(trimTable),
    heelTable: JSON.stringify(heelTable),
  });
}
