import { test } from "@playwright/test";

import { loadScenarios, runScenario } from "./scenarioRunner";

const VARIANTS = [390, 320].flatMap((width) =>
  ["dark", "light"].map((colorScheme) => ({ width, colorScheme })),
);

for (const scenario of loadScenarios()) {
  test(scenario.name, async ({ page }) => {
    await runScenario(page, scenario, {
      variants: VARIANTS,
      inspectScreen: (label) => page.screenshot({ path: `screenshots/${label}.png` }),
    });
  });
}
