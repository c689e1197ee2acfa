import { useState } from "react";

import { showToast } from "@/src/components/toast";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useChangeEffect } from "@/src/hooks/useChangeEffect";
import { useEntitlement, useEntitlementMutations } from "@/src/hooks/useEntitlement";
import { findTier } from "@/src/lib/storeProducts";
import { formatVesselLimit, FREE_VESSEL_LIMIT } from "@/src/lib/vesselLimit";

/**
 * Returns the press handlers that call the store. A success is confirmed with a toast. A failure
 * stays in `error` until the next attempt, because the store's own dialog can hide a toast.
 */
export function useStoreActions() {
  const { billing } = useAdapters();
  const { purchaseProduct, restorePurchases } = useEntitlementMutations();
  const [error, setError] = useState(null);
  const { vesselLimit, orbUnlocked, missingSince } = useEntitlement();

  // A payment can complete after its call has failed, for example by a timeout.
  useChangeEffect([vesselLimit, orbUnlocked, missingSince], () => setError(null));

  function trackFailure(promise) {
    setError(null);
    return promise.catch(setError);
  }

  async function runPurchase(productId) {
    const { outcome } = await purchaseProduct(productId);
    confirmPurchase(productId, outcome);
  }

  return {
    error,
    startPurchase: (productId) => trackFailure(runPurchase(productId)),
    startRestore: () => trackFailure(restorePurchases().then(confirmRestore)),
    openSubscriptionSettings: (productId) =>
      trackFailure(billing.openSubscriptionSettings(productId)),
  };
}

/** A cancellation is silent, and a pending payment has its own banner. */
function confirmPurchase(productId, outcome) {
  const tier = findTier(productId);
  const limitText = tier && formatVesselLimit(tier.vesselLimit);
  if (outcome === "scheduled") showToast(`Your plan changes to ${limitText} at the next renewal.`);
  if (outcome === "purchased") {
    showToast(tier ? `Your plan now covers ${limitText}.` : "ORB module unlocked.");
  }
}

function confirmRestore({ outcome, entitlement: { vesselLimit, orbUnlocked } }) {
  if (outcome === "cancelled") return;
  if (vesselLimit !== FREE_VESSEL_LIMIT) {
    const orbText = orbUnlocked ? " and the ORB module" : "";
    showToast(`Restored your plan for ${formatVesselLimit(vesselLimit)}${orbText}.`);
    return;
  }
  const message = orbUnlocked
    ? "Restored the ORB module. This store account has no active subscription."
    : "This store account has no active purchases.";
  showToast(message, { tone: "accent" });
}
