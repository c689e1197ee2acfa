import { useState } from "react";

import { showToast } from "@/src/components/toast";
import { useEntitlementMutations } from "@/src/hooks/useEntitlement";
import { findTier } from "@/src/lib/storeProducts";
import { formatPlanName, FREE_VESSEL_LIMIT } from "@/src/lib/vesselLimit";

/**
 * Returns `startPurchase(productId)` and `startRestore()`. A success is confirmed with a toast. A
 * failure stays in `error` until the next attempt, because the store's own dialog can hide a toast.
 */
export function useStoreActions() {
  const { purchaseProduct, restorePurchases } = useEntitlementMutations();
  const [error, setError] = useState(null);

  function startPurchase(productId) {
    setError(null);
    return purchaseProduct(productId).then(
      ({ outcome }) => confirmPurchase(productId, outcome),
      setError,
    );
  }

  function startRestore() {
    setError(null);
    return restorePurchases().then(confirmRestore, setError);
  }

  return { startPurchase, startRestore, error };
}

/** A cancellation is silent, and a pending payment has its own banner. */
function confirmPurchase(productId, outcome) {
  const tier = findTier(productId);
  const planName = tier && formatPlanName(tier.vesselLimit).toLowerCase();
  if (outcome === "scheduled") showToast(`Your plan changes to ${planName} at the next renewal.`);
  if (outcome === "purchased") {
    showToast(tier ? `Your plan now covers ${planName}.` : "ORB module unlocked.");
  }
}

function confirmRestore({ vesselLimit, orbUnlocked }) {
  const names = [
    vesselLimit !== FREE_VESSEL_LIMIT &&
      `your plan for ${formatPlanName(vesselLimit).toLowerCase()}`,
    orbUnlocked && "the ORB module",
  ].filter(Boolean);
  if (names.length > 0) showToast(`Restored ${names.join(" and ")}.`);
  else showToast("This store account has no active purchases.", { tone: "accent" });
}
