import { expect, it } from "vitest";

import { insertCertificateRow } from "@/tests/support/reportRecords";
import { extractBodyText } from "@/tests/support/reportText";
import { createTestVessel, createTestWorkspace } from "@/tests/support/testWorkspace";

async function buildReportText({ services }) {
  return extractBodyText((await services.certificateReports.buildReport()).html);
}

it("prints the profile in the title block", async () => {
  const workspace = await createTestWorkspace();
  await workspace.services.profile.updateProfile({
    name: "Механик 轮机长",
    rank: "Chief Engineer",
    cocGrade: "III/2",
  });

  expect(await buildReportText(workspace)).toContain(
    "Механик 轮机长 Rank Chief Engineer Certificate of competency III/2",
  );
});

it("prints a certificate's details, status and renewal", async () => {
  const workspace = await createTestWorkspace();
  await insertCertificateRow(workspace, {
    category: "medicalFitness",
    title: "ENG 1",
    number: "M-204",
    expires: "2027-03-31",
    renewalStatus: "booked",
  });

  expect(await buildReportText(workspace)).toContain(
    "ENG 1 Medical certificate · STCW I/9 M-204 14 Jun 2024 31 Mar 2027 Due Renewal booked",
  );
});

it("lists competency before training and travel documents", async () => {
  const workspace = await createTestWorkspace();
  for (const category of ["passport", "highVoltage", "seniorEngineerUnlimited"]) {
    await insertCertificateRow(workspace, { category, title: category });
  }

  expect(await buildReportText(workspace)).toMatch(
    /seniorEngineerUnlimited.*highVoltage.*passport/,
  );
});

it("lists no vessel certificate", async () => {
  const workspace = await createTestVessel();
  await insertCertificateRow(workspace, { title: "IOPP" });

  expect(await buildReportText(workspace)).toContain("No certificates are recorded.");
});

it("escapes a script tag in the profile and in a certificate", async () => {
  const workspace = await createTestWorkspace();
  const text = "<script>alert(1)</script>";
  await workspace.services.profile.updateProfile({ name: text, rank: text, cocGrade: text });
  await insertCertificateRow(workspace, { title: text, number: text });

  expect((await workspace.services.certificateReports.buildReport()).html).not.toContain("<script");
});
