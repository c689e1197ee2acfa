import { fillFields, openTab, pressButton, pressControl, renderApp } from "./screenActions";
import { createTestWorkList } from "./testWorkLists";
import { createTestVessel } from "./testWorkspace";

/** Starts the app on `workspace` and opens its list "Arrival checks". */
export async function openWorkList(workspace) {
  await renderApp(workspace);
  await openTab("Work");
  await pressButton("Arrival checks");
}

/** Opens a new list with the tasks of `statusesByText`, and returns its workspace. */
export async function renderWorkList(statusesByText) {
  const workspace = await createTestVessel();
  await createTestWorkList(workspace, statusesByText);
  await openWorkList(workspace);
  return workspace;
}

/** Opens the job library for an empty list, and returns its workspace. */
export async function renderJobLibrary() {
  const workspace = await renderWorkList({});
  await pressButton("Add from library");
  return workspace;
}

export function searchLibrary(query) {
  return fillFields({ "Search or type a task": query });
}

export function pressCheckbox(name) {
  return pressControl("checkbox", name);
}
