import { readdirSync } from "node:fs";
import path from "node:path";

import { openApp } from "./pageActions";

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios");
const VIEWPORT_HEIGHTS = { 320: 640, 390: 844, 430: 932 };
const TOAST_ENTRY_MS = 600;
const DEFAULT_VARIANT = { width: 390, colorScheme: "light" };

/**
 * Each file in scenarios/ exports `SCENARIOS`, a list of `{ name, query?, visitScreens }`.
 * `visitScreens(page, captureScreen)` uses the app and calls `captureScreen(screenName, anchor?)`
 * at each state; the locator `anchor` is scrolled into view in each variant. The layout check and
 * the screenshots both run them.
 */
export function loadScenarios() {
  return readdirSync(SCENARIO_DIRECTORY).flatMap(
    (fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)).SCENARIOS,
  );
}

/** Calls `inspectScreen(label)` for each captured state in each of `variants`. */
export async function runScenario(page, scenario, { variants, inspectScreen }) {
  await openApp(page, scenario.query);
  await scenario.visitScreens(page, async (screenName, anchor) => {
    await page
      .getByRole("progressbar", { name: "Loading", exact: true })
      .first()
      .waitFor({ state: "hidden" });
    if (await page.getByTestId("toast").isVisible()) await page.waitForTimeout(TOAST_ENTRY_MS);
    for (const variant of variants) {
      await applyVariant(page, variant);
      await anchor?.evaluate((element) => element.scrollIntoView({ block: "center" }));
      await inspectScreen(`${Object.values(variant).join("-")}/${screenName}`);
    }
    await applyVariant(page, DEFAULT_VARIANT);
  });
}

async function applyVariant(page, { width, colorScheme, textPercent = 100 }) {
  await page.setViewportSize({ width, height: VIEWPORT_HEIGHTS[width] });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((percent) => {
    document.documentElement.style.textSizeAdjust = `${percent}%`;
  }, textPercent);
  // React renders the change in the first frame, and the browser paints it by the second.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
