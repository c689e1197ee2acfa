import { QueryClient } from "@tanstack/react-query";

/**
 * Queries read the local database, so they need no network and no retries. Every write invalidates
 * them, and a query without observers is dropped, so a form never opens on outdated values.
 */
export function createQueryClient() {
  const localOptions = { networkMode: "always", retry: false, gcTime: 0 };
  return new QueryClient({
    defaultOptions: { queries: { ...localOptions, staleTime: Infinity }, mutations: localOptions },
  });
}
