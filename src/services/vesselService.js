import { requireRecord } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { hasVesselSlot } from "@/src/lib/vesselLimit";
import { vesselSchema } from "@/src/lib/vesselSchema";

import { readSetting, writeSetting } from "./settingService";
import { assertVesselSlot, runVesselTransaction, selectVesselUsage } from "./vesselTransaction";

const SELECT_VESSELS = "SELECT *, id NOT IN writableVessels AS isReadOnly FROM vessels";

/** `onVesselDeleted` runs after the commit, to remove what the cascade cannot: files and reminders. */
export function createVesselService({ database, clock, createId, onVesselDeleted }) {
  async function listVessels() {
    const rows = await database.selectRows(`${SELECT_VESSELS} ORDER BY createdAt, rowid`);
    return rows.map(parseVesselRow);
  }

  async function getVessel(vesselId) {
    const row = await database.selectRow(`${SELECT_VESSELS} WHERE id = ?`, [vesselId]);
    return parseVesselRow(requireRecord(row, "vessels", vesselId));
  }

  /** Returns the selected vessel, the oldest when that was deleted, or null without vessels. */
  async function getActiveVessel() {
    const activeVesselId = await readSetting(database, "activeVesselId");
    const vessels = await listVessels();
    return vessels.find((vessel) => vessel.id === activeVesselId) ?? vessels[0] ?? null;
  }

  function selectVessel(vesselId) {
    return database.runTransaction((transaction) =>
      writeSetting(transaction, "activeVesselId", vesselId),
    );
  }

  async function canAddVessel() {
    return hasVesselSlot(await selectVesselUsage(database));
  }

  /** The new vessel becomes the active one. */
  async function createVessel(input) {
    const now = clock.getNow().toISOString();
    const vessel = {
      id: createId(),
      ...parseInput(vesselSchema, input),
      createdAt: now,
      updatedAt: now,
    };
    await database.runTransaction(async (transaction) => {
      await assertVesselSlot(transaction);
      await transaction.insertRow("vessels", vessel);
      await writeSetting(transaction, "activeVesselId", vessel.id);
      await writeSetting(transaction, "hasSeenWelcome", true);
    });
    return vessel;
  }

  async function updateVessel(vesselId, input) {
    const changes = { ...parseInput(vesselSchema, input), updatedAt: clock.getNow().toISOString() };
    await runVesselTransaction(database, vesselId, (transaction) =>
      transaction.updateRow("vessels", vesselId, changes),
    );
  }

  /** A read-only vessel can be deleted, so this is not a vessel transaction. */
  async function deleteVessel(vesselId) {
    await database.runTransaction((transaction) => transaction.deleteRow("vessels", vesselId));
    await onVesselDeleted();
  }

  return {
    listVessels,
    getVessel,
    getActiveVessel,
    selectVessel,
    canAddVessel,
    createVessel,
    updateVessel,
    deleteVessel,
  };
}

function parseVesselRow(row) {
  return {
    ...row,
    isReadOnly: row.isReadOnly === 1,
    isPreferredWritable: row.isPreferredWritable === 1,
  };
}
