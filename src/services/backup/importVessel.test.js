import { describe, expect, it } from "vitest";

import {
  editFile,
  exportVessel,
  importBytes,
  listVesselNames,
  readStoredData,
} from "@/tests/support/backupFiles";
import { createSamplePhone } from "@/tests/support/samplePhone";
import { createSmallPhone } from "@/tests/support/smallPhone";
import { createTestCertificate, createTestDocument } from "@/tests/support/testRecords";
import { createTestWorkspace, setEntitlement } from "@/tests/support/testWorkspace";

import { UUID_SOURCE } from "./recordIds";

const UUID_PATTERN = new RegExp(UUID_SOURCE, "g");

function listIds(data) {
  return [...new Set(JSON.stringify(data).match(UUID_PATTERN))];
}

/** Numbers the ids by first occurrence, so that equal results have the same references and bytes. */
function normalizeIds({ rows: { settings, profile, ...rows }, fileHashes }) {
  const ids = listIds(rows);
  return {
    rows: JSON.parse(JSON.stringify(rows).replace(UUID_PATTERN, (id) => ids.indexOf(id))),
    hashes: rows.documents.map(({ fileUri }) => fileHashes[fileUri.replace("archive/", "")]),
  };
}

describe("a vessel file", () => {
  it("holds no byte of a personal record, another vessel or an unticked category", async () => {
    const phone = await createSmallPhone("MV Shared");
    const secret = { title: "SECRET", content: "SECRET" };
    await setEntitlement(phone, { vesselLimit: 3, purchaseRef: "SECRET" });
    await phone.services.profile.updateProfile({ name: "SECRET" });
    await phone.services.settings.setSetting("recentToolIds", ["SECRET"]);
    await createTestDocument({ ...phone, vesselId: null }, secret);
    await createTestCertificate({ ...phone, vesselId: null }, secret);
    await createTestDocument(phone, { ...secret, category: "personnel" });
    const otherVessel = await phone.services.vessels.createVessel({ name: "SECRET" });
    await createTestDocument({ ...phone, vesselId: otherVessel.id }, secret);

    const text = Buffer.from(await exportVessel(phone, ["manual"])).toString("latin1");

    expect(text.match(/secret|%PDF MV Shared/gi)).toEqual(["%PDF MV Shared"]);
  });

  it("keeps a certificate whose scan is left out", async () => {
    const phone = await createSmallPhone("MV Shared");
    await createTestCertificate(phone, { title: "Scanned", documentId: phone.document.id });
    const reliever = await createTestWorkspace();

    await importBytes(reliever, await exportVessel(phone, []));

    const { rows } = await readStoredData(reliever);
    expect(rows.certificates.at(-1)).toMatchObject({ title: "Scanned", documentId: null });
  });
});

describe("importVesselFile", () => {
  it("reproduces the vessel's records, references and documents", async () => {
    const phone = await createSamplePhone();
    const reliever = await createTestWorkspace();

    await importBytes(reliever, await exportVessel(phone));

    const expectedData = await readStoredData(phone);
    for (const tableName of ["documents", "certificates"]) {
      expectedData.rows[tableName] = expectedData.rows[tableName].filter((row) => row.vesselId);
    }
    expect(normalizeIds(await readStoredData(reliever))).toEqual(normalizeIds(expectedData));
  });

  it("keeps no id of the sender, inside JSON or outside", async () => {
    const phone = await createSamplePhone();
    const reliever = await createTestWorkspace();

    await importBytes(reliever, await exportVessel(phone));

    const senderIds = listIds(await readStoredData(phone));
    expect(listIds(await readStoredData(reliever)).filter((id) => senderIds.includes(id))).toEqual(
      [],
    );
  });

  it("adds a copy whose deletion leaves the original whole", async () => {
    const phone = await createSamplePhone();
    const expectedData = normalizeIds(await readStoredData(phone));

    await phone.services.vessels.deleteVessel(await importBytes(phone, await exportVessel(phone)));

    expect(normalizeIds(await readStoredData(phone))).toEqual(expectedData);
  });

  it("does not take the writable slot of an existing vessel after a lapse", async () => {
    const sender = await createSmallPhone("MV Shared");
    await sender.services.entitlement.setWritableVessels([sender.vesselId]);
    const phone = await createSmallPhone("MV Own");
    await setEntitlement(phone, { vesselLimit: 3 });

    await importBytes(phone, await exportVessel(sender));
    await setEntitlement(phone, { vesselLimit: 1 });

    expect(await phone.services.vessels.getVessel(phone.vesselId)).toMatchObject({
      isReadOnly: false,
    });
  });

  it("refuses at the vessel limit", async () => {
    const phone = await createSmallPhone("MV Own");

    await expect(importBytes(phone, await exportVessel(phone))).rejects.toMatchObject({
      code: "vesselLimitReached",
    });
    expect(await listVesselNames(phone)).toEqual(["MV Own"]);
  });

  it.each([
    ["a personal record", "UPDATE certificates SET vesselId = NULL"],
    ["an id that is not a UUID", "UPDATE certificates SET id = rowid"],
  ])("refuses an edited file that holds %s", async (_title, sql) => {
    const bytes = await exportVessel(await createSmallPhone("MV Shared"));
    const content = await editFile(bytes, sql);

    await expect(importBytes(await createTestWorkspace(), content)).rejects.toMatchObject({
      code: "fileDamaged",
    });
  });
});
