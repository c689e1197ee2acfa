import { defineCalculator } from "../defineCalculator";
import { calculateHalfChordM, calculateSegmentAreaM2 } from "./circle";
import {
  buildFillOutputs,
  calculateFill,
  DIAMETER_FIELD,
  DIMENSION_RANGE,
  FILL_RESULT_NAMES,
  findLevelError,
  LEVEL_FIELD,
  RADIUS_OUTPUT,
  TANK_GEOMETRY_NOTES,
} from "./tankFill";
import { createTankHeads } from "./tankHeads";

export const horizontalCylinderVolume = defineCalculator({
  id: "horizontalCylinderVolume",
  title: "Horizontal cylinder",
  description: "Flat, dished or conical ends",
  icon: "tablet-landscape-outline",
  keywords: "volume drum receiver heads ellipsoidal torispherical",
  fields: [
    {
      name: "headShape",
      label: "Ends",
      options: [
        { value: "flat", label: "Flat" },
        { value: "ellipsoidal", label: "Ellipsoidal or hemispherical" },
        { value: "torispherical", label: "Torispherical (dished)" },
        { value: "conical", label: "Conical" },
      ],
    },
    DIAMETER_FIELD,
    LEVEL_FIELD,
    { name: "lengthM", label: "Straight length L", term: "L", ...DIMENSION_RANGE },
    {
      name: "headDepthM",
      label: "End depth a",
      term: "a",
      ...DIMENSION_RANGE,
      hint: "The depth of one end: D/2 for a hemisphere, D/4 for a 2:1 ellipsoid.",
      isVisible: ({ headShape }) => ["ellipsoidal", "conical"].includes(headShape),
    },
    {
      name: "crownRadiusRatio",
      label: "Crown radius",
      term: "Crown",
      unit: "× D",
      min: 0.5,
      max: 2,
      defaultValue: "1",
      hint: "Crown and knuckle: 1 and 0.1 for DIN 28011, 0.8 and 0.154 for DIN 28013, 1 and 0.06 for ASME.",
      isVisible: isTorispherical,
    },
    {
      name: "knuckleRadiusRatio",
      label: "Knuckle radius",
      term: "Knuckle",
      unit: "× D",
      min: 0,
      max: 0.4,
      defaultValue: "0.1",
      isVisible: isTorispherical,
    },
  ],
  findErrors: ({ levelM, diameterM }) => findLevelError(levelM, diameterM),
  calculateOutputs(inputs) {
    const { diameterM, lengthM, levelM } = inputs;
    const radiusM = diameterM / 2;
    const { headDepthM, calculateVolumeM3 } = createTankHeads(inputs);
    const segmentAreaM2 = calculateSegmentAreaM2(radiusM, levelM);
    const headVolumeM3 = calculateVolumeM3(levelM);
    const headCapacityM3 = calculateVolumeM3(diameterM);
    const fill = calculateFill({
      volumeM3: lengthM * segmentAreaM2 + headVolumeM3,
      capacityM3: Math.PI * radiusM ** 2 * lengthM + headCapacityM3,
    });
    return { radiusM, headDepthM, segmentAreaM2, headVolumeM3, headCapacityM3, ...fill };
  },
  outputs: [
    RADIUS_OUTPUT,
    {
      name: "segmentAreaM2",
      label: "Wetted section",
      unit: "m²",
      formula:
        "{radiusM}² × acos(1 − {levelM} / {radiusM}) − ({radiusM} − {levelM}) × √({levelM} × ({diameterM} − {levelM}))",
    },
    {
      name: "headDepthM",
      label: "End depth",
      term: "a",
      unit: "m",
      decimalCount: 3,
      formula: (figures) =>
        isTorispherical(figures)
          ? "{diameterM} × ({crownRadiusRatio} − √(({crownRadiusRatio} − {knuckleRadiusRatio})² − (0.5 − {knuckleRadiusRatio})²))"
          : null,
    },
    {
      name: "headVolumeM3",
      label: "Liquid in the ends",
      ...describeHeadVolume("π × {headDepthM} × {levelM}² × (1 − {levelM} / (3 × {radiusM}))"),
    },
    {
      name: "headCapacityM3",
      label: "Capacity of the ends",
      ...describeHeadVolume("4 / 3 × π × {headDepthM} × {radiusM}²"),
    },
    ...buildFillOutputs({
      volumeFormula: ({ headShape }) =>
        headShape === "flat"
          ? "{lengthM} × {segmentAreaM2}"
          : "{lengthM} × {segmentAreaM2} + {headVolumeM3}",
      capacityFormula: ({ headShape }) =>
        headShape === "flat"
          ? "π × {radiusM}² × {lengthM}"
          : "π × {radiusM}² × {lengthM} + {headCapacityM3}",
    }),
  ],
  resultNames: FILL_RESULT_NAMES,
  sketch: {
    dimensionNames: { horizontal: "lengthM", vertical: "diameterM", head: "headDepthM" },
    buildProfile,
  },
  notes: [...TANK_GEOMETRY_NOTES, "Both ends have the same shape. acos is in radians."],
});

function isTorispherical({ headShape }) {
  return headShape === "torispherical";
}

/** Ellipsoidal ends have a formula, flat ends have no step, and the others are integrated. */
function describeHeadVolume(ellipsoidFormula) {
  return {
    unit: "m³",
    decimalCount: 3,
    formula: ({ headShape }) => (headShape === "ellipsoidal" ? ellipsoidFormula : null),
    method: ({ headShape }) =>
      headShape === "flat" ? null : "Sum of 1000 slices through each end, {headDepthM} m deep",
  };
}

/** A torispherical end is drawn as the ellipsoid of the same depth. */
function buildProfile({ headShape, diameterM = 2, lengthM = 3, headDepthM = 0.5 }) {
  const radiusM = diameterM / 2;
  const depthM = headShape === "flat" ? 0 : headDepthM;

  function getHalfWidthM(levelM) {
    const reachM =
      headShape === "conical"
        ? radiusM - Math.abs(levelM - radiusM)
        : calculateHalfChordM(radiusM, levelM);
    return lengthM / 2 + (depthM * reachM) / radiusM;
  }

  return { spanM: lengthM, heightM: diameterM, headDepthM: depthM, getHalfWidthM };
}
