import { requireRecord } from "@/src/lib/errors";
import { OPERATIONS } from "@/src/orb/operations";
import { getBookTimeZone } from "@/src/orb/settingsSchema";
import { suggestInput } from "@/src/orb/suggestedInput";

import { selectProfile } from "../profileService";
import { readSetting } from "../settingService";
import { selectTanks } from "../tankRows";
import { selectTanksBefore } from "./balanceQueries";
import { selectEntries, selectOrbSettings } from "./entryRows";
import { LAST_OFFICER_SETTING } from "./orbEntryService";

/** The reads that pre-fill the entry form. */
export function createOrbFormService({ database, clock }) {
  /** Returns `{ input, tanks, now }` for the saved entry `entryId`, or for a new `operation`. */
  function getInitialInput(vesselId, { operation, entryId }) {
    const now = clock.getNow().toISOString();
    return database.runExclusive(async (reader) => {
      const { input, tanks } = entryId
        ? await selectSavedInput(reader, vesselId, entryId)
        : await selectNewInput(reader, vesselId, OPERATIONS[operation], now);
      const { name, rank } = await selectOfficer(reader);
      const signatories = {
        officerName: name,
        officerRank: rank,
        recorderName: name,
        recorderRank: rank,
      };
      return { input: { ...signatories, recordedAt: now, ...input }, tanks, now };
    });
  }

  async function selectNewInput(reader, vesselId, operation, now) {
    const settings = await selectOrbSettings(reader, vesselId);
    const tanks = await selectTanksBefore(reader, vesselId, { occurredAt: now });
    const previousEntry = await selectLatestEntry(reader, vesselId, operation.id);
    const continuedEntry =
      operation.continues &&
      (await selectLatestEntry(reader, vesselId, operation.continues.operation));
    const isAlreadyContinued = previousEntry?.occurredAt > continuedEntry?.occurredAt;
    const input = suggestInput(operation, {
      now,
      timeBasis: settings.timeBasis,
      timeZone: getBookTimeZone(settings, clock.getTimeZone()),
      // These keep their last balance after an automatic operation, so the suggestion is the same.
      tanks: await selectTanks(reader, vesselId),
      previousInput: previousEntry?.input,
      continuedInput: isAlreadyContinued ? undefined : continuedEntry?.input,
    });
    return { input, tanks };
  }

  /** `position` is `{ occurredAt, entryId? }`; see selectTanksBefore. */
  function listTanksBefore(vesselId, position) {
    return database.runExclusive((reader) => selectTanksBefore(reader, vesselId, position));
  }

  return { getInitialInput, listTanksBefore };
}

async function selectSavedInput(reader, vesselId, entryId) {
  const [entry] = await selectEntries(
    reader,
    "SELECT input, occurredAt FROM orbEntries WHERE id = ?",
    [entryId],
  );
  const { input, occurredAt } = requireRecord(entry, "orbEntries", entryId);
  return { input, tanks: await selectTanksBefore(reader, vesselId, { occurredAt, entryId }) };
}

async function selectLatestEntry(reader, vesselId, operationId) {
  const [entry] = await selectEntries(
    reader,
    `SELECT input, occurredAt FROM orbEntries WHERE vesselId = ? AND operation = ?
     ORDER BY occurredAt DESC, rowid DESC LIMIT 1`,
    [vesselId, operationId],
  );
  return entry;
}

/** The latest entry can be a predecessor's, so the fallback is a setting, which no vessel file holds. */
async function selectOfficer(reader) {
  const profile = await selectProfile(reader);
  return profile.name ? profile : ((await readSetting(reader, LAST_OFFICER_SETTING)) ?? profile);
}
