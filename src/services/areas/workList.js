import { createTaskService } from "../taskService";
import { createWorkListService } from "../workListService";

export function createWorkListServices(dependencies) {
  return {
    workLists: createWorkListService(dependencies),
    tasks: createTaskService(dependencies),
  };
}
