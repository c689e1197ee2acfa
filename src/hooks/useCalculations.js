import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

export function useCalculations(vesselId) {
  return usePagedServiceQuery("calculations", "listCalculations", [vesselId]);
}

export function useCalculationCount(vesselId) {
  return useServiceQuery("calculations", "countCalculations", [vesselId]);
}

export function useCalculation(calculationId) {
  return useServiceQuery("calculations", "getCalculation", [calculationId]);
}

export function useCalculationMutations() {
  return {
    createCalculation: useServiceMutation("calculations", "createCalculation"),
    updateCalculation: useServiceMutation("calculations", "updateCalculation"),
    deleteCalculation: useServiceMutation("calculations", "deleteCalculation"),
  };
}
