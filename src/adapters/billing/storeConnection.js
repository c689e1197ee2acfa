import { initConnection, purchaseUpdatedListener } from "expo-iap";

import { createConnectionError } from "@/src/lib/billingErrors";

import { isNetworkReachable } from "./storeAccount";
import { applyTimeout, convertStoreError } from "./storeCalls";

/**
 * Connects on first use, and again after a failure. `onPurchase` receives every purchase event for
 * the app's lifetime.
 */
export function createStoreConnection(onPurchase) {
  let purchaseSubscription = null;
  let connection = null;

  async function openConnection() {
    // Registered first, because connecting replays purchases that completed while the app was closed.
    purchaseSubscription ??= purchaseUpdatedListener(onPurchase);
    const isConnected = await applyTimeout(initConnection());
    if (!isConnected) throw createConnectionError("initConnection returned false");
  }

  async function runOperation(operation) {
    try {
      connection ??= openConnection();
      await connection;
      return await operation();
    } catch (error) {
      connection = null;
      throw convertStoreError(error);
    }
  }

  /** Fails at once without a network, where the stores would answer from their caches. */
  async function runOnlineOperation(operation) {
    if (!(await isNetworkReachable())) throw createConnectionError("isInternetReachable is false");
    return runOperation(operation);
  }

  return { runOperation, runOnlineOperation };
}
