import { createHash } from "node:crypto";
import path from "node:path";

import { beforeEach, describe, expect, it } from "vitest";

import { getCalculator } from "@/src/calculators";
import { evaluateCalculator } from "@/src/calculators/evaluateCalculator";
import { UUID_SOURCE } from "@/src/services/backup/recordIds";
import EXPECTED from "@/tests/fixtures/version1/expected.json";
import { exportBackup, readStoredData, restoreBytes } from "@/tests/support/backupFiles";
import { createTestWorkspace } from "@/tests/support/testWorkspace";
import {
  importVersion1Vessel,
  openVersion1Database,
  restoreVersion1Backup,
  selectFixtureRows,
} from "@/tests/support/version1Files";

const FIRST_PAGE = { limit: 40, offset: 0 };
const RECORD_TABLE_NAMES = Object.keys(EXPECTED.rowCounts).filter((name) => name !== "settings");

/** An import gives every record a new id. */
function maskIds(rows) {
  return JSON.parse(JSON.stringify(rows).replace(new RegExp(UUID_SOURCE, "g"), "id"));
}

describe.each([
  ["bedplate.db", openVersion1Database],
  ["backup.bedplate", restoreVersion1Backup],
  ["vessel.bedplate", importVersion1Vessel],
])("%s of version 1", (fileName, openPhone) => {
  let phone;
  let services;

  beforeEach(async () => {
    phone = await openPhone();
    services = phone.services;
  });

  async function selectIds(tableName) {
    const rows = await phone.database.selectRows(`SELECT id FROM ${tableName} ORDER BY rowid`);
    return rows.map((row) => row.id);
  }

  it("keeps every value of every record", async () => {
    const expectedEntries = RECORD_TABLE_NAMES.map((name) => [
      name,
      selectFixtureRows(fileName, `SELECT * FROM ${name} ORDER BY rowid`),
    ]);

    const { rows } = await readStoredData(phone);

    expect(maskIds(rows)).toMatchObject(maskIds(Object.fromEntries(expectedEntries)));
  });

  it("shares every document with its original bytes after the launch cleanup", async () => {
    const documents = selectFixtureRows(fileName, "SELECT fileUri FROM documents ORDER BY rowid");
    await services.documents.deleteOrphanFiles();

    for (const id of await selectIds("documents")) await services.documents.shareDocument(id);

    const hashes = phone.adapters.sharing.sharedFiles.map(({ bytes }) =>
      createHash("sha256").update(bytes).digest("hex"),
    );
    expect(hashes).toEqual(
      documents.map(({ fileUri }) => EXPECTED.fileHashes[path.basename(fileUri)]),
    );
  });

  it("gives the same tank balances", async () => {
    const tanks = await services.tanks.listTanks(phone.vesselId);

    expect(tanks.map((tank) => tank.balanceM3)).toEqual(EXPECTED.balancesM3);
  });

  it("gives each calculator's saved result from its saved inputs", async () => {
    const ids = await selectIds("calculations");
    const calculations = await Promise.all(ids.map(services.calculations.getCalculation));

    const values = calculations
      .filter(({ kind }) => kind !== "transfer")
      .map(({ kind, inputs }) => evaluateCalculator(getCalculator(kind), inputs).panel.value);

    expect(values).toEqual(["0.9481", "120.0", "173.8", "6.16"]);
  });

  it("gives the survey's received mass from its saved readings", async () => {
    const [surveyId] = await selectIds("bunkerSurveys");
    const { inputs } = await services.bunkerSurveys.getSurvey(surveyId);
    await services.bunkerSurveys.reopenSurvey(surveyId);

    await services.bunkerSurveys.finishSurvey(surveyId, inputs);

    const { result } = await services.bunkerSurveys.getSurvey(surveyId);
    expect(result.comparison.receivedMassT).toBe(864.393);
  });

  it("opens every ORB entry without a difference from the tanks' records", async () => {
    const summaries = await services.orbBook.listEntries(phone.vesselId, FIRST_PAGE);

    const entries = await Promise.all(summaries.map(({ id }) => services.orbBook.getEntry(id)));

    expect(entries.map((entry) => entry.differences)).toEqual(Array(8).fill([]));
  });

  it("continues the unfinished sounding round", async () => {
    const { draft, tanks } = await services.soundingRounds.getRound(phone.vesselId);

    const { id } = tanks.find((tank) => tank.name === "No.1 FO Tank P");
    expect(draft.readings[id]).toMatchObject({ mode: "sounding", text: "120" });
  });
});

it.each([
  ["database", openVersion1Database],
  ["backup", restoreVersion1Backup],
])("keeps the settings of a version 1 %s", async (_title, openPhone) => {
  const { services } = await openPhone();

  expect(await services.settings.getSetting("lastOrbOfficer")).toEqual({
    name: "Second Engineer",
    rank: "2/E",
  });
});

it("keeps the purchases of a version 1 database", async () => {
  const { services } = await openVersion1Database();

  expect(await services.entitlement.getEntitlement()).toMatchObject({
    vesselLimit: 5,
    orbUnlocked: true,
  });
});

it("makes a complete backup of a version 1 database", async () => {
  const oldPhone = await openVersion1Database();
  const newPhone = await createTestWorkspace();

  await restoreBytes(newPhone, await exportBackup(oldPhone));

  expect(await readStoredData(newPhone)).toEqual(await readStoredData(oldPhone));
});
