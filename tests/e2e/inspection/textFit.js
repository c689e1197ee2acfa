import { CONTROL_SELECTOR, describeElement, listVisibleElements, TEXT_SELECTOR } from "./elements";

const TOLERANCE = 1;
/** A word, or a number with the unit that a no-break space joins to it. */
const WORD_PATTERN = /[\p{L}\p{N}.\u00a0]{2,}/gu;

/** Lists text and controls that extend past a side of their parent or of a clipping ancestor. */
export function findOverflow() {
  return listVisibleElements(`${TEXT_SELECTOR}, ${CONTROL_SELECTOR}`)
    .filter((element) => exceedsAncestor(element.getBoundingClientRect(), element.parentElement))
    .map((element) => `overflow: ${describeElement(element)}`);
}

function exceedsAncestor(bounds, ancestor) {
  if (!ancestor) return false;
  const { display, overflowX, marginLeft } = getComputedStyle(ancestor);
  const isWiderByDesign = overflowX === "auto" || parseFloat(marginLeft) < 0;
  if (isWiderByDesign) return false;

  const { left, right } = ancestor.getBoundingClientRect();
  const isOutside = bounds.left < left - TOLERANCE || bounds.right > right + TOLERANCE;
  return (isOutside && display !== "contents") || exceedsAncestor(bounds, ancestor.parentElement);
}

export function findBrokenWords() {
  return listVisibleElements(`${TEXT_SELECTOR}, ${TEXT_SELECTOR} *`)
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE)
    .flatMap(listWordRanges)
    .filter(spansLines)
    .map((range) => `broken word: "${range}"`);
}

function listWordRanges(textNode) {
  return [...textNode.data.matchAll(WORD_PATTERN)].map((match) => {
    const range = document.createRange();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    return range;
  });
}

function spansLines(range) {
  const fragments = [...range.getClientRects()].filter(({ width }) => width > 0);
  return fragments.some(({ top }) => top > fragments[0].top + TOLERANCE);
}
