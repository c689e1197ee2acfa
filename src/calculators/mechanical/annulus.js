const MIN_DIAMETER_DIFFERENCE_MM = 0.01;

export function findBoreError({ outerDiameterMm, innerDiameterMm }) {
  if (outerDiameterMm - innerDiameterMm >= MIN_DIAMETER_DIFFERENCE_MM) return null;
  return { innerDiameterMm: "The bore must be smaller than the diameter." };
}
