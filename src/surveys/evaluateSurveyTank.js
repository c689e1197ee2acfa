import { evaluateCorrection } from "@/src/calculators/bunker/evaluateBunker";
import { evaluateTankReading } from "@/src/calibration/tankReading";
import { parseDecimal } from "@/src/lib/numbers";

import { calculateOilVolumeM3, calculateSheetMass, roundSheetFigure } from "./surveyMass";

/**
 * Evaluates one line of the survey sheet. `values` is a reading (see buildBlankReading) with the
 * stage's `trimM` and `heelDeg`. Returns `errors` by field name, and `figures` when there are none.
 */
export function evaluateSurveyTank(tank, values, massBasis) {
  const gauging = evaluateTankReading(tank, values);
  const freeWater = evaluateFreeWater(tank, values, gauging.volumeM3);
  const correction = evaluateCorrection(tank, values);
  if (gauging.errors || freeWater.errors) {
    return { errors: { ...gauging.errors, ...freeWater.errors, ...correction.errors } };
  }

  const observedVolumeM3 = roundSheetFigure(gauging.volumeM3);
  const freeWaterM3 = roundSheetFigure(freeWater.volumeM3);
  const oilVolumeM3 = calculateOilVolumeM3({ observedVolumeM3, freeWaterM3 });
  const volumes = {
    reading: gauging.reading,
    freeWaterCm: freeWater.levelCm,
    observedVolumeM3,
    freeWaterM3,
    oilVolumeM3,
  };
  // An empty tank has no temperature or density to measure.
  if (oilVolumeM3 === 0) {
    return { errors: {}, figures: { ...volumes, standardVolumeM3: 0, massT: 0 } };
  }
  if (correction.errors) return { errors: correction.errors };

  const mass = calculateSheetMass({ ...correction, oilVolumeM3, massBasis });
  return { errors: {}, figures: { ...volumes, ...correction, ...mass } };
}

/** A water dip is measured from the bottom, also when the oil is read by ullage. */
function evaluateFreeWater(tank, { mode, trimM, heelDeg, ...values }, observedVolumeM3) {
  const fieldName = mode === "volume" ? "freeWaterM3" : "freeWaterCm";
  const text = values[fieldName];
  // No water found is 0 m³, although most tables list some volume at level 0.
  if ([null, 0].includes(parseDecimal(text))) return { volumeM3: 0 };

  const water = evaluateTankReading(tank, {
    mode: mode === "volume" ? "volume" : "sounding",
    readingCm: text,
    observedVolumeM3: text,
    trimM,
    heelDeg,
  });
  const errorMessage = water.errors?.readingCm ?? water.errors?.observedVolumeM3;
  if (errorMessage) return { errors: { [fieldName]: errorMessage } };
  if (water.errors) return water;
  if (water.volumeM3 > observedVolumeM3) {
    return { errors: { [fieldName]: "The free water is more than the tank's reading." } };
  }
  return water;
}
