import { useEffect } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useAppStore } from "@/src/contexts/WorkspaceContext";

import { useRefreshData, useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

/** Returns the cached `{ vesselLimit, orbUnlocked, purchaseRef, checkedAt, missingSince }`. */
export function useEntitlement() {
  return useAppStore((state) => state.entitlement);
}

export function usePlanUsage() {
  return useServiceQuery("entitlement", "getPlanUsage");
}

/** Loads the store's products. `findProduct(productId)` gives undefined for one that is not on sale. */
export function useStoreCatalog() {
  const { data, error, isPending, refetch } = useServiceQuery("entitlement", "getProducts");
  const refreshData = useRefreshData();
  const { system } = useAdapters();

  // The user leaves the app to connect, or to settle a pending payment.
  useEffect(() => {
    const subscription = system.subscribeToForeground(() => refetch({ cancelRefetch: false }));
    return () => subscription.remove();
  }, [system, refetch]);

  // The store returns the entitlement with the products, so this query can change the cached one.
  useEffect(() => {
    if (data?.hasChanged) refreshData();
  }, [data, refreshData]);

  return {
    isLoading: isPending,
    error: data ? null : error,
    findProduct: (productId) => data?.products.find((product) => product.id === productId),
    reloadCatalog: () => refetch(),
  };
}

export function useEntitlementMutations() {
  return {
    purchaseProduct: useServiceMutation("entitlement", "purchaseProduct"),
    restorePurchases: useServiceMutation("entitlement", "restorePurchases"),
    setWritableVessels: useServiceMutation("entitlement", "setWritableVessels"),
  };
}
