/** The area of a circle below `levelM`, which is measured from its lowest point. */
export function calculateSegmentAreaM2(radiusM, levelM) {
  if (levelM <= 0) return 0;
  if (levelM >= 2 * radiusM) return Math.PI * radiusM ** 2;
  const centreOffsetM = radiusM - levelM;
  const sectorAreaM2 = radiusM ** 2 * Math.acos(centreOffsetM / radiusM);
  // Near level 0, binary error can make the difference negative.
  return Math.max(0, sectorAreaM2 - centreOffsetM * calculateHalfChordM(radiusM, levelM));
}

/** Half of a circle's width at `levelM`, and 0 outside the circle. */
export function calculateHalfChordM(radiusM, levelM) {
  return Math.sqrt(Math.max(0, levelM * (2 * radiusM - levelM)));
}
