import {
  fillFields,
  getButton,
  openTab,
  pressButton,
  pressOption,
  selectOption,
} from "../pageActions";
import { pressAddVessel, saveVessel } from "../vesselActions";

const LONG_NAME = "No.2 Main Engine Jacket Cooling Fresh Water Circulating Pump";

export const SCENARIOS = [
  {
    name: "logbook entries",
    async visitScreens(page, captureScreen) {
      await page.getByRole("button", { name: /^All \d/ }).scrollIntoViewIfNeeded();
      await captureScreen("log-dashboard");
      await pressButton(page, /^All \d/);
      await captureScreen("log-today");
      await pressButton(page, /Review$/);
      await captureScreen("log-outstanding");
      await pressOption(page, "Resolved");
      await page.getByText("Sight glass gasket draws air.").waitFor();
      await captureScreen("log-resolved");
      await pressOption(page, "Open");
      await pressButton(page, "More actions for Meat room");
      await captureScreen("log-actions");
      await pressButton(page, "Show that day's log");
      await captureScreen("log-earlier-day");
      await pressButton(page, "Search the logbook");
      await fillFields(page, { "Job, machine or any word": "generator injectors" });
      await page.getByText("Last done").waitFor();
      await captureScreen("log-search");
      await fillFields(page, { "Job, machine or any word": "bow thruster" });
      await page.getByText("Nothing found").waitFor();
      await captureScreen("log-search-no-results");
      await pressButton(page, "Back");
      await pressButton(page, "New log entry");
      await pressButton(page, "Machinery: None");
      await fillFields(page, { "Search machinery": "generator" });
      await captureScreen("log-machine-picker");
      await pressOption(page, "No.2 Generator");
      await captureScreen("log-form");
    },
  },
  {
    name: "logbook notes and machinery",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Machinery");
      await captureScreen("machinery-list");
      await pressButton(page, "No.2 Generator");
      await page.getByText("Log history").waitFor();
      await captureScreen("machinery-detail");
      await pressButton(page, "Update hours");
      await fillFields(page, { "Counter reading": "24,100" });
      await pressButton(page, "Save hours");
      await captureScreen("machinery-hours-error");
      await fillFields(page, { "Counter reading": "2410" });
      await pressButton(page, "Save hours");
      await captureScreen("machinery-hours-lower");
      await pressButton(page, "Cancel");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await openTab(page, "Work");
      await pressOption(page, "Notes");
      await captureScreen("note-list");
      await fillFields(page, { "Search notes": "bow thruster" });
      await page.getByText("Nothing found").waitFor();
      await captureScreen("note-search-no-results");
      await fillFields(page, { "Search notes": "viscosity" });
      await page.getByText("Fuel changeover").waitFor();
      await captureScreen("note-search");
      await pressButton(page, "Fuel changeover");
      await captureScreen("note-detail");
      await pressButton(page, "Edit");
      await captureScreen("note-form");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await openTab(page, "Vessel");
      await pressAddVessel(page);
      await saveVessel(page, "MV Test");
      await page.getByText("Set up this vessel").waitFor();
      await captureScreen("dashboard-second-vessel");
    },
  },
  {
    name: "logbook of a new vessel",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Test");
      await openTab(page, "Work");
      await pressOption(page, "Logbook");
      await captureScreen("log-empty");
      await pressOption(page, "Notes");
      await captureScreen("note-empty");
      await openTab(page, "Vessel");
      await pressButton(page, "List the machinery");
      await captureScreen("machinery-empty");
      await pressButton(page, "Add a machine");
      await fillFields(page, { Name: LONG_NAME, "Rated power": "8,200" });
      await pressButton(page, "Save machine");
      await captureScreen("machinery-form-errors");
      await fillFields(page, { "Rated power": "18.5", "Running hours": "104250.5" });
      await selectOption(page, "Category", "Pump");
      await pressButton(page, "Save machine");
      await getButton(page, LONG_NAME).waitFor();
      await captureScreen("machinery-list-long-name");
      await pressButton(page, LONG_NAME);
      await page.getByText("Log history").waitFor();
      await captureScreen("machinery-detail-empty");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await captureScreen("dashboard-partial-setup");
    },
  },
];
