import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAppStore, useServices } from "@/src/contexts/WorkspaceContext";

/** Returns `refreshData()`, which reloads the store and every active query. */
export function useRefreshData() {
  const queryClient = useQueryClient();
  const reloadStoredState = useAppStore((state) => state.reloadStoredState);
  return useCallback(async () => {
    try {
      await reloadStoredState();
    } finally {
      // Not awaited, so that a screen can close before the query for its deleted record fails.
      queryClient.invalidateQueries();
    }
  }, [queryClient, reloadStoredState]);
}

/**
 * Returns `services[serviceName][methodName]`, followed by a refresh of all data. It rejects when
 * the service does; a press handler that awaits it shows the error (see useAsyncAction).
 */
export function useServiceMutation(serviceName, methodName) {
  const services = useServices();
  const refreshData = useRefreshData();
  return useCallback(
    async (...parameters) => {
      const result = await services[serviceName][methodName](...parameters);
      // The write is committed. Reporting a failed refresh would invite a second, duplicate save.
      await Promise.allSettled([refreshData()]);
      return result;
    },
    [services, serviceName, methodName, refreshData],
  );
}
