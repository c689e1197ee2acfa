import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

/**
 * Tanks with balances and without sounding tables. A null `vesselId` gives an empty list, which
 * stays while the first vessel's tanks load, so an open calculator keeps its input.
 */
export function useTanks(vesselId) {
  return useServiceQuery("tanks", "listTanks", [vesselId], {
    placeholderData: (previousTanks) => (previousTanks?.length === 0 ? previousTanks : undefined),
  });
}

/** One tank with its sounding table. The query waits while `tankId` is null. */
export function useTank(tankId) {
  return useServiceQuery("tanks", "getTank", [tankId], { enabled: tankId !== null });
}

export function useTankEvents(tankId) {
  return usePagedServiceQuery("soundings", "listTankEvents", [tankId]);
}

export function useTankMutations() {
  return {
    createTank: useServiceMutation("tanks", "createTank"),
    updateTank: useServiceMutation("tanks", "updateTank"),
    deleteTank: useServiceMutation("tanks", "deleteTank"),
    recordSounding: useServiceMutation("soundings", "recordSounding"),
    deleteSounding: useServiceMutation("soundings", "deleteSounding"),
  };
}
