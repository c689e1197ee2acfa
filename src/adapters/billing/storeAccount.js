import { getAvailablePurchases, subscriptionStatusIOS } from "expo-iap";
import { getNetworkStateAsync } from "expo-network";
import { Platform } from "react-native";

import { findSubscription, TIERS } from "@/src/lib/storeProducts";

import { applyTimeout } from "./storeCalls";

export async function isNetworkReachable() {
  const { isInternetReachable } = await getNetworkStateAsync();
  return isInternetReachable === true;
}

/** Returns the account's `purchases`, and `isConclusive`: whether an absence from them is real. */
export async function readAccount(nowMs) {
  const purchases = await applyTimeout(getAvailablePurchases());
  const isConclusive = (await isNetworkReachable()) && !(await canHideRenewal(purchases, nowMs));
  return { purchases, isConclusive };
}

export function filterActivePurchases(purchases, nowMs) {
  return purchases.filter((purchase) => isActivePurchase(purchase, nowMs));
}

/** Returns "purchased" or "pending" for `productId`, or null when `purchases` hold neither. */
export function findPurchaseState(purchases, productId, nowMs) {
  const matches = purchases.filter((purchase) => purchase.productId === productId);
  if (matches.some((purchase) => isActivePurchase(purchase, nowMs))) return "purchased";
  return matches.some((purchase) => purchase.purchaseState === "pending") ? "pending" : null;
}

function isActivePurchase(purchase, nowMs) {
  return (
    purchase.purchaseState === "purchased" &&
    !purchase.isSuspendedAndroid &&
    !purchase.isUpgradedIOS &&
    !purchase.revocationDateIOS &&
    (purchase.expirationDateIOS ?? Infinity) > nowMs
  );
}

/**
 * iOS drops a subscription from the list at its cached expiry, and reports a ship's Wi-Fi without
 * internet as reachable. Only the App Store's renewal information tells that apart from a lapse.
 */
async function canHideRenewal(purchases, nowMs) {
  if (Platform.OS !== "ios" || findSubscription(purchases)) return false;
  try {
    // Any tier gives the statuses of the whole subscription group.
    const statuses = await applyTimeout(subscriptionStatusIOS(TIERS[0].productId));
    return statuses.some(({ renewalInfo }) => renewalInfo && isRenewing(renewalInfo, nowMs));
  } catch {
    return true;
  }
}

function isRenewing(renewalInfo, nowMs) {
  const { willAutoRenew, expirationReason, isInBillingRetry } = renewalInfo;
  if (renewalInfo.gracePeriodExpirationDate > nowMs) return true;
  return willAutoRenew && !expirationReason && !isInBillingRetry;
}
