import { buildGaugingSteps } from "@/src/calibration/gaugingSteps";
import { AIR_BUOYANCY_T_PER_M3 } from "@/src/lib/bunkerMass";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { formatVcf, getVcfMethod, MANUAL_VCF_METHOD } from "@/src/lib/vcfMethods";

export const BUNKER_NOTES = [
  "Density at 15 °C is the density in vacuum, as the delivery note states it.",
  "The VCF is rounded as its table prints it before it is used. Other figures are rounded for display only.",
];

/** Takes a complete result of evaluateBunker. */
export function buildBunkerSteps(tank, { gauging, correction, outputs }) {
  const vcfText = formatVcf(outputs.vcf, correction.vcfMethod);
  const densityText = formatNumber(correction.density15TPerM3);
  const standardVolumeText = formatNumber(outputs.standardVolumeM3);
  return [
    ...buildGaugingSteps(tank, gauging),
    {
      label: "Volume correction factor",
      expression: describeCorrection(correction),
      result: vcfText,
    },
    {
      label: "Standard volume at 15 °C",
      expression: `${formatNumber(outputs.observedVolumeM3)} × ${vcfText}`,
      result: formatQuantity(outputs.standardVolumeM3, "m³", 2),
    },
    {
      label: "Mass in vacuum",
      expression: `${standardVolumeText} × ${densityText}`,
      result: formatQuantity(outputs.massInVacuumT, "t", 2),
    },
    {
      label: "Mass in air",
      expression: `${standardVolumeText} × (${densityText} − ${AIR_BUOYANCY_T_PER_M3})`,
      result: formatQuantity(outputs.massInAirT, "t", 2),
    },
  ];
}

function describeCorrection({ vcfMethod, density15TPerM3, temperatureC }) {
  if (vcfMethod === MANUAL_VCF_METHOD) return "Entered manually";
  const { vcfTable, edition } = getVcfMethod(vcfMethod);
  return `Table ${vcfTable} (${edition}) for ${formatQuantity(density15TPerM3, "t/m³")} at ${formatQuantity(temperatureC, "°C")}`;
}
