import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { useServices } from "@/src/contexts/WorkspaceContext";
import { queryKeys } from "@/src/query/keys";

const PAGE_SIZE = 40;

/** Queries `services[serviceName][methodName](...parameters)`. `options` go to useQuery. */
export function useServiceQuery(serviceName, methodName, parameters = [], options = {}) {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.forCall(serviceName, methodName, parameters),
    queryFn: () => services[serviceName][methodName](...parameters),
    ...options,
  });
}

/**
 * Queries a method whose last parameter is `{ limit, offset }`. `data` holds the rows of all loaded
 * pages, and keeps the previous rows while changed `parameters`, such as a search, load.
 */
export function usePagedServiceQuery(serviceName, methodName, parameters) {
  const services = useServices();
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: queryKeys.forPagedCall(serviceName, methodName, parameters),
    queryFn: ({ pageParam }) =>
      services[serviceName][methodName](...parameters, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });

  function loadNextPage() {
    if (hasNextPage && !isFetching) fetchNextPage();
  }

  return { data, error, refetch, loadNextPage };
}

function flattenPages({ pages }) {
  return pages.flat();
}
