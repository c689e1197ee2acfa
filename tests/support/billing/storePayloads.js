import { randomUUID } from "node:crypto";

import { ORB_PRODUCT_ID, TIERS } from "@/src/lib/storeProducts";

export const [TIER_3_ID, TIER_5_ID, TIER_10_ID] = TIERS.map((tier) => tier.productId);

/** An Android SubscriptionOffer. Each phase is `[formattedPrice, billingPeriod, recurrenceMode]`. */
export function buildOffer(offerTokenAndroid, phases) {
  const pricingPhaseList = phases.map(([formattedPrice, billingPeriod, recurrenceMode]) => ({
    formattedPrice,
    billingPeriod,
    recurrenceMode,
  }));
  return { id: offerTokenAndroid, offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

/** A Product or ProductSubscription of expo-iap's types.ts. */
export function buildProduct(platform, id) {
  const type = id === ORB_PRODUCT_ID ? "in-app" : "subs";
  const product = { id, type, platform, title: id, currency: "EUR", displayPrice: "1,00 €" };
  if (platform === "android") {
    const subscriptionOffers =
      type === "subs" ? [buildOffer("base", [["1,00 €", "P1M", 1]])] : null;
    return { ...product, productStatusAndroid: "ok", subscriptionOffers };
  }
  if (type === "in-app") return product;
  return { ...product, subscriptionPeriodNumberIOS: "1", subscriptionPeriodUnitIOS: "month" };
}

/** A PurchaseIOS or PurchaseAndroid of expo-iap's types.ts. */
export function buildPurchase(platform, productId, overrides) {
  // Unique, because expo-iap drops an iOS event whose id it has already delivered.
  const id = randomUUID();
  return {
    id,
    transactionId: id,
    productId,
    purchaseState: "purchased",
    purchaseToken: `token:${productId}`,
    quantity: 1,
    transactionDate: Date.parse("2027-03-01T00:00:00Z"),
    isAutoRenewing: productId !== ORB_PRODUCT_ID,
    ...(platform === "ios" ? { store: "apple" } : { store: "google", isAcknowledgedAndroid: true }),
    ...overrides,
  };
}

/** A native rejection that carries its details as JSON in the message. */
export function buildEnvelopeError(code) {
  const message = `OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: "Store failure" })}`;
  return Object.assign(new Error(message), { code });
}

/** A native rejection that expo-iap passes on unchanged. */
export function buildCodedError(code) {
  return Object.assign(new Error("Store failure"), { code });
}
