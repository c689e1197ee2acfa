import { expect, test } from "@playwright/test";
import axe from "axe-core";

import { loadScenarios, runScenario } from "./scenarioRunner";

const VARIANTS = [
  { width: 390, colorScheme: "light" },
  { width: 320, colorScheme: "dark" },
];
const AXE_RULES = [
  "color-contrast",
  "button-name",
  "label",
  "aria-command-name",
  "aria-toggle-field-name",
  "role-img-alt",
];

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
    await page.addInitScript(axe.source);

    await runScenario(page, scenario, {
      variants: VARIANTS,
      inspectScreen: async (label) => {
        const findings = [
          ...(await page.evaluate(findOverflow)),
          ...(await page.evaluate(findAxeViolations, AXE_RULES)),
        ];
        defects.push(...findings.map((finding) => `${label}: ${finding}`));
      },
    });

    expect(defects).toEqual([]);
  });
}

/** Runs in the page. Lists text and controls past the viewport's sides, outside horizontal scrollers. */
function findOverflow() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  return [...document.querySelectorAll("#root :is([dir=auto], button, input, textarea)")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return (
        isOutside &&
        !element.closest("[aria-hidden=true]") &&
        !isInHorizontalScroller(element.parentElement)
      );
    })
    .map((element) => `overflow: ${element.ariaLabel ?? element.textContent}`);
}

/** Runs in the page. */
async function findAxeViolations(ruleIds) {
  const { violations } = await window.axe.run(
    { include: "#root", exclude: "[aria-hidden=true]" },
    { runOnly: ruleIds, resultTypes: ["violations"], iframes: false },
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
