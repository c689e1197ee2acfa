import { defineCalculator } from "../defineCalculator";
import {
  buildFillOutputs,
  calculateFill,
  DIMENSION_RANGE,
  FILL_RESULT_NAMES,
  findLevelError,
  LEVEL_FIELD,
  TANK_GEOMETRY_NOTES,
} from "./tankFill";

export const rectangularTankVolume = defineCalculator({
  id: "rectangularTankVolume",
  title: "Rectangular tank",
  description: "Volume of a box-shaped tank",
  icon: "cube-outline",
  fields: [
    { name: "lengthM", label: "Length L", term: "L", ...DIMENSION_RANGE },
    { name: "widthM", label: "Width W", term: "W", ...DIMENSION_RANGE },
    { name: "heightM", label: "Height H", term: "H", ...DIMENSION_RANGE },
    LEVEL_FIELD,
  ],
  findErrors: ({ levelM, heightM }) => findLevelError(levelM, heightM),
  calculateOutputs({ lengthM, widthM, heightM, levelM }) {
    const floorAreaM2 = lengthM * widthM;
    return calculateFill({ volumeM3: floorAreaM2 * levelM, capacityM3: floorAreaM2 * heightM });
  },
  outputs: buildFillOutputs({
    volumeFormula: "{lengthM} × {widthM} × {levelM}",
    capacityFormula: "{lengthM} × {widthM} × {heightM}",
  }),
  resultNames: FILL_RESULT_NAMES,
  sketch: {
    dimensionNames: { horizontal: "lengthM", vertical: "heightM", oblique: "widthM" },
    buildProfile: ({ lengthM = 3, heightM = 2 }) => ({
      spanM: lengthM,
      heightM,
      getHalfWidthM: () => lengthM / 2,
    }),
  },
  notes: TANK_GEOMETRY_NOTES,
});
