import { screen } from "@testing-library/react-native";

import {
  fillFields,
  longPressButton,
  openTab,
  pressButton,
  pressOption,
  renderApp,
  restartApp,
  selectOption,
} from "../support/screenActions";
import { createTestTank } from "../support/testWorkspace";
import {
  createTransferVessel,
  listBalancesM3,
  recordTestTransfer,
} from "../support/transferFixtures";

async function enterTransfer(workspace, { destinationName = "Settling", quantity = "5" } = {}) {
  await renderApp(workspace);
  await openTab("Tools");
  await pressButton("Internal transfer");
  await selectOption("From tank", "Storage");
  await selectOption("To tank", destinationName);
  await fillFields({ Quantity: quantity });
}

async function listRecordedTransfer() {
  const workspace = await createTransferVessel();
  await recordTestTransfer(workspace);
  await renderApp(workspace);
  await openTab("Tools");
  await pressOption("Saved 1");
  return workspace;
}

it("keeps showing the same balances after recording", async () => {
  await enterTransfer(await createTransferVessel());

  await pressButton("Record transfer");
  await pressButton("Record");

  expect(screen.getByText("Recorded today 10:00.")).toBeOnTheScreen();
  expect(screen.getByText("30.000 → 25.000 m³")).toBeOnTheScreen();
});

it("records a saved transfer without adding a calculation", async () => {
  const workspace = await createTransferVessel();
  await enterTransfer(workspace);
  await pressButton("Save to vessel");

  await pressButton(/Record transfer/);
  await pressButton("Record");

  expect(await listBalancesM3(workspace)).toEqual([25, 15]);
  expect(await workspace.services.calculations.countCalculations(workspace.vesselId)).toBe(1);
});

it("shows the saved balances of a transfer after the tanks change", async () => {
  const workspace = await createTransferVessel();
  await enterTransfer(workspace, { quantity: "8" });
  await pressButton("Save to vessel");
  await recordTestTransfer(workspace);

  await restartApp(workspace);
  await openTab("Tools");
  await pressOption("Saved 2");
  await pressButton("8.000 m³");

  expect(
    screen.getByText("Saved as: source tank 22.000 m³, receiving tank 18.000 m³."),
  ).toBeOnTheScreen();
});

it("warns about balances outside the tanks' limits", async () => {
  await enterTransfer(await createTransferVessel(), { quantity: "31" });

  expect(screen.getByText("Storage goes below 0, to -1.000 m³.")).toBeOnTheScreen();
  expect(screen.getByText(/^Settling goes above its capacity/)).toBeOnTheScreen();
});

it("cannot record a transfer to an IOPP tank", async () => {
  const workspace = await createTransferVessel();
  await createTestTank(workspace, { name: "Waste Oil", content: "sludge", ioppSection: "3.1" });

  await enterTransfer(workspace, { destinationName: "Waste Oil" });

  expect(screen.getByRole("button", { name: "Record transfer" })).toBeDisabled();
});

it("changes the balances when a recorded transfer is updated", async () => {
  const workspace = await listRecordedTransfer();
  await pressButton("5.000 m³");

  await fillFields({ Quantity: "8" });
  await pressButton("Update");
  await pressButton("Change transfer");

  expect(await listBalancesM3(workspace)).toEqual([22, 18]);
});

it("starts a copy of a recorded transfer from the current balances", async () => {
  await listRecordedTransfer();
  await pressButton("5.000 m³");

  await fillFields({ Quantity: "8" });
  await pressButton("Save as new");

  expect(screen.getByText("25.000 → 17.000 m³")).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved as/)).toBeNull();
});

it("says that deleting a recorded transfer changes the balances", async () => {
  await listRecordedTransfer();

  await longPressButton("5.000 m³");
  await pressButton("Delete transfer");

  expect(screen.getByText(/Both tanks' balances change/)).toBeOnTheScreen();
});
