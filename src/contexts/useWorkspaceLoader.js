import { useEffect, useState } from "react";

import { openDatabase } from "@/src/database/openDatabase";
import { createQueryClient } from "@/src/query/createQueryClient";
import { createServices } from "@/src/services/createServices";

import { createAppStore } from "./createAppStore";

const servicesByAdapters = new WeakMap();

/** Opens the database once, and again on `retryLoading()`. Gives either `workspace` or `error`. */
export function useWorkspaceLoader(adapters) {
  const [result, setResult] = useState({});

  useEffect(() => {
    loadWorkspace(adapters).then(setResult);
  }, [adapters]);

  return { ...result, retryLoading: () => loadWorkspace(adapters).then(setResult) };
}

async function loadWorkspace(adapters) {
  try {
    const services = await loadServices(adapters);
    const store = await createAppStore({ services, clock: adapters.clock });
    return { workspace: { services, store, queryClient: createQueryClient() } };
  } catch (error) {
    return { error };
  }
}

/**
 * Android mounts the app again in the same process when it recreates the activity. A second open
 * would share the first one's native handle, which expo-sqlite frees when either is collected.
 */
function loadServices(adapters) {
  if (!servicesByAdapters.has(adapters)) {
    const promise = openServices(adapters);
    servicesByAdapters.set(adapters, promise);
    promise.catch(() => servicesByAdapters.delete(adapters));
  }
  return servicesByAdapters.get(adapters);
}

async function openServices(adapters) {
  return createServices({ ...adapters, database: await openDatabase(adapters.sqlite) });
}
