import { failStatements } from "../databaseFaults";
import { fillFields, openTab, pressButton, pressControl, selectOption } from "../pageActions";
import { pressAddVessel, saveVessel } from "../vesselActions";

export const SCENARIOS = [
  {
    name: "first launch",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await captureScreen("vessel-welcome");
      await pressButton(page, "Look around first");
      await page.getByText("Start with your vessel").waitFor();
      await captureScreen("dashboard-no-vessel");
      await pressButton(page, "Add your vessel");
      await fillFields(page, {
        "IMO number": "9074728",
        "Vessel name": "MV Southern Endeavour of the Greater Western Approaches No.12",
      });
      await selectOption(page, "Type", "Container ship");
      await captureScreen("vessel-form");
      await fillFields(page, { "IMO number": "9074729" });
      await pressButton(page, "Save vessel");
      await page.getByText("Set up this vessel").waitFor();
      await captureScreen("vessel-setup");
      await pressButton(page, /Change vessel/);
      await captureScreen("vessel-selector");
      await pressButton(page, "Manage vessels");
      await captureScreen("vessel-list");
      await pressButton(page, "More actions");
      await pressButton(page, "Delete vessel");
      await captureScreen("vessel-delete");
    },
  },
  {
    name: "read-only vessel",
    query: "data=empty&store=lapsed",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV First");
      await pressAddVessel(page);
      await saveVessel(page, "MV Second");
      await pressButton(page, "Add your tanks");
      await captureScreen("tank-list-empty");
      await addOverfullTank(page);
      await pressButton(page, "Back");
      await openTab(page, "Me");
      await pressButton(page, "Restore purchases");
      await openTab(page, "Vessel");
      await page.getByRole("button", { name: "Read-only." }).first().waitFor();
      await captureScreen("dashboard-read-only");
      await pressButton(page, "Tanks");
      await captureScreen("tank-list-read-only");
      await pressButton(page, "Main Engine");
      await captureScreen("tank-detail-read-only");
    },
  },
  {
    name: "failed reads",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Tanks");
      await failStatements(page, { sqlText: "JOIN soundingTables", message: "disk I/O error" });
      await pressButton(page, "No.1 FO Tank P");
      await page.getByText("Could not load this").waitFor();
      await captureScreen("tank-load-error");
      await failStatements(page, { sqlText: "FROM vessels", message: "disk I/O error" });
      await page.reload();
      await page.getByText("Your records could not be opened").waitFor();
      await captureScreen("startup-failure");
    },
  },
];

async function addOverfullTank(page) {
  await pressButton(page, "Add a tank");
  await fillFields(page, {
    "Tank name": "Main Engine Heavy Fuel Oil Deep Tank Forward Starboard No.12",
    Capacity: "1250.75",
    "Opening quantity": "1263.4",
  });
  await selectOption(page, "Content", "HFO");
  await pressControl(page, "checkbox", "No sounding table");
  await pressButton(page, "Save tank");
  await page.getByText("Overfull").waitFor();
}
