import { expect } from "@playwright/test";

import {
  fillFields,
  getButton,
  openApp,
  openTab,
  pressButton,
  pressControl,
  pressOption,
  selectDay,
  selectOption,
} from "../pageActions";

// Steps of contract.spec.js. Each starts on the screen where the previous one ends.

export async function joinVessel(page) {
  await openApp(page, "data=empty");
  await pressButton(page, "Add your vessel");
  await fillFields(page, { "Vessel name": "MV Test" });
  await pressButton(page, "Save vessel");

  await openTab(page, "Me");
  await pressButton(page, "Add your name");
  await fillFields(page, { "Full name": "Test User", Rank: "Second Engineer" });
  await pressButton(page, "Save profile");

  await openTab(page, "Vessel");
  await pressButton(page, "List the machinery");
  await pressButton(page, "Add a machine");
  await fillFields(page, { Name: "No.2 Generator", "Running hours": "24100" });
  await selectOption(page, "Category", "Diesel generator");
  await pressButton(page, "Save machine");
  await expect(getButton(page, "No.2 Generator")).toContainText("24100 h");
  await pressButton(page, "Back");
}

export async function planAndLogWork(page) {
  await pressButton(page, "Plan the day's work");
  await pressButton(page, "Create a work list");
  await fillFields(page, { "List name": "Week 1" });
  await pressButton(page, "Create and add tasks");
  await fillFields(page, { "Search or type a task": "deflections" });
  await pressControl(page, "checkbox", "Record diesel generator crank web deflections");
  await pressControl(page, "checkbox", "Take main engine crankshaft deflections");
  await pressButton(page, "Add 2 tasks");

  await pressButton(page, "More actions for Record diesel generator");
  await pressButton(page, "Choose machinery");
  await pressOption(page, "No.2 Generator");
  await pressControl(page, "checkbox", "Record diesel generator");
  await expect(page.getByText("Done · 1")).toBeVisible();
  await pressButton(page, "Save done to logbook");
  await expect(getButton(page, "Logged · 1")).toBeVisible();
  await pressButton(page, "Back");

  await pressOption(page, "Logbook");
  await pressButton(page, "New log entry");
  await pressOption(page, "Outstanding");
  await fillFields(page, { Entry: "Purifier bowl seal leaks" });
  await pressButton(page, "Save entry");
  await expect(page.getByText("Outstanding · 1")).toBeVisible();
  await expect(page.getByText("No.2 Generator · From Week 1")).toBeVisible();
}

export async function renewCertificate(page) {
  await pressOption(page, "Certificates");
  await pressButton(page, "Add certificate");
  await pressButton(page, "Vessel certificate");
  await selectOption(page, "Category", "IOPP certificate");
  await selectDay(page, "Issued", "2022-03-24");
  await selectDay(page, "Expires", "2027-03-23");
  await pressButton(page, "Save certificate");
  await expect(getButton(page, "IOPP certificate")).toContainText(/Expires in 20\sdays.*Due/);

  await pressButton(page, "IOPP certificate");
  await pressOption(page, "Booked");
  await expect(page.getByRole("radio", { name: "Booked" })).toBeChecked();
  await pressButton(page, "Edit certificate");
  await selectDay(page, "Issued", "2027-03-03");
  await selectDay(page, "Expires", "2032-03-02");
  await pressButton(page, "Save certificate");
  await expect(page.getByText("1 Feb 2032, 09:00")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Not started" })).toBeChecked();
  await pressButton(page, "Back");
}
