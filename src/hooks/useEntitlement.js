import { useAppStore } from "@/src/contexts/WorkspaceContext";

/** Returns the cached `{ vesselLimit, orbUnlocked, purchaseRef, checkedAt }`. */
export function useEntitlement() {
  return useAppStore((state) => state.entitlement);
}
