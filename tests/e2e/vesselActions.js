import { fillFields, pressButton } from "./pageActions";

export async function saveVessel(page, name) {
  await fillFields(page, { "Vessel name": name });
  await pressButton(page, "Save vessel");
  await page.getByText("Vessel saved.").waitFor();
}

export async function pressAddVessel(page) {
  await pressButton(page, /Change vessel/);
  await pressButton(page, "Add vessel");
}
