import { z } from "zod";

import { createTextSchema } from "./schemas";

export const TASK_STATUSES = [
  { value: "Pending", label: "Pending", tone: "neutral", icon: "ellipse-outline" },
  { value: "InProgress", label: "In Progress", tone: "accent", icon: "contrast" },
  { value: "Done", label: "Done", tone: "success", icon: "checkmark-circle" },
];

export const workListNameSchema = createTextSchema({ requiredMessage: "Give the list a name." });
export const taskTextSchema = createTextSchema({ requiredMessage: "Describe the task." });
export const taskStatusSchema = z.enum(TASK_STATUSES.map(({ value }) => value));
export const newTasksSchema = z.array(
  z.object({ text: taskTextSchema, libraryJobId: createTextSchema() }),
);

export function getTaskStatus(value) {
  return TASK_STATUSES.find((status) => status.value === value);
}

/** Returns a list's overall state as a task status value. An empty list is Pending. */
export function getWorkListState({ taskCount, pendingCount, doneCount }) {
  if (pendingCount === taskCount) return "Pending";
  return doneCount === taskCount ? "Done" : "InProgress";
}
