import { keepPreviousData } from "@tanstack/react-query";

import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

export function useCalculations(vesselId, query) {
  return usePagedServiceQuery("calculations", "listCalculations", [vesselId, query]);
}

export function useCalculationCount(vesselId) {
  return useServiceQuery("calculations", "countCalculations", [vesselId]);
}

export function useCalculation(calculationId) {
  return useServiceQuery("calculations", "getCalculation", [calculationId]);
}

/**
 * Tanks with their balances before the transfer `calculationId`, which is null for a new one. The
 * previous tanks stay while a save changes the id, so the form keeps its input.
 */
export function useTransferTanks(vesselId, calculationId) {
  return useServiceQuery("calculations", "listTransferTanks", [vesselId, calculationId], {
    placeholderData: keepPreviousData,
  });
}

export function useCalculationMutations() {
  return {
    createCalculation: useServiceMutation("calculations", "createCalculation"),
    updateCalculation: useServiceMutation("calculations", "updateCalculation"),
    deleteCalculation: useServiceMutation("calculations", "deleteCalculation"),
  };
}
