import { beforeEach, describe, expect, it } from "vitest";

import { TODAY } from "@/tests/support/testDevice";
import { createPickedFile } from "@/tests/support/testPickers";
import {
  createTestCertificate,
  createTestDocument,
  listArchivedFiles,
} from "@/tests/support/testRecords";
import {
  createTestVessel,
  failStatements,
  makeVesselReadOnly,
} from "@/tests/support/testWorkspace";

let workspace;
let personalWorkspace;
let services;

beforeEach(async () => {
  workspace = await createTestVessel();
  personalWorkspace = { ...workspace, vesselId: null };
  services = workspace.services;
});

function pickScan() {
  return createPickedFile(workspace.adapters.files, { name: "scan.pdf", content: "%PDF" });
}

describe("validation", () => {
  it.each([
    [{ expires: "2022-06-30" }, "The expiry date is before the date of issue. Check both dates."],
    [
      { nextSurveyDue: "2022-06-30" },
      "The next survey is before the date of issue. Check both dates.",
    ],
    [{ issued: null }, "Choose the date of issue."],
    [{ expires: "2027-02-30" }, "Choose a valid date."],
    [{ reminderDaysBefore: "1,5" }, "Enter whole days."],
    [{ reminderDaysBefore: "" }, "Enter a number."],
  ])("refuses %j", async (overrides, userMessage) => {
    await expect(createTestCertificate(workspace, overrides)).rejects.toMatchObject({
      userMessage,
    });
  });

  it("defaults the lead time to 30 days", async () => {
    const certificate = await createTestCertificate(workspace, { reminderDaysBefore: undefined });

    expect(certificate.reminderDaysBefore).toBe(30);
  });
});

describe("on a read-only vessel", () => {
  it("refuses a change to the vessel's certificate", async () => {
    const { id } = await createTestCertificate(workspace);
    await makeVesselReadOnly(workspace);

    await expect(services.certificates.setRenewalStatus(id, "booked")).rejects.toMatchObject({
      code: "vesselReadOnly",
    });
  });

  it("allows a change to a personal certificate", async () => {
    const { id } = await createTestCertificate(personalWorkspace);
    await makeVesselReadOnly(workspace);

    await services.certificates.setRenewalStatus(id, "booked");

    expect((await services.certificates.getCertificate(id)).renewalStatus).toBe("booked");
  });
});

describe("a scan", () => {
  it("of a personal certificate remains when the vessel is deleted", async () => {
    const { documentId } = await createTestCertificate(personalWorkspace, { scanFile: pickScan() });

    await services.vessels.deleteVessel(workspace.vesselId);

    expect(await services.documents.getDocument(documentId)).toMatchObject({
      vesselId: null,
      isAvailable: true,
    });
  });

  it("cannot be a document of another owner", async () => {
    const { id: documentId } = await createTestDocument(workspace);

    await expect(createTestCertificate(personalWorkspace, { documentId })).rejects.toMatchObject({
      code: "recordNotFound",
    });
  });

  it("stays attached through an edit", async () => {
    const certificate = await createTestCertificate(workspace, { scanFile: pickScan() });

    await services.certificates.updateCertificate(certificate.id, { ...certificate, number: "A1" });

    expect(await services.certificates.getCertificate(certificate.id)).toMatchObject({
      number: "A1",
      documentId: certificate.documentId,
    });
  });

  it("stays among the documents when its certificate is deleted", async () => {
    const { id, documentId } = await createTestCertificate(workspace, { scanFile: pickScan() });

    await services.certificates.deleteCertificate(id);

    expect((await services.documents.getDocument(documentId)).isAvailable).toBe(true);
  });

  it("can be deleted without deleting its certificate", async () => {
    const { documentId } = await createTestCertificate(workspace, { scanFile: pickScan() });

    await services.documents.deleteDocument(documentId);

    expect(await services.certificates.listCertificates(workspace.vesselId, TODAY)).toMatchObject([
      { documentId: null },
    ]);
  });

  it("is not stored when its certificate fails to save", async () => {
    failStatements(workspace, /INSERT INTO certificates/);

    await expect(createTestCertificate(workspace, { scanFile: pickScan() })).rejects.toThrow(
      "disk is full",
    );
    expect(await workspace.database.selectRows("SELECT * FROM documents")).toEqual([]);
    expect(await listArchivedFiles(workspace)).toEqual([]);
  });
});
