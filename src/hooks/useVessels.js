import { useAppStore, useServices } from "@/src/contexts/WorkspaceContext";

import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

/** Returns the active vessel, with `isReadOnly`, or null when there is no vessel. */
export function useActiveVessel() {
  return useAppStore((state) => state.activeVessel);
}

export function useVessels() {
  return useServiceQuery("vessels", "listVessels");
}

export function useVessel(vesselId) {
  return useServiceQuery("vessels", "getVessel", [vesselId]);
}

export function useVesselMutations() {
  return {
    selectVessel: useServiceMutation("vessels", "selectVessel"),
    createVessel: useServiceMutation("vessels", "createVessel"),
    updateVessel: useServiceMutation("vessels", "updateVessel"),
    deleteVessel: useServiceMutation("vessels", "deleteVessel"),
  };
}

/** Returns `canAddVessel()`, which resolves to false at the plan's vessel limit. */
export function useVesselSlotCheck() {
  return useServices().vessels.canAddVessel;
}
