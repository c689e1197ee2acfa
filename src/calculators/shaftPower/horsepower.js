import { MECHANICAL_HORSEPOWER_KW, METRIC_HORSEPOWER_KW } from "../constants";

/** For a calculator whose result is `powerKw`. The two horsepowers differ by 1.4 %. */
export const HORSEPOWER_OUTPUTS = [
  {
    name: "powerMetricHp",
    label: "Metric hp",
    unit: "PS",
    decimalCount: 1,
    formula: "{powerKw} / 0.73549875",
  },
  {
    name: "powerMechanicalHp",
    label: "Mechanical hp",
    unit: "hp",
    decimalCount: 1,
    formula: "{powerKw} / 0.74569987",
  },
];

export function convertToHorsepowers(powerKw) {
  return {
    powerMetricHp: powerKw / METRIC_HORSEPOWER_KW,
    powerMechanicalHp: powerKw / MECHANICAL_HORSEPOWER_KW,
  };
}
