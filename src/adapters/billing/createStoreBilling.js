import { deepLinkToSubscriptions, finishTransaction, restorePurchases } from "expo-iap";

import { createRefusalError } from "@/src/lib/billingErrors";
import {
  buildEntitlement,
  findSubscription,
  isDowngrade,
  PRODUCT_IDS,
} from "@/src/lib/storeProducts";

import { requestPayment } from "./paymentDialog";
import { isActivePurchase, readAccount } from "./storeAccount";
import { applyTimeout, DIALOG_TIMEOUT_MS } from "./storeCalls";
import { fetchCatalog } from "./storeCatalog";
import { createStoreConnection } from "./storeConnection";

/** The Billing interface (see docs/billing.md) on the App Store and Google Play. */
export function createStoreBilling({ clock, androidPackageName }) {
  const listeners = new Set();
  /** Paid purchases from events, by id, until they are finished. The account's list can lag them. */
  const receivedPurchases = new Map();
  /** iOS never lists a pending payment, so its product id is kept until the purchase arrives. */
  const unlistedPendingIds = new Set();
  const { runOperation, runOnlineOperation } = createStoreConnection(receivePurchase);

  function receivePurchase(storePurchase) {
    if (storePurchase.purchaseState === "purchased") {
      receivedPurchases.set(storePurchase.id, storePurchase);
      unlistedPendingIds.delete(storePurchase.productId);
    }
    listeners.forEach((listener) => listener());
  }

  function getNowMs() {
    return clock.getNow().getTime();
  }

  function filterActive(purchases) {
    return purchases.filter((storePurchase) => isActivePurchase(storePurchase, getNowMs()));
  }

  function buildResponse({ purchases, isConclusive = false }) {
    const received = [...receivedPurchases.values()];
    // An acknowledgement can fail without an error, so each response repeats the missing ones.
    const unacknowledged = filterActive(purchases).filter(
      ({ id, isAcknowledgedAndroid }) =>
        isAcknowledgedAndroid === false && !receivedPurchases.has(id),
    );
    return {
      entitlement: buildEntitlement(filterActive([...received, ...purchases])),
      isConclusive,
      unfinishedPurchases: [...received, ...unacknowledged].filter(({ productId }) =>
        PRODUCT_IDS.includes(productId),
      ),
    };
  }

  async function getEntitlement() {
    return buildResponse(await readAccount(getNowMs()));
  }

  async function getProducts() {
    const [catalog, account] = await Promise.all([
      fetchCatalog(PRODUCT_IDS),
      readAccount(getNowMs()),
    ]);
    const products = catalog.map(({ id, displayPrice, period }) => {
      const isPending = unlistedPendingIds.has(id) || hasPendingPayment(account.purchases, id);
      return { id, displayPrice, period, isPending };
    });
    return { products, ...buildResponse(account) };
  }

  async function purchase(productId) {
    const [[product], account] = await Promise.all([
      fetchCatalog([productId]),
      readAccount(getNowMs()),
    ]);
    const ownedPurchases = filterActive(account.purchases);
    const knownOutcome = findOutcome(account.purchases, productId);
    if (knownOutcome) return { outcome: knownOutcome, ...buildResponse(account) };

    const payment = await requestPayment(product, findSubscription(ownedPurchases));
    if (payment.status === "alreadyOwned") return recoverPurchase(productId);
    if (payment.status === "pending") unlistedPendingIds.add(productId);
    if (payment.status !== "completed")
      return { outcome: payment.status, ...buildResponse(account) };

    payment.purchases.forEach(receivePurchase);
    const outcome = isDowngrade(productId, buildEntitlement(ownedPurchases).vesselLimit)
      ? "scheduled"
      : findOutcome(payment.purchases, productId);
    if (!outcome) throw createRefusalError("unconfirmed");
    return { outcome, ...buildResponse({ purchases: account.purchases }) };
  }

  async function recoverPurchase(productId) {
    const account = await readAccount(getNowMs());
    const outcome = findOutcome(account.purchases, productId);
    if (!outcome) throw createRefusalError("alreadyOwned");
    return { outcome, ...buildResponse(account) };
  }

  function findOutcome(purchases, productId) {
    if (filterActive(purchases).some((owned) => owned.productId === productId)) return "purchased";
    return hasPendingPayment(purchases, productId) ? "pending" : null;
  }

  async function restore() {
    try {
      await applyTimeout(restorePurchases(), DIALOG_TIMEOUT_MS);
    } catch (error) {
      if (error.code !== "user-cancelled") throw error;
      return { outcome: "cancelled", ...buildResponse({ purchases: [] }) };
    }
    return { outcome: "restored", ...(await getEntitlement()) };
  }

  /** Never rejects: the store reports an unfinished purchase again, which repeats this call. */
  function finishPurchases(purchases) {
    purchases.forEach(({ id }) => receivedPurchases.delete(id));
    return Promise.allSettled(purchases.map(finishPurchase));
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
    purchase: (productId) => runOnlineOperation(() => purchase(productId)),
    restore: () => runOnlineOperation(restore),
    getEntitlement: () => runOperation(getEntitlement),
    finishPurchases,
    subscribeToPurchases,
    openSubscriptionSettings,
  };
}

function hasPendingPayment(purchases, productId) {
  return purchases.some(
    (purchase) => purchase.productId === productId && purchase.purchaseState === "pending",
  );
}

function finishPurchase(purchase) {
  return applyTimeout(finishTransaction({ purchase, isConsumable: false }));
}
