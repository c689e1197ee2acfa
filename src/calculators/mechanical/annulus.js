const MIN_DIAMETER_DIFFERENCE_MM = 0.01;

export const OUTER_DIAMETER_FIELD = {
  name: "outerDiameterMm",
  term: "Diameter",
  unit: "mm",
  min: 5,
  max: 2000,
};
export const BORE_FIELD = { name: "innerDiameterMm", label: "Bore", unit: "mm", min: 0, max: 2000 };

export function findBoreError({ outerDiameterMm, innerDiameterMm }) {
  if (outerDiameterMm - innerDiameterMm >= MIN_DIAMETER_DIFFERENCE_MM) return null;
  return { innerDiameterMm: "The bore must be smaller than the diameter." };
}
