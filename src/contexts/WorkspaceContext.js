import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Holds `{ services, store, queryClient }` once the database is open. */
export const WorkspaceContext = createContext(null);

export function useServices() {
  return useContext(WorkspaceContext).services;
}

export function useAppStore(selector) {
  return useStore(useContext(WorkspaceContext).store, selector);
}
