import { findTierProductId, ORB_PRODUCT_ID } from "@/src/lib/storeProducts";
import { FREE_VESSEL_LIMIT, UNLIMITED_VESSELS } from "@/src/lib/vesselLimit";

/**
 * The values of each dev option; the first is the default. A browser takes them as URL parameters
 * and a phone from the dev menu. `data` applies to one launch, so a reload keeps the records.
 */
export const DEV_OPTIONS = {
  data: ["keep", "sample", "empty"],
  plan: ["5", "free", "3", "10", "15", "unlimited"],
  orb: ["unlocked", "locked"],
  store: ["grants", "refuses", "cancels", "pending", "offline", "slow", "lapsed"],
  notifications: ["granted", "denied"],
};

export function resolveOptions(selectedOptions) {
  const entries = Object.entries(DEV_OPTIONS).map(([name, values]) => {
    const value = selectedOptions[name] ?? values[0];
    if (!values.includes(value)) {
      throw new Error(`Dev option ${name} is "${value}", expected one of ${values.join(", ")}`);
    }
    return [name, value];
  });
  return Object.fromEntries(entries);
}

export function getVesselLimit({ plan }) {
  return { free: FREE_VESSEL_LIMIT, unlimited: UNLIMITED_VESSELS }[plan] ?? Number(plan);
}

/** Returns the fake store's settings: its account owns what the `plan` and `orb` options name. */
export function getStoreSettings(options) {
  const productIds = [
    findTierProductId(getVesselLimit(options)),
    options.orb === "unlocked" && ORB_PRODUCT_ID,
  ];
  return { mode: options.store, ownedProductIds: productIds.filter(Boolean) };
}
