import { countDaysBetween } from "@/src/lib/dates";
import { requireRecord } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { getToday, getWallTime } from "@/src/lib/timeZones";
import { listOpenFollowUps } from "@/src/orb/checks/equipment";
import { getInventoryDueDay } from "@/src/orb/checks/inventory";
import { describeDifferences } from "@/src/orb/checks/recheck";
import { getBookTimeZone, orbSettingsSchema } from "@/src/orb/settingsSchema";
import { buildOrbReport } from "@/src/reports/buildOrbReport";

import { selectTanks } from "../tankRows";
import { runVesselTransaction } from "../vesselTransaction";
import { CURRENT_BALANCES_COLUMN, selectTanksBefore } from "./balanceQueries";
import { selectBookState, selectEntries, selectNextDraftId, selectOrbSettings } from "./entryRows";
import { selectWarnings } from "./entryWarnings";

/** Reads a vessel's saved entries and keeps its ORB settings. Reading needs no purchase. */
export function createOrbBookService({ database, clock, createId }) {
  function getOverview(vesselId) {
    return database.runExclusive(async (reader) => {
      const now = clock.getNow().toISOString();
      const { firstEntryDay, stateEntries, settings } = await selectBookState(reader, vesselId);
      const tanks = await selectTanksBefore(reader, vesselId, { occurredAt: now });
      const bookDay = getWallTime(now, getBookTimeZone(settings, clock.getTimeZone())).day;
      const dueDay = getInventoryDueDay({ tanks, firstEntryDay });
      const { draftCount } = await reader.selectRow(
        "SELECT count(*) AS draftCount FROM orbEntries WHERE vesselId = ? AND status = 'Draft'",
        [vesselId],
      );
      return {
        settings,
        ioppTanks: (await selectTanks(reader, vesselId)).filter((tank) => tank.ioppSection),
        bookDay,
        firstEntryDay,
        draftCount,
        nextDraftId: await selectNextDraftId(reader, vesselId),
        followUps: listOpenFollowUps(stateEntries),
        inventory: {
          isRecorded: tanks.some((tank) => tank.inventoryDay),
          dueDay,
          remainingDayCount: dueDay && countDaysBetween(bookDay, dueDay),
        },
      };
    });
  }

  /** Runs `sql`, which selects what describeDifferences needs, and adds each entry's `differences`. */
  function selectRecheckedEntries(vesselId, sql, parameters) {
    return database.runExclusive(async (reader) => {
      const tanks = await reader.selectRows("SELECT * FROM tanks WHERE vesselId = ?", [vesselId]);
      const entries = await selectEntries(reader, sql, parameters);
      return entries.map((entry) => ({ ...entry, differences: describeDifferences(entry, tanks) }));
    });
  }

  /** Returns a page of summaries, latest first. */
  function listEntries(vesselId, { limit, offset }) {
    return selectRecheckedEntries(
      vesselId,
      `SELECT id, date, code, operation, summary, status, tankChanges, ${CURRENT_BALANCES_COLUMN}
       FROM orbEntries WHERE vesselId = ?
       ORDER BY date DESC, bookedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [vesselId, limit, offset],
    );
  }

  /** Builds the PDF report of the entries from `startDay` to `endDay`, in book order. */
  async function getReport(vesselId, { startDay, endDay }) {
    const vessel = await database.selectRow("SELECT * FROM vessels WHERE id = ?", [vesselId]);
    requireRecord(vessel, "vessels", vesselId);
    const entries = await selectRecheckedEntries(
      vesselId,
      `SELECT items, status, tankChanges, ${CURRENT_BALANCES_COLUMN}
       FROM orbEntries WHERE vesselId = ? AND date BETWEEN ? AND ? ORDER BY bookedAt, rowid`,
      [vesselId, startDay, endDay],
    );
    return buildOrbReport({ vessel, entries, startDay, endDay, today: getToday(clock) });
  }

  /** Returns the entry as saved, with its `warnings` and `differences` against today's records. */
  function getEntry(entryId) {
    return database.runExclusive(async (reader) => {
      const [entry] = await selectEntries(
        reader,
        `SELECT *, ${CURRENT_BALANCES_COLUMN} FROM orbEntries WHERE id = ?`,
        [entryId],
      );
      const { vesselId, occurredAt } = requireRecord(entry, "orbEntries", entryId);
      const tanks = await selectTanksBefore(reader, vesselId, { occurredAt, entryId });
      return {
        ...entry,
        warnings: await selectWarnings(reader, entry, tanks),
        differences: describeDifferences(entry, tanks),
        nextDraftId: await selectNextDraftId(reader, vesselId),
      };
    });
  }

  async function saveSettings(vesselId, input) {
    const settings = parseInput(orbSettingsSchema, input);
    await runVesselTransaction(database, vesselId, async (transaction) => {
      await transaction.runStatement("DELETE FROM orbSettings WHERE vesselId = ?", [vesselId]);
      await transaction.insertRow("orbSettings", { id: createId(), vesselId, ...settings });
    });
  }

  return {
    getOverview,
    listEntries,
    getReport,
    getEntry,
    getSettings: (vesselId) => selectOrbSettings(database, vesselId),
    saveSettings,
  };
}
