import { formatCount, joinDetails } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";

import { OPERATIONS } from "./operations";
import { buildTankChange, listTankReferences } from "./tankChanges";
import { createBlock, formatBookDay, formatMass, formatSignature, formatVolume } from "./wording";

const MINUTE_MS = 60_000;

/**
 * Builds the stored entry from a valid `input`. Each of `tanks` has the balance at the entry's own
 * position in the event order. `items` holds the printed blocks.
 */
export function buildEntry(input, tanks) {
  const operation = OPERATIONS[input.operation];
  const occurredAt = input[operation.timeName];
  const bookedAt = input.isMissed ? input.recordedAt : occurredAt;
  const date = getWallTime(bookedAt, input.timeZone).day;
  const references = listTankReferences(operation, input).map((reference) => {
    const tank = tanks.find(({ id }) => id === reference.value.tankId);
    return { ...reference, change: buildTankChange(reference, tank, input) };
  });
  const changes = references.map(({ change }) => change);
  const blocks = operation.buildBlocks({
    ...input,
    ...resolveTanks(operation, references),
    blockDay: date,
  });
  const signedBlocks = blocks.map((block) => signBlock(block, input, date));

  return {
    operation: operation.id,
    code: operation.code,
    date,
    occurredAt,
    bookedAt,
    ...getInterval(input),
    input,
    items: input.isMissed
      ? [buildMissedBlock(input, occurredAt, date), ...signedBlocks]
      : signedBlocks,
    summary: summarizeQuantities(input, changes) || blocks[0].items.at(-1).lines[0],
    tankChanges: changes.filter((change) => change.deltaM3 !== 0 || change.soundedAfterM3 !== null),
    tankDeltas: changes
      .filter((change) => change.deltaM3 !== 0)
      .map(({ tankId, deltaM3 }) => ({ tankId, deltaM3 })),
    tankIds: changes.map((change) => change.tankId),
    inventoryTankIds: references
      .filter(({ field }) => field.isInventory)
      .map(({ value }) => value.tankId),
  };
}

/** Gives each tank field its tank's name and contents; an optional tank left blank is undefined. */
function resolveTanks(operation, references) {
  const entries = operation.fields
    .filter((field) => field.scope)
    .map((field) => {
      const rows = references
        .filter((reference) => reference.field === field)
        .map(({ value, change }) => ({ ...value, ...change }));
      return [field.name, field.type === "tank" ? rows[0] : rows];
    });
  return Object.fromEntries(entries);
}

function getInterval({ startedAt = null, stoppedAt = null, completedAt, durationMinutes }) {
  if (!durationMinutes) return { startedAt, stoppedAt };
  const startMs = Date.parse(completedAt) - durationMinutes * MINUTE_MS;
  return { startedAt: new Date(startMs).toISOString(), stoppedAt: completedAt };
}

function signBlock({ code, items }, input, day) {
  const lines = [
    input.isMissed && formatSignature({ name: input.recorderName, rank: input.recorderRank, day }),
    formatSignature({ name: input.officerName, rank: input.officerRank, day }),
  ].filter(Boolean);
  return { day, code, items: [...items, { itemNumber: "", lines }] };
}

function buildMissedBlock({ timeZone, missedReason }, occurredAt, recordingDay) {
  const { day } = getWallTime(occurredAt, timeZone);
  const block = createBlock("I", [
    "",
    "Entry pertaining to an earlier missed operational entry",
    `Operation ${formatBookDay(day)}, recorded ${formatBookDay(recordingDay)}: ${missedReason}`,
  ]);
  return { day, ...block };
}

function summarizeQuantities({ quantityM3, quantityT, tanks }, changes) {
  const isTankList = changes.length > (tanks ? 1 : 2);
  return joinDetails([
    quantityM3 && formatVolume(quantityM3),
    quantityT && formatMass(quantityT),
    isTankList ? formatCount(changes.length, "tank") : changes.map(({ name }) => name).join(" to "),
  ]);
}
