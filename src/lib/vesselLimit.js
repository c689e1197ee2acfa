import { capitalizeText, formatCount } from "./text";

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

export function formatVesselLimit(vesselLimit) {
  return vesselLimit === UNLIMITED_VESSELS
    ? "unlimited vessels"
    : formatCount(vesselLimit, "vessel");
}

export function formatPlanName(vesselLimit) {
  return vesselLimit === FREE_VESSEL_LIMIT
    ? "Free"
    : capitalizeText(formatVesselLimit(vesselLimit));
}

function getMaxVesselCount(vesselLimit) {
  return vesselLimit === UNLIMITED_VESSELS ? Infinity : vesselLimit;
}
