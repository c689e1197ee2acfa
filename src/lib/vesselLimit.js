export const UNLIMITED_VESSELS = -1;

export function hasVesselSlot({ vesselCount, vesselLimit }) {
  return vesselLimit === UNLIMITED_VESSELS || vesselCount < vesselLimit;
}
