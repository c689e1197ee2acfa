import { defineCalculator } from "../defineCalculator";
import { calculateHalfChordM } from "./circle";
import {
  buildFillOutputs,
  calculateFill,
  DIAMETER_FIELD,
  FILL_RESULT_NAMES,
  findLevelError,
  LEVEL_FIELD,
  RADIUS_OUTPUT,
  TANK_GEOMETRY_NOTES,
} from "./tankFill";

export const sphereVolume = defineCalculator({
  id: "sphereVolume",
  title: "Spherical tank",
  description: "Volume of a part-filled sphere",
  icon: "ellipse-outline",
  fields: [DIAMETER_FIELD, LEVEL_FIELD],
  findErrors: ({ levelM, diameterM }) => findLevelError(levelM, diameterM),
  calculateOutputs({ diameterM, levelM }) {
    const radiusM = diameterM / 2;
    const volumeM3 = Math.PI * levelM ** 2 * (radiusM - levelM / 3);
    const capacityM3 = (4 / 3) * Math.PI * radiusM ** 3;
    return { radiusM, ...calculateFill({ volumeM3, capacityM3 }) };
  },
  outputs: [
    RADIUS_OUTPUT,
    ...buildFillOutputs({
      volumeFormula: "π × {levelM}² × ({radiusM} − {levelM} / 3)",
      capacityFormula: "4 / 3 × π × {radiusM}³",
    }),
  ],
  resultNames: FILL_RESULT_NAMES,
  sketch: {
    dimensionNames: { vertical: "diameterM" },
    buildProfile: ({ diameterM = 2 }) => ({
      spanM: diameterM,
      heightM: diameterM,
      getHalfWidthM: (levelM) => calculateHalfChordM(diameterM / 2, levelM),
    }),
  },
  notes: TANK_GEOMETRY_NOTES,
});
