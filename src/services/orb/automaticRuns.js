import { AUTOMATIC_OPERATIONS } from "@/src/orb/checks/equipment";

import { selectEntries } from "./entryRows";

/**
 * Returns each tank's latest automatic discharge and transfer that started before `instant`, other
 * than the entry `entryId`. `stoppedAt` is null while no entry records a return to manual.
 */
export async function selectAutomaticRuns(reader, vesselId, { instant, entryId }) {
  // With max(), SQLite takes `id` from the row that has the maximum. Grouping whole rows is slower.
  const runs = await selectEntries(
    reader,
    `SELECT operation, input, tankIds, startedAt, stoppedAt FROM orbEntries JOIN (
       SELECT id, max(occurredAt) FROM orbEntries
       WHERE vesselId = ? AND operation IN (SELECT value FROM json_each(?))
         AND occurredAt < ? AND id <> ?
       GROUP BY operation, tankIds
     ) USING (id)`,
    [vesselId, JSON.stringify(AUTOMATIC_OPERATIONS), instant, entryId],
  );
  for (const run of runs) run.stoppedAt = await selectStopTime(reader, vesselId, run);
  return runs;
}

/** An operation without its own stop time ends at the next item 18 entry. Returns null without one. */
export async function selectStopTime(reader, vesselId, { startedAt, stoppedAt }) {
  if (stoppedAt) return stoppedAt;
  const { restoredAt } = await reader.selectRow(
    `SELECT min(occurredAt) AS restoredAt FROM orbEntries
     WHERE vesselId = ? AND operation = 'manualModeRestoration' AND occurredAt >= ?`,
    [vesselId, startedAt],
  );
  return restoredAt;
}

/** True when the run lasted beyond the minute of `instant`. */
export function hasRunSince({ stoppedAt }, instant) {
  return stoppedAt === null || stoppedAt.slice(0, 16) > instant.slice(0, 16);
}
