import { describe, expect, it } from "vitest";

import { listArchivedFiles } from "@/tests/support/testRecords";
import { createTestWorkspace, makeVesselReadOnly } from "@/tests/support/testWorkspace";
import { createPopulatedVessel, runVesselWrite, VESSEL_WRITES } from "@/tests/support/vesselWrites";

const READ_METHOD_PATTERN =
  /\.(get|list|count|find|search|has|can|build|preview|read|pick|inspect|share|open)[A-Z]/;
/** These write nothing that belongs to an existing vessel's records, or replace the whole database. */
const OTHER_SERVICE_NAMES = [
  "settings",
  "entitlement",
  "profile",
  "reminders",
  "backups",
  "restores",
];
const OTHER_METHOD_NAMES = [
  "vessels.selectVessel",
  "vessels.createVessel",
  "vessels.deleteVessel",
  "documents.discardPickedFile",
  "documents.deleteOrphanFiles",
];

/** Every stored record and file name. Reminders are derived from certificates, so they are left out. */
async function readStoredData(workspace) {
  const tables = await workspace.database.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'deviceReminders'",
  );
  return {
    rows: await Promise.all(
      tables.map(({ name }) => workspace.database.selectRows(`SELECT * FROM ${name}`)),
    ),
    fileNames: await listArchivedFiles(workspace),
  };
}

/** Runs the write with a fault in its statement `failingIndex`, and returns the error or null. */
async function runWithFault(vessel, name, failingIndex) {
  let statementIndex = -1;
  vessel.adapters.sqlite.onStatement = () => {
    statementIndex += 1;
    if (statementIndex === failingIndex) throw new Error("Injected failure");
  };
  const error = await runVesselWrite(vessel, name).then(
    () => null,
    (cause) => cause,
  );
  vessel.adapters.sqlite.onStatement = null;
  return error;
}

it("classifies every service method as a read, a vessel write or another write", async () => {
  const { services } = await createTestWorkspace();

  const unclassifiedNames = Object.entries(services)
    .filter(([serviceName]) => !OTHER_SERVICE_NAMES.includes(serviceName))
    .flatMap(([serviceName, service]) =>
      Object.keys(service).map((methodName) => `${serviceName}.${methodName}`),
    )
    .filter(
      (name) =>
        !READ_METHOD_PATTERN.test(name) &&
        !OTHER_METHOD_NAMES.includes(name) &&
        !(name in VESSEL_WRITES),
    );

  expect(unclassifiedNames).toEqual([]);
});

describe.each(Object.keys(VESSEL_WRITES))("%s", (name) => {
  it("is refused for a read-only vessel", async () => {
    const vessel = await createPopulatedVessel();
    await makeVesselReadOnly(vessel);
    const originalData = await readStoredData(vessel);

    await expect(runVesselWrite(vessel, name)).rejects.toMatchObject({ code: "vesselReadOnly" });

    expect(await readStoredData(vessel)).toEqual(originalData);
  });

  it("changes nothing when any one of its statements fails", async () => {
    const vessel = await createPopulatedVessel();
    const originalData = await readStoredData(vessel);

    for (let failingIndex = 0; ; failingIndex += 1) {
      const error = await runWithFault(vessel, name, failingIndex);
      if (!error) break;
      expect(error.message).toBe("Injected failure");
      expect(await readStoredData(vessel)).toEqual(originalData);
    }

    expect(await readStoredData(vessel)).not.toEqual(originalData);
  });
});
