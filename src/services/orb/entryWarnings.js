import { findWarnings } from "@/src/orb/checks";
import { listConflictingOperations } from "@/src/orb/checks/equipment";
import { calculateContents } from "@/src/orb/tankChanges";

import { hasRunSince, selectAutomaticRuns, selectStopTime } from "./automaticRuns";
import { CURRENT_BALANCES_COLUMN } from "./balanceQueries";
import { selectBookState, selectEntries } from "./entryRows";

const MAX_INSTANT = "9999-12-31T23:59:59.999Z";

/** Checks `entry` against the stored book. `tanks` is from selectTanksBefore; a new entry has no `id`. */
export async function selectWarnings(reader, entry, tanks) {
  const { vesselId } = entry;
  return findWarnings(entry, {
    ...(await selectBookState(reader, vesselId)),
    tanks,
    bookContentsM3: await selectBookContents(reader, entry, tanks),
    concurrentEntries: await selectConcurrentEntries(reader, entry),
    lastTranscribedEntry: await reader.selectRow(
      `SELECT date, bookedAt FROM orbEntries WHERE vesselId = ? AND status = 'Transcribed'
       ORDER BY bookedAt DESC LIMIT 1`,
      [vesselId],
    ),
  });
}

/**
 * What the book shows in each of the entry's IOPP tanks before it, by tank id. An automatic
 * discharge records no quantity, so the book has no figure for its tank afterwards.
 */
async function selectBookContents(reader, { tankIds }, tanks) {
  const contentsM3 = {};
  for (const { id: tankId, previousEntryId, lastDischarge } of tanks) {
    if (!previousEntryId || !tankIds.includes(tankId)) continue;
    const [previousEntry] = await selectEntries(
      reader,
      `SELECT vesselId, date, occurredAt, bookedAt, tankChanges, ${CURRENT_BALANCES_COLUMN}
       FROM orbEntries WHERE id = ?`,
      [previousEntryId],
    );
    if (lastDischarge && hasRunSince(lastDischarge, previousEntry.occurredAt)) continue;
    contentsM3[tankId] = await selectRetainedM3(reader, previousEntry, tankId);
  }
  return contentsM3;
}

/** The content that `entry` printed, corrected when a missed operation was booked after it. */
async function selectRetainedM3(reader, entry, tankId) {
  const { vesselId, date, occurredAt, bookedAt, tankChanges, currentBalances } = entry;
  const change = tankChanges.find((candidate) => candidate.tankId === tankId);
  const missedEntry = await reader.selectRow(
    `SELECT id FROM orbEntries
     WHERE vesselId = ? AND date >= ? AND bookedAt >= ? AND occurredAt < ? AND instr(tankIds, ?)`,
    [vesselId, date, bookedAt, occurredAt, tankId],
  );
  if (!missedEntry) return change.afterM3;
  return calculateContents({ ...change, balanceM3: currentBalances[tankId] ?? null }).afterM3;
}

async function selectConcurrentEntries(reader, entry) {
  const { id = "", vesselId, startedAt } = entry;
  if (!startedAt) return [];
  const stoppedAt = (await selectStopTime(reader, vesselId, entry)) ?? MAX_INSTANT;
  const operations = listConflictingOperations(entry.operation);
  const entries = await selectEntries(
    reader,
    `SELECT operation, input, startedAt, stoppedAt, tankIds FROM orbEntries INDEXED BY orbEntriesByStop
     WHERE vesselId = ? AND stoppedAt > ? AND startedAt < ? AND id <> ?
       AND operation IN (SELECT value FROM json_each(?))`,
    [vesselId, startedAt, stoppedAt, id, JSON.stringify(operations)],
  );
  const runs = await selectAutomaticRuns(reader, vesselId, { instant: stoppedAt, entryId: id });
  const concurrentRuns = runs.filter(
    (run) => operations.includes(run.operation) && (run.stoppedAt ?? MAX_INSTANT) > startedAt,
  );
  return [...entries, ...concurrentRuns];
}
