import { calculateSegmentAreaM2 } from "./circle";

const SLICE_COUNT = 1000;

/**
 * Returns the depth of one end of a horizontal cylinder, and `calculateVolumeM3(levelM)`, which
 * gives the liquid in both ends together.
 */
export function createTankHeads({ headShape, diameterM, headDepthM, ...radiusRatios }) {
  const radiusM = diameterM / 2;
  if (headShape === "flat") return { headDepthM: 0, calculateVolumeM3: () => 0 };
  if (headShape === "ellipsoidal") {
    return {
      headDepthM,
      calculateVolumeM3: (levelM) =>
        Math.PI * headDepthM * levelM ** 2 * (1 - levelM / (3 * radiusM)),
    };
  }

  const profile =
    headShape === "conical"
      ? { depthM: headDepthM, getRadiusM: (offsetM) => radiusM * (1 - offsetM / headDepthM) }
      : createTorisphericalProfile(diameterM, radiusRatios);
  return {
    headDepthM: profile.depthM,
    calculateVolumeM3: (levelM) => 2 * integrateHeadVolumeM3(profile, levelM - radiusM),
  };
}

/** A toroidal knuckle at the shell, which joins a spherical crown at a common tangent. */
function createTorisphericalProfile(diameterM, { crownRadiusRatio, knuckleRadiusRatio }) {
  const crownRadiusM = crownRadiusRatio * diameterM;
  const knuckleRadiusM = knuckleRadiusRatio * diameterM;
  const knuckleCentreM = diameterM / 2 - knuckleRadiusM;
  const jointCosine = Math.cos(Math.asin(knuckleCentreM / (crownRadiusM - knuckleRadiusM)));
  const depthM = crownRadiusM - (crownRadiusM - knuckleRadiusM) * jointCosine;

  function getRadiusM(offsetM) {
    if (offsetM <= knuckleRadiusM * jointCosine) {
      return knuckleCentreM + Math.sqrt(knuckleRadiusM ** 2 - offsetM ** 2);
    }
    return Math.sqrt(crownRadiusM ** 2 - (offsetM - depthM + crownRadiusM) ** 2);
  }

  return { depthM, getRadiusM };
}

/** Sums circular segments along the axis by the midpoint rule. */
function integrateHeadVolumeM3({ depthM, getRadiusM }, levelAboveAxisM) {
  const sliceThicknessM = depthM / SLICE_COUNT;
  let totalAreaM2 = 0;
  for (let sliceIndex = 0; sliceIndex < SLICE_COUNT; sliceIndex += 1) {
    const sliceRadiusM = getRadiusM((sliceIndex + 0.5) * sliceThicknessM);
    totalAreaM2 += calculateSegmentAreaM2(sliceRadiusM, levelAboveAxisM + sliceRadiusM);
  }
  return totalAreaM2 * sliceThicknessM;
}
