import { formatDay } from "@/src/lib/dates";

import { OPERATIONS } from "../operations";
import { formatInterval, formatTime } from "../wording";
import { checkDischarge, checkPairedEntry } from "./equipment";
import { checkInventory } from "./inventory";
import {
  checkDecrease,
  checkImbalance,
  checkRange,
  checkRate,
  checkSoundingTime,
} from "./quantities";

/**
 * Returns the `{ checkId, title, message }` warnings for `entry`. Saving it needs the user's
 * confirmation, except for a warning with `isReminder`, which concerns another record.
 */
export function findWarnings(entry, context) {
  const { tanks, settings, stateEntries, concurrentEntries, lastTranscribedEntry } = context;
  return [
    ...entry.tankChanges.map(checkRange),
    checkRate(entry, settings),
    ...entry.tankChanges.flatMap((change) => {
      const tank = tanks.find(({ id }) => id === change.tankId);
      return [
        checkDecrease(change, tank, context.bookContentsM3[tank.id]) ?? checkImbalance(change),
        checkSoundingTime(change, tank, entry),
      ];
    }),
    checkDischarge(entry, stateEntries),
    checkOverlap(entry, concurrentEntries),
    checkOrder(entry, lastTranscribedEntry),
    checkPairedEntry(entry, stateEntries),
    checkInventory(entry, context),
  ].filter(Boolean);
}

function checkOverlap(entry, concurrentEntries) {
  const { equipment } = OPERATIONS[entry.operation];
  const equipmentEntry =
    equipment &&
    concurrentEntries.find((other) => OPERATIONS[other.operation].equipment === equipment);
  const tankEntry = concurrentEntries.find((other) =>
    other.tankIds.some((tankId) => entry.tankIds.includes(tankId)),
  );
  const otherEntry = equipmentEntry ?? tankEntry;
  if (!otherEntry) return null;

  const { operation, input, startedAt, stoppedAt } = otherEntry;
  const intervalText = stoppedAt
    ? formatInterval({ ...input, startedAt, stoppedAt })
    : `Started ${formatTime(startedAt, input)}, and no entry sets it back to manual`;
  return {
    checkId: "intervalOverlap",
    title: `Another entry uses the ${equipmentEntry ? equipment : "same tank"} at this time.`,
    message: `${OPERATIONS[operation].title}. ${intervalText}.`,
  };
}

function checkOrder(entry, lastTranscribedEntry) {
  if (entry.status === "Transcribed" || !lastTranscribedEntry) return null;
  if (entry.bookedAt >= lastTranscribedEntry.bookedAt) return null;
  return {
    checkId: "entryOutOfOrder",
    title: "Out of order.",
    message: `The book already has a later entry, of ${formatDay(lastTranscribedEntry.date)}. An operation that was left out goes in as a missed entry.`,
  };
}
