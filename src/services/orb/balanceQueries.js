import { getWallTime } from "@/src/lib/timeZones";

import { BALANCE_BEFORE, IS_EARLIER, LATEST_ONLY } from "../balanceBefore";
import { getBatchIndex } from "../tankEvents";
import { hasRunSince, selectAutomaticRuns } from "./automaticRuns";

/**
 * A column for a query on orbEntries: a JSON object of the balance that each of the entry's tanks
 * has before it, by tank id, according to the events stored now.
 */
export const CURRENT_BALANCES_COLUMN = `(
  SELECT json_group_object(position.tankId, ${BALANCE_BEFORE}) FROM tankEvents AS position
  WHERE position.orbEntryId = orbEntries.id AND NOT position.isMeasurement
) AS currentBalances`;

/**
 * Returns the vessel's tanks as they stood just before an entry at `occurredAt`. `entryId` is
 * undefined for a new entry. Each tank also has these, or null:
 *   balanceM3         null when `hasAutomaticRun`: an unknown quantity followed its last measurement
 *   soundedAt         the time of its last sounding, `soundedM3`, when no event followed it and no
 *                     automatic operation has started or stopped since
 *   previousEntryId   for an IOPP tank, the ORB entry that last changed or measured it
 *   lastDischarge     its latest automatic discharge, from selectAutomaticRuns
 *   inventoryDay      the day of its latest item C 11.3
 */
export async function selectTanksBefore(reader, vesselId, { occurredAt, entryId = "" }) {
  const batchIndex = await getBatchIndex(reader, { columnName: "orbEntryId", id: entryId });
  const rows = await reader.selectRows(
    `WITH position AS (
       SELECT id AS tankId, ? AS sortMinute, ? AS batchIndex, ? AS orbEntryId
       FROM tanks WHERE vesselId = ?
     )
     SELECT tanks.*, ${BALANCE_BEFORE} AS balanceM3,
       tanks.id IN (SELECT tankId FROM soundingTables) AS hasSoundingTable,
       (SELECT iif(isMeasurement AND kind IN ('sounding', 'survey'), occurredAt, NULL)
        FROM tankEvents WHERE ${IS_EARLIER} ${LATEST_ONLY}) AS soundedAt,
       (SELECT sortMinute FROM tankEvents WHERE ${IS_EARLIER} AND isMeasurement ${LATEST_ONLY})
         AS measuredMinute,
       iif(tanks.ioppSection IS NOT NULL, (
         SELECT orbEntryId FROM tankEvents WHERE ${IS_EARLIER} AND orbEntryId IS NOT NULL ${LATEST_ONLY}
       ), NULL) AS previousEntryId,
       inventory.occurredAt AS inventoryAt, inventory.input ->> 'timeZone' AS inventoryTimeZone
     FROM position JOIN tanks ON tanks.id = position.tankId
     LEFT JOIN orbEntries AS inventory ON inventory.id = iif(tanks.ioppSection = '3.1', (
       SELECT id FROM orbEntries
       WHERE vesselId = tanks.vesselId AND occurredAt <= ?
         AND inventoryTankIds <> '[]' AND instr(inventoryTankIds, tanks.id)
       ORDER BY occurredAt DESC LIMIT 1
     ), NULL)
     ORDER BY sortIndex`,
    [occurredAt.slice(0, 16), batchIndex, entryId, vesselId, occurredAt],
  );
  const runs = await selectAutomaticRuns(reader, vesselId, { instant: occurredAt, entryId });
  return rows.map(({ measuredMinute, inventoryAt, inventoryTimeZone, ...tank }) => {
    const tankRuns = runs.filter((run) => run.tankIds.includes(tank.id));
    const laterRuns = tankRuns.filter(
      (run) => measuredMinute !== null && hasRunSince(run, measuredMinute),
    );
    const hasAutomaticRun = laterRuns.length > 0;
    const isSounded =
      tank.soundedAt !== null &&
      laterRuns.every((run) => run.startedAt <= tank.soundedAt && run.stoppedAt === null);
    return {
      ...tank,
      balanceM3: hasAutomaticRun ? null : tank.balanceM3,
      soundedAt: isSounded ? tank.soundedAt : null,
      soundedM3: isSounded ? tank.balanceM3 : null,
      hasAutomaticRun,
      lastDischarge: tankRuns.find((run) => run.operation === "automaticBilgeDischarge") ?? null,
      hasSoundingTable: tank.hasSoundingTable === 1,
      inventoryDay: inventoryAt && getWallTime(inventoryAt, inventoryTimeZone).day,
    };
  });
}
