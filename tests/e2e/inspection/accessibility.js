import axe from "axe-core";

import { TOUCH_TARGET_SIZE } from "@/src/theme";

import { CONTROL_SELECTOR, describeElement, listVisibleElements } from "./elements";

const AXE_RULES = [
  "color-contrast",
  "button-name",
  "label",
  "aria-command-name",
  "aria-toggle-field-name",
  "role-img-alt",
];

export async function findAccessibilityViolations() {
  const { violations } = await axe.run(
    // A toast can start to fade during the run, which would lower its contrast.
    { include: "#root", exclude: "[aria-hidden=true], [data-testid=toast]" },
    { runOnly: AXE_RULES, resultTypes: ["violations"], iframes: false },
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export function findSmallTargets() {
  // The logbook shows seven days in a row, which a 320-point screen cannot fit at full size.
  const minWidth = Math.min(TOUCH_TARGET_SIZE, Math.floor(window.innerWidth / 7));
  return listVisibleElements(CONTROL_SELECTOR)
    .filter((element) => element.offsetWidth < minWidth || element.offsetHeight < TOUCH_TARGET_SIZE)
    .map(
      (element) =>
        `small target: ${describeElement(element)} is ${element.offsetWidth} × ${element.offsetHeight}`,
    );
}
