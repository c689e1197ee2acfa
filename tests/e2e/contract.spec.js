import { expect, test } from "@playwright/test";

import {
  draftBunkeringEntry,
  draftSludgeDisposal,
  importTanks,
  soundTanks,
  surveyBunkers,
  transcribeFirstDraft,
  transferFuel,
} from "./contract/tankSteps";
import { joinVessel, planAndLogWork, renewCertificate } from "./contract/recordSteps";
import { chooseFile, downloadFile } from "./fileActions";
import { getButton, openApp, openTab, pressButton, pressOption } from "./pageActions";

test.use({ timezoneId: "Asia/Singapore" });

test("figures carry through a contract and survive a change of phone", async ({
  page,
  browser,
}) => {
  await page.clock.setSystemTime("2027-03-01T08:00+08:00");
  await test.step("join", () => joinVessel(page));
  await test.step("import the tanks", () => importTanks(page));
  await test.step("plan and log work", () => planAndLogWork(page));
  await test.step("sound the tanks", () => soundTanks(page));

  await page.clock.setSystemTime("2027-03-03T14:00+08:00");
  await test.step("restart two days later", () => openApp(page));
  await test.step("survey the bunkers", () => surveyBunkers(page));
  await test.step("draft the bunkering entry", () => draftBunkeringEntry(page));
  await test.step("transfer fuel", () => transferFuel(page));
  await test.step("land sludge", () => draftSludgeDisposal(page));
  await test.step("transcribe the first draft", () => transcribeFirstDraft(page));
  await test.step("renew a certificate", () => renewCertificate(page));
  await test.step("hand over", () => shareHandover(page));
  const backupFile = await test.step("back up", () => makeBackup(page));

  const newPhonePage = await browser.newPage();
  await newPhonePage.clock.setSystemTime("2027-03-04T08:00+08:00");
  await test.step("restore on a new phone", () => restoreBackup(newPhonePage, backupFile));
  await test.step("check the restored records", () => checkRestoredRecords(newPhonePage));
  await test.step("check the restored handover", () => checkHandoverPreview(newPhonePage));
  await newPhonePage.close();
});

async function checkHandoverPreview(page) {
  await openTab(page, "Vessel");
  await pressButton(page, "Handover");
  await pressButton(page, "Preview handover");

  const report = page.frameLocator("iframe");
  await expect(report.getByText("Test User · Second Engineer")).toBeVisible();
  await expect(report.getByRole("row")).toContainText([
    /Purifier bowl seal leaks.*1\sMar\s2027.*Outstanding/s,
    /Take main engine crankshaft deflections.*Pending/s,
    /No\.2 Generator.*24100/s,
    /No\.1 HFO Tank.*385\.000/s,
    /Settling Tank.*35\.000/s,
    /HFO total.*420\.000/s,
    /Sludge Tank.*1\.500/s,
    /IOPP certificate.*2\sMar\s2032.*Valid/s,
    /1\sMar\s2027.*Record diesel generator crank web deflections.*No\.2 Generator/s,
  ]);
}

async function shareHandover(page) {
  await checkHandoverPreview(page);
  const pdfFile = await downloadFile(page, () => pressButton(page, "Share PDF"));
  expect(pdfFile.name).toBe("Handover report 2027-03-03 MV Test.pdf");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
}

async function makeBackup(page) {
  await openTab(page, "Me");
  await pressButton(page, "Back up");
  const backupFile = await downloadFile(page, () => pressButton(page, "Make backup"));
  await pressButton(page, "Yes, it is saved");
  return backupFile;
}

async function restoreBackup(page, backupFile) {
  await openApp(page, "data=empty");
  await pressButton(page, "Restore or import");
  await chooseFile(page, backupFile);
  await pressButton(page, "Restore this backup");
  await expect(getButton(page, "On board")).toContainText(/HFO420\.0\sm³Sludge1\.5\sm³/);
}

async function checkRestoredRecords(page) {
  await pressButton(page, "Tanks");
  await pressButton(page, "No.1 HFO Tank");
  await pressButton(page, "Bunker survey");
  await expect(page.getByText(/^Short 2\.098\st/)).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await openTab(page, "Records");
  await pressOption(page, "ORB");
  await expect(getButton(page, "Fuel bunkering")).toContainText(/Transcribed.*292\.902\sMT/);
  await expect(getButton(page, "Sludge disposal ashore")).toContainText(/Draft.*4\.500\sm³/);

  await pressOption(page, "Certificates");
  await pressButton(page, "IOPP certificate");
  await expect(page.getByText("1 Feb 2032, 09:00")).toBeVisible();
  await pressButton(page, "Back");
}
