import PETROLEUM_TABLES from "@/src/data/petroleumTables.json";

import { solveByBisection } from "./bisection";

// The equations behind the petroleum tables, without range checks. Densities are in kg/m³.

const ITS_90_TO_IPTS_68_COEFFICIENTS = [
  -0.148759, -0.267408, 1.08076, 1.269056, -4.089591, -1.871251, 7.438081, -3.536296,
];
const BASE_TEMPERATURE_IPTS_68_F = 60.0068749;
const BASE_TEMPERATURE_SHIFT_F = 0.01374979547;
export const DENSITY_SEARCH_RANGE = { min: 500, max: 1250 };

/** ASTM D1250-80: VCF = exp(−α·Δt·(1 + 0.8·α·Δt)), with Δt measured from 15 °C. */
export function calculateFactor1980({ vcfTable, density15KgPerM3, temperatureC }) {
  const group = findGroup(PETROLEUM_TABLES[1980][vcfTable], density15KgPerM3);
  const expansion = calculateExpansionCoefficient(group, density15KgPerM3) * (temperatureC - 15);
  return Math.exp(-expansion * (1 + 0.8 * expansion));
}

/** API MPMS 11.1 (2004): the correction CTL from `temperatureC` to 60 °F, at atmospheric pressure. */
export function calculateCtl2004({ vcfTable, density60KgPerM3, temperatureC }) {
  const group = findGroup(PETROLEUM_TABLES[2004][vcfTable], density60KgPerM3);
  const alpha = calculateExpansionCoefficient(group, shiftDensityToIpts68(group, density60KgPerM3));
  const differenceF = 1.8 * convertToIpts68(temperatureC) + 32 - BASE_TEMPERATURE_IPTS_68_F;
  return Math.exp(
    -alpha * differenceF * (1 + 0.8 * alpha * (differenceF + BASE_TEMPERATURE_SHIFT_F)),
  );
}

/** Solves ρ60 · CTL(ρ60, `temperatureC`) = `densityKgPerM3` for the density at 60 °F. */
export function solveDensity60({ vcfTable, densityKgPerM3, temperatureC }) {
  return solveByBisection(
    (density60KgPerM3) =>
      density60KgPerM3 * calculateCtl2004({ vcfTable, density60KgPerM3, temperatureC }),
    { target: densityKgPerM3, ...DENSITY_SEARCH_RANGE },
  );
}

/** Groups are listed in descending density order. */
function findGroup(table, densityKgPerM3) {
  return table.groups.find((group) => densityKgPerM3 >= group.fromDensityKgPerM3);
}

function calculateExpansionCoefficient({ k0, k1, k2 }, densityKgPerM3) {
  return k0 / densityKgPerM3 ** 2 + k1 / densityKgPerM3 + k2;
}

/** `termA` and `termB` are the standard's A and B. */
function shiftDensityToIpts68(group, density) {
  const { k0, k1, k2 } = group;
  const termA = (BASE_TEMPERATURE_SHIFT_F / 2) * calculateExpansionCoefficient(group, density);
  const termB = (2 * k0 + k1 * density) / (k0 + (k1 + k2 * density) * density);
  const numerator = Math.exp(termA * (1 + 0.8 * termA)) - 1;
  return density * (1 + numerator / (1 + termA * (1 + 1.6 * termA) * termB));
}

function convertToIpts68(temperatureC) {
  const scaledTemperature = temperatureC / 630;
  const correctionC = ITS_90_TO_IPTS_68_COEFFICIENTS.reduce(
    (sum, coefficient, index) => sum + coefficient * scaledTemperature ** (index + 1),
    0,
  );
  return temperatureC - correctionC;
}
