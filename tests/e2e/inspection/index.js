import { findAccessibilityViolations, findSmallTargets } from "./accessibility";
import { findBrokenWords, findOverflow } from "./textFit";
import { findYogaDifferences } from "./yogaDifferences";

/** Returns a description of each defect of the current screen. */
async function findDefects() {
  return [
    ...findOverflow(),
    ...findBrokenWords(),
    ...findSmallTargets(),
    ...(await findAccessibilityViolations()),
    ...(await findYogaDifferences()),
  ];
}

// layout.spec.js bundles this directory and runs it in the page.
window.findDefects = findDefects;
