import { expect, test } from "@playwright/test";

import { buildWideTableText } from "../support/soundingTables";
import { pasteTable } from "./clipboardActions";
import {
  fillFields,
  openApp,
  openTab,
  pressButton,
  pressOption,
  selectOption,
} from "./pageActions";

async function pasteFirstTank(page, { capacityText, tableText }) {
  await openApp(page, "data=empty");
  await pressButton(page, "Add your vessel");
  await fillFields(page, { "Vessel name": "MV Test" });
  await pressButton(page, "Save vessel");
  await pressButton(page, "Add your tanks");
  await pressButton(page, "Add a tank");
  await fillFields(page, { "Tank name": "No.1 FO Tank", Capacity: capacityText });
  await selectOption(page, "Content", "HFO");
  await pasteTable(page, tableText);
}

async function saveTankAndCalculate(page, readingTexts) {
  await pressButton(page, "Save tank");
  await pressButton(page, "No.1 FO Tank");
  await pressButton(page, "Calculate tonnes");
  await fillFields(page, { ...readingTexts, Temperature: "34", "Density at 15 °C": "0.9903" });
}

test("goes from a fresh install to saved tonnes that survive a restart", async ({ page }) => {
  await pasteFirstTank(page, { capacityText: "170", tableText: "320\t157.20\n330\t163.60" });
  await saveTankAndCalculate(page, { Sounding: "327" });
  await pressButton(page, "Save to vessel");
  await page.getByRole("button", { name: "Update" }).waitFor();

  await page.reload();
  await openTab(page, "Tools");
  await pressOption(page, "Saved 1");
  await pressButton(page, /157\.85\st/);

  await expect(page.getByText("161.680 m³", { exact: true })).toBeVisible();
  await expect(page.getByText("0.9870", { exact: true })).toBeVisible();
});

test("calculates from a pasted table of 2,200 rows and 22 columns", async ({ page }) => {
  await pasteFirstTank(page, { capacityText: "556", tableText: buildWideTableText(2200) });
  await pressOption(page, "Stern is +");

  await saveTankAndCalculate(page, { Sounding: "2000", Trim: "1.25" });

  await expect(page.getByText("504.750 m³", { exact: true })).toBeVisible();
});
