import { formatDay } from "@/src/lib/dates";

import { OPERATIONS } from "../operations";

const FAILURE_OPERATIONS = ["filteringEquipmentFailure", "filteringEquipmentRestoration"];
const VALVE_OPERATIONS = ["valveSealing", "valveUnsealing"];
export const AUTOMATIC_OPERATIONS = ["automaticBilgeDischarge", "automaticBilgeTransfer"];
export const STATE_OPERATIONS = [...FAILURE_OPERATIONS, ...VALVE_OPERATIONS];

/**
 * The operations whose intervals are compared with that of `operationId`. Automatic mode can last
 * for weeks while other operations fill and empty its tank, so it occupies only its equipment.
 */
export function listConflictingOperations(operationId) {
  const { equipment } = OPERATIONS[operationId];
  return Object.keys(OPERATIONS).filter((otherId) => {
    const hasAutomatic = [operationId, otherId].some((id) => AUTOMATIC_OPERATIONS.includes(id));
    const sharesEquipment = equipment !== undefined && OPERATIONS[otherId].equipment === equipment;
    return !hasAutomatic || sharesEquipment || otherId === operationId;
  });
}

// `stateEntries` holds the entries of STATE_OPERATIONS, oldest first, then the latest item 18 entry
// and the automatic operations since it that have no stop time.

export function checkDischarge({ operation, startedAt, stoppedAt }, stateEntries) {
  if (OPERATIONS[operation].equipment !== "separator") return null;

  // A failure or a sealing at the stop time is what ended the discharge.
  function isBeforeStop(instant) {
    return stoppedAt ? instant < stoppedAt : instant <= startedAt;
  }

  const earlierEntries = stateEntries.filter((entry) => isBeforeStop(entry.occurredAt));
  const valveEntry = findLatestEntry(earlierEntries, VALVE_OPERATIONS);
  const hasFailed = listFailures(stateEntries).some(
    ({ failedAt, restoredAt }) => isBeforeStop(failedAt) && (!restoredAt || restoredAt > startedAt),
  );
  const isSealed =
    valveEntry && (valveEntry.operation === "valveSealing" || valveEntry.occurredAt > startedAt);
  if (!hasFailed && !isSealed) return null;
  return {
    checkId: "dischargeDuringFailure",
    title: hasFailed
      ? "The 15 ppm equipment is recorded as failed."
      : "The overboard valve is recorded as sealed.",
    message: `No entry shows it ${hasFailed ? "repaired" : "unsealed"} before this discharge started.`,
  };
}

export function checkPairedEntry(entry, stateEntries) {
  const followUp = findFollowUp(entry, stateEntries);
  if (!followUp) return null;
  const isRecorded = stateEntries.some(
    ({ operation, occurredAt }) =>
      operation === followUp.nextOperation && occurredAt >= entry.occurredAt,
  );
  if (isRecorded) return null;
  return {
    checkId: "pairedEntryMissing",
    isReminder: true,
    title: "An entry must follow.",
    ...followUp,
  };
}

/** The follow-up entries that the latest failure or repair and the latest automatic start lack. */
export function listOpenFollowUps(stateEntries) {
  return [FAILURE_OPERATIONS, AUTOMATIC_OPERATIONS]
    .map((operations) => findLatestEntry(stateEntries, operations))
    .map((entry) => entry && checkPairedEntry(entry, stateEntries))
    .filter(Boolean);
}

/** Returns `{ failedAt, restoredAt }` for each failure. The entry after an open one continues it. */
function listFailures(stateEntries) {
  const failures = [];
  for (const { operation, input } of stateEntries) {
    if (!FAILURE_OPERATIONS.includes(operation)) continue;
    const lastFailure = failures.at(-1);
    if (lastFailure && !lastFailure.restoredAt) lastFailure.restoredAt = input.restoredAt;
    else failures.push({ failedAt: input.failedAt, restoredAt: input.restoredAt });
  }
  return failures;
}

function findFollowUp({ operation, input, date, occurredAt }, stateEntries) {
  const earlierEntries = stateEntries.filter((entry) => entry.occurredAt <= occurredAt);
  const isSealed = findLatestEntry(earlierEntries, VALVE_OPERATIONS)?.operation === "valveSealing";
  const dayText = formatDay(date);
  if (operation === "filteringEquipmentFailure" && !input.restoredAt && !isSealed) {
    return {
      nextOperation: "valveSealing",
      message: `The failure of ${dayText} needs a code I entry for sealing the overboard valve.`,
    };
  }
  if (operation === "filteringEquipmentRestoration" && isSealed) {
    return {
      nextOperation: "valveUnsealing",
      message: `The repair of ${dayText} needs a code I entry when the overboard valve is unsealed.`,
    };
  }
  if (AUTOMATIC_OPERATIONS.includes(operation) && !input.stoppedAt) {
    return {
      nextOperation: "manualModeRestoration",
      message: `The automatic start of ${dayText} needs item 18 when the system is set back to manual.`,
    };
  }
  return null;
}

function findLatestEntry(entries, operations) {
  return entries.findLast((entry) => operations.includes(entry.operation));
}
