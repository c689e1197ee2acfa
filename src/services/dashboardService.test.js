import { beforeEach, expect, it } from "vitest";

import { createTestLogEntry, createTestMachine } from "@/tests/support/logbookRecords";
import { TODAY } from "@/tests/support/testDevice";
import { createTestVessel, setEntitlement } from "@/tests/support/testWorkspace";

const ZERO_COUNTS = {
  machineryCount: 0,
  hasWorkList: 0,
  hasLogEntry: 0,
  openTaskCount: 0,
  startedTaskCount: 0,
  certificateCount: 0,
  expiredCertificateCount: 0,
  expiringCertificateCount: 0,
};

let workspace;

beforeEach(async () => {
  workspace = await createTestVessel();
});

function getCounts() {
  return workspace.services.dashboard.getCounts(workspace.vesselId, TODAY);
}

async function insertRow(tableName, columns) {
  const id = workspace.adapters.createId();
  await workspace.database.runTransaction((transaction) =>
    transaction.insertRow(tableName, { id, ...columns }),
  );
  return id;
}

async function insertWorkList(vesselId, statuses) {
  const listId = await insertRow("workLists", { vesselId, name: "Daily", createdAt: TODAY });
  for (const [sortIndex, status] of statuses.entries()) {
    await insertRow("tasks", {
      listId,
      text: "Task",
      status,
      sortIndex,
      doneOn: status === "Done" ? TODAY : null,
    });
  }
}

function insertCertificate(vesselId, expires) {
  return insertRow("certificates", {
    vesselId,
    category: "other",
    title: "IOPP",
    issued: "2022-01-01",
    expires,
  });
}

it("returns zero counts for a new vessel", async () => {
  expect(await getCounts()).toEqual(ZERO_COUNTS);
});

it("counts machinery", async () => {
  await createTestMachine(workspace);
  await createTestMachine(workspace, { name: "No.3 Generator" });

  expect(await getCounts()).toMatchObject({ machineryCount: 2 });
});

it("reports a log entry of any date", async () => {
  await createTestLogEntry(workspace, { date: "2025-01-01" });

  expect(await getCounts()).toMatchObject({ hasLogEntry: 1 });
});

it("counts pending and started tasks across lists as open", async () => {
  await insertWorkList(workspace.vesselId, ["Pending", "InProgress", "Done"]);
  await insertWorkList(workspace.vesselId, ["Pending"]);

  expect(await getCounts()).toMatchObject({ openTaskCount: 3, startedTaskCount: 1 });
});

it.each([
  ["2027-03-10", 1, 0],
  ["2027-03-11", 0, 1],
  ["2027-04-10", 0, 1],
  ["2027-04-11", 0, 0],
  [null, 0, 0],
])(
  "counts expiry %s as %i expired and %i expiring",
  async (expires, expiredCertificateCount, expiringCertificateCount) => {
    await insertCertificate(workspace.vesselId, expires);

    expect(await getCounts()).toMatchObject({ expiredCertificateCount, expiringCertificateCount });
  },
);

it("includes personal certificates", async () => {
  await insertCertificate(null, "2027-03-20");

  expect(await getCounts()).toMatchObject({ expiringCertificateCount: 1 });
});

it("excludes the records of other vessels", async () => {
  await setEntitlement(workspace, { vesselLimit: 3 });
  const { id: vesselId } = await workspace.services.vessels.createVessel({ name: "MV Other" });
  await createTestMachine({ ...workspace, vesselId });
  await createTestLogEntry({ ...workspace, vesselId });
  await insertWorkList(vesselId, ["InProgress"]);
  await insertCertificate(vesselId, "2027-03-20");

  expect(await getCounts()).toEqual(ZERO_COUNTS);
});
