import { PDFDocument } from "@cantoo/pdf-lib";
import { afterEach, expect, it, vi } from "vitest";

import { buildReport } from "@/src/reports/buildReport";
import { buildHandover } from "@/tests/support/reportRecords";
import { readStampedTexts } from "@/tests/support/reportText";
import { createBlankPdf } from "@/tests/support/testPrint";
import { createTestVessel, createTestWorkspace } from "@/tests/support/testWorkspace";

const FOOTER_TEXT = "Draft for verification by the responsible officer. Prepared with Bedplate.";

function buildTestReport(subject = "MV Test") {
  return buildReport({ title: "Handover report", subject, day: "2027-03-11", sections: [] });
}

async function shareTestReport(subject) {
  const { adapters, services } = await createTestWorkspace();
  await services.pdfs.sharePdf(buildTestReport(subject));
  return adapters.sharing.sharedFiles[0];
}

afterEach(() => vi.useRealTimers());

it("stamps the draft footer and the page number on every page", async () => {
  const { bytes } = await shareTestReport();

  expect(await readStampedTexts(bytes)).toEqual([
    [FOOTER_TEXT, "Page 1 of 2", "MV Test · Handover report · 11 Mar 2027"],
    [FOOTER_TEXT, "Page 2 of 2", "MV Test · Handover report · 11 Mar 2027"],
  ]);
});

it.each([
  ["MV Test", "Handover report 2027-03-11 MV Test.pdf"],
  ['M/V "Нева" 远洋', "Handover report 2027-03-11 M V Нева 远洋.pdf"],
  ["A".repeat(200), `Handover report 2027-03-11 ${"A".repeat(33)}.pdf`],
])("names the file after the report, its day and the subject %s", async (subject, name) => {
  expect(await shareTestReport(subject)).toMatchObject({ name, mimeType: "application/pdf" });
});

it.each([
  ["Mærsk Ålesund", "Mærsk Ålesund"],
  ["Łeba Świnoujście", "LEBA SWINOUJSCIE"],
  ["İnce Boğazı", "INCE BOGAZI"],
])("stamps the subject %s as %s", async (subject, expectedText) => {
  const { bytes } = await shareTestReport(subject);

  expect((await readStampedTexts(bytes))[0]).toContain(
    `${expectedText} · Handover report · 11 Mar 2027`,
  );
});

it("stamps the IMO number of a vessel whose name is in another script", async () => {
  const workspace = await createTestVessel();
  const { adapters, services, vesselId } = workspace;
  await services.vessels.updateVessel(vesselId, { name: "Αιγαίο", imo: "9074729" });

  await services.pdfs.sharePdf(await buildHandover(workspace));

  const [firstPageTexts] = await readStampedTexts(adapters.sharing.sharedFiles[0].bytes);
  expect(firstPageTexts).toContain("IMO 9074729 · Handover report · 11 Mar 2027");
});

it.each(["Нева", "远洋", "W".repeat(200)])(
  "omits the subject %s, which the footer cannot print",
  async (subject) => {
    const { bytes } = await shareTestReport(subject);

    expect((await readStampedTexts(bytes))[0]).toContain("Handover report · 11 Mar 2027");
  },
);

it("keeps letters outside Windows-1252 in the document title", async () => {
  const { bytes } = await shareTestReport("Łeba Нева 远洋");

  expect((await PDFDocument.load(bytes)).getTitle()).toBe("Łeba Нева 远洋: Handover report");
});

it("deletes the print engine's file, which has no footer", async () => {
  const { adapters, services } = await createTestWorkspace();

  await services.pdfs.sharePdf(buildTestReport());

  expect(await adapters.files.listFileNames(adapters.files.getCacheUri("Print"))).toEqual([]);
});

it("leaves no shared PDF on the phone after its vessel is deleted", async () => {
  const { adapters, services, vesselId } = await createTestVessel();
  const shareSpy = vi.spyOn(adapters.sharing, "shareFile");
  await services.pdfs.sharePdf(buildTestReport());
  const [sharedUri] = shareSpy.mock.lastCall;

  await services.vessels.deleteVessel(vesselId);

  expect(await adapters.files.getFileSize(sharedUri)).toBeNull();
});

it("reports progress while it stamps a long document", async () => {
  const { adapters, services } = await createTestWorkspace();
  adapters.print.renderPdf = () => createBlankPdf(38);
  const onProgress = vi.fn();

  await services.pdfs.sharePdf(buildTestReport(), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: "printing", fraction: 0.15 },
    { stage: "stamping", fraction: 0.6 },
    { stage: "stamping", fraction: 0.8 },
    { stage: "sharing", fraction: 1 },
  ]);
});

it("shares nothing after its signal is aborted", async () => {
  const { adapters, services } = await createTestWorkspace();
  const controller = new AbortController();

  const result = services.pdfs.sharePdf(buildTestReport(), { signal: controller.signal });
  controller.abort();
  await result;

  expect(adapters.sharing.sharedFiles).toEqual([]);
});

it("starts no print job while another is running", async () => {
  const { adapters, services } = await createTestWorkspace();
  adapters.print.renderPdf = () => new Promise(() => {});
  vi.useFakeTimers();

  services.pdfs.sharePdf(buildTestReport());
  services.pdfs.sharePdf(buildTestReport());
  await vi.advanceTimersByTimeAsync(1000);

  expect(adapters.print.printedDocuments).toHaveLength(1);
});

it("rejects a print job that passes the timeout", async () => {
  const { adapters, services } = await createTestWorkspace();
  adapters.print.renderPdf = () => new Promise(() => {});
  vi.useFakeTimers();

  const result = services.pdfs.sharePdf(buildTestReport()).catch((error) => error);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(await result).toMatchObject({ code: "printTimeout" });
});
