import { Errata, loadYoga, MeasureMode } from "yoga-layout/load";

import { describeElement, TEXT_SELECTOR } from "./elements";
import { copyStyle } from "./yogaStyle";

/** Yoga applies minWidth before it distributes free space, so flexible widths differ a little. */
const TOLERANCES = { width: 24, height: 3 };
const PIXELS_PER_POINT = 3;
const LEAF_SELECTOR = `${TEXT_SELECTOR}, input, textarea, svg, img, iframe`;

let yoga;

/** Lays the screen out again with Yoga, the phone's layout engine, and lists the sizes that differ. */
export async function findYogaDifferences() {
  yoga ??= await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's departures from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXELS_PER_POINT);

  const root = buildBox(document.getElementById("root"), config);
  root.node.calculateLayout(window.innerWidth, window.innerHeight);
  const differences = listDifferences(root);
  root.node.freeRecursive();
  config.free();
  return differences;
}

function buildBox(element, config) {
  const node = yoga.Node.create(config);
  copyStyle(element, node);
  if (element.matches(LEAF_SELECTOR)) {
    node.setMeasureFunc((width, widthMode) => measureContent(element, width, widthMode));
    return { element, node, children: [] };
  }
  const children = listLayoutChildren(element).map((child) => buildBox(child, config));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
}

function listLayoutChildren(element) {
  return [...element.children].flatMap((child) => {
    const { display } = getComputedStyle(child);
    if (display === "none") return [];
    return display === "contents" ? listLayoutChildren(child) : [child];
  });
}

/** Measures a detached copy of `element`, without the padding and limits that Yoga adds itself. */
function measureContent(element, availableWidth, widthMode) {
  const copy = element.cloneNode(true);
  Object.assign(copy.style, {
    position: "fixed",
    padding: 0,
    width: "max-content",
    height: "auto",
    minHeight: 0,
    maxWidth: widthMode === MeasureMode.Undefined ? "none" : `${availableWidth}px`,
  });
  document.body.append(copy);
  const { width, height } = copy.getBoundingClientRect();
  copy.remove();
  return { width, height };
}

/** Reports only the innermost boxes, because their ancestors differ with them. */
function listDifferences({ element, node, children }) {
  const childDifferences = children.flatMap(listDifferences);
  if (childDifferences.length > 0) return childDifferences;

  const browserSize = getUntransformedSize(element);
  const yogaSize = node.getComputedLayout();
  const isEqual = Object.entries(TOLERANCES).every(
    ([dimension, tolerance]) => Math.abs(browserSize[dimension] - yogaSize[dimension]) <= tolerance,
  );
  if (isEqual) return [];
  return [
    `${describeElement(element)} is ${formatSize(yogaSize)} in Yoga and ${formatSize(browserSize)} in the browser`,
  ];
}

function getUntransformedSize(element) {
  return element instanceof SVGElement
    ? { width: element.clientWidth, height: element.clientHeight }
    : { width: element.offsetWidth, height: element.offsetHeight };
}

function formatSize({ width, height }) {
  return `${Math.round(width)} × ${Math.round(height)}`;
}
