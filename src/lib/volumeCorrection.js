import PETROLEUM_TABLES from "@/src/data/petroleumTables.json";

import { roundToDecimals } from "./numbers";
import { assertInRange } from "./range";
import { calculateCtl2004, calculateFactor1980, solveDensity60 } from "./thermalCorrection";

export const VCF_DECIMAL_COUNTS = { 1980: 4, 2004: 5 };
const MAX_TEMPERATURE_C = 150;

/**
 * Returns the volume correction factor to 15 °C, rounded as its `edition` prints it.
 * Throws a RangeError (an OutOfRangeError) when the density or temperature is outside `vcfTable`.
 */
export function calculateVcf(parameters) {
  return roundToDecimals(calculateUnroundedVcf(parameters), VCF_DECIMAL_COUNTS[parameters.edition]);
}

export function calculateUnroundedVcf({ vcfTable, edition, density15TPerM3, temperatureC }) {
  const table = PETROLEUM_TABLES[edition]?.[vcfTable];
  if (!table) throw new RangeError(`Unknown vcfTable ${vcfTable} or edition ${edition}`);
  assertInRange("density15TPerM3", density15TPerM3, getDensity15Range({ vcfTable, edition }));

  // Rounding removes the binary error of the product, which could cross a group boundary.
  const density15KgPerM3 = roundToDecimals(density15TPerM3 * 1000, 9);
  assertInRange("temperatureC", temperatureC, {
    min: table.minTemperatureC,
    max: getMaxTemperatureC({ vcfTable, edition, density15KgPerM3 }),
  });
  if (edition === 1980) return calculateFactor1980({ vcfTable, density15KgPerM3, temperatureC });

  const density60KgPerM3 = solveDensity60({
    vcfTable,
    densityKgPerM3: density15KgPerM3,
    temperatureC: 15,
  });
  return (
    calculateCtl2004({ vcfTable, density60KgPerM3, temperatureC }) /
    calculateCtl2004({ vcfTable, density60KgPerM3, temperatureC: 15 })
  );
}

/** Returns the table's `{ min, max }` in t/m³ at 15 °C. The 2004 edition states them at 60 °F. */
function getDensity15Range({ vcfTable, edition }) {
  const { minDensityKgPerM3, maxDensityKgPerM3 } = PETROLEUM_TABLES[edition][vcfTable];
  const [min, max] = [minDensityKgPerM3, maxDensityKgPerM3].map((limit) => {
    if (edition === 1980) return limit / 1000;
    return (
      (limit * calculateCtl2004({ vcfTable, density60KgPerM3: limit, temperatureC: 15 })) / 1000
    );
  });
  return { min, max };
}

/** Tables 54A and 54B of 1980 end at a lower temperature for light products. */
function getMaxTemperatureC({ vcfTable, edition, density15KgPerM3 }) {
  if (edition !== 1980 || vcfTable === "54D") return MAX_TEMPERATURE_C;
  if (density15KgPerM3 <= 778.5) return 95;
  if (density15KgPerM3 <= 824) return 125;
  return MAX_TEMPERATURE_C;
}
