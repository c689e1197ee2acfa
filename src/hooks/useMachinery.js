import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

export function useMachines(vesselId) {
  return useServiceQuery("machinery", "listMachines", [vesselId]);
}

export function useMachine(machineryId) {
  return useServiceQuery("machinery", "getMachine", [machineryId]);
}

export function useMachineryMutations() {
  return {
    createMachine: useServiceMutation("machinery", "createMachine"),
    updateMachine: useServiceMutation("machinery", "updateMachine"),
    setRunningHours: useServiceMutation("machinery", "setRunningHours"),
    deleteMachine: useServiceMutation("machinery", "deleteMachine"),
  };
}
