import { openTab, pressButton, selectOption } from "./screenActions";

/** Opens the bunker calculator from the Tools tab, and selects `tankName` when it is given. */
export async function openBunkerCalculator(tankName) {
  await openTab("Tools");
  await pressButton("Bunker calculator");
  if (tankName) await selectOption("Tank", tankName);
}
