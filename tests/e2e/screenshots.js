import { test } from "@playwright/test";

import { loadScenarios, runScenario } from "./scenarioRunner";

const VARIANTS = [
  { width: 390, colorScheme: "light" },
  { width: 390, colorScheme: "dark" },
  { width: 320, colorScheme: "dark" },
  { width: 320, colorScheme: "light" },
  { width: 320, colorScheme: "light", textPercent: 130 },
];

for (const scenario of loadScenarios()) {
  test(scenario.name, async ({ page }) => {
    await runScenario(page, scenario, {
      variants: VARIANTS,
      inspectScreen: (label) => page.screenshot({ path: `screenshots/${label}.png` }),
    });
  });
}
