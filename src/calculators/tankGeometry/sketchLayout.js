import { clampFraction, formatQuantity, parseDecimal, roundToDecimals } from "@/src/lib/numbers";

import { getVisibleFields } from "../defineCalculator";

// Coordinates are in the SVG view box, and a point is [x, y].
export const SKETCH_SIZE = { width: 288, height: 160 };
const MAX_SHAPE_SIZE = { width: 116, height: 96 };
const ASPECT_RATIO_RANGE = { min: 0.5, max: 3 };
const OBLIQUE_OFFSET = 16;
const DIMENSION_GAP = 11;
const OUTLINE_SEGMENT_COUNT = 48;
const EXAMPLE_FILL_FRACTION = 0.6;

/**
 * Lays out the side view of a tank calculator's shape. A dimension that is blank or invalid is drawn
 * at an example size and labelled with its letter alone. `outputs` adds derived dimensions.
 */
export function buildSketchLayout(calculator, values, outputs) {
  const figures = { ...outputs, ...readValidFigures(calculator, values) };
  const { dimensionNames, buildProfile } = calculator.sketch;
  const profile = buildProfile(figures);
  const fillFraction =
    figures.levelM === undefined
      ? EXAMPLE_FILL_FRACTION
      : clampFraction(figures.levelM / profile.heightM);
  const frame = fitProfile(profile, dimensionNames.oblique ? OBLIQUE_OFFSET : 0);
  const lines = buildDimensionLines(profile, frame, fillFraction);

  return {
    tankFaces: buildFaces(profile, frame, 1),
    liquidFaces: fillFraction > 0 ? buildFaces(profile, frame, fillFraction) : [],
    dimensions: Object.entries({ ...dimensionNames, level: "levelM" })
      .filter(([position]) => lines[position])
      .map(([position, name]) => ({
        ...lines[position],
        term: calculator.fields.find((field) => field.name === name).term,
        valueText: name in figures ? formatDimension(figures[name]) : "",
      })),
  };
}

function readValidFigures(calculator, values) {
  return Object.fromEntries(
    getVisibleFields(calculator, values).flatMap(({ name, options, min, max }) => {
      if (options) return [[name, values[name]]];
      const value = parseDecimal(values[name]);
      return value !== null && value >= min && value <= max ? [[name, value]] : [];
    }),
  );
}

function formatDimension(lengthM) {
  return formatQuantity(roundToDecimals(lengthM, 3), "m");
}

/** The drawing is to scale unless the shape is too slender to label. */
function fitProfile({ spanM, heightM, headDepthM = 0 }, obliqueOffset) {
  const widthM = spanM + 2 * headDepthM;
  const aspectRatio = Math.min(
    Math.max(widthM / heightM, ASPECT_RATIO_RANGE.min),
    ASPECT_RATIO_RANGE.max,
  );
  const height = Math.min(
    MAX_SHAPE_SIZE.height - obliqueOffset,
    (MAX_SHAPE_SIZE.width - obliqueOffset) / aspectRatio,
  );
  const width = height * aspectRatio;
  return {
    width,
    height,
    obliqueOffset,
    scaleX: width / widthM,
    centreX: (SKETCH_SIZE.width - obliqueOffset) / 2,
    bottomY: (SKETCH_SIZE.height + height + obliqueOffset) / 2,
  };
}

/** Returns the polygons of the shape up to `fraction` of its height. A box adds a top and a side. */
function buildFaces({ heightM, getHalfWidthM }, frame, fraction) {
  const { centreX, bottomY, height, scaleX, obliqueOffset } = frame;
  const rightEdge = Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_value, index) => {
    // Cosine spacing puts more points where a round outline turns fastest.
    const pointFraction =
      (fraction * (1 - Math.cos((Math.PI * index) / OUTLINE_SEGMENT_COUNT))) / 2;
    return [
      centreX + scaleX * getHalfWidthM(pointFraction * heightM),
      bottomY - pointFraction * height,
    ];
  });
  const leftEdge = rightEdge.map(([x, y]) => [2 * centreX - x, y]).reverse();
  const frontFace = [...rightEdge, ...leftEdge];
  if (obliqueOffset === 0) return [frontFace];

  function extrudeEdge(start, end) {
    return [start, end, ...[end, start].map(([x, y]) => [x + obliqueOffset, y - obliqueOffset])];
  }

  return [
    frontFace,
    extrudeEdge(leftEdge[0], rightEdge.at(-1)),
    extrudeEdge(rightEdge[0], rightEdge.at(-1)),
  ];
}

/** Returns `{ start, end, labelSide }` for each dimension position that the profile has. */
function buildDimensionLines({ spanM, heightM, headDepthM, bottomDepthM }, frame, fillFraction) {
  const { centreX, bottomY, width, height, scaleX, obliqueOffset } = frame;
  const leftX = centreX - width / 2;
  const rightX = centreX + width / 2;
  const halfSpan = (scaleX * spanM) / 2;
  const backCentreX = centreX + obliqueOffset;
  const backBottomY = bottomY - obliqueOffset;
  const aboveY = backBottomY - height - DIMENSION_GAP;
  const belowY = bottomY + DIMENSION_GAP;
  const innerX = rightX + DIMENSION_GAP;
  const levelX = innerX + obliqueOffset + (bottomDepthM ? DIMENSION_GAP : 0);

  return {
    horizontal: buildLine(
      [backCentreX - halfSpan, aboveY],
      [backCentreX + halfSpan, aboveY],
      "above",
    ),
    vertical: buildLine(
      [leftX - DIMENSION_GAP, bottomY],
      [leftX - DIMENSION_GAP, bottomY - height],
      "left",
    ),
    level: buildLine([levelX, backBottomY], [levelX, backBottomY - fillFraction * height], "right"),
    oblique: buildLine([rightX, belowY], [rightX + obliqueOffset, belowY - obliqueOffset], "below"),
    head: headDepthM ? buildLine([centreX + halfSpan, belowY], [rightX, belowY], "below") : null,
    bottom: bottomDepthM
      ? buildLine(
          [innerX, bottomY],
          [innerX, bottomY - clampFraction(bottomDepthM / heightM) * height],
          "below",
        )
      : null,
  };
}

function buildLine(start, end, labelSide) {
  return { start, end, labelSide };
}
