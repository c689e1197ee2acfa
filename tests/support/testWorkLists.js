/** Two Done tasks and a Pending one. */
export const PARTLY_DONE_TASKS = {
  "Clean strainer": "Done",
  "Test steering": "Done",
  "Drain air bottles": "Pending",
};

/** Creates a list with a task for each entry of `statusesByText`, and returns it with its tasks. */
export async function createTestWorkList(
  { services, vesselId },
  statusesByText = {},
  name = "Arrival checks",
) {
  const { id } = await services.workLists.createWorkList(vesselId, name);
  await services.tasks.addTasks(
    id,
    Object.keys(statusesByText).map((text) => ({ text })),
  );
  const { tasks } = await services.workLists.getWorkList(id);
  for (const task of tasks) await services.tasks.setTaskStatus(task.id, statusesByText[task.text]);
  return services.workLists.getWorkList(id);
}

export function selectLogEntries({ database }) {
  return database.selectRows("SELECT * FROM logEntries ORDER BY rowid");
}
