import { z } from "zod";

import { evaluateTankReading } from "@/src/calibration/tankReading";
import {
  calculateBunkerMass,
  DENSITY_15_RANGE,
  MANUAL_VCF_RANGE,
  OIL_TEMPERATURE_RANGE,
} from "@/src/lib/bunkerMass";
import { createNumberSchema, getFieldErrors } from "@/src/lib/schemas";
import { getTankContent } from "@/src/lib/tankContents";
import { evaluateVcf, MANUAL_VCF_METHOD } from "@/src/lib/vcfMethods";

const densitySchema = createNumberSchema({
  ...DENSITY_15_RANGE,
  requiredMessage: "Enter the density at 15 °C.",
});
const tableCorrectionSchema = z.object({
  density15TPerM3: densitySchema,
  temperatureC: createNumberSchema({
    ...OIL_TEMPERATURE_RANGE,
    requiredMessage: "Enter the oil temperature.",
  }),
});
const manualCorrectionSchema = z.object({
  density15TPerM3: densitySchema,
  manualVcf: createNumberSchema({ ...MANUAL_VCF_RANGE, requiredMessage: "Enter the VCF." }),
});

/**
 * Evaluates the bunker form. `tank` is null when none is chosen. Returns `errors` by field name and
 * each stage whose inputs are valid: `gauging`, `correction`, and `outputs` when both are.
 */
export function evaluateBunker(tank, values) {
  const gauging = evaluateGauging(tank, values);
  const correction = evaluateCorrection(tank, values);
  const stages = {
    errors: { ...gauging.errors, ...correction.errors },
    gauging: gauging.errors ? null : gauging,
    correction: correction.errors ? null : correction,
  };
  if (!stages.gauging || !stages.correction) return { ...stages, outputs: null };

  const { vcf, density15TPerM3 } = correction;
  const observedVolumeM3 = gauging.volumeM3;
  return {
    ...stages,
    outputs: {
      observedVolumeM3,
      vcf,
      ...calculateBunkerMass({ observedVolumeM3, vcf, density15TPerM3 }),
    },
  };
}

/** Returns `{ errors }`, or the parsed correction inputs with their `vcf`. */
export function evaluateCorrection(tank, values) {
  const { vcfMethod } = values;
  const isManual = vcfMethod === MANUAL_VCF_METHOD;
  if (!isManual && tank && getTankContent(tank.content).vcfMethod === MANUAL_VCF_METHOD) {
    return {
      errors: { vcfMethod: "The petroleum tables do not apply to water. Use a manual VCF." },
    };
  }
  const { data, error } = (isManual ? manualCorrectionSchema : tableCorrectionSchema).safeParse(
    values,
  );
  if (error) return { errors: getFieldErrors(error) };

  const { vcf, errorField, errorMessage } = evaluateVcf({ vcfMethod, ...data });
  return errorField ? { errors: { [errorField]: errorMessage } } : { ...data, vcfMethod, vcf };
}

function evaluateGauging(tank, values) {
  if (!tank && values.mode !== "volume") return { errors: { tankId: "Choose a tank." } };
  return evaluateTankReading(tank, values);
}
