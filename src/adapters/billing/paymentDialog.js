import { purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from "expo-iap";
import { Platform } from "react-native";

import { findTier, isDowngrade } from "@/src/lib/storeProducts";

import { applyTimeout, DIALOG_TIMEOUT_MS } from "./storeCalls";

/** The error codes that are results and not failures. */
const STATUSES_BY_ERROR_CODE = {
  "user-cancelled": "cancelled",
  "deferred-payment": "pending",
  pending: "pending",
  "already-owned": "alreadyOwned",
  "duplicate-purchase": "alreadyOwned",
};

/**
 * Opens the store's payment dialog for `product`, replacing `subscription` when one is active.
 * Returns the resulting `purchases` and a `status`: "completed" or one of STATUSES_BY_ERROR_CODE.
 */
export async function requestPayment(product, subscription) {
  const eventSubscriptions = [];
  // The result comes as an event, as the call's value or rejection, or as both. The first one counts.
  const result = new Promise((resolve, reject) => {
    eventSubscriptions.push(
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId === product.id) resolve([purchase]);
      }),
      purchaseErrorListener((error) => {
        if (isErrorForProduct(error, product.id)) reject(error);
      }),
    );
    requestPurchase(buildRequest(product, subscription)).then((value) => {
      const purchases = [value ?? []].flat();
      if (purchases.length > 0) resolve(purchases);
    }, reject);
  });

  try {
    return { status: "completed", purchases: await applyTimeout(result, DIALOG_TIMEOUT_MS) };
  } catch (error) {
    const status = STATUSES_BY_ERROR_CODE[error.code];
    if (!status) throw error;
    return { status, purchases: [] };
  } finally {
    eventSubscriptions.forEach((eventSubscription) => eventSubscription.remove());
  }
}

function isErrorForProduct(error, productId) {
  // iOS also emits the failure of a concurrent product query.
  if (Platform.OS === "ios" && error.code === "query-product") return false;
  return !error.productId || error.productId === productId;
}

function buildRequest({ id, offerToken }, subscription) {
  const apple = { sku: id };
  if (!findTier(id)) return { type: "in-app", request: { apple, google: { skus: [id] } } };
  const google = {
    skus: [id],
    subscriptionOffers: [{ sku: id, offerToken }],
    ...(subscription && buildReplacement(id, subscription)),
  };
  return { type: "subs", request: { apple, google } };
}

/** Without these parameters Google Play bills both tiers. On iOS the subscription group does this. */
function buildReplacement(productId, { productId: oldProductId, purchaseToken }) {
  const isDeferred = isDowngrade(productId, findTier(oldProductId).vesselLimit);
  return {
    purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId,
      replacementMode: isDeferred ? "deferred" : "with-time-proration",
    },
  };
}
