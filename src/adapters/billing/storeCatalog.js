import { fetchProducts } from "expo-iap";

import { createRefusalError } from "@/src/lib/billingErrors";

import { applyTimeout } from "./storeCalls";

const PERIOD_UNITS = { D: "day", W: "week", M: "month", Y: "year" };
/** Google Play's RecurrenceMode.INFINITE_RECURRING. */
const AUTO_RENEWING_MODE = 1;

/** Returns `{ id, displayPrice, period, offerToken? }` for each of `productIds` that is on sale. */
export async function fetchCatalog(productIds) {
  const storeProducts = await applyTimeout(fetchProducts({ skus: productIds, type: "all" }));
  const products = storeProducts.map(parseProduct).filter(Boolean);
  if (products.length === 0) throw createRefusalError("productUnavailable");
  return products;
}

function parseProduct(storeProduct) {
  const { id, displayPrice, type, platform, productStatusAndroid } = storeProduct;
  if ((productStatusAndroid ?? "ok") !== "ok") return null;
  if (type === "in-app") return { id, displayPrice, period: null };
  if (platform === "android") return parseAndroidSubscription(storeProduct);
  const count = Number(storeProduct.subscriptionPeriodNumberIOS);
  return { id, displayPrice, period: { count, unit: storeProduct.subscriptionPeriodUnitIOS } };
}

/** The product's own displayPrice can be a trial's, so the price and token come from the base plan. */
function parseAndroidSubscription({ id, subscriptionOffers }) {
  const basePlan = subscriptionOffers.find(isBasePlan);
  if (!basePlan) return null;
  const [{ formattedPrice, billingPeriod }] = basePlan.pricingPhasesAndroid.pricingPhaseList;
  // billingPeriod is an ISO 8601 duration with one unit, such as "P3M".
  const [, count, unitLetter] = billingPeriod.match(/^P(\d+)([DWMY])$/);
  return {
    id,
    displayPrice: formattedPrice,
    period: { count: Number(count), unit: PERIOD_UNITS[unitLetter] },
    offerToken: basePlan.offerTokenAndroid,
  };
}

function isBasePlan({ pricingPhasesAndroid }) {
  const phases = pricingPhasesAndroid?.pricingPhaseList ?? [];
  return phases.length === 1 && phases[0].recurrenceMode === AUTO_RENEWING_MODE;
}
