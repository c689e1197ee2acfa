import { FREE_VESSEL_LIMIT, isLimitBelow, UNLIMITED_VESSELS } from "./vesselLimit";

/** The subscriptions in ascending order. Both stores use the same product ids. */
export const TIERS = [
  { productId: "app.bedplate.vessels_3", vesselLimit: 3 },
  { productId: "app.bedplate.vessels_5", vesselLimit: 5 },
  { productId: "app.bedplate.vessels_10", vesselLimit: 10 },
  { productId: "app.bedplate.vessels_15", vesselLimit: 15 },
  { productId: "app.bedplate.vessels_unlimited", vesselLimit: UNLIMITED_VESSELS },
];
export const ORB_PRODUCT_ID = "app.bedplate.orb";
export const PRODUCT_IDS = [...TIERS.map((tier) => tier.productId), ORB_PRODUCT_ID];

export function findTier(productId) {
  return TIERS.find((tier) => tier.productId === productId);
}

/** Returns undefined for the free plan. */
export function findTierProductId(vesselLimit) {
  return TIERS.find((tier) => tier.vesselLimit === vesselLimit)?.productId;
}

export function isDowngrade(productId, currentVesselLimit) {
  const tier = findTier(productId);
  return Boolean(tier) && isLimitBelow(tier.vesselLimit, currentVesselLimit);
}

/** Returns the purchase of the highest tier among `purchases` (`{ id, productId }`), if any. */
export function findSubscription(purchases) {
  return TIERS.map((tier) => findPurchase(purchases, tier.productId)).findLast(Boolean);
}

/** Returns the entitlement that the paid, active `purchases` give. */
export function buildEntitlement(purchases) {
  const subscription = findSubscription(purchases);
  const orbPurchase = findPurchase(purchases, ORB_PRODUCT_ID);
  return {
    vesselLimit: subscription ? findTier(subscription.productId).vesselLimit : FREE_VESSEL_LIMIT,
    orbUnlocked: Boolean(orbPurchase),
    purchaseRef: (subscription ?? orbPurchase)?.id ?? null,
  };
}

/** `period` is `{ count, unit }`, or null for a one-time purchase. */
export function formatBillingPeriod(period) {
  if (!period) return "one time";
  return period.count === 1 ? `per ${period.unit}` : `per ${period.count} ${period.unit}s`;
}

function findPurchase(purchases, productId) {
  return purchases.find((purchase) => purchase.productId === productId);
}
