import { fillFields, pressButton, selectOption } from "./screenActions";

/** From the dashboard of a vessel without tanks, starts the HFO tank "No.1 FO Tank" of 40 m³. */
export async function startNewTank(textsByLabel) {
  await pressButton("Add your tanks");
  await pressButton("Add a tank");
  await selectOption("Content", "HFO");
  await fillFields({ "Tank name": "No.1 FO Tank", Capacity: "40", ...textsByLabel });
}

/** Saves the tank form and returns from the tank list to the dashboard. */
export async function saveNewTank() {
  await pressButton("Save tank");
  await pressButton("Back");
}

/** Returns the stored tanks with their sounding tables. */
export async function listSavedTanks({ services, vesselId }) {
  const tanks = await services.tanks.listTanks(vesselId);
  return Promise.all(tanks.map(({ id }) => services.tanks.getTank(id)));
}
