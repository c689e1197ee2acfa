import { defineCalculator } from "../defineCalculator";
import { calculateHalfChordM } from "./circle";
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

export const verticalCylinderVolume = defineCalculator({
  id: "verticalCylinderVolume",
  title: "Vertical cylinder",
  description: "Flat, conical or dished bottom",
  icon: "server-outline",
  keywords: "volume drum cone ellipsoidal",
  fields: [
    {
      name: "bottomShape",
      label: "Bottom",
      options: [
        { value: "flat", label: "Flat" },
        { value: "conical", label: "Conical" },
        { value: "ellipsoidal", label: "Ellipsoidal" },
      ],
    },
    DIAMETER_FIELD,
    LEVEL_FIELD,
    {
      name: "bottomDepthM",
      label: "Bottom depth a",
      term: "a",
      ...DIMENSION_RANGE,
      isVisible: ({ bottomShape }) => bottomShape !== "flat",
    },
    {
      name: "heightM",
      label: "Overall height H",
      term: "H",
      ...DIMENSION_RANGE,
      isOptional: true,
      hint: "The overall height gives the capacity.",
    },
  ],
  findErrors({ levelM, heightM, bottomDepthM = 0 }) {
    if (heightM === null) return null;
    if (bottomDepthM > heightM)
      return { bottomDepthM: "The bottom cannot be deeper than the overall height." };
    return findLevelError(levelM, heightM);
  },
  calculateOutputs(inputs) {
    const volumeM3 = calculateVolumeM3(inputs, inputs.levelM);
    const capacityM3 = inputs.heightM ? calculateVolumeM3(inputs, inputs.heightM) : null;
    return { radiusM: inputs.diameterM / 2, ...calculateFill({ volumeM3, capacityM3 }) };
  },
  outputs: [
    RADIUS_OUTPUT,
    ...buildFillOutputs({
      volumeFormula: (figures) => buildVolumeFormula(figures, "levelM"),
      capacityFormula: (figures) => buildVolumeFormula(figures, "heightM"),
    }),
  ],
  resultNames: FILL_RESULT_NAMES,
  sketch: {
    dimensionNames: { horizontal: "diameterM", vertical: "heightM", bottom: "bottomDepthM" },
    buildProfile,
  },
  notes: [...TANK_GEOMETRY_NOTES, "The top is flat."],
});

function calculateVolumeM3({ diameterM, bottomShape, bottomDepthM }, levelM) {
  const sectionAreaM2 = Math.PI * (diameterM / 2) ** 2;
  if (bottomShape === "flat") return sectionAreaM2 * levelM;
  if (bottomShape === "conical") {
    if (levelM >= bottomDepthM) return sectionAreaM2 * (levelM - (2 * bottomDepthM) / 3);
    return (sectionAreaM2 * levelM ** 3) / (3 * bottomDepthM ** 2);
  }
  if (levelM >= bottomDepthM) return sectionAreaM2 * (levelM - bottomDepthM / 3);
  return sectionAreaM2 * (levelM / bottomDepthM) ** 2 * (bottomDepthM - levelM / 3);
}

/** Returns the template of calculateVolumeM3, filled to the input `levelName`. */
function buildVolumeFormula(figures, levelName) {
  const level = `{${levelName}}`;
  const isBottomFull = figures[levelName] >= figures.bottomDepthM;
  if (figures.bottomShape === "flat") return `π × {radiusM}² × ${level}`;
  if (figures.bottomShape === "conical") {
    if (isBottomFull) return `π × {radiusM}² × (${level} − 2 × {bottomDepthM} / 3)`;
    return `π × {radiusM}² × ${level}³ / (3 × {bottomDepthM}²)`;
  }
  if (isBottomFull) return `π × {radiusM}² × (${level} − {bottomDepthM} / 3)`;
  return `π × {radiusM}² × (${level} / {bottomDepthM})² × ({bottomDepthM} − ${level} / 3)`;
}

function buildProfile({ bottomShape, diameterM = 2, levelM = 1.6, heightM, bottomDepthM = 0.5 }) {
  const radiusM = diameterM / 2;
  const depthM = bottomShape === "flat" ? 0 : bottomDepthM;

  function getHalfWidthM(elevationM) {
    if (elevationM >= depthM) return radiusM;
    if (bottomShape === "conical") return (radiusM * elevationM) / depthM;
    return (radiusM * calculateHalfChordM(depthM, elevationM)) / depthM;
  }

  // Without a height, the wall is drawn a little above the liquid.
  const drawnHeightM = heightM ?? 1.25 * Math.max(levelM, depthM, radiusM);
  return { spanM: diameterM, heightM: drawnHeightM, bottomDepthM: depthM, getHalfWidthM };
}
