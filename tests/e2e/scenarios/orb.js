import {
  fillFields,
  openApp,
  openTab,
  pressButton,
  pressControl,
  pressOption,
} from "../pageActions";

const HOUR_MS = 3_600_000;

async function openOrb(page) {
  await openTab(page, "Records");
  await pressOption(page, "ORB");
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .locator("visible=true")
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

export const SCENARIOS = [
  {
    name: "ORB upsell",
    query: "orb=locked",
    async visitScreens(page, captureScreen) {
      await openOrb(page);
      await page.getByText("ORB entries are on this phone.").waitFor();
      await captureScreen("orb-locked-entries");
      await openApp(page, "data=empty&orb=locked");
      await pressButton(page, "Look around first");
      await openOrb(page);
      await captureScreen("orb-upsell");
    },
  },
  {
    name: "ORB book",
    async visitScreens(page, captureScreen) {
      await openOrb(page);
      await captureScreen("orb-home");
      await scrollToText(page, "Equipment test");
      await captureScreen("orb-entries");
      await pressButton(page, "Bilge water overboard");
      await captureScreen("orb-entry");
      await pressButton(page, "Back");
      await pressButton(page, "2 drafts to transcribe");
      await captureScreen("orb-large-text");
      await pressButton(page, "Back");
      await pressButton(page, "Sludge Tank 21P");
      await scrollToText(page, "Sludge transfer");
      await captureScreen("orb-tank-timeline");
      await pressButton(page, "Back");
      await pressButton(page, "ORB settings");
      await captureScreen("orb-settings");
      await pressButton(page, "Back");
      await pressButton(page, "Export ORB entries");
      await page.frameLocator("iframe").getByText("Machinery space operations").waitFor();
      await captureScreen("orb-pdf");
      await pressButton(page, "Back");
      await pressButton(page, "Weekly inventory");
      await captureScreen("orb-inventory");
    },
  },
  {
    name: "ORB form",
    async visitScreens(page, captureScreen) {
      // Tomorrow at 18:00 UTC, so that the typed times are in the past at any hour of the run.
      await page.clock.setSystemTime(new Date(Date.now() + 24 * HOUR_MS).setUTCHours(18, 0));
      await openOrb(page);
      await pressButton(page, "New ORB entry");
      await captureScreen("orb-operations");
      await fillFields(page, { "Search by name or item": "26.3" });
      await pressButton(page, "Fuel bunkering");
      await scrollToText(page, "Now containing");
      await captureScreen("orb-bunkering");
      await pressButton(page, "Back");
      await pressButton(page, "Clear search");
      await pressButton(page, "Bilge water overboard");
      await pressButton(page, "Review entry");
      await captureScreen("orb-form-errors");
      await fillFields(page, {
        "Start latitude degrees": "36",
        "Start latitude minutes": "12.4",
        "Start longitude degrees": "014",
        "Start longitude minutes": "05.8",
        "Stop latitude degrees": "35",
        "Stop latitude minutes": "47",
        "Stop longitude degrees": "014",
        "Stop longitude minutes": "09.5",
        Quantity: "6",
        "Stop time": "1500",
        "Start time": "1300",
      });
      await captureScreen("orb-form");
      await pressButton(page, /Enter soundings instead/);
      await scrollToText(page, /^Retained$/);
      await captureScreen("orb-form-contents");
      await pressButton(page, "Sounding for Bilge Holding Tank 30C retained");
      await fillFields(page, { Sounding: "58" });
      await captureScreen("orb-sounding");
      await pressButton(page, "Use ");
      await pressButton(page, "Review entry");
      await page.getByText("Step 3 of 3").waitFor();
      await captureScreen("orb-review");
      await pressButton(page, "Save as draft");
      await page.getByRole("dialog").waitFor();
      await captureScreen("orb-confirmation");
      await pressButton(page, "Save anyway");
      await page.getByText("3 drafts to transcribe").waitFor();
    },
  },
  {
    name: "ORB corrections",
    async visitScreens(page, captureScreen) {
      await openOrb(page);
      await pressButton(page, "New ORB entry");
      await pressButton(page, "Sludge transfer");
      await fillFields(page, { Quantity: "1.5" });
      await captureScreen("orb-transfer");
      await fillFields(page, { Quantity: "15" });
      await pressButton(page, "Review entry");
      await pressButton(page, "Save as draft");
      await pressButton(page, "Save anyway");
      await pressButton(page, /Draft, below 0/);
      await captureScreen("orb-entry-below-zero");
      await pressButton(page, /Correct the draft/);
      await pressControl(page, "checkbox", "This is a missed entry");
      await scrollToText(page, "Why it was missed");
      await captureScreen("orb-missed-entry");
    },
  },
  {
    name: "ORB set-up",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await fillFields(page, { "Vessel name": "MV Test" });
      await pressButton(page, "Save vessel");
      await openOrb(page);
      await captureScreen("orb-setup");
      await pressButton(page, "New ORB entry");
      await pressButton(page, "Sludge transfer");
      await captureScreen("orb-missing-tank");
    },
  },
];
