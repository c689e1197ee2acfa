import { fillFields, pressButton, selectOption } from "../pageActions";

export const SCENARIOS = [
  {
    name: "first launch",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await captureScreen("vessel-welcome");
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
];
