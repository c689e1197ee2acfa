import { TIERS } from "@/src/lib/storeProducts";
import { countReadOnlyVessels, FREE_VESSEL_LIMIT, isLimitBelow } from "@/src/lib/vesselLimit";

/** False during the grace period, so that the user can subscribe to the same tier again. */
export function isSubscribed({ vesselLimit, missingSince }) {
  return vesselLimit !== FREE_VESSEL_LIMIT && !missingSince;
}

export function isCurrentTier(tier, usage) {
  return isSubscribed(usage) && tier.vesselLimit === usage.vesselLimit;
}

/** Returns the smallest tier, not below the current plan, that covers the vessels and any new one. */
export function suggestTier(usage, { isAddingVessel }) {
  const vesselCount = usage.vesselCount + (isAddingVessel ? 1 : 0);
  return TIERS.find(
    ({ vesselLimit }) =>
      !isLimitBelow(vesselLimit, usage.vesselLimit) &&
      countReadOnlyVessels({ vesselCount, vesselLimit }) === 0,
  );
}
