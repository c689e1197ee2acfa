import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

export function useWorkLists(vesselId) {
  return usePagedServiceQuery("workLists", "listWorkLists", [vesselId]);
}

export function useWorkList(listId) {
  return useServiceQuery("workLists", "getWorkList", [listId]);
}

export function useWorkListMutations() {
  return {
    createWorkList: useServiceMutation("workLists", "createWorkList"),
    renameWorkList: useServiceMutation("workLists", "renameWorkList"),
    duplicateWorkList: useServiceMutation("workLists", "duplicateWorkList"),
    deleteWorkList: useServiceMutation("workLists", "deleteWorkList"),
  };
}

export function useTaskMutations() {
  return {
    addTasks: useServiceMutation("tasks", "addTasks"),
    setTaskStatus: useServiceMutation("tasks", "setTaskStatus"),
    updateTaskText: useServiceMutation("tasks", "updateTaskText"),
    setTaskMachine: useServiceMutation("tasks", "setTaskMachine"),
    deleteTask: useServiceMutation("tasks", "deleteTask"),
    logDoneTasks: useServiceMutation("tasks", "logDoneTasks"),
  };
}
