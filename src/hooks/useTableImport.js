import { useServices } from "@/src/contexts/WorkspaceContext";

import { useServiceMutation } from "./useServiceMutation";

export function useTableImport() {
  const { readPastedText, pickTableTexts } = useServices().tableImport;
  return {
    readPastedText,
    pickTableTexts,
    importTanks: useServiceMutation("tableImport", "importTanks"),
  };
}
