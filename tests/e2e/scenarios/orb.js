import {
  fillFields,
  openApp,
  openTab,
  pressButton,
  pressControl,
  pressOption,
} from "../pageActions";
import { pressAddVessel, saveVessel } from "../vesselActions";

const HOUR_MS = 3_600_000;
const LONG_TANK_NAME = "Fuel and Lubricating Oil Separator Sludge Tank, Frames 21-27";

async function openOrb(page) {
  await openTab(page, "Records");
  await pressOption(page, "ORB");
}

async function startEntry(page, title) {
  await pressButton(page, "New ORB entry");
  await fillFields(page, { "Search by name or item": title });
  await pressButton(page, title);
}

async function saveDraft(page) {
  await pressButton(page, "Review entry");
  await pressButton(page, "Save as draft");
}

/** Tomorrow at 18:00 UTC, so that the typed times are in the past at any hour of the run. */
function setClockToNextEvening(page) {
  return page.clock.setSystemTime(new Date(Date.now() + 24 * HOUR_MS).setUTCHours(18, 0));
}

function findText(page, text) {
  return page.getByText(text).locator("visible=true").last();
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
      await captureScreen("orb-entries", findText(page, "Equipment test"));
      await pressButton(page, "Bilge water overboard");
      await captureScreen("orb-entry");
      await pressButton(page, "Return to Draft");
      await captureScreen("orb-return-to-draft");
      await pressButton(page, "Cancel");
      await pressButton(page, "Back");
      await pressButton(page, "2 drafts to transcribe");
      await captureScreen("orb-large-text");
      await pressButton(page, "Back");
      await pressButton(page, "Sludge Tank 21P");
      await captureScreen("orb-tank-timeline", findText(page, "Sludge transfer"));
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
      await setClockToNextEvening(page);
      await openOrb(page);
      await pressButton(page, "New ORB entry");
      await captureScreen("orb-operations");
      await fillFields(page, { "Search by name or item": "garbage" });
      await captureScreen("orb-operations-no-results");
      await fillFields(page, { "Search by name or item": "26.3" });
      await pressButton(page, "Fuel bunkering");
      await captureScreen("orb-bunkering", findText(page, "Now containing"));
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
      await captureScreen("orb-form-contents", findText(page, /^Retained$/));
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
      await startEntry(page, "Sludge transfer");
      await fillFields(page, { Quantity: "1.5" });
      await captureScreen("orb-transfer");
      await fillFields(page, { Quantity: "15" });
      await saveDraft(page);
      await pressButton(page, "Save anyway");
      await pressButton(page, /Draft, below 0/);
      await captureScreen("orb-entry-below-zero");
      await pressButton(page, /Correct the draft/);
      await pressControl(page, "checkbox", "This is a missed entry");
      await captureScreen("orb-missed-entry", findText(page, "Why it was missed"));
    },
  },
  {
    name: "ORB automatic operation",
    async visitScreens(page, captureScreen) {
      await setClockToNextEvening(page);
      await openOrb(page);
      await startEntry(page, "Automatic transfer");
      await fillFields(page, { "Start time": "0900" });
      await saveDraft(page);
      await captureScreen("orb-follow-up", findText(page, "Draft it"));
      await startEntry(page, "Bilge water to sludge tank");
      await fillFields(page, { "Start time": "1000", "Stop time": "1015", Quantity: "0.45" });
      await captureScreen("orb-unknown-content", findText(page, "in automatic operation"));
      await pressControl(page, "checkbox", "This is a missed entry");
      await fillFields(page, {
        "Bilge Holding Tank 30C retained": "13.1",
        "Why it was missed": "omitted at watch handover",
      });
      await pressButton(page, "Review entry");
      await page.getByText("Step 3 of 3").waitFor();
      await captureScreen("orb-missed-review");
    },
  },
  {
    name: "ORB set-up",
    query: "data=empty&store=lapsed",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Writable");
      await pressAddVessel(page);
      await saveVessel(page, "MV Test");
      await openOrb(page);
      await captureScreen("orb-setup");
      await startEntry(page, "Sludge incinerated");
      await captureScreen("orb-missing-tank");
      await pressButton(page, "Add a tank");
      await fillFields(page, {
        "Tank name": LONG_TANK_NAME,
        Capacity: "112.4",
        "Opening quantity": "104",
      });
      await pressControl(page, "checkbox", "No sounding table");
      await pressButton(page, "Save tank");
      await fillFields(page, {
        "Running hours": "8",
        Quantity: "0.36",
        "Officer in charge": "Second Engineer",
        Rank: "2/E",
      });
      await captureScreen("orb-form-long-name", findText(page, "From tank"));
      await saveDraft(page);
      await openTab(page, "Me");
      await pressButton(page, "Restore purchases");
      await openOrb(page);
      await pressButton(page, "Sludge incinerated");
      await captureScreen("orb-entry-read-only");
    },
  },
];
