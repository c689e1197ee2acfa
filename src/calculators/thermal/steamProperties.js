import { sumValues } from "@/src/lib/numbers";

import { ZERO_CELSIUS_K } from "../constants";

// Coefficients n1 to n10 of the IAPWS-IF97 saturation equation (region 4).
const N1 = 1167.0521452767;
const N2 = -724213.16703206;
const N3 = -17.073846940092;
const N4 = 12020.82470247;
const N5 = -3232555.0322333;
const N6 = 14.91510861353;
const N7 = -4823.2657361591;
const N8 = 405113.40542057;
const N9 = -0.23855557567849;
const N10 = 650.17534844798;

// [coefficient, exponent] terms of the IAPWS 1992 supplementary release on saturation properties.
const LIQUID_DENSITY_TERMS = [
  [1, 0],
  [1.99274064, 1 / 3],
  [1.09965342, 2 / 3],
  [-0.510839303, 5 / 3],
  [-1.75493479, 16 / 3],
  [-45.5170352, 43 / 3],
  [-674694.45, 110 / 3],
];
const VAPOUR_DENSITY_TERMS = [
  [-2.0315024, 1 / 3],
  [-2.6830294, 2 / 3],
  [-5.38626492, 4 / 3],
  [-17.2991605, 3],
  [-44.7586581, 37 / 6],
  [-63.9201063, 71 / 6],
];
const AUXILIARY_ENTHALPY_TERMS = [
  [-1135.905627715, 0],
  [-5.65134998e-8, -19],
  [2690.66631, 1],
  [127.287297, 4.5],
  [-135.003439, 5],
  [0.981825814, 54.5],
];
const CRITICAL_TEMPERATURE_K = 647.096;
const CRITICAL_DENSITY_KG_PER_M3 = 322;
const DERIVATIVE_STEP_K = 0.01;

/** Valid from 0 °C to the critical point. `termA` to `termC` are the standard's A to C. */
export function calculateSaturationPressureBarAbs(temperatureC) {
  const temperatureK = temperatureC + ZERO_CELSIUS_K;
  const theta = temperatureK + N9 / (temperatureK - N10);
  const termA = theta ** 2 + N1 * theta + N2;
  const termB = N3 * theta ** 2 + N4 * theta + N5;
  const termC = N6 * theta ** 2 + N7 * theta + N8;
  const pressureMpa = ((2 * termC) / (-termB + Math.sqrt(termB ** 2 - 4 * termA * termC))) ** 4;
  return 10 * pressureMpa;
}

/** The inverse of calculateSaturationPressureBarAbs. `termD` to `termG` are the standard's D to G. */
export function calculateSaturationTemperatureC(pressureBarAbs) {
  const beta = (pressureBarAbs / 10) ** 0.25;
  const termE = beta ** 2 + N3 * beta + N6;
  const termF = N1 * beta ** 2 + N4 * beta + N7;
  const termG = N2 * beta ** 2 + N5 * beta + N8;
  const termD = (2 * termG) / (-termF - Math.sqrt(termF ** 2 - 4 * termE * termG));
  const temperatureK = (N10 + termD - Math.sqrt((N10 + termD) ** 2 - 4 * (N9 + N10 * termD))) / 2;
  return temperatureK - ZERO_CELSIUS_K;
}

/** Each phase's enthalpy is the auxiliary enthalpy plus T·(dp/dT)/ρ. */
export function calculateSaturationProperties(temperatureC) {
  const temperatureK = temperatureC + ZERO_CELSIUS_K;
  const theta = temperatureK / CRITICAL_TEMPERATURE_K;
  const liquidDensityKgPerM3 =
    CRITICAL_DENSITY_KG_PER_M3 * sumPowerTerms(LIQUID_DENSITY_TERMS, 1 - theta);
  const vapourDensityKgPerM3 =
    CRITICAL_DENSITY_KG_PER_M3 * Math.exp(sumPowerTerms(VAPOUR_DENSITY_TERMS, 1 - theta));
  const auxiliaryKjPerKg = sumPowerTerms(AUXILIARY_ENTHALPY_TERMS, theta);
  const clapeyronKpa = temperatureK * calculatePressureSlopeKpaPerK(temperatureC);
  return {
    liquidEnthalpyKjPerKg: auxiliaryKjPerKg + clapeyronKpa / liquidDensityKgPerM3,
    vapourEnthalpyKjPerKg: auxiliaryKjPerKg + clapeyronKpa / vapourDensityKgPerM3,
    vapourDensityKgPerM3,
  };
}

function calculatePressureSlopeKpaPerK(temperatureC) {
  const differenceBar =
    calculateSaturationPressureBarAbs(temperatureC + DERIVATIVE_STEP_K) -
    calculateSaturationPressureBarAbs(temperatureC - DERIVATIVE_STEP_K);
  return (100 * differenceBar) / (2 * DERIVATIVE_STEP_K);
}

function sumPowerTerms(terms, base) {
  return sumValues(terms.map(([coefficient, exponent]) => coefficient * base ** exponent));
}
