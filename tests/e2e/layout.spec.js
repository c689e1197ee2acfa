import path from "node:path";

import { expect, test } from "@playwright/test";
import { buildSync } from "esbuild";

import { loadScenarios, runScenario } from "./scenarioRunner";

const VARIANTS = [
  { width: 430, colorScheme: "light" },
  { width: 320, colorScheme: "dark" },
  { width: 320, colorScheme: "light", textPercent: 130 },
];

const [inspectionBundle] = buildSync({
  entryPoints: [path.join(__dirname, "inspection")],
  bundle: true,
  write: false,
  logLevel: "error",
}).outputFiles;

for (const scenario of loadScenarios()) {
  test(`${scenario.name} has no layout, accessibility, console or network defect`, async ({
    page,
    baseURL,
  }) => {
    const defects = [];
    page.on("pageerror", (error) => defects.push(`page error: ${error.message}`));
    page.on("console", (message) => {
      if (message.type() === "error") defects.push(`console error: ${message.text()}`);
    });
    page.on("request", (request) => {
      const url = request.url();
      if (url.startsWith("http") && !url.startsWith(baseURL)) defects.push(`request to ${url}`);
    });
    await page.addInitScript(inspectionBundle.text);

    await runScenario(page, scenario, {
      variants: VARIANTS,
      inspectScreen: async (label) => {
        const findings = await page.evaluate(() => window.findDefects());
        defects.push(...findings.map((finding) => `${label}: ${finding}`));
      },
    });

    expect(defects).toEqual([]);
  });
}
