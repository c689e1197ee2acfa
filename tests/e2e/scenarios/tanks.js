import { fillFields, openTab, pressButton, pressOption, selectOption } from "../pageActions";

export const SCENARIOS = [
  {
    name: "tanks",
    async visitScreens(page, captureScreen) {
      await captureScreen("dashboard");
      await pressButton(page, "Tanks");
      await captureScreen("tank-list");
      await pressButton(page, "No.2 FO Tank P");
      await pressButton(page, "View table");
      await captureScreen("tank-table-last-columns", page.getByText("Heel 2° starboard"));
      await pressButton(page, "Back");
      await pressButton(page, "More actions for Sounding");
      await captureScreen("tank-reading-actions");
      await pressButton(page, "Close");
      await pressButton(page, "Back");
      await pressButton(page, "No.1 FO Tank P");
      await captureScreen("tank-detail");
      await pressButton(page, "View table");
      await captureScreen("tank-table");
      await pressButton(page, "Back");
      await pressButton(page, "Record sounding");
      await fillFields(page, { Sounding: "842", Trim: "1.2" });
      await pressButton(page, "Show working");
      await captureScreen("tank-record-sounding");
    },
  },
  {
    name: "bunker calculator",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Tools");
      await pressButton(page, "Bunker calculator");
      await selectOption(page, "Tank", "No.1 FO Tank P");
      await fillFields(page, {
        Trim: "1.20",
        Temperature: "42.0",
        "Density at 15 °C": "950",
        Sounding: "1250",
      });
      await captureScreen("bunker-errors");
      await fillFields(page, { "Density at 15 °C": "0.9500", Sounding: "865" });
      await captureScreen("bunker-result");
      await pressButton(page, "Save to vessel");
      await page.getByRole("button", { name: "Update" }).waitFor();
      await pressButton(page, "Back");
      await pressOption(page, "Saved");
      await captureScreen("bunker-saved");
    },
  },
];
