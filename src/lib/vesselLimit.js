import { formatCount } from "./text";

export const FREE_VESSEL_LIMIT = 1;
export const UNLIMITED_VESSELS = -1;

export function hasVesselSlot({ vesselCount, vesselLimit }) {
  return vesselCount < getMaxVesselCount(vesselLimit);
}

export function countReadOnlyVessels({ vesselCount, vesselLimit }) {
  return Math.max(0, vesselCount - getMaxVesselCount(vesselLimit));
}

export function isLimitBelow(vesselLimit, otherLimit) {
  return getMaxVesselCount(vesselLimit) < getMaxVesselCount(otherLimit);
}

export function formatPlanName(vesselLimit) {
  if (vesselLimit === FREE_VESSEL_LIMIT) return "Free";
  if (vesselLimit === UNLIMITED_VESSELS) return "Unlimited vessels";
  return formatCount(vesselLimit, "vessel");
}

function getMaxVesselCount(vesselLimit) {
  return vesselLimit === UNLIMITED_VESSELS ? Infinity : vesselLimit;
}
