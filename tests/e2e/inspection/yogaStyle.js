import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from "yoga-layout/load";

const EDGES = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };
const DIRECTIONS = {
  row: FlexDirection.Row,
  column: FlexDirection.Column,
  "column-reverse": FlexDirection.ColumnReverse,
};
const ALIGNMENTS = {
  auto: Align.Auto,
  normal: Align.Stretch,
  stretch: Align.Stretch,
  center: Align.Center,
  baseline: Align.Baseline,
  "flex-start": Align.FlexStart,
  "flex-end": Align.FlexEnd,
};
const JUSTIFICATIONS = {
  normal: Justify.FlexStart,
  center: Justify.Center,
  "flex-start": Justify.FlexStart,
  "flex-end": Justify.FlexEnd,
  "space-between": Justify.SpaceBetween,
};

/** Copies the layout properties of `element` to the Yoga `node`. Percentages stay unresolved. */
export function copyStyle(element, node) {
  const styleMap = element.computedStyleMap();

  function getKeyword(property) {
    return styleMap.get(property).toString();
  }

  /** Returns points, a percentage string, or undefined for a keyword such as "auto". */
  function getLength(property) {
    const { value, unit } = styleMap.get(property);
    if (!unit) return undefined;
    // react-native-web writes `flex: 1` with a basis of 0%, where React Native uses 0 points.
    return unit === "percent" && value !== 0 ? `${value}%` : value;
  }

  const isScroller = getKeyword("overflow").includes("auto");
  const isOutOfFlow = ["absolute", "fixed"].includes(getKeyword("position"));
  node.setOverflow(isScroller ? Overflow.Scroll : Overflow.Visible);
  node.setPositionType(isOutOfFlow ? PositionType.Absolute : PositionType.Relative);

  node.setFlexDirection(DIRECTIONS[getKeyword("flex-direction")]);
  node.setFlexWrap(getKeyword("flex-wrap") === "wrap" ? Wrap.Wrap : Wrap.NoWrap);
  node.setFlexGrow(getLength("flex-grow"));
  node.setFlexShrink(getLength("flex-shrink"));
  node.setFlexBasis(getLength("flex-basis"));
  node.setAlignItems(ALIGNMENTS[getKeyword("align-items")]);
  node.setAlignSelf(ALIGNMENTS[getKeyword("align-self")]);
  node.setJustifyContent(JUSTIFICATIONS[getKeyword("justify-content")]);
  node.setGap(Gutter.Row, getLength("row-gap"));
  node.setGap(Gutter.Column, getLength("column-gap"));

  node.setWidth(getLength("width"));
  node.setMinWidth(getLength("min-width"));
  node.setMaxWidth(getLength("max-width"));
  node.setHeight(getLength("height"));
  node.setMinHeight(getLength("min-height"));
  node.setMaxHeight(getLength("max-height"));
  node.setAspectRatio(parseFloat(getKeyword("aspect-ratio")));

  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, getLength(side));
    node.setMargin(edge, getLength(`margin-${side}`));
    node.setPadding(edge, getLength(`padding-${side}`));
    if (getKeyword(`border-${side}-style`) !== "none") {
      node.setBorder(edge, getLength(`border-${side}-width`));
    }
  }
}
