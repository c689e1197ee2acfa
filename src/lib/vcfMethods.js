import { formatNumber, formatQuantity } from "./numbers";
import { OutOfRangeError } from "./range";
import { calculateVcf, VCF_DECIMAL_COUNTS } from "./volumeCorrection";

export const MANUAL_VCF_METHOD = "manual";

export const VCF_METHODS = [
  { value: "54B-1980", label: "Table 54B, fuels (1980)", vcfTable: "54B", edition: 1980 },
  { value: "54B-2004", label: "Table 54B, fuels (2004)", vcfTable: "54B", edition: 2004 },
  { value: "54D-1980", label: "Table 54D, lube oils (1980)", vcfTable: "54D", edition: 1980 },
  { value: "54D-2004", label: "Table 54D, lube oils (2004)", vcfTable: "54D", edition: 2004 },
  { value: "54A-1980", label: "Table 54A, crude oil (1980)", vcfTable: "54A", edition: 1980 },
  { value: "54A-2004", label: "Table 54A, crude oil (2004)", vcfTable: "54A", edition: 2004 },
  { value: MANUAL_VCF_METHOD, label: "Manual VCF" },
];

export function getVcfMethod(vcfMethod) {
  return VCF_METHODS.find((method) => method.value === vcfMethod);
}

/** Returns `{ vcf }`, or `{ errorField, errorMessage }` when an input is outside the table. */
export function evaluateVcf({ vcfMethod, manualVcf, density15TPerM3, temperatureC }) {
  if (vcfMethod === MANUAL_VCF_METHOD) return { vcf: manualVcf };
  const { vcfTable, edition } = getVcfMethod(vcfMethod);
  try {
    return { vcf: calculateVcf({ vcfTable, edition, density15TPerM3, temperatureC }) };
  } catch (error) {
    if (!(error instanceof OutOfRangeError)) throw error;
    return {
      errorField: error.parameter,
      errorMessage: `Table ${vcfTable} (${edition}) covers ${describeTableRange(error)}. Check the figure, or use a manual VCF.`,
    };
  }
}

/** A manual VCF shows every decimal that was entered, and at least 4. */
export function formatVcf(vcf, vcfMethod) {
  if (vcfMethod !== MANUAL_VCF_METHOD) {
    return formatNumber(vcf, VCF_DECIMAL_COUNTS[getVcfMethod(vcfMethod).edition]);
  }
  const paddedText = formatNumber(vcf, 4);
  return Number(paddedText) === vcf ? paddedText : formatNumber(vcf);
}

function describeTableRange({ parameter, min, max }) {
  if (parameter === "temperatureC") return `${min} to ${formatQuantity(max, "°C")} at this density`;
  return `${formatNumber(min, 4)} to ${formatQuantity(max, "t/m³", 4)}`;
}
