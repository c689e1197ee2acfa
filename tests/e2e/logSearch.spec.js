import { expect, test } from "@playwright/test";

import { fillFields, openApp, openTab, pressButton, pressOption } from "./pageActions";

test("scrolls the log search back to Last done for a new query", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Work");
  await pressOption(page, "Logbook");
  await pressButton(page, "Search the logbook");
  await page.getByText("Port gauge glass cock weeps.").scrollIntoViewIfNeeded();
  await expect(page.getByRole("radio", { name: "Activities" })).not.toBeInViewport();

  await fillFields(page, { "Job, machine or any word": "c" });

  await expect(page.getByText("Last done")).toBeInViewport();
});
