import { evaluateCorrection } from "@/src/calculators/bunker/evaluateBunker";
import { calculateBunkerMass } from "@/src/lib/bunkerMass";
import { UserFacingError } from "@/src/lib/errors";
import { sumValues } from "@/src/lib/numbers";
import { getTankContent } from "@/src/lib/tankContents";

import { formatMass, roundQuantity } from "./wording";

export const MASS_RANGE = { min: 0, max: 100_000, unit: "t" };

/**
 * Returns the mass in air of 1 m³ at the observed temperature, by the default table of the tanks
 * in `scope`, or null when the density or temperature is missing or outside that table.
 */
export function getObservedDensityTPerM3({ density15TPerM3, temperatureC }, scope) {
  const { vcfMethod } = getTankContent(scope.content);
  const correction = evaluateCorrection(null, { vcfMethod, density15TPerM3, temperatureC });
  if (correction.errors) return null;
  return calculateBunkerMass({ ...correction, observedVolumeM3: 1 }).massInAirT;
}

/** Returns a row's `gauging` for a sounded volume. `values` holds the density and the temperature. */
export function convertSoundingToGauging(volumeM3, values, scope) {
  const densityTPerM3 = getObservedDensityTPerM3(values, scope);
  if (densityTPerM3 !== null)
    return { volumeM3, totalT: roundQuantity(volumeM3 * densityTPerM3), usesEntryDensity: true };
  throw new UserFacingError(
    `No VCF for density15TPerM3 ${values.density15TPerM3} at temperatureC ${values.temperatureC}`,
    {
      code: "invalidInput",
      userMessage: "Enter the density and temperature first, so that the sounding gives tonnes.",
    },
  );
}

/** A row's gauged volume applies for as long as its total is the one that was gauged. */
export function getRowVolumeM3({ totalT, gauging }, observedDensityTPerM3) {
  if (gauging && roundQuantity(gauging.totalT) === totalT) return gauging.volumeM3;
  return roundQuantity(totalT / observedDensityTPerM3);
}

export function findBunkerErrors(input, { scope, isLoading }) {
  const errors = {};
  const sumT = roundQuantity(sumValues(input.tanks.map((row) => row.quantityT)));
  if (sumT !== input.quantityT) {
    errors.quantityT = `The tanks add up to ${formatMass(sumT)}, not ${formatMass(input.quantityT)}.`;
  }
  if (getObservedDensityTPerM3(input, scope) === null) {
    errors.density15TPerM3 =
      "This density is outside the petroleum table for this oil. Check the figure.";
  }
  input.tanks.forEach((row, index) => {
    if (isLoading && row.quantityT > row.totalT) {
      errors[`tanks.${index}.totalT`] = "The tank cannot contain less than was added to it.";
    }
  });
  return errors;
}
