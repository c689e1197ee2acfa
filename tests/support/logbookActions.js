import { fillFields, openTab, pressButton, pressOption, renderApp } from "./screenActions";

export async function renderLogbook(workspace) {
  await renderApp(workspace);
  await openTab("Work");
  await pressOption("Logbook");
}

/** Adds an entry from the open logbook, with the form's default kind and date. */
export async function addLogEntry(text) {
  await pressButton("New log entry");
  await fillFields({ Entry: text });
  await pressButton("Save entry");
}
