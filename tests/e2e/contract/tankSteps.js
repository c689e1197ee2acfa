import { expect } from "@playwright/test";

import { buildWorkbook } from "../../support/soundingTables";
import { chooseFile } from "../fileActions";
import {
  fillFields,
  getButton,
  openTab,
  pressButton,
  pressControl,
  pressOption,
  selectOption,
} from "../pageActions";

// Steps of contract.spec.js. Each starts on the screen where the previous one ends.

const TANKS = [
  { name: "No.1 HFO Tank", content: "HFO", heightCm: 1000, capacityM3: 500 },
  { name: "Settling Tank", content: "HFO", heightCm: 200, capacityM3: 40 },
  { name: "Sludge Tank", content: "Sludge", heightCm: 200, capacityM3: 10 },
];
const FUEL_TEXTS = { Temperature: "34", "Density at 15 °C": "0.9903" };

export async function importTanks(page) {
  const sheets = TANKS.map(({ name, heightCm, capacityM3 }) => [
    name,
    [
      ["Sounding (cm)", "Volume (m3)"],
      [0, 0],
      [heightCm, capacityM3],
    ],
  ]);
  const buffer = Buffer.from(buildWorkbook(Object.fromEntries(sheets)));
  await pressButton(page, "Add your tanks");
  await pressButton(page, "Import sounding tables");
  await chooseFile(page, { name: "tanks.xlsx", buffer });
  for (const { name, content } of TANKS) await selectOption(page, `Content of ${name}`, content);
  await pressButton(page, "Import 3 tables");
  await expect(page.getByText("IOPP 3.1 · Not sounded")).toBeVisible();
  await pressButton(page, "Back");
}

export async function soundTanks(page) {
  await openTab(page, "Vessel");
  await pressButton(page, "Soundings");
  await fillFields(page, {
    "No.1 HFO Tank sounding": "200",
    "Settling Tank sounding": "100",
    "Sludge Tank sounding": "120",
  });
  await pressButton(page, "Save round");
  await expect(getButton(page, "On board")).toContainText(/HFO120\.0\sm³Sludge6\.0\sm³/);
}

/** Receives (400 - 100) m³ × VCF 0.9870 × (0.9903 - 0.0011) t/m³ = 292.902 t. */
export async function surveyBunkers(page) {
  await openTab(page, "Tools");
  await pressButton(page, "Bunker survey");
  await pressButton(page, "New survey");
  await fillFields(page, { "Port or place": "Singapore" });
  await pressControl(page, "checkbox", "No.1 HFO Tank");
  await pressButton(page, "Go to opening readings");
  await fillFields(page, { Sounding: "200", ...FUEL_TEXTS, "Opening time": "0900" });
  await pressButton(page, "Go to closing readings");
  await fillFields(page, { Sounding: "800", ...FUEL_TEXTS, "Closing time": "1300" });
  await pressButton(page, "Go to result");
  await fillFields(page, { "Delivery note quantity": "295", Grade: "RMG 380", Sulphur: "0.48" });
  await pressOption(page, "In air");
  await expect(page.getByText(/^Short 2\.098\st/)).toBeVisible();
  await pressButton(page, "Finish survey");
  await pressButton(page, /^Finish$/);
}

export async function draftBunkeringEntry(page) {
  await pressButton(page, "ORB bunkering entry");
  await pressButton(page, "Draft entry");
  await pressButton(page, "Review entry");
  await expect(page.getByText("Start: 03-MAR-2027 01:00 UTC")).toBeVisible();
  await expect(page.getByText("292.902 MT of RMG 380, 0.48% S")).toBeVisible();
  await expect(page.getByText("now containing 390.536 MT")).toBeVisible();
  await expect(page.getByText("Test User, Second Engineer")).toBeVisible();
  await pressButton(page, "Save as draft");
  await expect(getButton(page, "ORB bunkering entry")).toContainText("Already drafted");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
}

/** It starts from 400 m³, so the survey and its ORB entry counted the fuel once. */
export async function transferFuel(page) {
  await pressButton(page, "Internal transfer");
  await selectOption(page, "From tank", "No.1 HFO Tank");
  await selectOption(page, "To tank", "Settling Tank");
  await fillFields(page, { Quantity: "15" });
  await expect(page.getByText("400.000 → 385.000 m³")).toBeVisible();
  await pressButton(page, "Record transfer");
  await pressButton(page, /^Record$/);
  await pressButton(page, "Back");
}

export async function draftSludgeDisposal(page) {
  await openTab(page, "Records");
  await pressOption(page, "ORB");
  await pressButton(page, "New ORB entry");
  await pressButton(page, "Sludge disposal ashore");
  await fillFields(page, { Quantity: "4.5", "Received by": "Barge No.3", Port: "Singapore" });
  await pressButton(page, "Review entry");
  await expect(page.getByText("4.500 m³ sludge from Sludge Tank, 1.500 m³ retained")).toBeVisible();
  await pressButton(page, "Save as draft");
}

export async function transcribeFirstDraft(page) {
  await pressButton(page, "2 drafts to transcribe");
  await pressButton(page, "Mark as transcribed");
  await expect(page.getByText("Transcribed · Fuel bunkering")).toBeVisible();
  await pressButton(page, "Back");
}
