import { writeFile } from "node:fs/promises";

import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "@playwright/test";

import { addPageMargins } from "@/src/reports/page";
import { buildProtestLetter } from "@/src/reports/survey/buildProtestLetter";
import { buildSurveyReport } from "@/src/reports/survey/buildSurveyReport";

import { buildWorkbook } from "../support/soundingTables";
import { finishTestSurvey } from "../support/surveyFixtures";
import { removeTemporaryDirectories } from "../support/testSqlite";
import { createTestTank, createTestVessel } from "../support/testWorkspace";
import { fillFields, openApp, pressButton, pressOption } from "./pageActions";

const ROUND_TANK_COUNT = 25;
const SAMPLE_TANK_COUNT = 16;
const REPORTS = [
  { name: "report", buildReport: buildSurveyReport, pageCount: 2 },
  { name: "letter of protest", buildReport: buildProtestLetter, pageCount: 1 },
];

test.afterAll(removeTemporaryDirectories);

async function importTanks(page, tankCount) {
  const rows = [
    ["Sounding (cm)", "Volume (m3)"],
    [0, 0],
    [200, 40],
  ];
  const names = Array.from({ length: tankCount }, (_value, index) => `Deep Tank ${index + 1}`);
  const buffer = Buffer.from(buildWorkbook(Object.fromEntries(names.map((name) => [name, rows]))));
  await pressButton(page, "Tanks");
  await pressButton(page, "Add tanks");
  await pressButton(page, "Import sounding tables");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose files"),
  ]);
  await fileChooser.setFiles({ name: "tanks.xlsx", mimeType: "application/octet-stream", buffer });
  for (const name of names) {
    await pressButton(page, `Content of ${name}`);
    await pressOption(page, "HFO");
  }
  await pressButton(page, `Import ${tankCount} tables`);
}

test("a sounding round of 25 tanks takes one number and one key per tank", async ({ page }) => {
  await openApp(page);
  await importTanks(page, ROUND_TANK_COUNT - SAMPLE_TANK_COUNT);
  await pressButton(page, "Take soundings");
  await fillFields(page, { Trim: "1.2" });
  await page.getByRole("textbox", { name: "No.1 FO Tank P sounding" }).focus();

  for (let index = 0; index < ROUND_TANK_COUNT; index += 1) {
    await page.keyboard.type("85");
    await page.keyboard.press("Enter");
  }
  await pressButton(page, "Save round");

  await expect(page.getByText("Round saved: 25 tanks sounded.")).toBeVisible();
});

for (const { name, buildReport, pageCount } of REPORTS) {
  test(`the ${name} of a six-tank survey has a page count of ${pageCount}`, async ({
    page,
  }, testInfo) => {
    const workspace = await createTestVessel();
    const particulars = { name: "MV Test", imo: "9074729", flag: "Malta" };
    await workspace.services.vessels.updateVessel(workspace.vesselId, particulars);
    const calibration = [
      { levelCm: 0, volumeM3: 0 },
      { levelCm: 200, volumeM3: 2468.13 },
    ];
    const tanks = [];
    for (const position of ["1 P", "1 S", "2 P", "2 S", "3 P", "3 S"]) {
      tanks.push(await createTestTank(workspace, { name: `HFO Tank No.${position}`, calibration }));
    }
    const { result } = await finishTestSurvey(
      { ...workspace, tanks },
      { delivery: { bdnMassT: "7080" } },
    );
    workspace.adapters.print.renderPdf = async (html) => {
      await page.setContent(addPageMargins(html));
      return page.pdf({ format: "A4" });
    };

    await workspace.services.pdfs.sharePdf(buildReport(result));

    const [file] = workspace.adapters.sharing.sharedFiles;
    await writeFile(testInfo.outputPath(file.name), file.bytes);
    expect((await PDFDocument.load(file.bytes)).getPageCount()).toBe(pageCount);
  });
}
