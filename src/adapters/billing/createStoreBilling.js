import { deepLinkToSubscriptions, finishTransaction, restorePurchases } from "expo-iap";

import { createRefusalError } from "@/src/lib/billingErrors";
import {
  buildEntitlement,
  findSubscription,
  isDowngrade,
  PRODUCT_IDS,
} from "@/src/lib/storeProducts";

import { requestPayment } from "./paymentDialog";
import { createRecentPurchases } from "./recentPurchases";
import { filterActivePurchases, findPurchaseState, readAccount } from "./storeAccount";
import { applyTimeout, DIALOG_TIMEOUT_MS } from "./storeCalls";
import { fetchCatalog } from "./storeCatalog";
import { createStoreConnection } from "./storeConnection";

/** The Billing interface (see docs/billing.md) on the App Store and Google Play. */
export function createStoreBilling({ clock, androidPackageName }) {
  const listeners = new Set();
  const recent = createRecentPurchases(getNowMs);
  const { runOperation, runOnlineOperation } = createStoreConnection(receivePurchase);

  function getNowMs() {
    return clock.getNow().getTime();
  }

  function receivePurchase(purchase) {
    recent.addPurchase(purchase);
    listeners.forEach((listener) => listener());
  }

  function listOwnedPurchases(accountPurchases) {
    return filterActivePurchases([...accountPurchases, ...recent.listRetained()], getNowMs());
  }

  function buildResponse({ purchases, isConclusive }) {
    // An acknowledgement can fail without an error, so each response repeats the missing ones.
    const unfinished = [...recent.listUnfinished(), ...purchases.filter(isUnacknowledged)];
    return {
      entitlement: buildEntitlement(listOwnedPurchases(purchases)),
      isConclusive,
      unfinishedPurchases: unfinished.filter(({ productId }) => PRODUCT_IDS.includes(productId)),
    };
  }

  async function getEntitlement() {
    return buildResponse(await readAccount(getNowMs()));
  }

  function readCatalogAndAccount(productIds) {
    return Promise.all([fetchCatalog(productIds), readAccount(getNowMs())]);
  }

  async function getProducts() {
    const [catalog, account] = await readCatalogAndAccount(PRODUCT_IDS);
    const products = catalog.map(({ id, displayPrice, period }) => {
      const state = findPurchaseState(account.purchases, id, getNowMs());
      const isPending = state ? state === "pending" : recent.pendingProductIds.has(id);
      return { id, displayPrice, period, isPending };
    });
    return { products, ...buildResponse(account) };
  }

  async function purchaseProduct(productId) {
    const [[product], account] = await readCatalogAndAccount([productId]);
    const outcome =
      findPurchaseState(account.purchases, productId, getNowMs()) ??
      (await payForProduct(product, listOwnedPurchases(account.purchases)));
    return { outcome, ...buildResponse(account) };
  }

  async function payForProduct(product, ownedPurchases) {
    recent.pendingProductIds.delete(product.id);
    const { status, purchases } = await requestPayment(product, findSubscription(ownedPurchases));
    if (status === "pending") recent.pendingProductIds.add(product.id);
    if (status === "pending" || status === "cancelled") return status;

    const isAlreadyOwned = status === "alreadyOwned";
    const results = isAlreadyOwned ? (await readAccount(getNowMs())).purchases : purchases;
    results.forEach(recent.addPurchase);
    // Both stores answer a downgrade with the old tier's purchase, which lasts until the renewal.
    if (isDowngrade(product.id, buildEntitlement(ownedPurchases).vesselLimit)) return "scheduled";
    const state = findPurchaseState(results, product.id, getNowMs());
    if (!state) throw createRefusalError(isAlreadyOwned ? "alreadyOwned" : "unconfirmed");
    return state;
  }

  async function restoreAccount() {
    try {
      await applyTimeout(restorePurchases(), DIALOG_TIMEOUT_MS);
    } catch (error) {
      if (error.code !== "user-cancelled") throw error;
      return { outcome: "cancelled", ...buildResponse({ purchases: [], isConclusive: false }) };
    }
    return { outcome: "restored", ...(await getEntitlement()) };
  }

  function finishPurchase(purchase) {
    recent.markFinished(purchase);
    return applyTimeout(finishTransaction({ purchase, isConsumable: false }));
  }

  function subscribeToPurchases(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  function openSubscriptionSettings(productId) {
    const options = { skuAndroid: productId, packageNameAndroid: androidPackageName };
    return runOnlineOperation(() => deepLinkToSubscriptions(options));
  }

  return {
    getProducts: () => runOnlineOperation(getProducts),
    purchase: (productId) => runOnlineOperation(() => purchaseProduct(productId)),
    restore: () => runOnlineOperation(restoreAccount),
    getEntitlement: () => runOperation(getEntitlement),
    // A failure needs no handling, because the store reports an unfinished purchase again.
    finishPurchases: (purchases) =>
      Promise.allSettled(removeDuplicates(purchases).map(finishPurchase)),
    subscribeToPurchases,
    openSubscriptionSettings,
  };
}

function isUnacknowledged({ purchaseState, isAcknowledgedAndroid }) {
  return purchaseState === "purchased" && isAcknowledgedAndroid === false;
}

function removeDuplicates(purchases) {
  return [...new Map(purchases.map((purchase) => [purchase.id, purchase])).values()];
}
