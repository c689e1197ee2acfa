import { openDatabase } from "@/src/database/openDatabase";
import { createServices } from "@/src/services/createServices";

import { createTestAdapters } from "./testAdapters";

/** A fresh install: stand-in adapters, a migrated database and the real services. */
export async function createTestWorkspace(adapterOverrides) {
  const adapters = { ...createTestAdapters(), ...adapterOverrides };
  const database = await openDatabase(adapters.sqlite);
  return { adapters, database, services: createServices({ ...adapters, database }) };
}

/** A workspace with one active vessel, "MV Test". */
export async function createTestVessel(adapterOverrides) {
  const workspace = await createTestWorkspace(adapterOverrides);
  const vessel = await workspace.services.vessels.createVessel({ name: "MV Test" });
  return { ...workspace, vesselId: vessel.id };
}

/** By default an HFO tank of 40 m³ whose volume is linear from 0 to 200 cm. */
export function createTestTank({ services, vesselId }, overrides) {
  return services.tanks.createTank(vesselId, {
    name: "No.1 FO Tank",
    content: "HFO",
    capacityM3: 40,
    calibration: [
      { levelCm: 0, volumeM3: 0 },
      { levelCm: 200, volumeM3: 40 },
    ],
    ...overrides,
  });
}

/** Writes the cached entitlement directly, such as `{ vesselLimit: 3, orbUnlocked: true }`. */
export function setEntitlement({ database }, changes) {
  return database.runTransaction((transaction) => transaction.updateRow("entitlement", 1, changes));
}

/** Makes the workspace's vessel read-only by giving the free plan's one slot to another vessel. */
export async function makeVesselReadOnly(workspace) {
  const { database, services, vesselId } = workspace;
  await setEntitlement(workspace, { vesselLimit: -1 });
  const otherVessel = await services.vessels.createVessel({ name: "MV Writable" });
  await database.runTransaction((transaction) =>
    transaction.updateRow("vessels", otherVessel.id, { isPreferredWritable: true }),
  );
  await services.vessels.selectVessel(vesselId);
  await setEntitlement(workspace, { vesselLimit: 1 });
}

/** Makes every statement that matches `pattern` fail as on a full disk. */
export function failStatements({ adapters }, pattern) {
  adapters.sqlite.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error("database or disk is full");
  };
}
