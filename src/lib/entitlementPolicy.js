import { isLimitBelow } from "./vesselLimit";

export const GRACE_PERIOD_DAYS = 3;
const GRACE_PERIOD_MS = GRACE_PERIOD_DAYS * 24 * 60 * 60 * 1000;

/**
 * Returns the entitlement to cache after the store reported `entitlement` at the instant `now`.
 *
 * A higher entitlement applies at once. A lower vesselLimit counts only when `isConclusive`, because
 * both stores can omit a paid subscription while offline. It then applies after the grace period,
 * or at once when `skipsGracePeriod`. The ORB purchase is for life, so its absence never locks it.
 */
export function mergeEntitlement(cached, { entitlement, isConclusive, skipsGracePeriod, now }) {
  const merged = {
    ...cached,
    orbUnlocked: cached.orbUnlocked || entitlement.orbUnlocked,
    purchaseRef: cached.purchaseRef ?? entitlement.purchaseRef,
    checkedAt: isConclusive ? now : cached.checkedAt,
  };

  if (isLimitBelow(entitlement.vesselLimit, cached.vesselLimit)) {
    if (!isConclusive) return merged;
    const missingSince = cached.missingSince ?? now;
    const isInGracePeriod = !skipsGracePeriod && now < getGracePeriodEnd(missingSince);
    if (isInGracePeriod) return { ...merged, missingSince };
  }

  return {
    ...merged,
    vesselLimit: entitlement.vesselLimit,
    purchaseRef: entitlement.purchaseRef ?? cached.purchaseRef,
    missingSince: null,
  };
}

export function getGracePeriodEnd(missingSince) {
  return new Date(Date.parse(missingSince) + GRACE_PERIOD_MS).toISOString();
}
