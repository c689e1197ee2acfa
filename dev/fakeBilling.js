import { createConnectionError, createRefusalError } from "@/src/lib/billingErrors";
import {
  buildEntitlement,
  findTier,
  isDowngrade,
  ORB_PRODUCT_ID,
  PRODUCT_IDS,
} from "@/src/lib/storeProducts";

/** Sample prices, in the order of PRODUCT_IDS. */
const DISPLAY_PRICES = ["$2.99", "$4.49", "$7.99", "$10.99", "$14.99", "$24.99"];
const SLOW_RESPONSE_MS = 8000;

/**
 * The Billing interface on an in-memory store account that owns `ownedProductIds`. `mode` is a value
 * of the `store` dev option. Tests also call `setMode(mode)` and `approvePendingPurchases()`.
 */
export function createFakeBilling({ mode: initialMode = "grants", ownedProductIds = [] } = {}) {
  const listeners = new Set();
  const pendingIds = new Set();
  let ownedIds = ownedProductIds;
  let mode;

  function setMode(nextMode) {
    mode = nextMode;
    if (mode === "lapsed") removeSubscription();
  }

  function removeSubscription() {
    ownedIds = ownedIds.filter((productId) => productId === ORB_PRODUCT_ID);
  }

  function grantProduct(productId) {
    if (findTier(productId)) removeSubscription();
    ownedIds = [...ownedIds, productId];
    pendingIds.delete(productId);
  }

  /** Like the real stores at their worst, it lists no purchase while offline. */
  function buildResponse() {
    const isConclusive = mode !== "offline";
    const purchases = ownedIds.map((productId) => ({ id: `fake:${productId}`, productId }));
    const entitlement = buildEntitlement(isConclusive ? purchases : []);
    return { entitlement, isConclusive, unfinishedPurchases: [] };
  }

  async function simulateConnection() {
    if (mode === "offline") throw createConnectionError("The fake store's mode is offline");
    if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function simulatePayment(productId) {
    if (mode === "refuses") throw createRefusalError("billingUnavailable");
    if (mode === "cancels") return "cancelled";
    if (mode === "pending") {
      pendingIds.add(productId);
      return "pending";
    }
    if (isDowngrade(productId, buildResponse().entitlement.vesselLimit)) return "scheduled";
    grantProduct(productId);
    return "purchased";
  }

  async function getProducts() {
    await simulateConnection();
    const products = PRODUCT_IDS.map((id, index) => ({
      id,
      displayPrice: DISPLAY_PRICES[index],
      period: findTier(id) ? { count: 1, unit: "month" } : null,
      isPending: pendingIds.has(id),
    }));
    return { products, ...buildResponse() };
  }

  async function purchaseProduct(productId) {
    await simulateConnection();
    const outcome = simulatePayment(productId);
    return { outcome, ...buildResponse() };
  }

  async function restoreAccount() {
    await simulateConnection();
    if (mode === "refuses") throw createRefusalError("billingUnavailable");
    return { outcome: "restored", ...buildResponse() };
  }

  function subscribeToPurchases(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  function approvePendingPurchases() {
    [...pendingIds].forEach(grantProduct);
    listeners.forEach((listener) => listener());
  }

  async function openSubscriptionSettings() {
    throw createConnectionError("The fake store has no subscription settings page");
  }

  setMode(initialMode);
  return {
    getProducts,
    purchase: purchaseProduct,
    restore: restoreAccount,
    getEntitlement: async () => buildResponse(),
    finishPurchases: async () => {},
    subscribeToPurchases,
    openSubscriptionSettings,
    setMode,
    approvePendingPurchases,
  };
}
