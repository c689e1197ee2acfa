import { useEffect } from "react";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useServices } from "@/src/contexts/WorkspaceContext";
import { useRefreshData } from "@/src/hooks/useServiceMutation";

/** Checks the store in the background: at launch, on foreground and on each purchase event. */
export function useEntitlementSync() {
  const { billing, system } = useAdapters();
  const { refreshEntitlement } = useServices().entitlement;
  const refreshData = useRefreshData();

  useEffect(() => {
    async function syncEntitlement() {
      try {
        const { hasChanged } = await refreshEntitlement();
        if (hasChanged) await refreshData();
      } catch {
        // An unreachable store is normal at sea. The cached entitlement applies until the next check.
      }
    }

    const subscriptions = [
      billing.subscribeToPurchases(syncEntitlement),
      system.subscribeToForeground(syncEntitlement),
    ];
    syncEntitlement();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [billing, system, refreshEntitlement, refreshData]);
}
