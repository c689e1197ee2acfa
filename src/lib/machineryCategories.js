/** In display order. `label` names one machine and `groupLabel` heads a group of them. */
export const MACHINERY_CATEGORIES = [
  { value: "mainEngine", label: "Main engine", groupLabel: "Main engines" },
  { value: "dieselGenerator", label: "Diesel generator", groupLabel: "Diesel generators" },
  { value: "boiler", label: "Boiler", groupLabel: "Boilers" },
  { value: "pump", label: "Pump", groupLabel: "Pumps" },
  { value: "separator", label: "Separator", groupLabel: "Separators" },
  { value: "compressor", label: "Compressor", groupLabel: "Compressors" },
  {
    value: "freshWaterGenerator",
    label: "Fresh water generator",
    groupLabel: "Fresh water generators",
  },
  { value: "refrigeration", label: "Refrigeration", groupLabel: "Refrigeration" },
  { value: "auxiliary", label: "Auxiliary equipment", groupLabel: "Auxiliary equipment" },
];

export function getMachineryCategory(category) {
  return MACHINERY_CATEGORIES.find((entry) => entry.value === category);
}
