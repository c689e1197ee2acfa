import { fillFields, pressButton } from "../pageActions";

function waitForPreview(page) {
  return page.frameLocator("iframe").getByRole("heading", { level: 1 }).waitFor();
}

export const SCENARIOS = [
  {
    name: "handover report",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Handover");
      await fillFields(page, { "Port or position": "Rotterdam" });
      await captureScreen("handover-options");
      await page.getByText("Vessel file").scrollIntoViewIfNeeded();
      await captureScreen("handover-sections");
      await pressButton(page, "Clear all");
      await captureScreen("handover-no-section");
      await pressButton(page, "Select all");
      await pressButton(page, "Preview handover");
      await waitForPreview(page);
      await captureScreen("handover-preview");
    },
  },
];
