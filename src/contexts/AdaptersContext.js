import { createContext, useContext } from "react";

export const AdaptersContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}
