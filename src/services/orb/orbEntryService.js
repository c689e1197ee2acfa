import { UserFacingError } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { buildEntry } from "@/src/orb/buildEntry";
import { checkRange } from "@/src/orb/checks/quantities";
import { findEntryErrors } from "@/src/orb/entryErrors";
import { entrySchema } from "@/src/orb/entrySchema";
import { OPERATIONS } from "@/src/orb/operations";
import { InvalidEntryError, UnconfirmedWarningsError } from "@/src/orb/saveErrors";
import { buildTankEvents, findNegativeRetained } from "@/src/orb/tankChanges";
import { roundQuantity } from "@/src/orb/wording";

import { writeSetting } from "../settingService";
import { writeTankEvents } from "../tankEvents";
import { selectTanks } from "../tankRows";
import { runRecordTransaction, runVesselTransaction } from "../vesselTransaction";
import { selectTanksBefore } from "./balanceQueries";
import { serializeEntry } from "./entryRows";
import { selectWarnings } from "./entryWarnings";

export const LAST_OFFICER_SETTING = "lastOrbOfficer";

/**
 * Writes entries. `values` are those of entrySchema. A save with warnings rejects with an
 * UnconfirmedWarningsError, and changes nothing, unless its options have `isConfirmed`.
 */
export function createOrbEntryService({ database, clock, createId }) {
  /** Returns `{ entry, warnings }` as a save would produce them. A new entry has no `id`. */
  async function evaluateEntry(reader, { vesselId, id, values }) {
    const input = parseInput(entrySchema, values);
    const occurredAt = input[OPERATIONS[input.operation].timeName];
    const tanks = await selectTanksBefore(reader, vesselId, { occurredAt, entryId: id });
    const errors = findEntryErrors(input, { tanks, now: clock.getNow().toISOString() });
    if (Object.keys(errors).length > 0) throw new InvalidEntryError(errors);

    const entry = { id, vesselId, status: "Draft", ...buildEntry(input, tanks) };
    return { entry, warnings: await selectWarnings(reader, entry, tanks) };
  }

  async function saveEntry(transaction, { vesselId, id, values, isConfirmed, writeRow }) {
    await assertOrbUnlocked(transaction);
    const { entry, warnings } = await evaluateEntry(transaction, { vesselId, id, values });
    const previousTanks = await selectTanks(transaction, vesselId);
    await writeRow(serializeEntry(entry));
    const { officerName: name, officerRank: rank } = entry.input;
    await writeSetting(transaction, LAST_OFFICER_SETTING, { name, rank });
    await writeTankEvents(transaction, {
      createId,
      events: buildTankEvents(entry, OPERATIONS[entry.operation].title),
      source: { columnName: "orbEntryId", id },
    });
    if (!isConfirmed) {
      assertNoWarnings(warnings, {
        previousTanks,
        tanks: await selectTanks(transaction, vesselId),
      });
    }
    return entry;
  }

  function previewEntry(vesselId, values, id) {
    return database.runExclusive((reader) => evaluateEntry(reader, { vesselId, id, values }));
  }

  function createEntry(vesselId, values, { isConfirmed } = {}) {
    return runVesselTransaction(database, vesselId, (transaction) =>
      saveEntry(transaction, {
        vesselId,
        id: createId(),
        values,
        isConfirmed,
        writeRow: (row) => transaction.insertRow("orbEntries", row),
      }),
    );
  }

  function updateEntry(id, values, { isConfirmed } = {}) {
    return runDraftTransaction(id, (transaction, { vesselId }) =>
      saveEntry(transaction, {
        vesselId,
        id,
        values,
        isConfirmed,
        writeRow: (row) => transaction.updateRow("orbEntries", id, row),
      }),
    );
  }

  /** The cascade removes the entry's tank events. */
  async function deleteEntry(id) {
    await runDraftTransaction(id, (transaction) => transaction.deleteRow("orbEntries", id));
  }

  function markTranscribed(id) {
    return runDraftTransaction(id, async (transaction, row) => {
      const change = findNegativeRetained({ tankChanges: JSON.parse(row.tankChanges) });
      if (change) {
        throw new UserFacingError(
          `afterM3 ${change.afterM3} of tankId ${change.tankId} is negative`,
          {
            code: "retainedOutOfRange",
            userMessage: `${change.name} cannot retain less than 0. Correct the draft first.`,
          },
        );
      }
      await transaction.updateRow("orbEntries", id, { status: "Transcribed" });
    });
  }

  async function returnToDraft(id) {
    await runRecordTransaction(database, { tableName: "orbEntries", id }, (transaction) =>
      transaction.updateRow("orbEntries", id, { status: "Draft" }),
    );
  }

  function runDraftTransaction(id, callback) {
    return runRecordTransaction(database, { tableName: "orbEntries", id }, (transaction, row) => {
      if (row.status === "Draft") return callback(transaction, row);
      throw new UserFacingError(`ORB entry ${id} has status ${row.status}, expected Draft`, {
        code: "entryTranscribed",
        userMessage: "This entry is already in the book. Return it to Draft to change it.",
      });
    });
  }

  return { previewEntry, createEntry, updateEntry, deleteEntry, markTranscribed, returnToDraft };
}

async function assertOrbUnlocked(transaction) {
  const { orbUnlocked } = await transaction.selectRow("SELECT orbUnlocked FROM entitlement");
  if (orbUnlocked) return;
  throw new UserFacingError("Saving an ORB entry requires orbUnlocked, which is false", {
    code: "orbLocked",
    userMessage: "Unlock the ORB module to draft entries.",
  });
}

/** A backdated or edited entry can put today's balance out of range although its own figures are in range. */
function assertNoWarnings(entryWarnings, { previousTanks, tanks }) {
  const balanceWarnings = tanks
    .filter((tank, index) => tank.balanceM3 !== previousTanks[index].balanceM3)
    .filter((tank) => !entryWarnings.some((warning) => warning.tankId === tank.id))
    .map((tank) =>
      checkRange({ ...tank, tankId: tank.id, afterM3: roundQuantity(tank.balanceM3) }),
    );
  const warnings = [...balanceWarnings, ...entryWarnings].filter(
    (warning) => warning && !warning.isReminder,
  );
  if (warnings.length > 0) throw new UnconfirmedWarningsError(warnings);
}
