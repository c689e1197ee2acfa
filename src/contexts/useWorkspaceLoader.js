import { useEffect, useState } from "react";

import { openDatabase } from "@/src/database/openDatabase";
import { createQueryClient } from "@/src/query/createQueryClient";
import { createServices } from "@/src/services/createServices";

import { createAppStore } from "./createAppStore";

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
    const database = await openDatabase(adapters.sqlite);
    const services = createServices({ ...adapters, database });
    const store = await createAppStore({ services, clock: adapters.clock });
    return { workspace: { services, store, queryClient: createQueryClient() } };
  } catch (error) {
    return { error };
  }
}
