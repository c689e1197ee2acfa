import { openTab, pressButton, pressOption, renderApp } from "./screenActions";

export async function openOrb(workspace) {
  await renderApp(workspace);
  await openTab("Records");
  await pressOption("ORB");
}

/** From the ORB home, opens the form of the operation called `title`. It takes 2 taps. */
export async function startOrbEntry(title) {
  await pressButton("New ORB entry");
  await pressButton(title);
}

/** From a completed form, saves the draft. It takes 2 taps. */
export async function saveOrbDraft() {
  await pressButton("Review entry");
  await pressButton("Save as draft");
}
