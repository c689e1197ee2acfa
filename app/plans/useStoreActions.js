import { useState } from "react";

import { showToast } from "@/src/components/toast";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useEntitlementMutations } from "@/src/hooks/useEntitlement";
import { findTier } from "@/src/lib/storeProducts";
import { formatPlanName, FREE_VESSEL_LIMIT } from "@/src/lib/vesselLimit";

/**
 * Returns the press handlers that call the store. A success is confirmed with a toast. A failure
 * stays in `error` until the next attempt, because the store's own dialog can hide a toast.
 */
export function useStoreActions() {
  const { billing } = useAdapters();
  const { purchaseProduct, restorePurchases } = useEntitlementMutations();
  const [error, setError] = useState(null);

  function captureError(promise) {
    setError(null);
    return promise.catch(setError);
  }

  async function runPurchase(productId) {
    const { outcome } = await purchaseProduct(productId);
    confirmPurchase(productId, outcome);
  }

  return {
    error,
    startPurchase: (productId) => captureError(runPurchase(productId)),
    startRestore: () => captureError(restorePurchases().then(confirmRestore)),
    openSubscriptionSettings: (productId) =>
      captureError(billing.openSubscriptionSettings(productId)),
  };
}

/** A cancellation is silent. */
function confirmPurchase(productId, outcome) {
  const tier = findTier(productId);
  const planName = tier && formatPlanName(tier.vesselLimit).toLowerCase();
  if (outcome === "scheduled") showToast(`Your plan changes to ${planName} at the next renewal.`);
  if (outcome === "pending") showToast("Your order is with the store.");
  if (outcome === "purchased") {
    showToast(tier ? `Your plan now covers ${planName}.` : "ORB module unlocked.");
  }
}

function confirmRestore({ outcome, entitlement: { vesselLimit, orbUnlocked } }) {
  if (outcome === "cancelled") return;
  const names = [
    vesselLimit !== FREE_VESSEL_LIMIT &&
      `your plan for ${formatPlanName(vesselLimit).toLowerCase()}`,
    orbUnlocked && "the ORB module",
  ].filter(Boolean);
  if (names.length > 0) showToast(`Restored ${names.join(" and ")}.`);
  else showToast("This store account has no active purchases.", { tone: "accent" });
}
