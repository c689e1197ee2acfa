import { solveByBisection } from "@/src/lib/bisection";
import { DENSITY_15_RANGE, OIL_TEMPERATURE_RANGE } from "@/src/lib/bunkerMass";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { OutOfRangeError } from "@/src/lib/range";
import {
  calculateCtl2004,
  calculateFactor1980,
  DENSITY_SEARCH_RANGE,
  solveDensity60,
} from "@/src/lib/thermalCorrection";
import { calculateUnroundedVcf } from "@/src/lib/volumeCorrection";

import { defineCalculator } from "../defineCalculator";

/** Each Table 53 is the inverse of the Table 54 with the same letter. */
const VOLUME_TABLES = { "53A": "54A", "53B": "54B", "53D": "54D" };

export const density15 = defineCalculator({
  id: "density15",
  title: "Density at 15 °C",
  description: "From a hydrometer or meter reading",
  icon: "beaker-outline",
  keywords: "ASTM table 53 53B observed sample",
  fields: [
    { name: "observedDensityTPerM3", label: "Density reading", ...DENSITY_15_RANGE },
    {
      name: "temperatureC",
      label: "Sample temperature",
      term: "Temperature",
      ...OIL_TEMPERATURE_RANGE,
    },
    {
      name: "isGlassHydrometer",
      label: "Read from",
      options: [
        { value: true, label: "Glass hydrometer" },
        { value: false, label: "Digital meter" },
      ],
    },
    {
      name: "vcfTable",
      label: "Table",
      options: [
        { value: "53B", label: "Table 53B, fuels" },
        { value: "53D", label: "Table 53D, lube oils" },
        { value: "53A", label: "Table 53A, crude oil" },
      ],
    },
    {
      name: "edition",
      label: "Edition",
      options: [
        { value: 1980, label: "1980" },
        { value: 2004, label: "2004" },
      ],
    },
  ],
  findErrors: findTableRangeError,
  calculateOutputs: calculateDensity15,
  outputs: [
    {
      name: "sampleDensityTPerM3",
      label: "Density of the sample",
      unit: "t/m³",
      decimalCount: 4,
      formula: ({ isGlassHydrometer }) =>
        isGlassHydrometer
          ? "{observedDensityTPerM3} × (1 − 0.000023 × ({temperatureC} − 15) − 0.00000002 × ({temperatureC} − 15)²)"
          : null,
    },
    {
      name: "vcf",
      label: "VCF",
      decimalCount: 5,
      method: ({ vcfTable, edition }) =>
        `Table ${vcfTable} (${edition}) for {sampleDensityTPerM3} t/m³ at {temperatureC} °C`,
    },
    {
      name: "density15TPerM3",
      label: "Density at 15 °C",
      unit: "t/m³",
      decimalCount: 4,
      formula: "{sampleDensityTPerM3} / {vcf}",
    },
    { name: "density15KgPerM3", label: "As on a delivery note", unit: "kg/m³", decimalCount: 1 },
  ],
  resultNames: ["density15TPerM3", "density15KgPerM3"],
  notes: [
    "Densities are in vacuum. A glass hydrometer is calibrated at 15 °C, and its own expansion is allowed for.",
  ],
});

function calculateDensity15({
  edition,
  vcfTable,
  observedDensityTPerM3,
  temperatureC,
  isGlassHydrometer,
}) {
  const differenceK = temperatureC - 15;
  const glassFactor = isGlassHydrometer
    ? 1 - 0.000023 * differenceK - 0.00000002 * differenceK ** 2
    : 1;
  const sampleDensityTPerM3 = observedDensityTPerM3 * glassFactor;
  const sample = {
    vcfTable: VOLUME_TABLES[vcfTable],
    densityKgPerM3: 1000 * sampleDensityTPerM3,
    temperatureC,
  };
  const density15KgPerM3 = edition === 1980 ? solveEdition1980(sample) : solveEdition2004(sample);
  return {
    sampleDensityTPerM3,
    vcf: sample.densityKgPerM3 / density15KgPerM3,
    density15TPerM3: density15KgPerM3 / 1000,
    density15KgPerM3,
  };
}

/** Uses bisection, because fixed-point iteration can oscillate at a product group boundary. */
function solveEdition1980({ vcfTable, densityKgPerM3, temperatureC }) {
  return solveByBisection(
    (density15KgPerM3) =>
      density15KgPerM3 * calculateFactor1980({ vcfTable, density15KgPerM3, temperatureC }),
    { target: densityKgPerM3, ...DENSITY_SEARCH_RANGE },
  );
}

function solveEdition2004(sample) {
  const density60KgPerM3 = solveDensity60(sample);
  return (
    density60KgPerM3 *
    calculateCtl2004({ vcfTable: sample.vcfTable, density60KgPerM3, temperatureC: 15 })
  );
}

/** The table's limits apply to the density at 15 °C, so they are checked on the result. */
function findTableRangeError(inputs) {
  const { vcfTable, edition, temperatureC } = inputs;
  const { density15TPerM3 } = calculateDensity15(inputs);
  try {
    calculateUnroundedVcf({
      vcfTable: VOLUME_TABLES[vcfTable],
      edition,
      density15TPerM3,
      temperatureC,
    });
    return null;
  } catch (error) {
    if (!(error instanceof OutOfRangeError)) throw error;
    const tableName = `Table ${vcfTable} (${edition})`;
    if (error.parameter === "temperatureC") {
      return {
        temperatureC: `${tableName} ends at ${formatQuantity(error.max, "°C")} for this density.`,
      };
    }
    const rangeText = `${formatNumber(error.min, 4)} to ${formatQuantity(error.max, "t/m³", 4)}`;
    return {
      observedDensityTPerM3: `${tableName} covers ${rangeText} at 15 °C. Check the reading and the table.`,
    };
  }
}
