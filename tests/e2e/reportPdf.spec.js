import { readFile, writeFile } from "node:fs/promises";

import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "@playwright/test";

import { addPageMargins } from "@/src/reports/page";

import { buildHandover, insertEntryRow, insertRoutineEntries } from "../support/reportRecords";
import { readStampedTexts } from "../support/reportText";
import { removeTemporaryDirectories } from "../support/testSqlite";
import { createTestVessel } from "../support/testWorkspace";
import { openApp, pressButton } from "./pageActions";

const FOOTER_TEXT = "Draft for verification by the responsible officer. Prepared with Bedplate.";
const PRINTABLE_WIDTH_PX = 681;

// Mobile emulation would apply the viewport width of the preview, which printing ignores.
test.use({ isMobile: false });
test.afterAll(removeTemporaryDirectories);

test("a long handover printed by Chromium has the footer and its number on every page", async ({
  page,
}, testInfo) => {
  const workspace = await createTestVessel();
  await insertRoutineEntries(workspace, { entryCount: 300, dayCount: 90 });
  workspace.adapters.print.renderPdf = async (html) => {
    await page.setContent(addPageMargins(html));
    return page.pdf({ format: "A4" });
  };

  await workspace.services.pdfs.sharePdf(
    await buildHandover(workspace, { startDay: "2026-12-12" }),
  );

  const [{ name, bytes }] = workspace.adapters.sharing.sharedFiles;
  await writeFile(testInfo.outputPath(name), bytes);
  const pageCount = (await PDFDocument.load(bytes)).getPageCount();
  expect(pageCount).toBeGreaterThanOrEqual(10);
  expect(await readStampedTexts(bytes)).toEqual(
    Array.from({ length: pageCount }, (_value, index) => [
      FOOTER_TEXT,
      `Page ${index + 1} of ${pageCount}`,
      "MV Test · Handover report · 11 Mar 2027",
    ]),
  );
});

test("Chromium shows a script tag, Cyrillic and Chinese in a report as they were typed", async ({
  page,
}) => {
  const workspace = await createTestVessel();
  const text = "<script>document.body.remove()</script> Замена форсунки 更换喷油器";
  await insertEntryRow(workspace, { kind: "activity", text });

  await page.setContent((await buildHandover(workspace)).html);

  await expect(page.getByText(text, { exact: true })).toBeVisible();
});

test("a long word stays within the printable width", async ({ page }) => {
  const workspace = await createTestVessel();
  const text = "W".repeat(200);
  await workspace.services.vessels.updateVessel(workspace.vesselId, { name: text, flag: text });
  await insertEntryRow(workspace, { kind: "activity", text });
  await page.setViewportSize({ width: PRINTABLE_WIDTH_PX, height: 1000 });
  await page.emulateMedia({ media: "print" });

  await page.setContent((await buildHandover(workspace, { outgoingName: text })).html);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PRINTABLE_WIDTH_PX);
});

test("the handover screen shares a named PDF with the footer", async ({ page }, testInfo) => {
  await openApp(page);
  await pressButton(page, "Handover");
  await pressButton(page, "Preview handover");
  const downloadPromise = page.waitForEvent("download");

  await pressButton(page, "Share PDF");

  const download = await downloadPromise;
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  expect(filePath).toMatch(/Handover report \d{4}-\d\d-\d\d MV Northern Reach\.pdf$/);
  expect((await readStampedTexts(await readFile(filePath)))[0]).toContain(FOOTER_TEXT);
});
