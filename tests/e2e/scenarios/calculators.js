import { fillFields, openTab, pressButton, pressOption, selectOption } from "../pageActions";

const LONG_TITLE = "Main engine performance test at 85 % load after turbo washing";

async function discardCalculator(page) {
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
}

export const SCENARIOS = [
  {
    name: "calculator index",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Tools");
      await captureScreen("tools-index");
      await pressButton(page, "Unit conversions");
      await captureScreen("tools-category");
      await pressButton(page, "Pressure units");
      await fillFields(page, { Value: "7.5" });
      await captureScreen("calculator-conversion");
      await fillFields(page, { Value: "2,500" });
      await captureScreen("calculator-ambiguous");
      await discardCalculator(page);
      await pressButton(page, "Back");
      await captureScreen("tools-recent");
      await pressButton(page, "Search");
      await fillFields(page, { "Search calculators": "visc" });
      await captureScreen("tools-search");
      await fillFields(page, { "Search calculators": "anchor" });
      await captureScreen("tools-no-results");
      await pressButton(page, "Close search");
      await pressOption(page, "Saved");
      await captureScreen("tools-saved");
      await pressButton(page, "No.2 P with new bunkers");
      await captureScreen("calculator-blend");
      await pressButton(page, "Back");
      await pressButton(page, "VLSFO preheat");
      await captureScreen("calculator-estimate");
      await pressButton(page, "Back");
      await pressButton(page, "ME performance test");
      await captureScreen("calculator-sfoc");
      await pressButton(page, "Show working");
      await captureScreen("calculator-working", page.getByText("Per metric hp"));
      await pressButton(page, "About this calculation");
      await captureScreen("calculator-notes");
      await pressButton(page, "Close");
      await fillFields(page, { "Title when saved": LONG_TITLE });
      await pressButton(page, "Back");
      await captureScreen("calculator-discard");
      await pressButton(page, "Keep editing");
      await pressButton(page, "Update");
      await page.getByText("Calculation updated.").waitFor();
      await pressButton(page, "Back");
      await pressButton(page, `More actions for ${LONG_TITLE}`);
      await captureScreen("tools-saved-actions");
    },
  },
  {
    name: "calculator sketches",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Tools");
      await pressButton(page, "Tank geometry");
      await pressButton(page, "Rectangular tank");
      await captureScreen("sketch-blank");
      await fillFields(page, {
        "Length L": "4",
        "Width W": "2.5",
        "Height H": "3",
        "Liquid level h": "1.2",
      });
      await captureScreen("sketch-rectangular");
      await discardCalculator(page);
      await pressButton(page, "Horizontal cylinder");
      await selectOption(page, "Ends", "Torispherical");
      await fillFields(page, {
        "Liquid level h": "1.355",
        "Diameter D": "2",
        "Straight length L": "3.2",
      });
      await captureScreen("sketch-horizontal");
      await discardCalculator(page);
      await pressButton(page, "Vertical cylinder");
      await pressOption(page, "Conical");
      await fillFields(page, {
        "Overall height H": "3",
        "Bottom depth a": "0.6",
        "Diameter D": "2",
        "Liquid level h": "2.1",
      });
      await captureScreen("sketch-vertical");
      await discardCalculator(page);
      await pressButton(page, "Spherical tank");
      await fillFields(page, { "Diameter D": "3", "Liquid level h": "3.2" });
      await captureScreen("sketch-sphere-error", page.getByText("The level cannot be above"));
    },
  },
  {
    name: "calculator transfer",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Tools");
      await pressButton(page, "Internal transfer");
      await pressButton(page, "From tank");
      await captureScreen("transfer-tank-options");
      await pressOption(page, "MGO Storage Tank");
      await selectOption(page, "To tank", "MGO Service Tank");
      await fillFields(page, { Quantity: "22" });
      await captureScreen("transfer-warning", page.getByText("goes above its capacity"));
      await fillFields(page, { Quantity: "2.5" });
      await pressButton(page, "Save to vessel");
      await page.getByText("Not recorded.").waitFor();
      await captureScreen("transfer-saved");
      await pressButton(page, /Record transfer/);
      await captureScreen("transfer-confirmation");
      await pressButton(page, /^Record$/);
      await page.getByText("Transfer recorded.").waitFor();
      await captureScreen("transfer-recorded");
    },
  },
  {
    name: "calculator without a vessel",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Look around first");
      await openTab(page, "Tools");
      await pressButton(page, "Internal transfer");
      await captureScreen("transfer-no-vessel");
      await pressButton(page, "Back");
      await pressOption(page, "Saved");
      await captureScreen("tools-saved-empty");
    },
  },
];
