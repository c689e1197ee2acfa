import { failStatements } from "../databaseFaults";
import { fillFields, openTab, pressButton, pressControl, pressOption } from "../pageActions";
import { saveVessel } from "../vesselActions";

async function openSurveyList(page) {
  await openTab(page, "Tools");
  await pressButton(page, "Bunker survey");
}

async function startSurvey(page) {
  await openSurveyList(page);
  await pressButton(page, "New survey");
  await fillFields(page, { "Port or place": "Rotterdam" });
  await pressControl(page, "checkbox", "No.2 FO Tank P");
  await pressControl(page, "checkbox", "No.2 FO Tank S");
}

function fillReading(page, [sounding, temperature, density]) {
  return fillFields(page, {
    Sounding: sounding,
    Temperature: temperature,
    "Density at 15 °C": density,
  });
}

async function capturePreview(page, captureScreen, { buttonName, screenName }) {
  await pressButton(page, buttonName);
  await page.frameLocator("iframe").getByRole("heading", { level: 1 }).waitFor();
  await captureScreen(screenName);
  await pressButton(page, "Back");
}

export const SCENARIOS = [
  {
    name: "survey: sounding round",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Soundings");
      await captureScreen("round-blank");
      await fillFields(page, {
        Trim: "1.2",
        Heel: "0.25",
        "No.1 FO Tank P sounding": "842",
        "No.1 FO Tank S sounding": "729.5",
        "No.2 FO Tank P sounding": "8800",
      });
      await captureScreen("round-readings");
      await captureScreen("round-totals", page.getByText("A tank that you leave blank"));
      await pressButton(page, "Round actions");
      await pressButton(page, "Change tank order");
      await pressButton(page, "Move down");
      await captureScreen("round-order");
      await pressButton(page, "Move up");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
      await page.reload();
      await pressButton(page, "Soundings");
      await captureScreen("round-stale");
      await failStatements(page, { message: "database or disk is full" });
      await fillFields(page, { "No.1 FO Tank P sounding": "1,180" });
      await page.getByText("storage is full").waitFor();
      await captureScreen("round-autosave-error");
    },
  },
  {
    name: "survey: bunker survey",
    async visitScreens(page, captureScreen) {
      await startSurvey(page);
      await captureScreen("survey-setup");
      await pressButton(page, "Go to opening readings");
      await fillFields(page, { Trim: "1.8" });
      await fillReading(page, ["88", "32", "0.9534"]);
      await pressButton(page, "Next tank");
      await captureScreen("survey-opening");
      await fillReading(page, ["64", "32", "0.9541"]);
      await pressOption(page, "Result");
      await captureScreen("survey-incomplete");
      await pressButton(page, "Back");
      await page.getByText("In progress").waitFor();
      await captureScreen("survey-list");
      await pressButton(page, "Rotterdam");
      await fillFields(page, { Trim: "1.1" });
      await fillReading(page, ["812", "44", "0.9712"]);
      await pressButton(page, "Next tank");
      await fillReading(page, ["790", "44", "0.9715"]);
      await captureScreen("survey-closing", page.getByText("Temperature", { exact: true }));
      await pressButton(page, "Go to result");
      await fillFields(page, { "Delivery note quantity": "565" });
      await pressOption(page, "In air");
      await captureScreen("survey-result");
      await pressButton(page, "Finish survey");
      await captureScreen("survey-confirmation");
      await page.clock.setSystemTime(Date.now() + 3_600_000);
      await page.reload();
      await pressButton(page, "Soundings");
      await fillFields(page, { Trim: "1.1", "No.2 FO Tank P sounding": "815" });
      await pressButton(page, "Save round");
      await openSurveyList(page);
      await pressButton(page, "Rotterdam");
      await pressOption(page, "Closing");
      await pressButton(page, "No.2 FO Tank P");
      await fillFields(page, { Sounding: "830" });
      await pressOption(page, "Result");
      await pressButton(page, "Finish survey");
      await captureScreen("survey-reading-time", page.getByText("After that record"));
    },
  },
  {
    name: "survey: deleted tank and failed autosave",
    async visitScreens(page, captureScreen) {
      await startSurvey(page);
      await pressButton(page, "Go to opening readings");
      await fillFields(page, { Trim: "1.8", Sounding: "88", Temperature: "32" });
      await pressButton(page, "Next tank");
      await captureScreen("survey-incomplete-tank", page.getByText("Check", { exact: true }));
      await pressButton(page, "Go to closing readings");
      await captureScreen("survey-incomplete-opening");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await openTab(page, "Vessel");
      await pressButton(page, "Tanks");
      await page.getByRole("button", { name: /^No.2 FO Tank P/ }).click({ delay: 900 });
      await pressButton(page, "Delete tank");
      await pressButton(page, /^Delete$/);
      await pressButton(page, "Back");
      await openSurveyList(page);
      await pressButton(page, "Rotterdam");
      await captureScreen("survey-deleted-tank");
      await failStatements(page, { message: "database or disk is full" });
      await fillFields(page, { Supplier: "Sample Marine Fuels" });
      await pressOption(page, "Result");
      await captureScreen("survey-autosave-error");
    },
  },
  {
    name: "survey: finished survey",
    async visitScreens(page, captureScreen) {
      await openSurveyList(page);
      await pressButton(page, "Singapore");
      await captureScreen("survey-finished");
      await captureScreen("survey-finished-tanks", page.getByText("+413.043"));
      await capturePreview(page, captureScreen, {
        buttonName: "Survey PDF",
        screenName: "survey-pdf",
      });
      await capturePreview(page, captureScreen, {
        buttonName: "Letter of protest",
        screenName: "survey-protest",
      });
      await pressButton(page, "ORB bunkering entry");
      await pressButton(page, "Draft entry");
      await captureScreen("survey-orb-entry");
    },
  },
  {
    name: "survey: empty states",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Test");
      await openSurveyList(page);
      await captureScreen("survey-list-empty");
      await pressButton(page, "New survey");
      await page.getByText("No tanks to survey yet").waitFor();
      await captureScreen("survey-no-tanks");
    },
  },
];
